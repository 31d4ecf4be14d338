import type { LineData } from 'react-native-vision-camera-ocr-plus';
import type { TextFrame, TextLine } from '../../../domain/types/textFrame';

export type OcrLine = Pick<LineData, 'lineText' | 'lineFrame' | 'lineCornerPoints'>;

export interface OcrResult {
  lines: OcrLine[];
  /** The camera buffer's size, in the sensor's orientation. */
  bufferWidth: number;
  bufferHeight: number;
}

/** The plugin's `x` and `y` are wrong on both platforms; the centre and the size are correct. */
function convertToTextLine({ lineText, lineFrame }: OcrLine): TextLine {
  const { boundingCenterX, boundingCenterY, width, height } = lineFrame;
  const x = boundingCenterX - width / 2;
  const y = boundingCenterY - height / 2;
  return { text: lineText, x, y, width, height };
}

/** Returns the text's dominant clockwise rotation in quarter turns, from 0 to 3. */
function getQuarterTurnCount(lines: OcrLine[]): number {
  let totalX = 0;
  let totalY = 0;
  for (const { lineCornerPoints: [start, end] = [] } of lines) {
    if (start && end) {
      totalX += end.x - start.x;
      totalY += end.y - start.y;
    }
  }
  return (Math.round(Math.atan2(totalY, totalX) / (Math.PI / 2)) + 4) % 4;
}

function rotateCounterclockwise(frame: TextFrame): TextFrame {
  const lines = frame.lines.map(({ text, x, y, width, height }) => ({
    text,
    x: y,
    y: frame.width - x - width,
    width: height,
    height: width,
  }));
  return { width: frame.height, height: frame.width, lines };
}

/**
 * Returns the lines in a frame in which the text is upright. The plugin reports no image size, and
 * on iOS it rotates the image with the physical device: the image is taken to be portrait unless a
 * line lies beyond the portrait width.
 */
export function convertToTextFrame(result: OcrResult): TextFrame {
  const shortSide = Math.min(result.bufferWidth, result.bufferHeight);
  const longSide = Math.max(result.bufferWidth, result.bufferHeight);
  const lines = result.lines.map(convertToTextLine);
  const isLandscape = result.lines.some(line => line.lineFrame.boundingCenterX > shortSide);
  let frame: TextFrame = isLandscape
    ? { width: longSide, height: shortSide, lines }
    : { width: shortSide, height: longSide, lines };
  for (let turnCount = getQuarterTurnCount(result.lines); turnCount > 0; turnCount--) {
    frame = rotateCounterclockwise(frame);
  }
  return frame;
}
