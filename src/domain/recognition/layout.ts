import type { Language } from '../types/collection';
import { isSetSymbol } from './footer';
import {
  FULL_ART_HEIGHT,
  hasLetters,
  MAX_ROW_OFFSET,
  type CardLine,
  type OrientedLines,
} from './orientation';

/** The text of a frame, divided by the part of a card that it lies in. */
export interface CardLayout {
  /** Lines that can be the title, top first, followed by rows that OCR split into two boxes. */
  titleTexts: string[];
  /** The row of each type line. */
  typeTexts: string[];
  types: string[];
  typeLanguage: Language | null;
  /** Lines below the title. */
  bodyTexts: string[];
  footerTexts: string[];
  hasFooterAnchor: boolean;
  hasArtGap: boolean;
}

/** The art separates the title from the type line and the footer by at least this distance. */
const MIN_ART_HEIGHT = 7;
const TOP_LINE_COUNT = 4;
const MAX_WORD_GAP = 4;
/** The footer is at most this far above the lowest footer anchor, or above the last line without one. */
const FOOTER_HEIGHT = 9;

/** Returns the text of `line` followed by that of the box to its right, if there is one. */
function joinRow(line: CardLine, lines: readonly CardLine[]): string {
  const next = lines.find(
    other =>
      other.left > line.left &&
      Math.abs(other.left - line.right) <= MAX_WORD_GAP &&
      Math.abs(other.centerY - line.centerY) <= MAX_ROW_OFFSET &&
      hasLetters(other),
  );
  return next ? `${line.text} ${joinRow(next, lines)}` : line.text;
}

/** Returns the index of each line that a gap of the art's height follows. */
function listArtGapIndexes(wordLines: readonly CardLine[]): number[] {
  return wordLines.flatMap((line, index) =>
    (wordLines[index + 1]?.centerY ?? -Infinity) - line.centerY > FULL_ART_HEIGHT ? index : [],
  );
}

/** Returns the lines above the type line and the footer that are topmost or that the art follows. */
function selectTitleLines(
  wordLines: readonly CardLine[],
  gapIndexes: readonly number[],
): CardLine[] {
  // A title such as "Land Tax" resembles a type line, but the art follows it, and either nothing
  // precedes it or the real type line is next.
  const isTitle = (index: number): boolean =>
    gapIndexes.includes(index) && (index === 0 || Boolean(wordLines[index + 1]?.typeLine));
  const boundary = wordLines.find(
    (line, index) => (line.typeLine || line.isFooterAnchor) && !isTitle(index),
  );
  const maxY = (boundary?.centerY ?? Infinity) - MIN_ART_HEIGHT;
  const lastIndex = boundary?.typeLine ? Infinity : (gapIndexes.at(-1) ?? Infinity);
  return wordLines.filter(
    (line, index) =>
      line.centerY <= maxY &&
      index <= lastIndex &&
      (index < TOP_LINE_COUNT || gapIndexes.includes(index)),
  );
}

function selectFooterLines(lines: readonly CardLine[]): CardLine[] {
  const anchorYs = lines.filter(line => line.isFooterAnchor).map(line => line.centerY);
  const lowestY = anchorYs.at(-1) ?? lines.at(-1)?.centerY ?? 0;
  // On a tilted card, one end of the footer is higher than the other.
  const highestY = anchorYs.find(centerY => centerY >= lowestY - 2 * FOOTER_HEIGHT) ?? lowestY;
  const minY = Math.min(lowestY - FOOTER_HEIGHT, highestY - FOOTER_HEIGHT / 2);
  return lines.filter(
    line => line.isFooterAnchor || line.centerY >= minY || isSetSymbol(line.text),
  );
}

/** Divides the lines into the parts of a card. */
export function analyzeLayout({ lines: cardLines, crossLines }: OrientedLines): CardLayout {
  const wordLines = cardLines.filter(hasLetters);
  const gapIndexes = listArtGapIndexes(wordLines);
  const titleLines = selectTitleLines(wordLines, gapIndexes);
  const linesAboveArt = titleLines.filter(line => gapIndexes.includes(wordLines.indexOf(line)));
  const titleY = titleLines[0]?.centerY ?? -Infinity;
  const lowerLines = cardLines.filter(line => line.centerY > titleY + MAX_ROW_OFFSET * 2);
  const typeLines = lowerLines.filter(line => line.typeLine);
  const footerLines = [...selectFooterLines(lowerLines), ...crossLines];
  return {
    titleTexts: [
      ...new Set([
        ...titleLines.map(line => line.text),
        ...titleLines.slice(0, 2).map(line => joinRow(line, cardLines)),
      ]),
    ],
    typeTexts: typeLines.map(line => joinRow(line, cardLines)),
    types: typeLines.flatMap(line => line.typeLine?.types ?? []),
    typeLanguage: typeLines[0]?.typeLine?.language ?? null,
    bodyTexts: lowerLines
      .filter(line => !line.typeLine && !linesAboveArt.includes(line))
      .map(line => line.text),
    footerTexts: footerLines.map(line => line.text),
    hasArtGap: gapIndexes.length > 0,
    hasFooterAnchor: footerLines.some(line => line.isFooterAnchor),
  };
}
