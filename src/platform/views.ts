import type { ComponentType } from 'react';

export interface RemoteImageProps {
  url: string;
  onLoad?(): void;
  onError?(): void;
}

/** A disk-cached image that covers its parent. */
export type RemoteImage = ComponentType<RemoteImageProps>;

/** A banner that renders nothing when no ad is configured or the ad fails to load. */
export type AdBanner = ComponentType;
