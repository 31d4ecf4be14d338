import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash-es/range';
import type { StackScreenProps } from '../../../src/navigation/routes';
import { CardDetailScreen } from '../../../src/screens/card/CardDetailScreen';
import { getCard, getSet } from '../../../src/services/catalogue/printingQueries';
import { getEntry } from '../../../src/services/collection/entryQueries';
import { deleteEntries } from '../../../src/services/collection/entryWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry } from '../../support/collectionFixtures';
import { createTestApp, renderWithApp, type TestApp } from '../../support/renderWithApp';
import { createTestDatabase } from '../../support/testDatabase';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

configure({ asyncUtilTimeout: 10_000 });

let app: TestApp;

function renderCardDetail({ cardId, id }: { cardId: string; id: string }) {
  const props = {
    route: { params: { cardId, entryId: id } },
    navigation: { setParams: jest.fn() },
  } as unknown as StackScreenProps<'CardDetail'>;
  renderWithApp(<CardDetailScreen {...props} />, app);
}

/** Renders the first of two entries of one printing: 3 near mint copies and 2 damaged ones. */
async function renderOwnedCard() {
  const { database } = app.services;
  const printing = await insertPrinting(database, { name: 'Opt' });
  const entry = await addEntry(database, printing, { quantity: 3 });
  await addEntry(database, printing, { quantity: 2, condition: 'DMG' });
  renderCardDetail(entry);
  await screen.findByText('In your collection');
  const deleteEntry = async () => {
    await act(() => database.transaction(tx => deleteEntries(tx, [entry])));
    await waitFor(() => expect(screen.queryByTestId('entry-list')).toBeNull());
  };
  return { entry, deleteEntry };
}

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => app.services.stop());

test('a note typed for an entry that a sync deletes is saved with the restored copies', async () => {
  const { entry, deleteEntry } = await renderOwnedCard();
  fireEvent.press(screen.getByLabelText('Note: Add'));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Signed');
  await deleteEntry();

  fireEvent.press(await screen.findByText('Add 3 copies back and save'));

  await screen.findByLabelText('Note: Signed');
  expect(await getEntry(app.services.database.reader, entry.id)).toMatchObject({ quantity: 3 });
});

test('the copy count sheet closes when a sync deletes its entry', async () => {
  const { deleteEntry } = await renderOwnedCard();
  fireEvent.press(screen.getByLabelText('Lightly played'));
  await screen.findByText('How many copies?');

  await deleteEntry();

  expect(screen.queryByText('How many copies?')).toBeNull();
});

test('a card with 100 entries mounts only the rows near the viewport', async () => {
  const { database } = app.services;
  const entries = [];
  for (const index of range(100)) {
    const fixture = { name: 'Island', collectorNumber: String(index) };
    entries.push(await addEntry(database, await insertPrinting(database, fixture)));
  }
  renderCardDetail(entries[0]!);

  fireEvent.press(await screen.findByText('Show all copies'));

  await waitFor(() => expect(screen.getAllByText('1 copy').length).toBeGreaterThan(5));
  expect(screen.getAllByText('1 copy').length).toBeLessThan(35);
});

describe('a printing that is not downloaded', () => {
  async function addEntryWithoutPrinting() {
    const serverDatabase = await createTestDatabase();
    const printing = await insertPrinting(serverDatabase, { name: 'Opt' });
    const card = await getCard(serverDatabase.reader, printing.oracleId);
    const set = await getSet(serverDatabase.reader, printing.setCode);
    const entry = await addEntry(app.services.database, printing, { quantity: 2 });
    return { entry, response: { printing, card, set } };
  }

  test('shows the owned quantity while offline', async () => {
    const { entry } = await addEntryWithoutPrinting();

    renderCardDetail(entry);

    expect(await screen.findByText(/has 2 copies/)).toBeVisible();
  });

  test('is fetched from the server while online', async () => {
    const { entry, response } = await addEntryWithoutPrinting();
    app.platform.network.isOnline = () => true;
    app.platform.transport.fetch = async () => Response.json(response);

    renderCardDetail(entry);

    expect(await screen.findByText('In your collection')).toBeVisible();
  });
});
