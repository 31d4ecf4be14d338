import { isArtistCredit } from './footer';
import type { CardLayout } from './layout';

/** The release dates between which a wording or a footer style was printed. An absent bound is open. */
export interface Era {
  from?: string;
  until?: string;
}

interface EraMarker extends Era {
  part: 'typeTexts' | 'bodyTexts' | 'footerTexts';
  pattern: Pick<RegExp, 'test'>;
}

const REVISED_EDITION = '1994-04-01';
const FOURTH_EDITION = '1995-04-01';
const EXODUS = '1998-06-01';
const SIXTH_EDITION = '1999-04-01';
const EIGHTH_EDITION = '2003-07-01';
const NINTH_EDITION = '2005-07-01';
const MAGIC_2010 = '2009-07-01';
const MAGIC_2015 = '2014-07-01';
const DOMINARIA = '2018-04-01';
const MARCH_OF_THE_MACHINE = '2023-04-01';
const BLOOMBURROW = '2024-08-01';

const ERA_MARKERS: readonly EraMarker[] = [
  { part: 'typeTexts', pattern: /^(?:Summon|Interrupt)/, until: SIXTH_EDITION },
  { part: 'typeTexts', pattern: /^(?:Mono|Poly|Continuous)/, until: REVISED_EDITION },
  { part: 'typeTexts', pattern: /^Enchant /, until: NINTH_EDITION },
  { part: 'typeTexts', pattern: /^Creature/, from: SIXTH_EDITION },
  { part: 'typeTexts', pattern: /^Basic/, from: EIGHTH_EDITION },
  { part: 'bodyTexts', pattern: /\bin(?:to)? play\b|from the game\b/, until: MAGIC_2010 },
  { part: 'bodyTexts', pattern: /battlefield|\b[Ee]xile\b/, from: MAGIC_2010 },
  { part: 'bodyTexts', pattern: /mana pool|his or her|he or she/, until: DOMINARIA },
  { part: 'bodyTexts', pattern: /enters the battle/, until: BLOOMBURROW },
  { part: 'bodyTexts', pattern: /enters(?:,| tapped| with)/, from: BLOOMBURROW },
  { part: 'bodyTexts', pattern: /^Tap to /, until: REVISED_EDITION },
  { part: 'footerTexts', pattern: /^\d{3}\/\d{3}/, from: MAGIC_2015, until: MARCH_OF_THE_MACHINE },
  { part: 'footerTexts', pattern: /^[CURML] ?[0O]\d{3}/, from: MARCH_OF_THE_MACHINE },
  { part: 'footerTexts', pattern: /[•·] ?EN/, from: MAGIC_2015 },
  { part: 'footerTexts', pattern: /993 ?- ?\d/, from: EXODUS, until: MAGIC_2015 },
  // An artist's name on a line of its own. Later frames print it in capitals after the set code.
  { part: 'footerTexts', pattern: /^[A-Z][a-z]+(?: (?:&|[A-Z][a-z.]+))+$/, until: MAGIC_2015 },
  { part: 'footerTexts', pattern: { test: isArtistCredit }, until: EIGHTH_EDITION },
];

/** Later cards have a copyright line below the artist's credit. */
const NO_COPYRIGHT_ERA: Era = { until: FOURTH_EDITION };

/** Returns the era of each dated wording or style that the card shows. Equal markers give the same object. */
export function findEras(layout: CardLayout): Era[] {
  const eras: Era[] = ERA_MARKERS.filter(({ part, pattern }) =>
    layout[part].some(text => pattern.test(text)),
  );
  const lastText = layout.footerTexts.filter(text => /[a-z]{2}|\d{4}/i.test(text)).at(-1) ?? '';
  return isArtistCredit(lastText) ? [...eras, NO_COPYRIGHT_ERA] : eras;
}

export function isInEra(releasedAt: string, { from, until }: Era): boolean {
  return (from === undefined || releasedAt >= from) && (until === undefined || releasedAt < until);
}

/** True for an era whose rules text has since been rewritten beyond recognition. */
export function hasOutdatedWording({ until }: Era): boolean {
  return until !== undefined && until <= MAGIC_2010;
}
