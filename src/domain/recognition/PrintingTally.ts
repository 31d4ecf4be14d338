import maxBy from 'lodash-es/maxBy';
import { compareDefaultPrintings } from '../selectDefaultPrinting';
import type { Language } from '../types/collection';
import type { CandidatePrinting } from './candidate';
import { isInEra, type Era } from './era';
import type { FrameReading } from './frameReading';
import { hasCollectorLine, MIN_READ_AGREEMENT, type PrintingEvidence } from './printingEvidence';

export interface PrintingChoice {
  name: string;
  cardId: string;
  isPrintingCertain: boolean;
  language: Language;
  /** The most likely printings, for the picker: the choice, its variants, then the rest by evidence. */
  rankedCardIds: string[];
}

interface ScoredPrinting {
  printing: CandidatePrinting;
  evidence: PrintingEvidence;
  score: number;
}

const WEIGHTS: PrintingEvidence = {
  setCode: 4,
  number: 4,
  setSize: 1.5,
  artist: 3,
  year: 2,
  title: 5,
  token: 2,
};
const SIGNALS = Object.keys(WEIGHTS) as (keyof PrintingEvidence)[];

/** Printings within this score of the best are a tie, which the cheapest regular printing wins. */
const TIE_MARGIN = 0.3;
/** The lead over every printing with another collector line that makes a choice certain. */
const CERTAINTY_MARGIN = 1.9;
/** Applies to a printing that exists only in another language or under another title. */
const UNREAD_TITLE_PENALTY = 1;
/** Applies to a token, so that a card of the same name wins unless the type line says otherwise. */
const TOKEN_PENALTY = 0.5;
/** Applies for each wording or style that the printing is too old or too new to have. */
const ERA_CONFLICT_PENALTY = 1.2;
const MAX_RANKED_COUNT = 30;

function hasSameCollectorLine(first: CandidatePrinting, second: CandidatePrinting): boolean {
  return first.setKey === second.setKey && first.printedNumber === second.printedNumber;
}

/** A translated title identifies nothing: it is also on printings that the catalogue lists in English. */
function isIdentified({ printing: { row }, evidence }: ScoredPrinting): boolean {
  const isTranslation = row.language !== 'en' && row.flavorName === null;
  const title = isTranslation ? 0 : evidence.title;
  return Math.max(evidence.setCode, evidence.number, title) >= MIN_READ_AGREEMENT;
}

function compareTiedPrintings(
  { printing: first }: ScoredPrinting,
  { printing: second }: ScoredPrinting,
): number {
  return (
    Number(first.isVariant) - Number(second.isVariant) ||
    compareDefaultPrintings(first.row, second.row)
  );
}

function isCertain(choice: ScoredPrinting, pool: readonly ScoredPrinting[]): boolean {
  const alternatives = pool.filter(
    ({ printing }) =>
      printing !== choice.printing &&
      !(printing.isVariant && hasSameCollectorLine(printing, choice.printing)),
  );
  return alternatives.every(
    alternative => isIdentified(choice) && choice.score - alternative.score >= CERTAINTY_MARGIN,
  );
}

/** True when the text identifies a printing that the set filter has excluded. */
function isContradicted(choice: ScoredPrinting, scored: readonly ScoredPrinting[]): boolean {
  return scored.some(
    other => other.score - choice.score >= CERTAINTY_MARGIN && isIdentified(other),
  );
}

