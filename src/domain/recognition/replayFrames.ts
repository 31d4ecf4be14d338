import type { TextFrame } from '../types/textFrame';
import type { Recognizer } from './Recognizer';
import type { RecognizedCard } from './ScanTracker';

const REPLAY_INTERVAL_MS = 100;

/** Feeds recorded frames to `recognizer`. Returns the cards that it adds, each as last corrected. */
export async function replayFrames(
  recognizer: Recognizer,
  frames: readonly TextFrame[],
  setCodeFilter: string | null = null,
): Promise<RecognizedCard[]> {
  const cards: RecognizedCard[] = [];
  for (const [index, frame] of frames.entries()) {
    const { event } = await recognizer.processFrame(
      frame,
      index * REPLAY_INTERVAL_MS,
      setCodeFilter,
    );
    if (event?.type === 'corrected') {
      cards.pop();
    }
    if (event) {
      cards.push(event.card);
    }
  }
  return cards;
}
