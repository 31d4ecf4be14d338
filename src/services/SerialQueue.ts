/** Runs tasks one at a time, in the order of their arrival. A failed task does not stop later ones. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  /** Resolves when the tasks that are enqueued now have settled. */
  async waitForPendingTasks(): Promise<void> {
    await this.tail;
  }
}
