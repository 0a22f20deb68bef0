/** For failures that no user is waiting on. Messages never contain balances or device tokens. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
