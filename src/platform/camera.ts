import type { ComponentType } from 'react';
import type { TextFrame } from '../domain/types/textFrame';

export type CameraPermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  requestAccess(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface TextReaderProps {
  /** False stops the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Magnification; 1 is the main lens without zoom. */
  zoom: number;
  /** Called once for each finished reading, including readings without text. */
  onFrame(frame: TextFrame): void;
  onError(error: Error): void;
}

/** A live camera view that fills its parent, focuses on tap and reports the text that it reads. */
export type TextReader = ComponentType<TextReaderProps>;
