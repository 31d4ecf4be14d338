import isEqual from 'lodash-es/isEqual';
import type { TextFrame } from '../../../domain/types/textFrame';

/** Longer than one recognition takes, so a result that persists this long was produced again. */
export const TEXT_REPEAT_INTERVAL_MS = 500;
export const EMPTY_REPEAT_INTERVAL_MS = 150;

export type ReadingFilter = (frame: TextFrame, capturedAt: number) => boolean;

/**
 * The OCR plugin returns its last finished result for every camera frame, without an identifier.
 * The filter accepts a result that differs from the previous one, or has outlasted the repeat
 * interval. It rejects the first result, which may date from before the camera started.
 */
export function createReadingFilter(): ReadingFilter {
  let previous: { frame: TextFrame; capturedAt: number } | null = null;
  return (frame, capturedAt) => {
    previous ??= { frame, capturedAt };
    const intervalMs = frame.lines.length > 0 ? TEXT_REPEAT_INTERVAL_MS : EMPTY_REPEAT_INTERVAL_MS;
    const isNew = capturedAt - previous.capturedAt >= intervalMs || !isEqual(frame, previous.frame);
    if (isNew) {
      previous = { frame, capturedAt };
    }
    return isNew;
  };
}
