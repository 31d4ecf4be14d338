import type { Language } from '../types/collection';
import type { TextFrame } from '../types/textFrame';
import { findEras, hasOutdatedWording, type Era } from './era';
import { parseFooter, type Footer } from './footer';
import { analyzeLayout, type CardLayout } from './layout';
import { orientLines, rotateHalfTurn } from './orientation';
import { toMatchKey } from './similarity';
import type { TitleIndex, TitleMatch } from './TitleIndex';
import { listWordPairs } from './wordPairs';

/** Everything that one frame says about the card in view, before any card is considered. */
export interface FrameReading {
  lineCount: number;
  /** The topmost line that can be a title. */
  titleText: string | null;
  titleMatches: TitleMatch[];
  /** Titles that occur in the rules text or the type line. */
  mentionedNames: string[];
  types: string[];
  /** The language of the type line, where it is not English and no other language shares the word. */
  typeLanguage: Language | null;
  typeKeys: string[];
  bodyKey: string;
  bodyWordPairs: Set<string>;
  /** The runs of capitalized words below the title. */
  phraseKeys: Set<string>;
  footer: Footer;
  hasFooterAnchor: boolean;
  /** A gap follows the title, and the text after it has the vocabulary of Magic. */
  hasRulesBelowArt: boolean;
  /** The rules text is legible, and recent enough to resemble the catalogue's current wording. */
  hasModernRulesText: boolean;
  eras: Era[];
}

