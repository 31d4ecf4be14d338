import type { LineData } from 'react-native-vision-camera-ocr-plus';
import type { TextFrame, TextLine } from '../../../domain/types/textFrame';

type OcrLine = Pick<LineData, 'lineText' | 'lineFrame'>;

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

/** The plugin rotates the buffer to portrait and reports no image size. */
export function convertToTextFrame({ lines, bufferWidth, bufferHeight }: OcrResult): TextFrame {
  return {
    width: Math.min(bufferWidth, bufferHeight),
    height: Math.max(bufferWidth, bufferHeight),
    lines: lines.map(convertToTextLine),
  };
}
