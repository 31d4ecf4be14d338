import { buildFrame, repeatFrame, rotateFrame, type CardFrameText } from '../../support/cardFrames';
import { createTestRecognition, type TestRecognition } from '../../support/testRecognition';

const VISIONARY = {
  title: 'Elvish Visionary',
  type: 'Creature — Elf Shaman',
  rules: ['When Elvish Visionary enters the', 'battlefield, draw a card.'],
};

let recognition: TestRecognition;

beforeAll(async () => {
  recognition = await createTestRecognition([
    {
      name: 'Elvish Visionary',
      typeLine: 'Creature — Elf Shaman',
      rulesText: 'When this creature enters, draw a card.',
      setCode: 'ori',
      collectorNumber: '175',
      artist: 'Anna Painter',
    },
    { name: "Lim-Dûl's Vault" },
    { name: 'Aether Vial', typeLine: 'Artifact' },
    { name: 'Mulldrifter', typeLine: 'Creature — Elemental' },
    { name: 'Nulldrifter', typeLine: 'Creature — Eldrazi Elemental' },
    { name: 'Hulldrifter', typeLine: 'Artifact — Vehicle' },
    { name: 'Flash' },
    { name: 'Saproling-', typeLine: 'Creature — Saproling' },
    { name: 'Land Tax', typeLine: 'Enchantment' },
    { name: 'Ransack', typeLine: 'Sorcery' },
    { name: 'Fire // Ice' },
    { name: 'Delver of Secrets // Insectile Aberration', typeLine: 'Creature — Human Insect' },
    { name: 'Lightning Bolt' },
    { name: 'Storm Scholar // Lightning Bolt' },
    { name: 'Lightning Bolt // Lightning Bolt', layout: 'art_series' },
    {
      name: 'Zilortha, Strength Incarnate',
      typeLine: 'Legendary Creature — Dinosaur',
      flavorName: 'King of the Monsters',
    },
    {
      name: 'Saproling',
      typeLine: 'Token Creature — Saproling',
      setCode: 'tori',
      collectorNumber: '175',
      artist: 'Boris Sketcher',
      set: { setType: 'token', parentSetCode: 'ori' },
    },
    {
      name: 'Life Burst',
      setCode: 'ody',
      collectorNumber: '30',
      artist: 'Carla Drawer',
      releasedAt: '2001-10-01',
      set: { cardCount: 350 },
    },
  ]);
});

async function scanNames(text: CardFrameText) {
  const cards = await recognition.scanFrames(repeatFrame(buildFrame(text), 3));
  return cards.map(card => card.name);
}

test.each([
  ["Lim-Dul's Vault", 'Instant', "Lim-Dûl's Vault"],
  ['Lim-Dûl’s Vault', 'Instant', "Lim-Dûl's Vault"],
  ['Æther Vial', 'Artifact', 'Aether Vial'],
  ['AEther Vial', 'Artifact', 'Aether Vial'],
  ['Land Tax', 'Enchantment', 'Land Tax'],
  ['Lightning Bolt 2@', 'Instant', 'Lightning Bolt'],
  ['Ice', 'Instant', 'Fire // Ice'],
  ['Insectile Aberration', 'Creature — Human Insect', 'Delver of Secrets // Insectile Aberration'],
  ['King of the Monsters', 'Legendary Creature — Dinosaur', 'Zilortha, Strength Incarnate'],
  ['SAPROLING', 'Token Creature — Saproling', 'Saproling'],
])('the title %s above the type %s is %s', async (title, type, name) => {
  expect(await scanNames({ title, type, footer: ['™ & © 2020 Wizards of the Coast'] })).toEqual([
    name,
  ]);
});

test('the type line decides between titles that are one letter apart', async () => {
  expect(await scanNames({ title: 'Mulldrifter', type: 'Artifact — Vehicle' })).toEqual([
    'Hulldrifter',
  ]);
});

test('a title that fits two cards equally adds neither', async () => {
  expect(await scanNames({ title: 'Wulldrifter', type: 'Creature' })).toEqual([]);
});

test.each([1, 2, 3])('a card that is turned by %d right angles is recognized', async turnCount => {
  const frame = rotateFrame(buildFrame(VISIONARY), turnCount);

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([
    { name: 'Elvish Visionary' },
  ]);
});

test('the title need not be the top line', async () => {
  const frame = buildFrame(VISIONARY);
  frame.lines.push({ text: 'Tournament playmat', x: 100, y: 90, width: 400, height: 50 });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([
    { name: 'Elvish Visionary' },
  ]);
});

test('a title that resembles a type line need not be the top line', async () => {
  const frame = buildFrame({ title: 'Land Tax', type: 'Enchantment' });
  frame.lines.push({ text: 'Tournament playmat', x: 100, y: 90, width: 400, height: 50 });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([{ name: 'Land Tax' }]);
});

test('the name in the rules text stands in for an unreadable title', async () => {
  const footer = ['ANNA PAINTER'];

  expect(await scanNames({ ...VISIONARY, title: undefined, footer })).toEqual(['Elvish Visionary']);
});

test('a German card is identified by its collector line', async () => {
  const frame = buildFrame({
    title: 'Elfischer Visionär',
    type: 'Kreatur — Elf, Schamane',
    footer: ['175/272 C', 'ORI • DE ANNA PAINTER'],
  });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([
    { name: 'Elvish Visionary', language: 'de', isPrintingCertain: true },
  ]);
});

test('an older German card is identified by its number, year and artist', async () => {
  const frame = buildFrame({
    title: 'Lebensschwall',
    type: 'Spontanzauber',
    footer: ['Illus. Carla Drawer', '™ & © 1993-2001 Wizards of the Coast, Inc. 30/350'],
  });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([
    { name: 'Life Burst', language: 'de' },
  ]);
});

test('a footer that is split across lines identifies the card', async () => {
  const footer = ['IV&C2020 Wizards of the Coast', 'ORI DE', '►ANNA', 'PAINTER', 'CO175'];

  expect(await scanNames({ footer })).toEqual(['Elvish Visionary']);
});

test.each<[string, CardFrameText]>([
  ['a title without a card', { title: 'Lightning Bolt' }],
  [
    'a card of another game',
    { title: 'RANSACK', type: 'Action', rules: ['Draw 2 cards.'], footer: ['199/204 • EN • 1'] },
  ],
  [
    'a keyword in a rules box',
    { rules: ['Flash', 'Enchant creature', 'Enchanted creature gets +2/+0.'] },
  ],
  [
    'a keyword below an unread title',
    { type: 'Creature — Faerie', rules: ['Flash'], footer: ['™ & © 2020 Wizards of the Coast'] },
  ],
  ['a name in a rules box', { rules: VISIONARY.rules }],
  [
    'a collector line with another artist',
    { type: 'Kreatur — Elf', footer: ['175/272 C', 'ORI • DE JOSH QUIGLY'] },
  ],
  [
    'a newer card with a similar title',
    {
      title: 'Elvish Missionary',
      type: 'Creature — Elf Cleric',
      footer: ['C 0012', 'QZX • EN JOSH QUIGLY'],
    },
  ],
  ['a type line alone', { type: 'Creature — Saproling' }],
])('%s adds nothing', async (_description, text) => {
  expect(await scanNames(text)).toEqual([]);
});
