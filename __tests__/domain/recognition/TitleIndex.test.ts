import { normalizeName } from '../../../src/domain/normalizeName';
import { TitleIndex } from '../../../src/domain/recognition/TitleIndex';

function buildIndex(...names: string[]) {
  const index = new TitleIndex();
  names.forEach(name => index.addName(name, normalizeName(name)));
  return index;
}

const index = buildIndex(
  "Lim-Dûl's Vault",
  'Aether Vial',
  'Lightning Bolt',
  'Lightning Helix',
  'Mulldrifter',
  'Nulldrifter',
  'Fire // Ice',
  'The Restoration of Eiganjo // Architect of Restoration',
);

test.each([
  ["Lim-Dul's Vault", 'lim duls vault'],
  ['Lim-Dûl’s Vault', 'lim duls vault'],
  ['Æther Vial', 'aether vial'],
  ['AEther Vial', 'aether vial'],
  ['L1ghtning B0lt', 'lightning bolt'],
  ['Ice', 'fire ice'],
])('%s is an exact match of one card', (text, normalizedName) => {
  expect(index.findExactMatches(text)).toMatchObject([{ normalizedName, similarity: 1 }]);
});

test.each([
  ['Lighming Bolr', 'lightning bolt'],
  ['Nulldrifter', 'nulldrifter'],
  ['The Restoration o', 'the restoration of eiganjo architect of restoration'],
])('the best match of %s is %s', (text, normalizedName) => {
  expect(index.findMatches(text)[0]?.normalizedName).toBe(normalizedName);
});

test.each(['', '!?', 'Ferry timetable', 'a'.repeat(5000)])(
  'unrelated text %# has no match',
  text => {
    expect(index.findMatches(text)).toEqual([]);
  },
);

test('an alternative title leads to the card', () => {
  const alternativeIndex = buildIndex('Zilortha, Strength Incarnate');
  alternativeIndex.addAlternativeName('King of the Monsters', 'zilortha strength incarnate');

  expect(alternativeIndex.findMatches('King of the Monsters')).toMatchObject([
    { normalizedName: 'zilortha strength incarnate', kind: 'alternative' },
  ]);
});
