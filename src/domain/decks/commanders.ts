import { parseTypeLine } from '../cardTypes';
import type { Card } from '../types/catalogue';

const COMMANDER_PERMISSION_PATTERN = /\bcan be your commander\b/i;
const CREATURE_OUTSIDE_BATTLEFIELD_PATTERN =
  /isn't on the battlefield, it's an? [^.]*\bcreature\b/i;
const COLOR_CHOICE_PATTERN = /is your commander, choose a color before the game begins/i;

/** Keywords that pair two cards which both have the same one, such as "Partner—Survivors". */
const SYMMETRIC_KEYWORD_PATTERN = /^(?:partner|partner ?—.+|friends forever)$/;

function getFrontRulesText(card: Card): string {
  return card.faces[0]?.rulesText ?? '';
}

/** Returns the lower-case lines of the front face's rules text, without reminder text. */
function listAbilities(card: Card): string[] {
  return getFrontRulesText(card)
    .toLowerCase()
    .split('\n')
    .map(line => line.replace(/\(.*\)/, '').trim());
}

export function isBackground(card: Card): boolean {
  const { types, subtypes } = parseTypeLine(card.typeLine);
  return types.includes('legendary') && subtypes.includes('background');
}

export function isCompanion(card: Card): boolean {
  return listAbilities(card).some(ability => ability.startsWith('companion —'));
}

/** True when the card's color is chosen before the game, which adds one color to the deck's identity. */
export function hasColorChoice(card: Card): boolean {
  return COLOR_CHOICE_PATTERN.test(getFrontRulesText(card));
}

/** True when `card` can be a deck's only commander. */
export function canBeCommander(card: Card): boolean {
  const rulesText = getFrontRulesText(card);
  const { types, subtypes } = parseTypeLine(card.typeLine);
  const isCreature =
    types.includes('creature') || CREATURE_OUTSIDE_BATTLEFIELD_PATTERN.test(rulesText);
  const isVehicleWithPower =
    (subtypes.includes('vehicle') || subtypes.includes('spacecraft')) &&
    Boolean(card.faces[0]?.power);
  return (
    COMMANDER_PERMISSION_PATTERN.test(rulesText) ||
    (types.includes('legendary') && (isCreature || isVehicleWithPower))
  );
}

function hasNamedPartner(card: Card, partner: Card): boolean {
  return listAbilities(card).includes(`partner with ${partner.faces[0]?.name.toLowerCase()}`);
}

/** True when an ability of `card` admits `other` by its types, with no ability required of `other`. */
function acceptsByType(card: Card, other: Card): boolean {
  const abilities = listAbilities(card);
  const isDoctor = parseTypeLine(other.typeLine).subtypes.join(' ') === 'time lord doctor';
  return (
    (abilities.includes('choose a background') && isBackground(other)) ||
    (abilities.includes("doctor's companion") && isDoctor)
  );
}

/** True when the two cards can be one deck's commanders together. */
export function isValidCommanderPair(first: Card, second: Card): boolean {
  if (![first, second].every(card => canBeCommander(card) || isBackground(card))) {
    return false;
  }
  const secondAbilities = listAbilities(second);
  const hasSharedKeyword = listAbilities(first).some(
    ability => SYMMETRIC_KEYWORD_PATTERN.test(ability) && secondAbilities.includes(ability),
  );
  return (
    hasSharedKeyword ||
    (hasNamedPartner(first, second) && hasNamedPartner(second, first)) ||
    acceptsByType(first, second) ||
    acceptsByType(second, first)
  );
}