/** Applies `setCodeFilter`, unless the set lacks the card or the collector line in view. */
function filterBySet(scored: ScoredPrinting[], setCodeFilter: string | null): ScoredPrinting[] {
  const filtered = scored.filter(
    ({ printing }) =>
      printing.row.setCode === setCodeFilter ||
      (printing.isToken && printing.printedSetCode === setCodeFilter),
  );
  const isLineRead = ({ evidence }: ScoredPrinting): boolean => hasCollectorLine(evidence);
  const isOverridden = scored.some(isLineRead) && !filtered.some(isLineRead);
  return filtered.length === 0 || isOverridden ? scored : filtered;
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function findMostFrequent<Key>(counts: Map<Key, number> | undefined): Key | undefined {
  return maxBy([...(counts ?? [])], ([, count]) => count)?.[0];
}

/** Adds up the evidence for the printings of one card over frames, and chooses among them. */
export class PrintingTally {
  /** One array a signal, indexed by printing. */
  private readonly sums: Float32Array[];
  private readonly peaks: Float32Array[];
  private readonly languageCountsBySetKey = new Map<string, Map<Language, number>>();
  private readonly typeLanguageCounts = new Map<Language | null, number>();
  private readonly eraCounts = new Map<Era, number>();
  private frameCount = 0;

  constructor(private readonly printings: readonly CandidatePrinting[]) {
    this.sums = SIGNALS.map(() => new Float32Array(printings.length));
    this.peaks = SIGNALS.map(() => new Float32Array(printings.length));
  }

  addFrame(evidence: readonly PrintingEvidence[], reading: FrameReading): void {
    SIGNALS.forEach((signal, signalIndex) => {
      const sums = this.sums[signalIndex] as Float32Array;
      const peaks = this.peaks[signalIndex] as Float32Array;
      for (let index = 0; index < evidence.length; index++) {
        const agreement = (evidence[index] as PrintingEvidence)[signal];
        if (agreement > 0) {
          sums[index] = (sums[index] as number) + agreement;
          peaks[index] = Math.max(peaks[index] as number, agreement);
        }
      }
    });
    for (const { setKey, language } of reading.footer.setLines) {
      if (language) {
        const counts = this.languageCountsBySetKey.get(setKey) ?? new Map<Language, number>();
        incrementCount(counts, language);
        this.languageCountsBySetKey.set(setKey, counts);
      }
    }
    reading.eras.forEach(era => incrementCount(this.eraCounts, era));
    this.frameCount++;
    if (reading.types.length > 0) {
      incrementCount(this.typeLanguageCounts, reading.typeLanguage);
    }
  }

  choosePrinting(setCodeFilter: string | null): PrintingChoice {
    const scored = this.scorePrintings().sort((first, second) => second.score - first.score);
    const pool = filterBySet(scored, setCodeFilter);
    const minScore = (pool[0]?.score ?? 0) - TIE_MARGIN;
    const ties = pool.filter(({ score }) => score >= minScore).sort(compareTiedPrintings);
    const choice = ties[0] as ScoredPrinting;
    const variants = scored.filter(({ printing }) =>
      hasSameCollectorLine(printing, choice.printing),
    );
    const ranking = new Set([choice, ...variants, ...ties, ...scored.slice(0, MAX_RANKED_COUNT)]);
    const isOtherSetRead = this.languageCountsBySetKey.size > 0 && choice.evidence.setCode === 0;
    return {
      name: choice.printing.row.name,
      cardId: choice.printing.row.cardId,
      isPrintingCertain:
        isCertain(choice, pool) && !isContradicted(choice, scored) && !isOtherSetRead,
      language:
        findMostFrequent(this.languageCountsBySetKey.get(choice.printing.setKey)) ??
        findMostFrequent(this.typeLanguageCounts) ??
        (choice.printing.row.language as Language),
      rankedCardIds: [...ranking]
        .slice(0, MAX_RANKED_COUNT)
        .map(({ printing }) => printing.row.cardId),
    };
  }

  private getPenalty({ row, isToken }: CandidatePrinting): number {
    let penalty =
      (row.language !== 'en' || row.flavorName ? UNREAD_TITLE_PENALTY : 0) +
      (isToken ? TOKEN_PENALTY : 0);
    this.eraCounts.forEach((count, era) => {
      if (!isInEra(row.releasedAt, era)) {
        penalty += (ERA_CONFLICT_PENALTY * count) / this.frameCount;
      }
    });
    return penalty;
  }

  /** A signal counts with its best reading, reduced by the share of votes that it lacks to the leader. */
  private scorePrintings(): ScoredPrinting[] {
    const scored = this.printings.map(printing => ({
      printing,
      evidence: { setCode: 0, number: 0, setSize: 0, artist: 0, year: 0, title: 0, token: 0 },
      score: -this.getPenalty(printing),
    }));
    SIGNALS.forEach((signal, signalIndex) => {
      const sums = this.sums[signalIndex] as Float32Array;
      const peaks = this.peaks[signalIndex] as Float32Array;
      const leadingSum = Math.max(...sums);
      for (let index = 0; index < scored.length; index++) {
        const sum = sums[index] as number;
        if (sum > 0) {
          const entry = scored[index] as ScoredPrinting;
          entry.evidence[signal] = ((peaks[index] as number) * sum) / leadingSum;
          entry.score += WEIGHTS[signal] * entry.evidence[signal];
        }
      }
    });
    return scored;
  }
}
