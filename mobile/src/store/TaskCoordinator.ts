/** Orders and deduplicates the asynchronous work of one store. */
export class TaskCoordinator {
  private readonly pendingTasks = new Map<string, Promise<void>>();
  private readonly queueTails = new Map<string, Promise<unknown>>();

  /** Joins the pending task of `key`, or starts `task` when there is none. */
  runShared(key: string, task: () => Promise<void>): Promise<void> {
    return this.runSharedBatch([key], () => key, task);
  }

  /** Starts `task` for the items without a pending task, and waits for the tasks of all `items`. */
  async runSharedBatch<Item>(
    items: Item[],
    getKey: (item: Item) => string,
    task: (newItems: Item[]) => Promise<void>,
  ): Promise<void> {
    const newItems = items.filter(item => !this.pendingTasks.has(getKey(item)));
    if (newItems.length > 0) {
      const newKeys = newItems.map(getKey);
      const promise = task(newItems).finally(() => {
        newKeys.forEach(key => this.pendingTasks.delete(key));
      });
      newKeys.forEach(key => this.pendingTasks.set(key, promise));
    }
    await Promise.all([...new Set(items.map(item => this.pendingTasks.get(getKey(item))))]);
  }

  /** Starts `task` after every earlier task of `key` has settled. Not reentrant. */
  async runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const promise = (this.queueTails.get(key) ?? Promise.resolve()).then(task, task);
    this.queueTails.set(key, promise);
    try {
      return await promise;
    } finally {
      if (this.queueTails.get(key) === promise) {
        this.queueTails.delete(key);
      }
    }
  }
}
