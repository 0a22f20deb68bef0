export type ActivityName = 'main' | 'configurator';

/** `AppState` cannot tell the two activities apart, because they share one JS runtime. */
export interface ActivityMonitor {
  getResumedActivity(): ActivityName | null;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}
