import sumBy from 'lodash-es/sumBy';
import type { TextLine } from '../types/textFrame';
import { isFooterAnchor } from './footer';
import { parseTypeLine, type TypeLine } from './typeLine';

/** A line in the coordinates of the upright card. Distances are in median character widths. */
export interface CardLine {
  text: string;
  left: number;
  right: number;
  centerY: number;
  typeLine: TypeLine | null;
  isFooterAnchor: boolean;
}

export interface OrientedLines {
  /** Top first. */
  lines: CardLine[];
  /** The footer of a split card or a battle, which is at a right angle to the rest of its text. */
  crossLines: CardLine[];
}

/** A gap of this size between two lines can only be the art. */
export const FULL_ART_HEIGHT = 14;
/** Boxes within this vertical distance are in one row. */
export const MAX_ROW_OFFSET = 1.6;
const MIN_MEASURABLE_LENGTH = 4;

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

export function hasLetters(line: CardLine): boolean {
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

export function rotateHalfTurn(lines: readonly CardLine[]): CardLine[] {
  return lines
    .map(line => ({ ...line, left: -line.right, right: -line.left, centerY: -line.centerY }))
    .reverse();
}

/** Turns the lines of a card that lies upright, sideways or upside down to their likely upright position. */
export function orientLines(frameLines: readonly TextLine[]): OrientedLines {
  const isSideways = sumBy(frameLines, line => (isVertical(line) ? 1 : -1) * line.text.length) > 0;
  const crossLines = isSideways ? frameLines.filter(line => line.width > 2 * line.height) : [];
  const lines = toCardLines(
    isSideways
      ? frameLines.filter(line => !crossLines.includes(line)).map(rotateQuarterTurn)
      : frameLines,
  );
  return {
    lines: isUpsideDown(lines) ? rotateHalfTurn(lines) : lines,
    crossLines: toCardLines(crossLines),
  };
}
