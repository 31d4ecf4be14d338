import { replayFrames } from '../../../src/domain/recognition/replayFrames';
import { buildFrame, EMPTY_FRAME, repeatFrame } from '../../support/cardFrames';
import { createTestRecognition, type TestRecognition } from '../../support/testRecognition';

const SOL_RING = buildFrame({ title: 'Sol Ring', type: 'Artifact' });
const OPT = buildFrame({ title: 'Opt', type: 'Instant' });
const SHOCK = buildFrame({ title: 'Shock', type: 'Instant' });
const GLARE = buildFrame({ title: 'S l ng', rules: ['dd w', 'lrl ss'] });
const TOWER_CMR = buildTowerFrame('350/361 C', 'CMR • EN');
const TOWER_C21 = buildTowerFrame('284/409 C', 'C21 • EN');

function buildTowerFrame(...footer: string[]) {
  return buildFrame({ title: 'Command Tower', type: 'Land', footer });
}

let recognition: TestRecognition;

beforeAll(async () => {
  recognition = await createTestRecognition([
    { name: 'Sol Ring', typeLine: 'Artifact' },
    { name: 'Opt' },
    { name: 'Shock' },
    { name: 'Command Tower', typeLine: 'Land', setCode: 'cmr', collectorNumber: '350' },
    { name: 'Command Tower', typeLine: 'Land', setCode: 'cmr', collectorNumber: '356' },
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
  const pair = [TOWER_CMR, TOWER_C21];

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

test('glare followed by an empty frame gives one copy', async () => {
  const frames = repeatFrame(SOL_RING, 3);

  expect(await scanNames(frames, repeatFrame(GLARE, 12), [EMPTY_FRAME], frames)).toEqual([
    'Sol Ring',
  ]);
});

test('a camera that takes a second to refocus after a pause gives no second copy', async () => {
  const recognizer = recognition.createRecognizer();
  await replayFrames(recognizer, [OPT, OPT, EMPTY_FRAME]);

  recognizer.resume();
  const results = [];
  for (const time of [60_000, 60_300, 60_600, 60_900]) {
    results.push(await recognizer.processFrame(EMPTY_FRAME, time));
  }

  expect(results.at(-1)).toMatchObject({ isCardInView: true });
});

test.each([3, 8])('at %d readings a second, a gap of a second separates two copies', async rate => {
  const recognizer = recognition.createRecognizer();
  const frames = [OPT, EMPTY_FRAME, OPT].flatMap(frame => repeatFrame(frame, rate));
  const eventTypes = [];
  for (const [index, frame] of frames.entries()) {
    const { event } = await recognizer.processFrame(frame, (index * 1000) / rate);
    eventTypes.push(...(event ? [event.type] : []));
  }

  expect(eventTypes).toEqual(['confirmed', 'confirmed']);
});

test('another printing that follows an interruption is another card', async () => {
  const frames = [...repeatFrame(TOWER_CMR, 3), EMPTY_FRAME, ...repeatFrame(TOWER_C21, 3)];

  expect(await recognition.scanFrames(frames)).toMatchObject([
    { printing: 'cmr 350' },
    { printing: 'c21 284' },
  ]);
});

test('a misread number after an interruption gives no second copy', async () => {
  const misreadFrames = repeatFrame(buildTowerFrame('356/361 C', 'CMR • EN'), 3);

  expect(await scanNames(repeatFrame(TOWER_CMR, 3), [EMPTY_FRAME], misreadFrames)).toEqual([
    'Command Tower',
  ]);
});

test('two cards that lie side by side are added once each', async () => {
  function buildPairFrames(title: string, type: string, otherTitle: string) {
    const frame = buildFrame({ title, type });
    frame.lines.push({ text: otherTitle, x: 700, y: 400, width: 150, height: 50 });
    return repeatFrame(frame, 3);
  }
  const solRingFrames = buildPairFrames('Sol Ring', 'Artifact', 'Shock');
  const shockFrames = buildPairFrames('Shock', 'Instant', 'Sol Ring');

  expect(await scanNames(solRingFrames, shockFrames, solRingFrames, shockFrames)).toEqual([
    'Sol Ring',
    'Shock',
  ]);
});

test('a change of the set filter does not alter the card in view', async () => {
  const recognizer = recognition.createRecognizer();
  await replayFrames(recognizer, repeatFrame(buildTowerFrame(), 2), 'cmr');

  expect(await recognizer.processFrame(buildTowerFrame(), 200, 'c21')).toMatchObject({
    event: null,
    isCardInView: true,
  });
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
