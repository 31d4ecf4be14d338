import type { ReactElement } from 'react';
import { usePlatform } from '../context/PlatformContext';

/** The last child of the Collection, Sets and Decks screens, so that a banner sits above the tab bar. */
export function AdSlot(): ReactElement {
  const { AdBanner } = usePlatform();
  return <AdBanner />;
}
