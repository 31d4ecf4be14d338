import { Recognizer } from '../../src/domain/recognition/Recognizer';
import { replayFrames } from '../../src/domain/recognition/replayFrames';
import type { TextFrame } from '../../src/domain/types/textFrame';
import { createCandidateSource } from '../../src/services/scanner/candidateSource';
import { loadRecognitionIndex } from '../../src/services/scanner/loadRecognitionIndex';
import { insertPrinting, type PrintingFixture } from './catalogueFixtures';
import { createTestDatabase } from './testDatabase';

/** Builds a catalogue of `fixtures`, and returns functions that run recognition against it. */
export async function createTestRecognition(fixtures: PrintingFixture[]) {
  const database = await createTestDatabase();
  const codesByCardId = new Map<string, string>();
  for (const fixture of fixtures) {
    const printing = await insertPrinting(database, fixture);
    codesByCardId.set(printing.cardId, `${printing.setCode} ${printing.collectorNumber}`);
  }
  const index = await loadRecognitionIndex(database.reader);
  const createRecognizer = () => new Recognizer(index, createCandidateSource(database.reader));

  /** Returns the added cards, with printings as "set number". */
  async function scanFrames(frames: TextFrame[], setCodeFilter: string | null = null) {
    const cards = await replayFrames(createRecognizer(), frames, setCodeFilter);
    return cards.map(card => ({
      ...card,
      printing: codesByCardId.get(card.cardId),
      ranking: card.rankedCardIds.map(cardId => codesByCardId.get(cardId)),
    }));
  }

  return { createRecognizer, scanFrames };
}

export type TestRecognition = Awaited<ReturnType<typeof createTestRecognition>>;
