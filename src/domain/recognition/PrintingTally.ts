import { compareDefaultPrintings } from '../selectDefaultPrinting';
import type { Language } from '../types/collection';
import type { CandidatePrinting } from './candidate';
import { isInEra, type Era } from './era';
import type { FrameReading } from './frameReading';
import type { PrintingEvidence } from './printingEvidence';

export interface PrintingChoice {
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
/** The agreement from which a part counts as read. */
const MIN_READ_AGREEMENT = 0.75;
const MAX_RANKED_COUNT = 30;

function hasSameCollectorLine(first: CandidatePrinting, second: CandidatePrinting): boolean {
  return first.setKey === second.setKey && first.printedNumber === second.printedNumber;
}

function hasCollectorLine({ evidence }: ScoredPrinting): boolean {
  return evidence.setCode >= MIN_READ_AGREEMENT && evidence.number >= MIN_READ_AGREEMENT;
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
  const rivals = pool.filter(
    ({ printing }) =>
      printing !== choice.printing &&
      !(printing.isVariant && hasSameCollectorLine(printing, choice.printing)),
  );
  const { setCode, number, title } = choice.evidence;
  const isIdentified = Math.max(setCode, number, title) >= MIN_READ_AGREEMENT;
  return rivals.every(rival => isIdentified && choice.score - rival.score >= CERTAINTY_MARGIN);
}

/** Adds up the evidence for the printings of one card over frames, and chooses among them. */
export class PrintingTally {
  /** One array a signal, indexed by printing. */
  private readonly sums: Float32Array[];
  private readonly peaks: Float32Array[];
  private readonly languageBySetKey = new Map<string, Language>();
  private readonly eraCounts = new Map<Era, number>();
  private frameCount = 0;
  private typeLanguage: Language | null = null;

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
        this.languageBySetKey.set(setKey, language);
      }
    }
    reading.eras.forEach(era => this.eraCounts.set(era, (this.eraCounts.get(era) ?? 0) + 1));
    this.frameCount++;
    this.typeLanguage = reading.types.length > 0 ? reading.typeLanguage : this.typeLanguage;
  }

  /** `setCodeFilter` restricts the choice unless the collector line names a printing of another set. */
  choosePrinting(setCodeFilter: string | null): PrintingChoice {
    const scored = this.scorePrintings().sort((first, second) => second.score - first.score);
    const filtered = scored.filter(
      ({ printing }) =>
        printing.row.setCode === setCodeFilter ||
        (printing.isToken && printing.printedSetCode === setCodeFilter),
    );
    const pool = filtered.length === 0 || scored.some(hasCollectorLine) ? scored : filtered;
    const minScore = (pool[0]?.score ?? 0) - TIE_MARGIN;
    const ties = pool.filter(({ score }) => score >= minScore).sort(compareTiedPrintings);
    const choice = ties[0] as ScoredPrinting;
    const variants = scored.filter(({ printing }) =>
      hasSameCollectorLine(printing, choice.printing),
    );
    const ranking = new Set([choice, ...variants, ...ties, ...scored.slice(0, MAX_RANKED_COUNT)]);
    return {
      cardId: choice.printing.row.cardId,
      isPrintingCertain: isCertain(choice, pool),
      language:
        this.languageBySetKey.get(choice.printing.setKey) ??
        this.typeLanguage ??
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
