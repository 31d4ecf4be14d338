import range from 'lodash-es/range';
import { FrameQueue } from '../../../src/services/scanner/FrameQueue';
import { EMPTY_FRAME } from '../../support/cardFrames';

async function processTimes(times: number[], failingTime?: number) {
  const processedTimes: number[] = [];
  const onError = jest.fn();
  const queue = new FrameQueue(async ({ time }) => {
    if (time === failingTime) {
      throw new Error('The read failed');
    }
    processedTimes.push(time);
  }, onError);
  times.forEach(time => queue.enqueue({ frame: EMPTY_FRAME, time }));
  await new Promise(resolve => setTimeout(resolve, 0));
  return { processedTimes, onError };
}

test('a backlog drops its oldest frames and keeps the order', async () => {
  const { processedTimes } = await processTimes(range(100));

  expect(processedTimes).toEqual([0, ...range(70, 100)]);
});

test('a failed frame is reported and the next is processed', async () => {
  const { processedTimes, onError } = await processTimes([1, 2, 3], 2);

  expect(processedTimes).toEqual([1, 3]);
  expect(onError).toHaveBeenCalledTimes(1);
});
