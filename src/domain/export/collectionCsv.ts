import { format } from 'date-fns/format';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from '../formulaEscape';
import { FINISH_LABELS, LANGUAGE_LABELS } from '../labels';
import type { Finish } from '../types/catalogue';
import type { Condition, Entry, Language, LocationKind } from '../types/collection';

export const CSV_LAYOUTS = ['ninepocket', 'manabox', 'moxfield'] as const;
export type CsvLayout = (typeof CSV_LAYOUTS)[number];

/** The catalogue's fields are null for a printing that has not been downloaded yet. */
export interface ExportEntry extends Omit<Entry, 'id' | 'locationId' | 'updatedAt'> {
  name: string | null;
  setCode: string | null;
  setName: string | null;
  collectorNumber: string | null;
  rarity: string | null;
  locationName: string | null;
  locationKind: LocationKind | null;
}

type Columns = Record<string, (entry: ExportEntry) => string | number | null | undefined>;

const MANABOX_FINISHES: Record<Finish, string> = {
  nonfoil: 'normal',
  foil: 'foil',
  etched: 'etched',
};
const MANABOX_LANGUAGES: Partial<Record<Language, string>> = { zhs: 'zh_CN', zht: 'zh_TW' };
const MANABOX_CONDITIONS: Record<Condition, string> = {
  NM: 'near_mint',
  LP: 'excellent',
  MP: 'light_played',
  HP: 'played',
  DMG: 'poor',
};
const MOXFIELD_CONDITIONS: Record<Condition, string> = {
  NM: 'Near Mint',
  LP: 'Good (Lightly Played)',
  MP: 'Played',
  HP: 'Heavily Played',
  DMG: 'Damaged',
};

function formatPrice({ purchasePriceCents }: ExportEntry): string | null {
  return purchasePriceCents === null ? null : (purchasePriceCents / 100).toFixed(2);
}

function formatAddedAt({ addedAt }: ExportEntry): string {
  return new Date(addedAt).toISOString();
}

const COLUMNS: Record<CsvLayout, Columns> = {
  ninepocket: {
    Quantity: entry => entry.quantity,
    Name: entry => entry.name,
    'Set Code': entry => entry.setCode,
    'Set Name': entry => entry.setName,
    'Collector Number': entry => entry.collectorNumber,
    Finish: entry => FINISH_LABELS[entry.finish],
    Condition: entry => entry.condition,
    Language: entry => entry.language,
    Location: entry => entry.locationName,
    'Location Type': entry => entry.locationKind,
    'Purchase Price': formatPrice,
    'Purchase Currency': entry => entry.purchaseCurrency,
    'Date Added': formatAddedAt,
    Note: entry => entry.note,
    'Check Printing': entry => (entry.isPrintingCertain ? null : 'yes'),
    'Scryfall ID': entry => entry.cardId,
  },
  manabox: {
    'Binder Name': entry => entry.locationName,
    'Binder Type': () => 'binder',
    Name: entry => entry.name,
    'Set code': entry => entry.setCode?.toUpperCase(),
    'Set name': entry => entry.setName,
    'Collector number': entry => entry.collectorNumber,
    Foil: entry => MANABOX_FINISHES[entry.finish],
    Rarity: entry => entry.rarity,
    Quantity: entry => entry.quantity,
    'ManaBox ID': () => null,
    'Scryfall ID': entry => entry.cardId,
    'Purchase price': formatPrice,
    Misprint: () => 'false',
    Altered: () => 'false',
    Condition: entry => MANABOX_CONDITIONS[entry.condition],
    Language: entry => MANABOX_LANGUAGES[entry.language] ?? entry.language,
    'Purchase price currency': entry => entry.purchaseCurrency,
    Added: formatAddedAt,
  },
  moxfield: {
    Count: entry => entry.quantity,
    'Tradelist Count': () => 0,
    Name: entry => entry.name,
    Edition: entry => entry.setCode,
    Condition: entry => MOXFIELD_CONDITIONS[entry.condition],
    Language: entry => (entry.language === 'zhs' ? 'Chinese' : LANGUAGE_LABELS[entry.language]),
    Foil: entry => (entry.finish === 'nonfoil' ? null : entry.finish),
    Tags: () => null,
    'Last Modified': entry => format(entry.addedAt, "yyyy-MM-dd HH:mm:ss.SSS'000'"),
    'Collector Number': entry => entry.collectorNumber,
    Alter: () => 'False',
    Proxy: () => 'False',
    'Purchase Price': formatPrice,
  },
};

function formatLines(rows: string[][], layout: CsvLayout): string {
  const config = { quotes: layout === 'moxfield', escapeFormulae: FORMULA_PATTERN };
  return rows.length > 0 ? `${Papa.unparse(rows, config)}\r\n` : '';
}

/** Ninepocket's layout starts with a byte order mark, without which Excel damages accents. */
export function formatCsvHeader(layout: CsvLayout): string {
  return (
    (layout === 'ninepocket' ? '\uFEFF' : '') + formatLines([Object.keys(COLUMNS[layout])], layout)
  );
}

export function formatCsvRows(entries: readonly ExportEntry[], layout: CsvLayout): string {
  const getters = Object.values(COLUMNS[layout]);
  return formatLines(
    entries.map(entry => getters.map(getCell => String(getCell(entry) ?? ''))),
    layout,
  );
}
