import clamp from 'lodash-es/clamp';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { TextReaderProps } from '../../camera';
import { useTextOutput } from './useTextOutput';

/** CameraX rejects a zoom or torch request when a newer one or a camera stop supersedes it. */
function ignoreSupersededRequest(): void {}

export function TextReader({
  isActive,
  isTorchOn,
  zoom,
  onFrame,
  onError,
}: TextReaderProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const textOutput = useTextOutput(isActive, onFrame);
  const outputs = useMemo(() => [textOutput], [textOutput]);
  const handleStarted = useCallback(() => setIsRunning(true), []);
  const handleStopped = useCallback(() => setIsRunning(false), []);

  // The `zoom` and `torchMode` props would pass superseded requests to `onError`, and would not be
  // applied again after a restart, which resets both.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller) {
      const supportedZoom = clamp(zoom, controller.minZoom, controller.maxZoom);
      controller.setZoom(supportedZoom).catch(ignoreSupersededRequest);
    }
  }, [isRunning, zoom]);

  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreSupersededRequest);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={outputs}
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={handleStopped}
      onError={onError}
    />
  );
}
