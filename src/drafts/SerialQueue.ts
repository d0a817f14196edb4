/** Runs the tasks that share a key one at a time, in order. A failed task does not stop the next. */
export class SerialQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  enqueue<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.lastTasks.get(key) ?? Promise.resolve()).then(task);
    this.lastTasks.set(
      key,
      result.catch(() => undefined),
    );
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.lastTasks.values());
  }
}
