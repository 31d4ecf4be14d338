import type { Card, Finish, Prices, Printing } from '../types/catalogue';
import type { Condition, Language, LocationKind } from '../types/collection';
import type { DeckSection } from '../types/deck';

/** How a file identifies a printing. An absent value is an empty string. */
export interface CardReference {
  cardId: string;
  tcgplayerId: string;
  name: string;
  /** Either set field may hold a code or a name, because "Edition" means both. */
  setCode: string;
  setName: string;
  collectorNumber: string;
  finish: Finish | null;
}

/** Why a row is not imported. A `problem` needs a correction; `setAside` is a decision. */
export interface Exclusion {
  kind: 'problem' | 'setAside';
  message: string;
}

interface RowLocation {
  name: string;
  kind: LocationKind;
}

/** A row of a spreadsheet or a line of a decklist, before it is matched with the catalogue. */
export interface SourceRow {
  lineNumber: number;
  sourceText: string;
  reference: CardReference;
  /** Null when the row states no valid quantity. */
  quantity: number | null;
  condition: Condition;
  language: Language | null;
  /** Null in a collection. */
  section: DeckSection | null;
  location: RowLocation | null;
  purchasePriceCents: number | null;
  purchaseCurrency: string | null;
  note: string | null;
  addedAt: number | null;
  isPrintingCertain: boolean;
  exclusion: Exclusion | null;
  /** Describes a value that is changed or omitted although the row is imported. */
  warning: string | null;
}

export interface CandidatePrinting
  extends
    Prices,
    Pick<Card, 'name' | 'isPlayable'>,
    Pick<
      Printing,
      | 'cardId'
      | 'oracleId'
      | 'setCode'
      | 'collectorNumber'
      | 'finishes'
      | 'language'
      | 'isRegular'
      | 'tcgplayerId'
    > {}

export type RowPrinting = Prices &
  Pick<
    CandidatePrinting,
    'cardId' | 'oracleId' | 'name' | 'setCode' | 'collectorNumber' | 'finishes'
  >;

export interface PrintingMatch {
  printing: CandidatePrinting;
  isCertain: boolean;
}

/** A row of the preview. */
export interface ImportRow extends Omit<SourceRow, 'quantity' | 'language'> {
  /** Position in the preview's rows. */
  index: number;
  printing: RowPrinting | null;
  quantity: number;
  finish: Finish;
  language: Language;
}

export type IncludedRow = ImportRow & { printing: RowPrinting };

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DecimalSeparator = '.' | ',';

/** The user's answers to ambiguities. */
export interface ParseOptions {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

/** A question that the file does not answer. The values that depend on it are not parsed. */
export interface Ambiguity {
  message: string;
  choices: { label: string; options: ParseOptions }[];
}

export interface ParsedFile<Row = SourceRow> {
  rows: Row[];
  /** The name that a decklist gives itself. */
  deckName: string | null;
  ambiguity: Ambiguity | null;
  /** Remarks on the file as a whole. */
  notices: string[];
}

/** Receives the completed fraction of a task. Tasks await it, so that it can yield to the UI. */
export type ProgressCallback = (fraction: number) => Promise<void>;
