import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports a scale of 1. This listener runs before those of the components.
Dimensions.addEventListener('change', ({ window: dimensions }) => {
  dimensions.fontScale = fontScale;
});

/** Sets the `fontScale` of `useWindowDimensions`, for layouts that depend on it. Text keeps its size. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