/** A page of dense text is no card; the limit bounds the time that a frame takes. */
const MAX_LINE_COUNT = 80;
const MAX_TITLE_MATCH_COUNT = 6;
/** Matches that trail the best one by more than this similarity are dropped. */
const MAX_SIMILARITY_DEFICIT = 0.2;
const MIN_TRUSTED_SIMILARITY = 0.85;
const MIN_TRUSTED_KEY_LENGTH = 8;
/** The mana cost shares the title's row, and OCR reads it as digits and symbols. */
const MANA_COST_PATTERN = /(?:\s+[^a-z\s]{1,2}|\s*[\d@*#&()]+[^a-z]{0,5})+$/;
/** Four lower-case words in a row are rules text, not a misread title. */
const PROSE_PATTERN = /(?:\s[a-z]{2,}){4}/;
const CAPITALIZED_PHRASE_PATTERN =
  /[A-Z][\w'’-]+(?:,? (?:(?:of|the|to|and|in|from) )*[A-Z][\w'’-]+)*/g;
const SENTENCE_OPENER_PATTERN = /^(?:When|Whenever|If|As|Sacrifice|Return|Exile|Untap|Tap) /;
const MAX_MENTION_COUNT = 3;
/** Shorter capitalized words in rules text are mostly keywords, creature types and basic lands. */
const MIN_MENTION_LENGTH = 9;
/** An exact title of this length is no fragment of another, so the rules text need not be searched. */
const MIN_COMPLETE_KEY_LENGTH = 12;
const MIN_LEGIBLE_PAIR_COUNT = 12;
const RULES_VOCABULARY_PATTERN =
  /\b(?:mana|creatures?|battlefield|upkeep|library|enchantment|artifact|sorcery|land|cast)\b/;

function isTrusted(match: TitleMatch | undefined): boolean {
  return (
    match !== undefined &&
    match.similarity >= MIN_TRUSTED_SIMILARITY &&
    match.key.length >= MIN_TRUSTED_KEY_LENGTH
  );
}

function matchTitles(texts: readonly string[], index: TitleIndex): TitleMatch[] {
  const matches: TitleMatch[] = [];
  for (const text of texts) {
    for (const variant of new Set([text.replace(MANA_COST_PATTERN, ''), text])) {
      const isExactOnly = PROSE_PATTERN.test(text) || matches.some(isTrusted);
      matches.push(...(isExactOnly ? index.findExactMatches(variant) : index.findMatches(variant)));
    }
  }
  const getRank = (match: TitleMatch): number =>
    match.similarity + Number(match.kind === 'front') / 100;
  matches.sort((first, second) => getRank(second) - getRank(first));
  const minSimilarity = (matches.find(isTrusted)?.similarity ?? 0) - MAX_SIMILARITY_DEFICIT;
  return matches.filter(match => match.similarity >= minSimilarity).slice(0, MAX_TITLE_MATCH_COUNT);
}

function listCapitalizedPhrases(text: string): string[] {
  return (text.match(CAPITALIZED_PHRASE_PATTERN) ?? []).map(phrase =>
    phrase.replace(SENTENCE_OPENER_PATTERN, '').replace(/['’]s$/, ''),
  );
}

/** Finds the names that rules text repeats, and those of basic lands and tokens after the type. */
function findMentionedNames(phrases: string[], typeTexts: string[], index: TitleIndex): string[] {
  const subtypes = typeTexts.flatMap(text => /^(?:Basic|Token).*[-—] ?(.+)/.exec(text)?.[1] ?? []);
  const matches = [
    ...new Set([...subtypes, ...phrases.filter(phrase => phrase.length >= MIN_MENTION_LENGTH)]),
  ]
    .flatMap(phrase => index.findExactMatches(phrase))
    .filter(match => match.kind === 'front')
    .sort((first, second) => second.key.length - first.key.length);
  return [...new Set(matches.map(match => match.normalizedName))].slice(0, MAX_MENTION_COUNT);
}

/** Takes the likely orientation, unless only the opposite one has a title at its top. */
function findTitledLayout(
  frame: TextFrame,
  index: TitleIndex,
): { layout: CardLayout; titleMatches: TitleMatch[] } {
  const orientation = orientLines(frame.lines.slice(0, MAX_LINE_COUNT));
  const layout = analyzeLayout(orientation);
  const titleMatches = matchTitles(layout.titleTexts, index);
  if (!titleMatches.some(isTrusted) && !layout.hasFooterAnchor) {
    const oppositeLayout = analyzeLayout({
      ...orientation,
      lines: rotateHalfTurn(orientation.lines),
    });
    const oppositeMatches = matchTitles(oppositeLayout.titleTexts.slice(0, 1), index);
    if (oppositeMatches.some(isTrusted) && !titleMatches.some(match => match.similarity === 1)) {
      return { layout: oppositeLayout, titleMatches: oppositeMatches };
    }
  }
  return { layout, titleMatches };
}

export function readFrame(frame: TextFrame, index: TitleIndex): FrameReading {
  const { layout, titleMatches } = findTitledLayout(frame, index);
  const bodyText = layout.bodyTexts.join(' ');
  const bodyWordPairs = new Set(listWordPairs(bodyText));
  const phrases = listCapitalizedPhrases(bodyText);
  const hasRulesVocabulary = RULES_VOCABULARY_PATTERN.test(bodyText);
  const eras = findEras(layout);
  const hasLongTitle = titleMatches.some(
    match => match.similarity === 1 && match.key.length >= MIN_COMPLETE_KEY_LENGTH,
  );
  return {
    lineCount: frame.lines.length,
    titleText: layout.titleTexts[0] ?? null,
    titleMatches,
    mentionedNames: hasLongTitle ? [] : findMentionedNames(phrases, layout.typeTexts, index),
    types: layout.types,
    typeLanguage: layout.typeLanguage,
    typeKeys: layout.typeTexts.map(toMatchKey),
    bodyKey: toMatchKey(bodyText),
    bodyWordPairs,
    phraseKeys: new Set(phrases.map(toMatchKey)),
    footer: parseFooter(layout.footerTexts),
    hasFooterAnchor: layout.hasFooterAnchor,
    hasRulesBelowArt: layout.hasArtGap && (layout.types.length > 0 || hasRulesVocabulary),
    hasModernRulesText:
      hasRulesVocabulary &&
      layout.types.length > 0 &&
      bodyWordPairs.size >= MIN_LEGIBLE_PAIR_COUNT &&
      !eras.some(hasOutdatedWording),
    eras,
  };
}
