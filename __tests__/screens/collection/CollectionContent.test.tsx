import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash-es/range';
import { PrintingRow } from '../../../src/components/PrintingRow';
import { EMPTY_FILTER } from '../../../src/domain/collectionFilter';
import { CollectionContent } from '../../../src/screens/collection/CollectionContent';
import { useEntrySelection } from '../../../src/screens/collection/useEntrySelection';
import { COLLECTION_PAGE_SIZE } from '../../../src/services/collection/collectionQueries';
import { COLLECTION_VIEW } from '../../../src/services/collection/collectionView';
import { setEntryQuantity } from '../../../src/services/collection/entryWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry } from '../../support/collectionFixtures';
import { createTestApp, renderWithApp, type TestApp } from '../../support/renderWithApp';

jest.mock('../../../src/components/PrintingRow', () => {
  const actual = jest.requireActual('../../../src/components/PrintingRow');
  return { ...actual, PrintingRow: jest.fn(actual.PrintingRow) };
});

const ENTRY_COUNT = 3 * COLLECTION_PAGE_SIZE;
const TOTALS = { entryCount: ENTRY_COUNT, copyCount: 0, unpricedCopyCount: 0, valueCents: 0 };

let app: TestApp;

function TestCollection() {
  return (
    <CollectionContent
      totals={TOTALS}
      view={COLLECTION_VIEW.defaultValue}
      filter={EMPTY_FILTER}
      selection={useEntrySelection()}
      onChangeFilter={jest.fn()}
    />
  );
}

/** Renders a collection whose rows are "Card 0", "Card 1", … and returns their entries. */
async function renderCollection() {
  const { database } = app.services;
  const entries = [];
  for (const index of range(ENTRY_COUNT)) {
    const fixture = { name: `Card ${index}`, nonfoilCents: 100_000 - 100 * index };
    entries.push(await addEntry(database, await insertPrinting(database, fixture)));
  }
  renderWithApp(<TestCollection />, app);
  // The list mounts the rows below the viewport one frame after the visible ones.
  await screen.findByLabelText(/^Card 12,/, {}, { timeout: 10_000 });
  jest.mocked(PrintingRow).mockClear();
  return entries;
}

function listRenderedNames() {
  return jest.mocked(PrintingRow).mock.calls.map(([props]) => props.printing.name);
}

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => app.services.stop());

test('the list mounts only the rows near the viewport', async () => {
  await renderCollection();

  expect(screen.getAllByTestId('entry-row').length).toBeLessThanOrEqual(25);
});

test("a quantity change re-renders only that entry's row", async () => {
  const [firstEntry] = await renderCollection();

  await act(() => app.services.database.transaction(tx => setEntryQuantity(tx, firstEntry!, 2)));
  await screen.findByText('2 × $1,000.00');

  expect(listRenderedNames()).toEqual(['Card 0']);
});

test('a new card at the top renders only its own row', async () => {
  const { database } = app.services;
  const printing = await insertPrinting(database, { name: 'Scanned', nonfoilCents: 500_000 });
  await renderCollection();

  await act(() => addEntry(database, printing));
  await screen.findByLabelText(/^Scanned,/);

  expect(listRenderedNames()).toEqual(['Scanned']);
});

test('a long press selects a row, and a further tap re-renders only the tapped one', async () => {
  await renderCollection();
  fireEvent(screen.getByLabelText(/^Card 0,/), 'longPress');
  jest.mocked(PrintingRow).mockClear();

  fireEvent.press(screen.getByLabelText(/^Card 2,/));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  expect(listRenderedNames()).toEqual(['Card 2']);
});
