import type { ComponentType } from 'react';

export interface RemoteImageProps {
  url: string;
  onLoad?(): void;
}

/** A disk-cached image that covers its parent. */
export type RemoteImage = ComponentType<RemoteImageProps>;

/** A banner that renders nothing when no ad is configured or the ad fails to load. */
export type AdBanner = ComponentType;

/** Apple's guidelines allow only these titles. */
export type AppleButtonTitle = 'Sign in with Apple' | 'Sign up with Apple' | 'Continue with Apple';

export interface SystemAppleButtonProps {
  title: AppleButtonTitle;
  color: 'black' | 'white';
  cornerRadius: number;
  onPress(): void;
}

/** The system's own Sign in with Apple button. It fills its parent. */
export type SystemAppleButton = ComponentType<SystemAppleButtonProps>;
