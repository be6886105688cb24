import { createCoalescingQueue } from './coalescingQueue';

describe('createCoalescingQueue', () => {
  it('answers all requests made during a run with one more run', async () => {
    const enqueue = createCoalescingQueue();
    const task = jest.fn(async () => {});
    const laterRuns: Promise<void>[] = [];

    await enqueue(async () => void laterRuns.push(enqueue(task), enqueue(task)));
    await Promise.all(laterRuns);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('runs again after a failure', async () => {
    const enqueue = createCoalescingQueue();
    await enqueue(() => Promise.reject(new Error('failed'))).catch(() => {});

    await expect(enqueue(async () => {})).resolves.toBeUndefined();
  });
});
