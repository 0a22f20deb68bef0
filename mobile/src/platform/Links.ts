export interface Links {
  /** The deep link of the widget, bubble or notification tap that launched the main activity. */
  getInitialUrl(): Promise<string | null>;
  /** Reports later deep links. Returns the function that removes `listener`. */
  subscribe(listener: (url: string) => void): () => void;
  /** Rejects when no installed app handles `url`. */
  openExternalUrl(url: string): Promise<void>;
}
