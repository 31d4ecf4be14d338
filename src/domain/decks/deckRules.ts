import groupBy from 'lodash-es/groupBy';
import { getPrimaryCardType } from '../cardTypes';
import { formatCount } from '../formatting';
import { DECK_FORMAT_LABELS } from '../labels';
import type { Card } from '../types/catalogue';
import type { DeckFormat } from '../types/deck';
import { checkCommanderRules } from './commanderRules';
import { getCopyLimit } from './copyLimit';
import { filterBySection, sumQuantities, type DeckLine } from './deckLine';
import { buildLineWarnings, type DeckWarning } from './deckWarning';

export const MIN_MAIN_DECK_SIZE = 60;
export const MAX_SIDEBOARD_SIZE = 15;

function checkConstructedRules(lines: readonly DeckLine[], format: DeckFormat): DeckWarning[] {
  const warnings: DeckWarning[] = [];
  const mainCount = sumQuantities(filterBySection(lines, 'main'));
  if (mainCount < MIN_MAIN_DECK_SIZE) {
    warnings.push({
      rule: 'deckSize',
      title: `Main deck has ${mainCount} of ${MIN_MAIN_DECK_SIZE} cards`,
      cardNames: [],
      fix: `Add ${formatCount(MIN_MAIN_DECK_SIZE - mainCount, 'more card')}.`,
    });
  }
  const sideCount = sumQuantities(filterBySection(lines, 'side'));
  if (sideCount > MAX_SIDEBOARD_SIZE) {
    warnings.push({
      rule: 'sideboardSize',
      title: `Sideboard has ${sideCount} cards`,
      cardNames: [],
      fix: `Remove ${formatCount(sideCount - MAX_SIDEBOARD_SIZE, 'card')}. The limit is ${MAX_SIDEBOARD_SIZE}.`,
    });
  }
  return [
    ...warnings,
    ...buildLineWarnings(filterBySection(lines, 'commander'), {
      rule: 'commanderSection',
      title: `${DECK_FORMAT_LABELS[format]} has no commander`,
      fix: 'Move to the main deck, or change the format to Commander.',
    }),
  ];
}

/** The catalogue lists the combined back face of a meld pair as a legal card without a mana cost. */
function isMeldResult(card: Card): boolean {
  return card.layout === 'meld' && !card.manaCost && getPrimaryCardType(card.typeLine) !== 'land';
}

function checkLegality(lines: readonly DeckLine[], format: DeckFormat): DeckWarning[] {
  const linesByLegality = groupBy(lines, line => line.card.legalities[format] ?? 'not_legal');
  const fix = 'Remove from the deck, or change the format.';
  return [
    ...buildLineWarnings(linesByLegality.banned ?? [], {
      rule: 'banned',
      title: `Banned in ${DECK_FORMAT_LABELS[format]}`,
      fix,
    }),
    ...buildLineWarnings(linesByLegality.not_legal ?? [], {
      rule: 'notLegal',
      title: `Not legal in ${DECK_FORMAT_LABELS[format]}`,
      fix,
    }),
    ...buildLineWarnings(
      lines.filter(line => isMeldResult(line.card)),
      {
        rule: 'meldResult',
        title: "A melded card can't be in a deck",
        fix: 'Replace it with the two cards that meld into it.',
      },
    ),
  ];
}

/** Returns one warning for each distinct limit that a card exceeds, and one for restricted cards. */
function checkCopyLimits(lines: readonly DeckLine[], format: DeckFormat): DeckWarning[] {
  const linesByName = groupBy(lines, line => line.card.name);
  const excessLines = lines.filter(
    ({ card }) => sumQuantities(linesByName[card.name] ?? []) > getCopyLimit(card, format),
  );
  const linesByFix = groupBy(excessLines, ({ card }) => {
    const fix = `Keep ${formatCount(getCopyLimit(card, format), 'copy', 'copies')}, counting every printing and section.`;
    return card.legalities[format] === 'restricted'
      ? `Restricted in ${DECK_FORMAT_LABELS[format]}. ${fix}`
      : fix;
  });
  return Object.entries(linesByFix).flatMap(([fix, offendingLines]) =>
    buildLineWarnings(offendingLines, { rule: 'copyLimit', title: 'Too many copies', fix }),
  );
}

/** Returns every rule of `format` that the deck violates. */
export function checkDeck(lines: readonly DeckLine[], format: DeckFormat): DeckWarning[] {
  if (format === 'casual') {
    return [];
  }
  return [
    ...(format === 'commander' ? checkCommanderRules(lines) : checkConstructedRules(lines, format)),
    ...checkLegality(lines, format),
    ...checkCopyLimits(lines, format),
  ];
}
