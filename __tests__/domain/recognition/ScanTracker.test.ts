import { buildFrame, EMPTY_FRAME, repeatFrame } from '../../support/cardFrames';
import { createTestRecognition, type TestRecognition } from '../../support/testRecognition';

const SOL_RING = buildFrame({ title: 'Sol Ring', type: 'Artifact' });
const OPT = buildFrame({ title: 'Opt', type: 'Instant' });
const SHOCK = buildFrame({ title: 'Shock', type: 'Instant' });
const GLARE = buildFrame({ title: 'S l ng', rules: ['dd w', 'lrl ss'] });

let recognition: TestRecognition;

beforeAll(async () => {
  recognition = await createTestRecognition([
    { name: 'Sol Ring', typeLine: 'Artifact' },
    { name: 'Opt' },
    { name: 'Shock' },
    { name: 'Command Tower', typeLine: 'Land', setCode: 'cmr', collectorNumber: '350' },
    { name: 'Command Tower', typeLine: 'Land', setCode: 'c21', collectorNumber: '284' },
  ]);
});

async function scanNames(...frameGroups: (typeof OPT)[][]) {
  return (await recognition.scanFrames(frameGroups.flat())).map(card => card.name);
}

test('a clear card is confirmed by its second reading', async () => {
  expect(await scanNames([SOL_RING, SOL_RING])).toEqual(['Sol Ring']);
});

test('a card that passes through one frame is not added', async () => {
  expect(await scanNames([SOL_RING, EMPTY_FRAME, EMPTY_FRAME])).toEqual([]);
});

test('20 frames of Sol Ring, one unreadable frame and 20 more give one copy', async () => {
  expect(
    await scanNames(repeatFrame(SOL_RING, 20), [EMPTY_FRAME], repeatFrame(SOL_RING, 20)),
  ).toEqual(['Sol Ring']);
});

test('two seconds of glare give one copy', async () => {
  expect(
    await scanNames(repeatFrame(SOL_RING, 3), repeatFrame(GLARE, 20), repeatFrame(SOL_RING, 3)),
  ).toEqual(['Sol Ring']);
});

test('frames of one Command Tower that alternate between two printings give one copy', async () => {
  const pair = [
    ['350/361 C', 'CMR • EN'],
    ['284/409 C', 'C21 • EN'],
  ].map(footer => buildFrame({ title: 'Command Tower', type: 'Land', footer }));

  expect(await scanNames(pair, pair, pair, pair)).toEqual(['Command Tower']);
});

test('Opt, Shock, Opt, a second with no card, Opt give three Opts and one Shock', async () => {
  const optFrames = repeatFrame(OPT, 3);

  expect(
    await scanNames(
      optFrames,
      repeatFrame(SHOCK, 3),
      optFrames,
      repeatFrame(EMPTY_FRAME, 10),
      optFrames,
    ),
  ).toEqual(['Opt', 'Shock', 'Opt', 'Opt']);
});

test('a glimpse of the card underneath adds nothing', async () => {
  expect(await scanNames(repeatFrame(OPT, 3), [SHOCK], repeatFrame(OPT, 3))).toEqual(['Opt']);
});

test('a pause of the camera does not count as absence', async () => {
  const recognizer = recognition.createRecognizer();
  await recognizer.processFrame(OPT, 0);
  await recognizer.processFrame(OPT, 100);

  expect(await recognizer.processFrame(EMPTY_FRAME, 60_000)).toMatchObject({ isCardInView: true });
});

test('an unknown card is reported once, after three seconds', async () => {
  const recognizer = recognition.createRecognizer();
  const frame = buildFrame({ title: 'Brand New Dragon', type: 'Creature — Dragon' });
  const reports = [];
  for (let time = 0; time <= 8000; time += 500) {
    const { unmatchedTitle } = await recognizer.processFrame(frame, time);
    reports.push(...(unmatchedTitle ? [{ unmatchedTitle, time }] : []));
  }

  expect(reports).toEqual([{ unmatchedTitle: 'Brand New Dragon', time: 3000 }]);
});
