/** A line of OCR output with its axis-aligned box, in pixels from the frame's top left corner. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The OCR output for one camera frame. The lines are in no defined order. */
export interface TextFrame {
  width: number;
  height: number;
  lines: TextLine[];
}
