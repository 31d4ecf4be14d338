const LETTER_CODE_POINTS: Record<string, number> = {
  W: 0xe600,
  U: 0xe601,
  B: 0xe602,
  R: 0xe603,
  G: 0xe604,
  X: 0xe615,
  Y: 0xe616,
  Z: 0xe617,
  P: 0xe618,
  S: 0xe619,
  T: 0xe61a,
  Q: 0xe61b,
  C: 0xe904,
  E: 0xe907,
};

/** The Mana font has the numbers 0 to 15 and 16 to 20 in two consecutive ranges. */
const NUMBER_RANGES = [
  { first: 0, last: 15, firstCodePoint: 0xe605 },
  { first: 16, last: 20, firstCodePoint: 0xe62a },
];

const SPOKEN_NAMES: Record<string, string> = {
  W: 'white',
  U: 'blue',
  B: 'black',
  R: 'red',
  G: 'green',
  C: 'colourless',
  P: 'Phyrexian',
  S: 'snow',
  T: 'tap',
  Q: 'untap',
  E: 'energy',
};

/** Returns the Mana font character for one part of a symbol ("2", "W"), or null when the font has none. */
export function getManaGlyph(part: string): string | null {
  const number = Number(part);
  const range = NUMBER_RANGES.find(({ first, last }) => number >= first && number <= last);
  const codePoint = range ? range.firstCodePoint + number - range.first : LETTER_CODE_POINTS[part];
  return codePoint === undefined ? null : String.fromCodePoint(codePoint);
}

/** Splits "{1}{W/U}" into ["1", "W/U"]. The "//" between the halves of a split card is kept. */
export function parseManaCost(manaCost: string): string[] {
  return [...manaCost.matchAll(/\{([^}]+)\}|\/\//g)].map(
    ([separator, symbol]) => symbol ?? separator,
  );
}

export function describeManaSymbol(symbol: string): string {
  return symbol === '//'
    ? 'and'
    : symbol
        .split('/')
        .map(part => SPOKEN_NAMES[part] ?? part)
        .join(' or ');
}
