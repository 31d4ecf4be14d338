import type { TextFrame, TextLine } from '../../src/domain/types/textFrame';

const FRAME_SIZE = { width: 1080, height: 1920 };
const CARD_BOX = { x: 130, y: 390, width: 820, height: 1145 };
const CHARACTER_ASPECT_RATIO = 0.48;
const TEXT_LEFT_RATIO = 0.075;

export const EMPTY_FRAME: TextFrame = { ...FRAME_SIZE, lines: [] };

interface CardText {
  title: string;
  typeLine: string;
  /** Omitted for a card whose collector line is unreadable. */
  footer?: { setCode: string; collectorNumber: string; language: string; artist: string };
}

/** `topRatio` and `heightRatio` are fractions of the card's height. */
function buildLine(text: string, topRatio: number, heightRatio: number): TextLine {
  const height = CARD_BOX.height * heightRatio;
  return {
    text,
    x: CARD_BOX.x + CARD_BOX.width * TEXT_LEFT_RATIO,
    y: CARD_BOX.y + CARD_BOX.height * topRatio,
    width: Math.min(text.length * height * CHARACTER_ASPECT_RATIO, CARD_BOX.width * 0.8),
    height,
  };
}

/** Returns the OCR output for a clearly legible card in the center of the frame. */
export function buildCardFrame({ title, typeLine, footer }: CardText): TextFrame {
  const lines = [buildLine(title, 0.055, 0.042), buildLine(typeLine, 0.57, 0.036)];
  if (footer) {
    lines.push(
      buildLine(`R ${footer.collectorNumber.padStart(4, '0')}`, 0.935, 0.02),
      buildLine(
        `${footer.setCode} • ${footer.language} ${footer.artist}`.toUpperCase(),
        0.956,
        0.02,
      ),
    );
  }
  return { ...FRAME_SIZE, lines };
}
