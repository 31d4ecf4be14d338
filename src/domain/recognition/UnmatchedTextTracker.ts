import type { FrameReading } from './frameReading';
import { getSimilarity, toMatchKey } from './similarity';

/** The time for which the scanner looks for a match before it reports that there is none. */
export const RECOGNITION_TIMEOUT_MS = 3000;

const MIN_TITLE_KEY_LENGTH = 3;
const MIN_SAME_TITLE_SIMILARITY = 0.75;
/** A title that is not read for this long has left the view. */
const MAX_READING_GAP_MS = 1500;

/** True when two texts are readings of one title. */
export function isSameTitle(firstText: string, secondText: string): boolean {
  return getSimilarity(toMatchKey(firstText), toMatchKey(secondText)) >= MIN_SAME_TITLE_SIMILARITY;
}

/** Notices a Magic card that stays in view without a match. */
export class UnmatchedTextTracker {
  private current: {
    title: string;
    firstSeenAt: number;
    lastSeenAt: number;
    isReported: boolean;
  } | null = null;

  /** Returns the card's title once, when it has been unmatched for `RECOGNITION_TIMEOUT_MS`. */
  observe({ titleText, types, hasFooterAnchor }: FrameReading, time: number): string | null {
    const isCard = types.length > 0 || hasFooterAnchor;
    if (!isCard || titleText === null || toMatchKey(titleText).length < MIN_TITLE_KEY_LENGTH) {
      return null;
    }
    const { current } = this;
    if (!current || time - current.lastSeenAt > MAX_READING_GAP_MS) {
      this.current = { title: titleText, firstSeenAt: time, lastSeenAt: time, isReported: false };
      return null;
    }
    if (!isSameTitle(current.title, titleText)) {
      return null;
    }
    current.lastSeenAt = time;
    const isDue = !current.isReported && time - current.firstSeenAt >= RECOGNITION_TIMEOUT_MS;
    current.isReported ||= isDue;
    return isDue ? titleText : null;
  }
}
