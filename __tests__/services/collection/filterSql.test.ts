import { EMPTY_FILTER, type CollectionFilter } from '../../../src/domain/collectionFilter';
import {
  getCollectionTotals,
  listCollectionPage,
  listEntryIds,
} from '../../../src/services/collection/collectionQueries';
import type { Database } from '../../../src/services/database/database';
import { insertPrinting, type PrintingFixture } from '../../support/catalogueFixtures';
import { addEntry, type EntryFixture } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

const VIAL = 'Aether Vial';
const ARBOR = 'Dryad Arbor';
const LANDER = 'Lander';
const VAULT = "Lim-Dûl's Vault";
const OPT = 'Opt';

const CARDS: [PrintingFixture, EntryFixture][] = [
  [
    {
      name: VIAL,
      setCode: 'dst',
      colors: '',
      typeLine: 'Artifact',
      rarity: 'rare',
      foilCents: 2000,
    },
    { finish: 'foil' },
  ],
  [
    {
      name: ARBOR,
      setCode: 'fut',
      colors: 'G',
      typeLine: 'Land Creature — Forest Dryad',
      nonfoilCents: 500,
    },
    { locationId: 'box' },
  ],
  [
    {
      name: LANDER,
      setCode: 'teoe',
      colors: '',
      typeLine: 'Token Artifact — Lander',
      nonfoilCents: null,
    },
    { quantity: 3 },
  ],
  [
    { name: VAULT, setCode: 'all', colors: 'UB', rarity: 'uncommon', nonfoilCents: 1000 },
    { isPrintingCertain: false },
  ],
  [
    { name: OPT, setCode: 'eld', colors: 'U', nonfoilCents: 25 },
    { locationId: 'binder', quantity: 4 },
  ],
];

async function createCollection(): Promise<Database> {
  const database = await createTestDatabase();
  for (const [printing, entry] of CARDS) {
    await addEntry(database, await insertPrinting(database, printing), entry);
  }
  return database;
}

test.each<[Partial<CollectionFilter>, string[]]>([
  [{ searchText: "Lim-Dul's Vault" }, [VAULT]],
  [{ searchText: 'Lim-Dûl’s Vault' }, [VAULT]],
  [{ searchText: 'Æther Vial' }, [VIAL]],
  [{ searchText: 'AEther Vial' }, [VIAL]],
  [{ searchText: ' arbor dry' }, [ARBOR]],
  [{ searchText: 'black lotus' }, []],
  [{ searchText: "'; DROP TABLE entries; --" }, []],
  [{ setCodes: ['eld', 'dst'] }, [VIAL, OPT]],
  [{ colors: ['U'] }, [VAULT, OPT]],
  [{ colors: ['B', 'G'] }, [ARBOR, VAULT]],
  [{ colors: ['multicolor'] }, [VAULT]],
  [{ colors: ['colorless'] }, [VIAL, LANDER]],
  [{ finishes: ['foil'] }, [VIAL]],
  [{ rarities: ['rare', 'uncommon'] }, [VIAL, VAULT]],
  [{ cardTypes: ['land'] }, [ARBOR]],
  [{ cardTypes: ['creature', 'artifact'] }, [VIAL, ARBOR, LANDER]],
  [{ locationIds: ['box'] }, [ARBOR]],
  [{ locationIds: [null] }, [VIAL, LANDER, VAULT]],
  [{ locationIds: [null, 'box'] }, [VIAL, ARBOR, LANDER, VAULT]],
  [{ minPriceCents: 500, maxPriceCents: 1000 }, [ARBOR, VAULT]],
  [{ maxPriceCents: 50 }, [OPT]],
  [{ isPrintingUncertain: true }, [VAULT]],
  [{ colors: ['U'], rarities: ['common'] }, [OPT]],
])('%j selects %j', async (fields, expectedNames) => {
  const database = await createCollection();

  const page = await listCollectionPage(database.reader, {
    filter: { ...EMPTY_FILTER, ...fields },
    sort: { key: 'name', isDescending: false },
    offset: 0,
    limit: 10,
  });

  expect(page.map(entry => entry.printing?.name)).toEqual(expectedNames);
});

test('totals cover only the filtered entries', async () => {
  const database = await createCollection();

  expect(
    await getCollectionTotals(database.reader, { ...EMPTY_FILTER, colors: ['colorless'] }),
  ).toEqual({ entryCount: 2, copyCount: 4, unpricedCopyCount: 3, valueCents: 2000 });
});

test('listEntryIds returns only the filtered entries', async () => {
  const database = await createCollection();

  expect(await listEntryIds(database.reader, { ...EMPTY_FILTER, colors: ['U'] })).toHaveLength(2);
});
