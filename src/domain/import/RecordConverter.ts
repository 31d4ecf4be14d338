import { MAX_PRICE_CENTS } from '../sync/prepareDraft';
import { MAX_LOCATION_NAME_LENGTH, MAX_NOTE_LENGTH } from '../types/collection';
import type { CsvRecord } from './csvRecords';
import { parseDate } from './dates';
import type { Header } from './header';
import { memoizeByText } from './memoizeByText';
import { parseCents, parseCurrency, parseQuantity } from './numbers';
import { readFieldTexts, type FieldTexts } from './recordFields';
import { createProblem, createSetAside, createSourceRow, ZERO_QUANTITY } from './sourceRows';
import { parseBoolean, parseCondition, parseFinish, parseLanguage } from './terms';
import type { ParseOptions, SourceRow } from './types';
import { LIST_TYPES, toVocabularyKey, type Field } from './vocabulary';

const NAME_FINISH_PATTERN = /\([^)]*\b(foil|etched)\b[^)]*\)/i;
const TOTAL_PATTERN = /^\W*((grand |sub)?totals?|sum)\W*$/i;
const TOTALS_ROW = createSetAside('A row of totals, not a card.');
const PROXY = createSetAside('A proxy, not a real card.');
const LIST_ROW = createSetAside('On a list, so you may not own it.');
const EXTRA_CELLS = createProblem(
  'This row has more cells than the header. A name or price with a comma needs quotation marks.',
);

/** Converts the records of one file. Columns repeat few values, so each is parsed only once. */
export class RecordConverter {
  private readonly isBoxText = memoizeByText(text => /box|deck/i.test(text));
  private readonly parseBoolean = memoizeByText(parseBoolean);
  private readonly parseCurrency = memoizeByText(parseCurrency);
  private readonly parseFinish = memoizeByText(parseFinish);
  private readonly parseLanguage = memoizeByText(parseLanguage);
  private readonly parseQuantity = memoizeByText(parseQuantity);
  private readonly toVocabularyKey = memoizeByText(toVocabularyKey);
  private readonly parseDate = memoizeByText((text: string) =>
    parseDate(text, this.formats.dateOrder),
  );
  private readonly parseCents = memoizeByText((text: string) =>
    parseCents(text, this.formats.decimalSeparator),
  );
  private readonly parseCondition = memoizeByText((text: string) =>
    parseCondition(text, this.isSevenGrade),
  );
  /** The currency in the price column's header, as in “Paid (EUR)”, or else dollars. */
  private readonly defaultCurrency: string;

  constructor(
    private readonly header: Header,
    private readonly formats: ParseOptions,
    private readonly isSevenGrade: boolean,
  ) {
    const priceLabel = header.labels[header.columnIndexes.purchasePrice ?? -1] ?? '';
    this.defaultCurrency = parseCurrency(/\(.*\)/.exec(priceLabel)?.[0] ?? '') ?? 'USD';
  }

  /** Returns two rows for a record that counts regular and foil copies in separate columns. */
  convert(record: CsvRecord): SourceRow[] {
    if (this.isRepeatedHeader(record)) {
      return [];
    }
    const texts = readFieldTexts(record, this.header);
    const row = createSourceRow(record.lineNumber, record.sourceText);
    if (isTotalsRow(record, texts)) {
      return [{ ...row, exclusion: TOTALS_ROW }];
    }
    if (record.cells.slice(this.header.keys.length).some(cell => cell.trim() !== '')) {
      row.exclusion = EXTRA_CELLS;
    }
    this.readOwnership(row, texts);
    this.readQuantity(row, texts);
    this.readReference(row, texts);
    this.readVariant(row, texts);
    this.readPurchase(row, texts);
    this.readLocationAndNote(row, texts);

    const rows = this.splitFoilCopies(row, texts);
    for (const splitRow of rows) {
      if (splitRow.quantity === 0) {
        splitRow.exclusion ??= ZERO_QUANTITY;
      }
    }
    return rows;
  }

  private getHeaderKey(field: Field): string | undefined {
    return this.header.keys[this.header.columnIndexes[field] ?? -1];
  }

  private isRepeatedHeader({ cells }: CsvRecord): boolean {
    return this.header.labels.every((label, index) => label === cells[index]?.trim());
  }

  private readOwnership(row: SourceRow, texts: FieldTexts): void {
    const locationType = this.toVocabularyKey(texts.locationType);
    // ManaBox's decks hold owned cards, whereas a deck under "List Type" is only a list.
    const isDecklist = locationType === 'deck' && this.getHeaderKey('locationType') === 'listtype';
    if (this.parseBoolean(texts.proxy) || /proxy/i.test(texts.finish)) {
      row.exclusion ??= PROXY;
    } else if (isDecklist || LIST_TYPES.includes(locationType)) {
      row.exclusion ??= LIST_ROW;
    }
  }

