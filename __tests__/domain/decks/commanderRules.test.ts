import { filterBySection, sumQuantities, type DeckLine } from '../../../src/domain/decks/deckLine';
import { checkDeck } from '../../../src/domain/decks/deckRules';
import { buildBasicLandLine, buildCommanderLine, buildLine } from '../../support/deckLines';

/** Checks `lines` after filling the deck to 100 cards with basic lands. */
function checkFilledDeck(...lines: DeckLine[]) {
  const landCount = 100 - sumQuantities(filterBySection(lines, 'commander', 'main'));
  return checkDeck([...lines, buildBasicLandLine(landCount)], 'commander');
}

function buildPartner(name: string, rulesText: string, typeLine = 'Legendary Creature — Human') {
  return buildCommanderLine({ name, rulesText, typeLine });
}

const krenko = buildCommanderLine({ name: 'Krenko' });

describe('deck size', () => {
  test.each([
    [98, [{ title: 'Deck has 99 of 100 cards', fix: 'Add 1 more card.' }]],
    [99, []],
    [101, [{ title: 'Deck has 102 of 100 cards', fix: 'Remove 2 cards.' }]],
  ])('a commander and %i other cards', (landCount, expectedWarnings) => {
    expect(checkDeck([krenko, buildBasicLandLine(landCount)], 'commander')).toMatchObject(
      expectedWarnings,
    );
  });

  test('the sideboard may hold only a companion', () => {
    const companion = buildLine(1, { name: 'Obosh', rulesText: 'Companion — Only odd.' }, 'side');
    expect(
      checkFilledDeck(krenko, companion, buildLine(1, { name: 'Shock' }, 'side')),
    ).toMatchObject([{ rule: 'sideboardSize', cardNames: ['Shock'] }]);
  });
});

describe('singleton', () => {
  const dwarves = {
    name: 'Seven Dwarves',
    rulesText: 'A deck can have up to seven cards named Seven Dwarves.',
  };

  test('7 Seven Dwarves get no warning', () => {
    expect(checkFilledDeck(krenko, buildLine(7, dwarves))).toEqual([]);
  });

  test('8 Seven Dwarves get a warning', () => {
    expect(checkFilledDeck(krenko, buildLine(8, dwarves))).toMatchObject([
      { cardNames: ['Seven Dwarves'], fix: expect.stringContaining('Keep 7 copies') },
    ]);
  });

  test('30 Relentless Rats get no warning', () => {
    const rulesText = 'A deck can have any number of cards named Relentless Rats.';
    expect(checkFilledDeck(krenko, buildLine(30, { name: 'Relentless Rats', rulesText }))).toEqual(
      [],
    );
  });

  test('Sol Ring from two sets gets a warning', () => {
    const lines = ['c21', 'cmr'].map(setCode => buildLine(1, { name: 'Sol Ring', setCode }));
    expect(checkFilledDeck(krenko, ...lines)).toMatchObject([
      { rule: 'copyLimit', cardNames: ['Sol Ring'] },
    ]);
  });
});

describe('color identity', () => {
  test('cards outside the identity are named, with the allowed colors', () => {
    const talisman = buildLine(1, { name: 'Talisman', colors: '', colorIdentity: 'UR' });
    expect(checkFilledDeck(krenko, talisman, buildLine(1, { name: 'Shock' }))).toMatchObject([
      {
        rule: 'colorIdentity',
        cardNames: ['Talisman'],
        fix: 'Replace with red or colourless cards.',
      },
    ]);
  });

  test('two commanders combine their identities', () => {
    const blue = buildCommanderLine({ name: 'Blue', colors: 'U', rulesText: 'Partner' });
    const gold = buildLine(1, { name: 'Izzet Charm', colors: 'UR' });
    expect(checkFilledDeck(buildPartner('Red', 'Partner'), blue, gold)).toEqual([]);
  });

  test('a commander that chooses a color admits the most used one', () => {
    const rulesText = 'If Piper is your commander, choose a color before the game begins.';
    const warnings = checkFilledDeck(
      buildCommanderLine({ name: 'Piper', colors: '', rulesText }),
      buildLine(1, { name: 'Opt', colors: 'U' }),
      buildLine(1, { name: 'Fog', colors: 'G' }),
      buildLine(1, { name: 'Cultivate', colors: 'G' }),
    );
    expect(warnings).toMatchObject([{ rule: 'colorIdentity', cardNames: ['Opt'] }]);
  });
});

