import { allocateOwnedCopies } from '../../../src/domain/decks/deckOwnership';
import { buildLine } from '../../support/deckLines';

test.each([
  { ownedQuantity: 1, otherDecksQuantity: 0, missingQuantity: 3, contendedQuantity: 0 },
  { ownedQuantity: 9, otherDecksQuantity: 0, missingQuantity: 0, contendedQuantity: 0 },
  { ownedQuantity: 8, otherDecksQuantity: 4, missingQuantity: 0, contendedQuantity: 0 },
  { ownedQuantity: 6, otherDecksQuantity: 4, missingQuantity: 0, contendedQuantity: 2 },
  { ownedQuantity: 1, otherDecksQuantity: 4, missingQuantity: 3, contendedQuantity: 1 },
  { ownedQuantity: 0, otherDecksQuantity: 4, missingQuantity: 4, contendedQuantity: 0 },
])(
  '4 copies with $ownedQuantity owned and $otherDecksQuantity in other decks',
  ({ ownedQuantity, otherDecksQuantity, ...expectedOwnership }) => {
    const line = { ...buildLine(4, { name: 'Opt' }), ownedQuantity, otherDecksQuantity };
    expect(allocateOwnedCopies([line])).toMatchObject([expectedOwnership]);
  },
);

test('owned copies go to the main deck before the sideboard', () => {
  const quantities = { ownedQuantity: 3, otherDecksQuantity: 0 };
  const lines = [
    { ...buildLine(2, { name: 'Opt' }, 'side'), ...quantities },
    { ...buildLine(2, { name: 'Opt' }), ...quantities },
  ];
  expect(allocateOwnedCopies(lines)).toMatchObject([
    { section: 'main', missingQuantity: 0 },
    { section: 'side', missingQuantity: 1 },
  ]);
});