  private readQuantity(row: SourceRow, texts: FieldTexts): void {
    const text = texts.quantity;
    if (text !== '') {
      row.quantity = this.parseQuantity(text) ?? null;
      if (row.quantity === null) {
        row.exclusion ??= createProblem(`“${text}” isn't a clear number of copies.`);
      }
    } else if (this.getHeaderKey('foilQuantity')) {
      row.quantity = 0;
    } else if (this.getHeaderKey('quantity')) {
      row.warning = 'The quantity is blank, so it counts as one copy.';
    } else {
      row.quantity = 1;
    }
  }

  private readReference({ reference }: SourceRow, texts: FieldTexts): void {
    reference.cardId = texts.cardId.toLowerCase();
    reference.tcgplayerId = texts.tcgplayerId;
    reference.name = texts.name;
    reference.setCode = texts.setCode;
    reference.setName = texts.setName;
    reference.collectorNumber = texts.collectorNumber;
  }

  private readVariant(row: SourceRow, texts: FieldTexts): void {
    const finish = this.parseFinish(texts.finish);
    const condition = this.parseCondition(texts.condition);
    const language = this.parseLanguage(texts.language);
    const unknownField =
      (finish === undefined && 'finish') ||
      (condition === undefined && 'condition') ||
      (language === undefined && 'language');
    if (unknownField) {
      row.exclusion ??= createProblem(`“${texts[unknownField]}” isn't a known ${unknownField}.`);
    }

    // Shops write the finish into the name, "Najeela (Foil Etched)", or the condition, "NM Foil".
    const embeddedText =
      NAME_FINISH_PATTERN.exec(row.reference.name)?.[0] ?? /foil$/i.exec(texts.condition)?.[0];
    const embeddedFinish = embeddedText ? this.parseFinish(embeddedText) : undefined;
    const columnFinish = this.getHeaderKey('finish') ? finish : undefined;
    const isEmbeddedMoreSpecific = embeddedFinish === 'etched' || texts.finish === '';
    row.reference.finish = (isEmbeddedMoreSpecific && embeddedFinish) || columnFinish || null;
    row.condition = condition ?? 'NM';
    row.language = language ?? null;
    row.isPrintingCertain = !this.parseBoolean(texts.checkPrinting);
  }

  private readPurchase(row: SourceRow, texts: FieldTexts): void {
    const priceText = texts.purchasePrice;
    const currencyText = texts.currency;
    const cents = priceText === '' ? null : this.parseCents(priceText);
    // Apps without a currency column write 0.00 where no price was entered.
    const isPlaceholder = cents === 0 && currencyText === '';
    if (cents === undefined || (cents ?? 0) > MAX_PRICE_CENTS) {
      row.warning = `“${priceText}” isn't a price, so it is left out.`;
    } else if (cents !== null && !isPlaceholder) {
      row.purchasePriceCents = cents;
      row.purchaseCurrency =
        this.parseCurrency(currencyText) ?? this.parseCurrency(priceText) ?? this.defaultCurrency;
    }

    const dateText = texts.addedAt;
    row.addedAt = this.parseDate(dateText) ?? null;
    if (row.addedAt === null && dateText !== '') {
      row.warning = `“${dateText}” isn't a date, so today is used.`;
    }
  }

  private readLocationAndNote(row: SourceRow, texts: FieldTexts): void {
    const locationName = texts.location;
    const note = texts.note;
    if (locationName !== '') {
      const isBox = texts.locationType
        ? this.isBoxText(texts.locationType)
        : this.isBoxText(this.getHeaderKey('location') ?? '') || this.isBoxText(locationName);
      row.location = {
        name: truncateText(locationName, MAX_LOCATION_NAME_LENGTH),
        kind: isBox ? 'box' : 'binder',
      };
    }
    row.note = truncateText(note, MAX_NOTE_LENGTH) || null;
    if (locationName.length > MAX_LOCATION_NAME_LENGTH || note.length > MAX_NOTE_LENGTH) {
      row.warning = `Shortened: a location's name holds ${MAX_LOCATION_NAME_LENGTH} characters and a note ${MAX_NOTE_LENGTH}.`;
    }
  }

  private splitFoilCopies(row: SourceRow, texts: FieldTexts): SourceRow[] {
    const text = texts.foilQuantity;
    const foilQuantity = text === '' ? 0 : this.parseQuantity(text);
    if (foilQuantity === undefined) {
      row.exclusion ??= createProblem(`“${text}” isn't a clear number of foil copies.`);
    }
    if (!foilQuantity) {
      return [row];
    }
    const foilRow: SourceRow = {
      ...row,
      quantity: foilQuantity,
      reference: { ...row.reference, finish: 'foil' },
    };
    const includesFoils = this.getHeaderKey('quantity')?.startsWith('total');
    row.quantity = (row.quantity ?? 0) - (includesFoils ? foilQuantity : 0);
    return row.quantity > 0 ? [row, foilRow] : [foilRow];
  }
}

function isTotalsRow({ cells }: CsvRecord, { name, cardId }: FieldTexts): boolean {
  return name === ''
    ? cardId === '' && cells.some(cell => TOTAL_PATTERN.test(cell))
    : TOTAL_PATTERN.test(name);
}

/** Shortens `text` to `maxLength` code units without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? text.slice(0, maxLength).replace(/\s*[\uD800-\uDBFF]?$/, '')
    : text;
}
