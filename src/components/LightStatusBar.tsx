import { useContext, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ScreenFocusContext } from '../context/ScreenFocusContext';

/** Keeps the status bar legible while a screen with a dark top, such as the camera, is shown. */
export function LightStatusBar(): ReactElement | null {
  return useContext(ScreenFocusContext) ? <StatusBar barStyle="light-content" /> : null;
}
