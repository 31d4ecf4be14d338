import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True when the screen holds few lines: on a short phone, or with a large system text size. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
