import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True when a line holds little text: on a small phone, or with a large system text size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
