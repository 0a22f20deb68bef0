export class ListenerSet<Listener> {
  protected listeners: Listener[] = [];

  subscribe(listener: Listener): () => void {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter(candidate => candidate !== listener);
    };
  }

  removeAllListeners(): void {
    this.listeners = [];
  }
}
