import { setImmediate } from 'node:timers/promises';
import { SerialQueue } from '../../src/services/SerialQueue';

test('a task starts after the previous one has finished', async () => {
  const queue = new SerialQueue();
  const finishedTasks: string[] = [];

  void queue.enqueue(() => setImmediate().then(() => finishedTasks.push('slow')));
  void queue.enqueue(async () => finishedTasks.push('fast'));
  await queue.waitForPendingTasks();

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

test('a failed task rejects only its own promise', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.enqueue(() => Promise.reject(new Error('failure'))),
    queue.enqueue(async () => 1),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
