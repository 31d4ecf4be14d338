import type { Color } from '../domain/types/catalogue';

interface CardTint {
  /** The card frame, and chart segments. */
  frame: string;
  /** Mana symbols and light backdrops. */
  light: string;
  /** Dark backdrops. */
  dark: string;
}

const COLOR_TINTS: Record<Color, CardTint> = {
  W: { frame: '#D9C793', light: '#F3EBC4', dark: '#4A4328' },
  U: { frame: '#5B9BCF', light: '#B3D3EE', dark: '#1B3D5C' },
  B: { frame: '#6B6177', light: '#C4BACB', dark: '#362D42' },
  R: { frame: '#D2654A', light: '#F2AC92', dark: '#5A2519' },
  G: { frame: '#5C9A68', light: '#ABD3AE', dark: '#1F4429' },
};
const MULTICOLOR_TINT: CardTint = { frame: '#CFAE54', light: '#EEDBA0', dark: '#524217' };
const COLORLESS_TINT: CardTint = { frame: '#9AA2AB', light: '#D0CDC8', dark: '#343941' };

/** Colors of printed objects, which are the same in both themes. */
export const PRINT_COLORS = {
  ink: '#16181D',
  paper: '#F3EEE3',
  white: '#FFFFFF',
  foilGradient: ['#F6D5F7', '#CFE3FF', '#CDF5E4'],
  etchedGradient: ['#F7E3B5', '#F1F1F1', '#D9DEE6'],
} as const;

/** Returns the tint for a card's color letters, such as "R", "WU" or "". */
export function getCardTint(colors: string): CardTint {
  if (colors.length > 1) {
    return MULTICOLOR_TINT;
  }
  return colors in COLOR_TINTS ? COLOR_TINTS[colors as Color] : COLORLESS_TINT;
}
