import { buildFrame, repeatFrame } from '../../support/cardFrames';
import { createTestRecognition, type TestRecognition } from '../../support/testRecognition';

const BOLT = { name: 'Lightning Bolt', artist: 'Anna Painter' };

let recognition: TestRecognition;

beforeAll(async () => {
  recognition = await createTestRecognition([
    {
      ...BOLT,
      setCode: '4ed',
      collectorNumber: '208',
      releasedAt: '1995-04-01',
      artist: 'Boris Sketcher',
      nonfoilCents: 250,
    },
    {
      ...BOLT,
      setCode: 'm10',
      collectorNumber: '146',
      releasedAt: '2009-07-17',
      nonfoilCents: 200,
    },
    {
      ...BOLT,
      setCode: 'm11',
      collectorNumber: '149',
      releasedAt: '2010-07-16',
      nonfoilCents: 190,
    },
    {
      ...BOLT,
      setCode: '2x2',
      collectorNumber: '117',
      releasedAt: '2022-07-08',
      nonfoilCents: 140,
    },
    { ...BOLT, setCode: 'clb', collectorNumber: '187', releasedAt: '2022-06-10', nonfoilCents: 90 },
    {
      ...BOLT,
      setCode: 'plst',
      collectorNumber: '2X2-117',
      releasedAt: '2022-09-09',
      isRegular: false,
      nonfoilCents: 10,
    },
    {
      ...BOLT,
      setCode: 'p2x2',
      collectorNumber: '117p',
      releasedAt: '2022-07-08',
      isRegular: false,
      set: { setType: 'promo', parentSetCode: '2x2' },
    },
    { ...BOLT, setCode: 'fbb', language: 'fr', printedName: 'Foudre', isRegular: false },
    { name: 'Resurrection', setCode: '3ed' },
    {
      name: 'Resurrection',
      setCode: 'fbb',
      language: 'fr',
      printedName: 'Résurrection',
      isRegular: false,
    },
    { name: 'Shock', setCode: 'm21', collectorNumber: '159' },
  ]);
});

function buildBoltFrame(...footer: string[]) {
  return buildFrame({ title: 'Lightning Bolt', type: 'Instant', footer });
}

async function scanBolt(footer: string[], setCodeFilter: string | null = null) {
  const [card] = await recognition.scanFrames(
    repeatFrame(buildBoltFrame(...footer), 2),
    setCodeFilter,
  );
  return card;
}

test('the collector line gives a certain printing', async () => {
  expect(await scanBolt(['117/331 U', '2X2 • EN ANNA PAINTER'])).toMatchObject({
    printing: '2x2 117',
    isPrintingCertain: true,
    language: 'en',
  });
});

test('promo stamps and The List follow the regular printing in the ranking', async () => {
  const card = await scanBolt(['117/331 U', '2X2 • EN']);

  expect(card?.ranking.slice(1, 3).sort()).toEqual(['p2x2 117p', 'plst 2X2-117']);
});

test('without a footer the cheapest regular printing is an uncertain guess', async () => {
  expect(await scanBolt([])).toMatchObject({ printing: 'clb 187', isPrintingCertain: false });
});

test('the collector line of another card is ignored', async () => {
  expect(await scanBolt(['159/274 C', 'M21 • EN'])).toMatchObject({
    name: 'Lightning Bolt',
    isPrintingCertain: false,
  });
});

test('a collector number without a set code gives a certain printing', async () => {
  expect(await scanBolt(['™ & © 1993-2009 Wizards of the Coast LLC 146/249'])).toMatchObject({
    printing: 'm10 146',
    isPrintingCertain: true,
  });
});

test.each([
  ['the copyright year', '™ & © 1993-2010 Wizards of the Coast', 'm11 149'],
  ['the artist', 'Illus. Boris Sketcher', '4ed 208'],
])('%s narrows the printing without making it certain', async (_description, text, printing) => {
  expect(await scanBolt([text])).toMatchObject({ printing, isPrintingCertain: false });
});

test('the set filter outranks the copyright year', async () => {
  expect(await scanBolt(['™ & © 1993-2010 Wizards of the Coast'], 'm10')).toMatchObject({
    printing: 'm10 146',
  });
});

test('the set filter makes the only printing of that set certain', async () => {
  expect(await scanBolt([], 'm10')).toMatchObject({ printing: 'm10 146', isPrintingCertain: true });
});

test('the collector line outranks the set filter', async () => {
  expect(await scanBolt(['117/331 U', '2X2 • EN'], 'm10')).toMatchObject({ printing: '2x2 117' });
});

test('the set filter selects among printings with the same collector line', async () => {
  expect(await scanBolt(['117/331 U', '2X2 • EN'], 'plst')).toMatchObject({
    printing: 'plst 2X2-117',
  });
});

test('the set filter is uncertain when the number belongs to another set', async () => {
  expect(await scanBolt(['117/331 U'], 'm10')).toMatchObject({
    printing: 'm10 146',
    isPrintingCertain: false,
  });
});

test('a translated title does not make a printing certain', async () => {
  const frame = buildFrame({ title: 'Foudre', type: 'Éphémère', footer: ['Anna Painter'] });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([
    { language: 'fr', isPrintingCertain: false },
  ]);
});

test('a translation that reads like the English name does not select its printing', async () => {
  const frame = buildFrame({ title: 'Resurrection', type: 'Instant' });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([{ language: 'en' }]);
});

test('one misread language code is outvoted', async () => {
  const frames = ['EN', 'EN', 'ES'].map(code => buildBoltFrame('117/331 U', `2X2 • ${code}`));

  expect(await recognition.scanFrames(frames)).toMatchObject([{ language: 'en' }]);
});

test('the only printing is uncertain when the footer names a set that the catalogue lacks', async () => {
  const frame = buildFrame({ title: 'Shock', type: 'Instant', footer: ['C 0012', 'QZX • EN'] });

  expect(await recognition.scanFrames([frame, frame])).toMatchObject([
    { name: 'Shock', isPrintingCertain: false },
  ]);
});

test('a set filter that lacks the card is ignored', async () => {
  expect(await scanBolt([], 'm21')).toMatchObject({
    printing: 'clb 187',
    isPrintingCertain: false,
  });
});

test('a later frame corrects the printing of the card in view', async () => {
  const frames = [...repeatFrame(buildBoltFrame(), 3), buildBoltFrame('117/331 U', '2X2 • EN')];

  expect(await recognition.scanFrames(frames)).toMatchObject([
    { printing: '2x2 117', isPrintingCertain: true },
  ]);
});

test('one misread number is outvoted', async () => {
  const frames = [...repeatFrame(buildBoltFrame('146/249'), 5), buildBoltFrame('149/249')];

  expect(await recognition.scanFrames(frames)).toMatchObject([{ printing: 'm10 146' }]);
});
