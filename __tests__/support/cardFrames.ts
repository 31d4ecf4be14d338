import type { TextFrame, TextLine } from '../../src/domain/types/textFrame';

export interface CardFrameText {
  title?: string;
  type?: string;
  rules?: string[];
  footer?: string[];
}

const FRAME_SIZE = { width: 1080, height: 1920 };

export const EMPTY_FRAME: TextFrame = { ...FRAME_SIZE, lines: [] };

function buildLine(text: string, y: number, height: number): TextLine {
  return { text, x: 160, y, width: text.length * height * 0.45, height };
}

/** Lays text out as OCR reports it for an upright card. */
export function buildFrame({ title, type, rules = [], footer = [] }: CardFrameText): TextFrame {
  return {
    ...FRAME_SIZE,
    lines: [
      ...(title ? [buildLine(title, 400, 50)] : []),
      ...(type ? [buildLine(type, 1040, 44)] : []),
      ...rules.map((text, index) => buildLine(text, 1120 + index * 48, 42)),
      ...footer.map((text, index) => buildLine(text, 1480 + index * 26, 26)),
    ],
  };
}

/** Turns a frame clockwise by `quarterTurnCount` right angles. */
export function rotateFrame(frame: TextFrame, quarterTurnCount: number): TextFrame {
  if (quarterTurnCount === 0) {
    return frame;
  }
  const lines = frame.lines.map(({ text, x, y, width, height }) => ({
    text,
    x: frame.height - y - height,
    y: x,
    width: height,
    height: width,
  }));
  return rotateFrame({ width: frame.height, height: frame.width, lines }, quarterTurnCount - 1);
}

export function repeatFrame(frame: TextFrame, count: number): TextFrame[] {
  return Array.from({ length: count }, () => frame);
}
