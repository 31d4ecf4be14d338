import { buildCardFrame, EMPTY_FRAME } from '../dev/fakes/buildCardFrame';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openScanner } from './support/ScannerPage';

const PILE_CARDS = [
  ['Lightning Bolt', 'Instant', '2x2', '117'],
  ['Sol Ring', 'Artifact', 'c21', '263'],
  ['Opt', 'Instant', 'eld', '59'],
  ['Command Tower', 'Land', 'cmr', '350'],
  ['Lightning Bolt', 'Instant', 'm11', '149'],
].map(([title = '', typeLine = '', setCode = '', collectorNumber = '']) =>
  buildCardFrame({
    title,
    typeLine,
    footer: { setCode, collectorNumber, language: 'en', artist: '' },
  }),
);
/** Indexes into `PILE_CARDS`. The last card and the first differ in name, so rounds can follow directly. */
const PILE_ROUND = [0, 1, 2, 2, 3, 4, 1, 0, 2, 3];
const ONE_SECOND_GAP = Array.from({ length: 10 }, () => EMPTY_FRAME);

/** Plays five rounds: 50 cards. Each has an unreadable frame, and a gap precedes a repeated card. */
async function playHalfPile(app: AppDriver) {
  const round = PILE_ROUND.flatMap((cardIndex, position) => {
    const frame = PILE_CARDS[cardIndex]!;
    const gap = PILE_ROUND[position - 1] === cardIndex ? ONE_SECOND_GAP : [];
    return [...gap, frame, frame, EMPTY_FRAME, frame];
  });
  const frames = Array.from({ length: 5 }, () => round).flat();
  // The camera loops its frames, so a long empty tail keeps the pile from starting again.
  await app.showFrames([...frames, ...frames.map(() => EMPTY_FRAME)]);
  await app.waitForFrames(frames.length);
  await app.clearCamera();
}

test('a pile of 100 cards with repeats, gaps and a restart gives exactly that collection', async ({
  app,
}) => {
  test.slow();
  const { scanner, collection } = await openScanner(app);

  await playHalfPile(app);
  await expect(scanner.getTray()).toHaveAccessibleName(/^Review 50 cards/);
  await app.restart();
  await scanner.open();
  await playHalfPile(app);

  await expect(scanner.getTray()).toHaveAccessibleName('Review 100 cards, $88.50');
  await app.getButton('Done').click();
  await expect(collection.getTotal()).toHaveText('$88.50');
  const labels = await collection.getRows().evaluateAll(rows => rows.map(row => row.ariaLabel));
  expect(labels.sort()).toEqual([
    'Command Tower, CMR #350, Near mint, 20 copies, $6.00',
    'Lightning Bolt, 2X2 #117, Near mint, 20 copies, $28.40',
    'Lightning Bolt, M11 #149, Near mint, 10 copies, $16.50',
    'Opt, ELD #59, Near mint, 30 copies, $6.60',
    'Sol Ring, C21 #263, Near mint, 20 copies, $31.00',
  ]);
});
