/** Android's back button and gesture. Both activities share one list of handlers. */
export interface BackButton {
  /** The newest handler runs first, and returns true to consume the press. Returns its remover. */
  subscribe(handler: () => boolean): () => void;
}
