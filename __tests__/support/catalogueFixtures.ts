import { v5 as uuidV5 } from 'uuid';
import { normalizeName } from '../../src/domain/normalizeName';
import type { Card, CardSet, Printing } from '../../src/domain/types/catalogue';
import type { Database } from '../../src/services/database/database';
import { cards, printings, sets } from '../../src/services/database/schema/catalogue';

export type PrintingFixture = Partial<Card & Printing> & {
  name: string;
  rulesText?: string;
  set?: Partial<CardSet>;
};

let lastPrintingKey = 0;

export function buildCard(fixture: PrintingFixture): Card {
  const { name, manaCost = '{R}', typeLine = 'Instant', rulesText = '', colors = 'R' } = fixture;
  const titles = [...new Set([name, ...name.split(' // ')])];
  return {
    oracleId: fixture.oracleId ?? uuidV5(name, uuidV5.URL),
    name,
    normalizedName: normalizeName(name),
    searchText: fixture.searchText ?? `| ${titles.map(normalizeName).join(' | ')} |`,
    printingCount: fixture.printingCount ?? 1,
    layout: fixture.layout ?? 'normal',
    manaCost,
    manaValue: fixture.manaValue ?? 1,
    typeLine,
    colors,
    colorIdentity: fixture.colorIdentity ?? colors,
    isPlayable: fixture.isPlayable ?? true,
    faces:
      fixture.faces ??
      name.split(' // ').map(faceName => ({
        name: faceName,
        manaCost,
        typeLine,
        rulesText,
        power: null,
        toughness: null,
        loyalty: null,
      })),
    legalities: fixture.legalities ?? { standard: 'legal', modern: 'legal', commander: 'legal' },
  };
}

/** Inserts a printing, and its card and set when they are absent. Printings of one name share a card. */
export async function insertPrinting(database: Database, fixture: PrintingFixture) {
  const printingKey = ++lastPrintingKey;
  const {
    setCode = 'tst',
    collectorNumber = String(printingKey),
    releasedAt = '2020-01-01',
  } = fixture;
  const card = buildCard(fixture);
  const printing: Printing = {
    printingKey,
    cardId: uuidV5(`${setCode}/${collectorNumber}`, uuidV5.URL),
    oracleId: card.oracleId,
    setCode,
    collectorNumber,
    collectorSortKey: collectorNumber.replace(/\d+/g, digits => digits.padStart(6, '0')),
    rarity: 'common',
    language: 'en',
    finishes: ['nonfoil', 'foil'],
    releasedAt,
    frame: '2015',
    isRegular: true,
    artist: null,
    flavorName: null,
    printedName: null,
    tcgplayerId: null,
    thumbnailUrl: null,
    imageUrl: null,
    backImageUrl: null,
    artUrl: null,
    nonfoilCents: 100,
    foilCents: 300,
    etchedCents: null,
    ...fixture,
  };
  const set: CardSet = {
    setCode,
    name: `Set ${setCode.toUpperCase()}`,
    setType: 'expansion',
    parentSetCode: null,
    cardCount: 250,
    releasedAt,
    iconUrl: null,
    ...fixture.set,
  };
  await database.transaction(async tx => {
    await tx.insert(sets).values(set).onConflictDoNothing();
    await tx.insert(cards).values(card).onConflictDoNothing();
    await tx.insert(printings).values(printing);
  });
  return { ...card, ...printing, setName: set.name, setIconUrl: set.iconUrl };
}
