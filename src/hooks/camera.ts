import { useContext, useEffect, useRef, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import { EMPTY_INDEX, Recognizer } from '../domain/recognition/Recognizer';
import type { RecognizedCard } from '../domain/recognition/ScanTracker';
import { RECOGNITION_TIMEOUT_MS } from '../domain/recognition/UnmatchedTextTracker';
import type { TextFrame } from '../domain/types/textFrame';
import type { CameraPermissionStatus } from '../platform/camera';
import { createCandidateSource } from '../services/scanner/candidateSource';
import { FrameQueue } from '../services/scanner/FrameQueue';
import { useStore } from './useStore';

/** True while the calling screen is uncovered and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = usePlatform();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);
  return useContext(ScreenFocusContext) && isForeground;
}

/**
 * Asks for camera access once, and rereads the status whenever the screen becomes visible, such as
 * on return from the system settings. Returns null until the status is known.
 */
export function useCameraPermission(): CameraPermissionStatus | null {
  const { cameraPermission, crashReporter, lifecycle } = usePlatform();
  const isFocused = useContext(ScreenFocusContext);
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);
  // Android's prompt sends the app to the background, so asking on each return would loop.
  const hasRequested = useRef(false);

  useEffect(() => {
    async function readStatus(): Promise<CameraPermissionStatus> {
      const currentStatus = await cameraPermission.getStatus();
      if (currentStatus !== 'undetermined' || hasRequested.current) {
        return currentStatus;
      }
      hasRequested.current = true;
      return cameraPermission.requestAccess();
    }
    function updateStatus(isForeground: boolean): void {
      if (isFocused && isForeground) {
        readStatus().then(setStatus, (error: unknown) => {
          crashReporter.recordError(error);
          setStatus('denied');
        });
      }
    }
    updateStatus(true);
    return lifecycle.subscribe(updateStatus);
  }, [cameraPermission, crashReporter, lifecycle, isFocused]);

  return status;
}

export function useKeepAwake(isEnabled: boolean): void {
  const platform = usePlatform();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    platform.setKeepAwake(true);
    return () => platform.setKeepAwake(false);
  }, [platform, isEnabled]);
}

export interface RecognitionHandlers {
  /** Called once for each card that enters the view. The next frame waits for a returned promise. */
  onCardConfirmed(card: RecognizedCard): unknown;
  /** Called when later frames revise the printing or language of the last confirmed card. */
  onCardCorrected?(card: RecognizedCard): unknown;
  onCardInViewChange?(isCardInView: boolean): void;
  /** Called once for a card that stays in view without a match. */
  onUnmatchedText?(title: string, frame: TextFrame): void;
}

interface RecognitionOptions extends RecognitionHandlers {
  isEnabled: boolean;
  setCodeFilter: string | null;
  onError(error: unknown): void;
}

export type RecognitionPhase = 'searching' | 'locked' | 'timedOut';

/** Runs recognition on the frames that are passed to `onFrame`. */
export function useCardRecognition(options: RecognitionOptions): {
  phase: RecognitionPhase;
  onFrame(frame: TextFrame): void;
} {
  const platform = usePlatform();
  const { database, catalogue, scanner } = useServices();
  const { index } = useStore(scanner.state);
  const { isComplete } = useStore(catalogue.state);
  const [isCardInView, setIsCardInView] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const latestOptions = useRef(options);
  useEffect(() => {
    latestOptions.current = options;
  });

  const [recognizer] = useState(
    () => new Recognizer(EMPTY_INDEX, createCandidateSource(database.reader)),
  );
  useEffect(() => {
    if (options.isEnabled) {
      recognizer.resume();
    }
  }, [recognizer, options.isEnabled]);

  const [frameQueue] = useState(() => {
    return new FrameQueue(
      async ({ frame, time }) => {
        const handlers = latestOptions.current;
        recognizer.setIndex(scanner.state.getState().index ?? EMPTY_INDEX);
        const result = await recognizer.processFrame(frame, time, handlers.setCodeFilter);
        setIsCardInView(result.isCardInView);
        handlers.onCardInViewChange?.(result.isCardInView);
        if (result.event?.type === 'confirmed') {
          await handlers.onCardConfirmed(result.event.card);
        } else if (result.event) {
          await handlers.onCardCorrected?.(result.event.card);
        } else if (result.unmatchedTitle !== null) {
          handlers.onUnmatchedText?.(result.unmatchedTitle, frame);
        }
      },
      error => latestOptions.current.onError(error),
    );
  });

  const isSearching = options.isEnabled && index !== null && !isCardInView;
  useEffect(() => {
    setHasTimedOut(false);
    const timer = isSearching
      ? setTimeout(() => setHasTimedOut(true), RECOGNITION_TIMEOUT_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isSearching]);

  const searchPhase = hasTimedOut ? 'timedOut' : 'searching';
  return {
    phase: isCardInView ? 'locked' : searchPhase,
    onFrame(frame) {
      // Without a catalogue, frames are still read, so that their text can be saved for later.
      if (options.isEnabled && (index !== null || !isComplete)) {
        frameQueue.enqueue({ frame, time: platform.getTime() });
      }
    },
  };
}
