import { buildSearchRows, type SearchPrinting } from '../../src/domain/searchRows';
import { buildCard } from '../support/catalogueFixtures';

const card = buildCard({ name: 'Opt' });
const printings = [500, 400, 300, 200, 100].map(
  nonfoilCents =>
    ({
      cardId: `p${nonfoilCents}`,
      nonfoilCents,
      finishes: ['nonfoil'],
      isRegular: true,
    }) as SearchPrinting,
);

function listRowKeys(pinnedCardIds: string[], expandedOracleIds: string[]) {
  const rows = buildSearchRows(
    [{ card, printings }],
    new Map(),
    new Set(pinnedCardIds),
    expandedOracleIds,
  );
  return rows.map(row => (row.type === 'printing' ? row.key : row.type));
}

test('a collapsed card shows its pinned printing, then its cheapest', () => {
  expect(listRowKeys(['p200'], [])).toEqual(['card', 'p200', 'p100', 'p500', 'expander']);
});

test('an expanded card shows every printing', () => {
  expect(listRowKeys([], [card.oracleId])).toEqual([
    'card',
    'p100',
    'p500',
    'p400',
    'p300',
    'p200',
  ]);
});
