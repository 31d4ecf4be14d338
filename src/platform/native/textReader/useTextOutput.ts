import { useCallback, useEffect, useRef } from 'react';
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  useFrameOutput,
} from 'react-native-vision-camera';
import {
  type TextRecognitionOptions,
  useTextRecognition,
} from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';
import type { TextReaderProps } from '../../camera';
import { convertToTextFrame, type OcrResult } from './convertToTextFrame';
import { createReadingFilter, type ReadingFilter } from './readingFilter';

/** Constant, because the plugin starts a thread for each new options object. */
const RECOGNITION_OPTIONS: TextRecognitionOptions = { language: 'latin', frameSkipThreshold: 2 };

/** Dropping frames while the recognizer is busy is expected; the default handler logs each one. */
function ignoreDroppedFrame(): void {}

/** Returns a camera output that recognizes text and calls `onFrame` with each new reading. */
export function useTextOutput(
  isActive: boolean,
  onFrame: TextReaderProps['onFrame'],
): CameraFrameOutput {
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);
  const onFrameRef = useRef(onFrame);
  const filterRef = useRef<ReadingFilter | null>(null);

  useEffect(() => {
    onFrameRef.current = onFrame;
  }, [onFrame]);

  useEffect(() => {
    filterRef.current = isActive ? createReadingFilter() : null;
  }, [isActive]);

  const handleResult = useCallback((result: OcrResult, capturedAt: number) => {
    const textFrame = convertToTextFrame(result);
    if (filterRef.current?.(textFrame, capturedAt)) {
      onFrameRef.current(textFrame);
    }
  }, []);

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        // Omitting the words of each line keeps the message to the JavaScript thread small.
        const lines = scanText(frame)
          .blocks.flatMap(block => block.lines)
          .map(({ lineText, lineFrame }) => ({ lineText, lineFrame }));
        const result = { lines, bufferWidth: frame.width, bufferHeight: frame.height };
        scheduleOnRN(handleResult, result, Date.now());
      } finally {
        frame.dispose();
      }
    },
    [scanText, handleResult],
  );

  return useFrameOutput({
    // The plugin needs RGB on Android, and the collector line is illegible at 720p.
    pixelFormat: 'rgb',
    targetResolution: CommonResolutions.FHD_16_9,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
