import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { formatCount } from '../formatting';
import { COLOR_LABELS } from '../labels';
import { COLORS, type Card, type Color } from '../types/catalogue';
import {
  canBeCommander,
  hasColorChoice,
  isBackground,
  isCompanion,
  isValidCommanderPair,
} from './commanders';
import { filterBySection, sumQuantities, type DeckLine } from './deckLine';
import { buildLineWarnings, type DeckWarning } from './deckWarning';

export const COMMANDER_DECK_SIZE = 100;

function checkDeckSize(lines: readonly DeckLine[]): DeckWarning[] {
  const cardCount = sumQuantities(filterBySection(lines, 'commander', 'main'));
  const shortfall = COMMANDER_DECK_SIZE - cardCount;
  if (shortfall === 0) {
    return [];
  }
  return [
    {
      rule: 'deckSize',
      title: `Deck has ${cardCount} of ${COMMANDER_DECK_SIZE} cards`,
      cardNames: [],
      fix:
        shortfall > 0
          ? `Add ${formatCount(shortfall, 'more card')}.`
          : `Remove ${formatCount(-shortfall, 'card')}.`,
    },
  ];
}

function checkSideboard(lines: readonly DeckLine[]): DeckWarning[] {
  const sideLines = filterBySection(lines, 'side');
  const companionLine = sideLines.find(line => isCompanion(line.card));
  return buildLineWarnings(
    sideLines.filter(line => line !== companionLine),
    {
      rule: 'sideboardSize',
      title: 'Commander has no sideboard',
      fix: 'Move to the main deck or remove. Only one companion can stay.',
    },
  );
}

function checkCommanders(commanderLines: readonly DeckLine[]): DeckWarning[] {
  const [first, second, third] = uniqBy(commanderLines, line => line.card.name);
  if (!first) {
    return [
      {
        rule: 'commanderCount',
        title: 'No commander yet',
        cardNames: [],
        fix: 'Add a legendary creature, or tap one in the deck and choose “Set as commander”.',
      },
    ];
  }
  if (third) {
    return buildLineWarnings(commanderLines, {
      rule: 'commanderCount',
      title: 'Too many commanders',
      fix: 'Keep one, or two that can be paired. Move the rest to the main deck.',
    });
  }
  if (second && isValidCommanderPair(first.card, second.card)) {
    return [];
  }
  const ineligibleLines = commanderLines.filter(line => !canBeCommander(line.card));
  if (ineligibleLines.length > 0) {
    return buildLineWarnings(ineligibleLines, {
      rule: 'commanderEligibility',
      title: "Can't be your commander",
      fix: ineligibleLines.every(line => isBackground(line.card))
        ? 'Pair it with a commander that has “Choose a Background”.'
        : 'Choose a legendary creature or Vehicle, or a card that says it can be your commander.',
    });
  }
  return buildLineWarnings(second ? commanderLines : [], {
    rule: 'commanderPair',
    title: "These commanders can't be paired",
    fix: 'Move one to the main deck, or choose two whose partner abilities match.',
  });
}

/** Returns the commanders' color identity, with the most used other colors for any color choices. */
function getAllowedColors(commanders: readonly Card[], lines: readonly DeckLine[]): Color[] {
  const printedColors = COLORS.filter(color =>
    commanders.some(card => card.colorIdentity.includes(color)),
  );
  const chosenColors = sortBy(
    COLORS.filter(color => !printedColors.includes(color)),
    color => -lines.filter(line => line.card.colorIdentity.includes(color)).length,
  ).slice(0, commanders.filter(hasColorChoice).length);
  return COLORS.filter(color => printedColors.includes(color) || chosenColors.includes(color));
}

function checkColorIdentity(lines: readonly DeckLine[]): DeckWarning[] {
  const commanders = filterBySection(lines, 'commander').map(line => line.card);
  if (commanders.length === 0) {
    return [];
  }
  const allowedColors = getAllowedColors(commanders, lines);
  const forbiddenColors = COLORS.filter(color => !allowedColors.includes(color));
  const colorNames = allowedColors.map(color => COLOR_LABELS[color].toLowerCase()).join(', ');
  return buildLineWarnings(
    lines.filter(line => forbiddenColors.some(color => line.card.colorIdentity.includes(color))),
    {
      rule: 'colorIdentity',
      title: 'Outside the colour identity',
      fix: `Replace with ${colorNames && `${colorNames} or `}colourless cards.`,
    },
  );
}

/** Checks the rules that only the Commander format has. */
export function checkCommanderRules(lines: readonly DeckLine[]): DeckWarning[] {
  return [
    ...checkDeckSize(lines),
    ...checkCommanders(filterBySection(lines, 'commander')),
    ...checkColorIdentity(lines),
    ...checkSideboard(lines),
  ];
}