describe('eligibility', () => {
  test.each([
    ['Legendary Planeswalker — Daretti', 'Daretti can be your commander.'],
    [
      'Legendary Planeswalker — Grist',
      "As long as Grist isn't on the battlefield, it's a 1/1 Insect creature.",
    ],
    ['Legendary Creature — God // Legendary Enchantment', ''],
  ])('%s with the text %j is eligible', (typeLine, rulesText) => {
    expect(checkFilledDeck(buildCommanderLine({ name: 'Card', typeLine, rulesText }))).toEqual([]);
  });

  test.each([
    'Creature — Goblin',
    'Legendary Planeswalker — Jace',
    'Legendary Enchantment — Background',
    'Legendary Artifact — Spacecraft',
    'Land // Legendary Creature — Demon',
  ])('%s is not eligible', typeLine => {
    expect(checkFilledDeck(buildCommanderLine({ name: 'Card', typeLine }))).toMatchObject([
      { rule: 'commanderEligibility', cardNames: ['Card'] },
    ]);
  });

  test.each(['Vehicle', 'Spacecraft'])('a legendary %s with power is eligible', subtype => {
    const line = buildCommanderLine({ name: 'Card', typeLine: `Legendary Artifact — ${subtype}` });
    const faces = line.card.faces.map(face => ({ ...face, power: '4', toughness: '5' }));
    expect(checkFilledDeck({ ...line, card: { ...line.card, faces } })).toEqual([]);
  });

  test('a deck without a commander gets one warning', () => {
    expect(checkFilledDeck(buildLine(1, { name: 'Shock' }))).toMatchObject([
      { title: 'No commander yet' },
    ]);
  });

  test('three commanders get a warning', () => {
    const lines = ['A', 'B', 'C'].map(name => buildPartner(name, 'Partner'));
    expect(checkFilledDeck(...lines)).toMatchObject([
      { rule: 'commanderCount', cardNames: ['A', 'B', 'C'] },
    ]);
  });
});

describe('pairs', () => {
  const pir = buildPartner(
    'Pir, Imaginative Rascal',
    'Partner with Toothy, Imaginary Friend (When this enters…)',
  );
  const toothy = buildPartner('Toothy, Imaginary Friend', 'Partner with Pir, Imaginative Rascal');
  const rowan = buildPartner(
    'Rowan Kenrith',
    'Partner with Will Kenrith\nRowan Kenrith can be your commander.',
    'Legendary Planeswalker — Rowan',
  );
  const partner = buildPartner(
    'Tymna',
    'Lifelink\nPartner (You can have two commanders if both have partner.)',
  );
  const survivor = buildPartner('Ellie', 'Partner—Survivors (You can have two commanders.)');
  const chooser = buildPartner('Wilson', 'Choose a Background (You can have a Background.)');
  const background = buildPartner('Raised by Giants', '', 'Legendary Enchantment — Background');
  const companion = buildPartner('Rose', "Doctor's companion");

  test.each([
    ['Pir and Toothy', pir, toothy],
    ['two cards with partner', partner, buildPartner('Thrasios', 'Partner')],
    ['two cards of one partner group', survivor, buildPartner('Joel', 'Partner—Survivors')],
    ['a Background and a card that chooses one', background, chooser],
    [
      'a Doctor and a companion',
      buildPartner('Tenth', '', 'Legendary Creature — Time Lord Doctor'),
      companion,
    ],
  ])('%s are a valid pair', (_description, first, second) => {
    expect(checkFilledDeck(first, second)).toEqual([]);
  });

  test.each([
    ['Pir and Rowan Kenrith', pir, rowan],
    ['partner and "partner with"', partner, pir],
    ['partner and a partner group', partner, survivor],
    ['different partner groups', survivor, buildPartner('Wernog', 'Partner—Friends forever')],
    [
      'a companion and a human Doctor',
      companion,
      buildPartner('Martha', '', 'Legendary Creature — Human Doctor'),
    ],
    ['two cards without a pairing ability', krenko, buildPartner('Norin', '')],
  ])('%s are not a valid pair', (_description, first, second) => {
    expect(checkFilledDeck(first, second)).toMatchObject([
      { rule: 'commanderPair', cardNames: [first.card.name, second.card.name] },
    ]);
  });

  test('nonlegendary partners are not eligible', () => {
    const ley = buildPartner('Ley Weaver', 'Partner with Lore Weaver', 'Creature — Druid');
    const lore = buildPartner('Lore Weaver', 'Partner with Ley Weaver', 'Creature — Wizard');
    expect(checkFilledDeck(ley, lore)).toMatchObject([{ rule: 'commanderEligibility' }]);
  });
});
