export type CoalescingQueue = (task: () => Promise<void>) => Promise<void>;

/**
 * Runs one task at a time. All requests made during a run share one further run, so none is dropped
 * and none piles up. Every request to a queue must therefore pass the same work.
 */
export function createCoalescingQueue(): CoalescingQueue {
  let lastRun: Promise<void> = Promise.resolve();
  let pendingRun: Promise<void> | null = null;

  return (task) => {
    pendingRun ??= lastRun.then(() => {
      pendingRun = null;
      return task();
    });
    lastRun = pendingRun.catch(() => undefined);
    return pendingRun;
  };
}
