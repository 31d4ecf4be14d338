import { FACE_SEPARATOR } from './types/catalogue';

/** Card types in display order. */
export const CARD_TYPES = [
  'creature',
  'planeswalker',
  'battle',
  'instant',
  'sorcery',
  'artifact',
  'enchantment',
  'land',
  'other',
] as const;
export type CardType = (typeof CARD_TYPES)[number];

export const CARD_TYPE_PLURAL_LABELS: Record<CardType, string> = {
  creature: 'Creatures',
  planeswalker: 'Planeswalkers',
  battle: 'Battles',
  instant: 'Instants',
  sorcery: 'Sorceries',
  artifact: 'Artifacts',
  enchantment: 'Enchantments',
  land: 'Lands',
  other: 'Other',
};

interface ParsedTypeLine {
  /** Lower-case supertypes and card types: ["legendary", "creature"]. */
  types: string[];
  /** Lower-case words after the dash: ["time", "lord", "doctor"]. */
  subtypes: string[];
}

/** Parses the front face of `typeLine`, which determines a card's types while it is in a deck. */
export function parseTypeLine(typeLine: string): ParsedTypeLine {
  const [frontTypeLine = ''] = typeLine.toLowerCase().split(FACE_SEPARATOR);
  const [types = [], subtypes = []] = frontTypeLine.split('—').map(text => text.trim().split(' '));
  return { types, subtypes };
}

/** Returns the one type under which a card is listed. Land takes precedence, then display order. */
export function getPrimaryCardType(typeLine: string): CardType {
  const { types } = parseTypeLine(typeLine);
  return types.includes('land')
    ? 'land'
    : (CARD_TYPES.find(type => types.includes(type)) ?? 'other');
}
