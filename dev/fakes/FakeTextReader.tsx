import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { TextFrame } from '../../src/domain/types/textFrame';
import { useStore } from '../../src/hooks/useStore';
import type { TextReaderProps } from '../../src/platform/camera';
import { createStateStore } from '../../src/services/stateStore';
import { CARD_ASPECT_RATIO } from '../../src/theme/tokens';
import { EMPTY_FRAME } from './buildCardFrame';

const FRAME_INTERVAL_MS = 100;

export interface CameraScene {
  /** Emitted in a loop. */
  frames: TextFrame[];
  imageUrl?: string | null;
  hasError?: boolean;
}

export const EMPTY_SCENE: CameraScene = { frames: [EMPTY_FRAME] };

const sceneStore = createStateStore(EMPTY_SCENE);
/** The number of frames of the current scene that a reader has emitted. */
const frameCountStore = createStateStore(0);

export function setCameraScene(scene: CameraScene): void {
  frameCountStore.setState(0);
  sceneStore.setState(scene);
}

/** Resolves when an active reader has emitted `frameCount` frames of the current scene. */
export function waitForFrames(frameCount: number): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = frameCountStore.subscribe(() => {
      if (frameCountStore.getState() >= frameCount) {
        unsubscribe();
        resolve();
      }
    });
  });
}

export function FakeTextReader({
  isActive,
  isTorchOn,
  zoom,
  onFrame,
  onError,
}: TextReaderProps): ReactElement {
  const { imageUrl } = useStore(sceneStore);
  const emitFrame = useEffectEvent(() => {
    const { frames, hasError } = sceneStore.getState();
    const frameCount = frameCountStore.getState();
    if (hasError) {
      onError(new Error('The fake camera is set to fail'));
    } else {
      onFrame(frames[frameCount % frames.length] ?? EMPTY_FRAME);
      frameCountStore.setState(frameCount + 1);
    }
  });

  useEffect(() => {
    const timer = isActive ? setInterval(() => emitFrame(), FRAME_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isActive]);

  return (
    <View
      testID={isActive ? 'camera-active' : 'camera-stopped'}
      style={[styles.view, isTorchOn && styles.litView]}
    >
      {imageUrl && (
        <Image
          source={{ uri: imageUrl }}
          style={[styles.card, { transform: [{ rotate: '-1.5deg' }, { scale: zoom }] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: '#2B2118',
  },
  litView: { backgroundColor: '#4D3C2B' },
  card: {
    position: 'absolute',
    top: '23.5%',
    height: '54%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: 12,
  },
});
