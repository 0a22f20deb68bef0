export interface PushReceiver {
  getToken(): Promise<string>;
  /** The implementation keeps the process alive until the promise of `handler` settles. */
  setMessageHandler(handler: (payload: unknown) => Promise<void>): void;
}
