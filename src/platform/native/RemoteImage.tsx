import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RemoteImageProps } from '../views';

/** Card image hosts reject the default User-Agent of an HTTP library. */
const HEADERS = { 'User-Agent': 'Ninepocket/1.0', Accept: 'image/*' };

export function RemoteImage({ url, onLoad }: RemoteImageProps): ReactElement {
  return (
    <FastImage
      source={{ uri: url, headers: HEADERS }}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
    />
  );
}
