import {
  createReadingFilter,
  EMPTY_REPEAT_INTERVAL_MS,
  TEXT_REPEAT_INTERVAL_MS,
} from '../../../../src/platform/native/textReader/readingFilter';

function createFrame(text?: string, x = 0) {
  return {
    width: 1080,
    height: 1920,
    lines: text ? [{ text, x, y: 0, width: 90, height: 30 }] : [],
  };
}

function createFilterAfterReading(text: string) {
  const isNewReading = createReadingFilter();
  isNewReading(createFrame(), 0);
  isNewReading(createFrame(text), 0);
  return isNewReading;
}

test('rejects the result that remains from before the camera started', () => {
  const isNewReading = createReadingFilter();

  expect([0, 33].map(time => isNewReading(createFrame('Opt'), time))).toEqual([false, false]);
});

test('rejects a repeated result', () => {
  expect(createFilterAfterReading('Opt')(createFrame('Opt'), 33)).toBe(false);
});

test('accepts the same text in a different position', () => {
  expect(createFilterAfterReading('Opt')(createFrame('Opt', 1), 33)).toBe(true);
});

test('accepts an identical result of a motionless card after the repeat interval', () => {
  expect(createFilterAfterReading('Opt')(createFrame('Opt'), TEXT_REPEAT_INTERVAL_MS)).toBe(true);
});

test('keeps accepting empty results at their repeat interval', () => {
  const isNewReading = createReadingFilter();
  const times = [0, 0.5, 1, 1.5, 2].map(factor => factor * EMPTY_REPEAT_INTERVAL_MS);

  expect(times.map(time => isNewReading(createFrame(), time))).toEqual([
    false,
    false,
    true,
    false,
    true,
  ]);
});
