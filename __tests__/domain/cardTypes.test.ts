import { getPrimaryCardType } from '../../src/domain/cardTypes';

test.each([
  ['Legendary Creature — Monkey Pirate', 'creature'],
  ['Artifact Creature — Golem', 'creature'],
  ['Land Creature — Forest Dryad', 'land'],
  ['Artifact Land', 'land'],
  ['Kindred Instant — Shapeshifter', 'instant'],
  ['Sorcery // Land', 'sorcery'],
  ['Enchantment — Saga // Enchantment Creature — Goblin Shaman', 'enchantment'],
  ['Battle — Siege // Creature — Dragon', 'battle'],
  ['Legendary Planeswalker — Jace', 'planeswalker'],
  ['Plane — Dominaria', 'other'],
  ['', 'other'],
])('getPrimaryCardType(%j) is %s', (typeLine, expectedType) => {
  expect(getPrimaryCardType(typeLine)).toBe(expectedType);
});
