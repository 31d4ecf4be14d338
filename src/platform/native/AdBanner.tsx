import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RemoteImage } from './RemoteImage';

/** Shows one of the operator's banners. The slot has no height until the image has loaded. */
export function AdBanner(): ReactElement | null {
  const { api } = useServices();
  const handleError = useErrorHandler("Couldn't open that link.");
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const { data } = useQuery({
    queryKey: ['adBanner'],
    // Without the token, an impression identifies no account.
    queryFn: () => api.request(client => client.GET('/ads/banner'), { token: null }),
    enabled: useIsOnline(),
    // All tabs keep one banner, so that the slot does not change height while the app is in use.
    staleTime: Infinity,
  });
  const banner = data?.banner;
  if (!banner) {
    return null;
  }
  const isLoaded = loadedUrl === banner.imageUrl;
  return (
    <Touchable
      role="link"
      aria-label={`Advertisement: ${banner.altText}`}
      aria-hidden={!isLoaded}
      onPress={() => void Linking.openURL(banner.targetUrl).catch(handleError)}
      style={[styles.banner, !isLoaded && styles.unloadedBanner]}
    >
      <RemoteImage url={banner.imageUrl} onLoad={() => setLoadedUrl(banner.imageUrl)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { width: 320, height: 50, alignSelf: 'center' },
  // The image keeps its size outside the layout, because Android loads no image into an empty view.
  unloadedBanner: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
