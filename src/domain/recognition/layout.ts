import sumBy from 'lodash-es/sumBy';
import type { Language } from '../types/collection';
import type { TextLine } from '../types/textFrame';
import { isFooterAnchor } from './footer';
import { parseTypeLine, type TypeLine } from './typeLine';

/** A line in the coordinates of the upright card. Distances are in median character widths. */
interface CardLine {
  text: string;
  left: number;
  right: number;
  centerY: number;
  typeLine: TypeLine | null;
  isFooterAnchor: boolean;
}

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

const MIN_MEASURABLE_LENGTH = 4;
/** The art separates the title from the type line and the footer by at least this distance. */
const MIN_ART_HEIGHT = 7;
/** A gap of this size between two lines can only be the art. */
const FULL_ART_HEIGHT = 14;
const MAX_TITLE_LINE_COUNT = 4;
const MAX_ROW_OFFSET = 1.6;
const MAX_WORD_GAP = 4;
/** The footer is at most this far above the lowest footer anchor, or above the last line without one. */
const FOOTER_HEIGHT = 9;

function isVertical(line: TextLine): boolean {
  return line.text.length >= MIN_MEASURABLE_LENGTH && line.height > line.width;
}

function rotateQuarterTurn(line: TextLine): TextLine {
  const { text, x, y, width, height } = line;
  return { text, x: -(y + height), y: x, width: height, height: width };
}

function toCardLines(lines: readonly TextLine[]): CardLine[] {
  const characterWidths = lines
    .filter(line => line.text.length >= MIN_MEASURABLE_LENGTH)
    .map(line => line.width / line.text.length)
    .sort((first, second) => first - second);
  const unit = characterWidths[characterWidths.length >> 1] || 1;
  return lines
    .map(({ text, x, y, width, height }) => ({
      text,
      left: x / unit,
      right: (x + width) / unit,
      centerY: (y + height / 2) / unit,
      typeLine: parseTypeLine(text),
      isFooterAnchor: isFooterAnchor(text),
    }))
    .sort((first, second) => first.centerY - second.centerY);
}

function hasLetters(line: CardLine): boolean {
  return /\p{L}{2}/u.test(line.text);
}

/** True when the footer is above the other text or, without a footer, the art is below the type line. */
function isUpsideDown(lines: readonly CardLine[]): boolean {
  const wordLines = lines.filter(hasLetters);
  const anchors = lines.filter(line => line.isFooterAnchor);
  const others = wordLines.filter(line => !line.isFooterAnchor);
  if (anchors.length > 0 && others.length > 0) {
    return sumBy(anchors, 'centerY') / anchors.length < sumBy(others, 'centerY') / others.length;
  }
  const typeY = wordLines.filter(line => line.typeLine).pop()?.centerY;
  if (typeY === undefined) {
    return false;
  }
  const offsets = wordLines.map(line => line.centerY - typeY);
  const gapAbove = -(offsets.filter(offset => offset < -MAX_ROW_OFFSET).pop() ?? 0);
  const gapBelow = offsets.find(offset => offset > MAX_ROW_OFFSET) ?? 0;
  return gapBelow > FULL_ART_HEIGHT && gapBelow > 2 * gapAbove && gapAbove < FULL_ART_HEIGHT;
}

function orientUpright(lines: CardLine[]): CardLine[] {
  if (!isUpsideDown(lines)) {
    return lines;
  }
  return lines
    .map(line => ({ ...line, left: -line.right, right: -line.left, centerY: -line.centerY }))
    .reverse();
}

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

function findArtGapIndex(wordLines: readonly CardLine[]): number {
  return wordLines.findIndex(
    (line, index) => (wordLines[index + 1]?.centerY ?? -Infinity) - line.centerY > FULL_ART_HEIGHT,
  );
}

/** Returns the top lines that the art separates from the type line and the footer. */
function selectTitleLines(wordLines: readonly CardLine[]): CardLine[] {
  const artGapIndex = findArtGapIndex(wordLines);
  // A title such as "Land Tax" resembles a type line, but the art follows it.
  const boundary = wordLines.find(
    (line, index) => (line.typeLine || line.isFooterAnchor) && (index > 0 || artGapIndex !== 0),
  );
  const maxY = (boundary?.centerY ?? Infinity) - MIN_ART_HEIGHT;
  const hasTypeLine = Boolean(boundary?.typeLine);
  return wordLines
    .filter(
      (line, index) =>
        line.centerY <= maxY && (hasTypeLine || artGapIndex < 0 || index <= artGapIndex),
    )
    .slice(0, MAX_TITLE_LINE_COUNT);
}

function selectFooterLines(lines: readonly CardLine[]): CardLine[] {
  const anchors = lines.filter(line => line.isFooterAnchor);
  const lowestY = (anchors.length > 0 ? anchors : lines).at(-1)?.centerY ?? 0;
  return lines.filter(line => line.isFooterAnchor || line.centerY >= lowestY - FOOTER_HEIGHT);
}

/** Divides the lines of a card that lies upright, sideways or upside down. */
export function analyzeLayout(lines: readonly TextLine[]): CardLayout {
  const isSideways = sumBy(lines, line => (isVertical(line) ? 1 : -1) * line.text.length) > 0;
  // The footer of a split card or a battle is at a right angle to the rest of its text.
  const crossLines = isSideways ? lines.filter(line => line.width > 2 * line.height) : [];
  const mainLines = isSideways
    ? lines.filter(line => !crossLines.includes(line)).map(rotateQuarterTurn)
    : lines;

  const cardLines = orientUpright(toCardLines(mainLines));
  const wordLines = cardLines.filter(hasLetters);
  const titleLines = selectTitleLines(wordLines);
  const titleY = titleLines[0]?.centerY ?? -Infinity;
  const lowerLines = cardLines.filter(line => line.centerY > titleY + MAX_ROW_OFFSET * 2);
  const typeLines = lowerLines.filter(line => line.typeLine);
  const footerLines = [...selectFooterLines(lowerLines), ...toCardLines(crossLines)];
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
    bodyTexts: lowerLines.filter(line => !line.typeLine).map(line => line.text),
    footerTexts: footerLines.map(line => line.text),
    hasArtGap: findArtGapIndex(wordLines) >= 0,
    hasFooterAnchor: footerLines.some(line => line.isFooterAnchor),
  };
}
