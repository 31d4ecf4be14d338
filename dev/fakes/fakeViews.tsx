import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { useStore } from '../../src/hooks/useStore';
import type { RemoteImageProps } from '../../src/platform/views';
import { makeStyles } from '../../src/theme/makeStyles';
import { fakeNetwork } from './fakeNetwork';
import { fakeSettings } from './fakeSettings';

const cachedImageUrls = new Set<string>();

/** While offline, shows only the images that loaded before, like the phone's disk cache. */
export function FakeRemoteImage({ url, onLoad }: RemoteImageProps): ReactElement | null {
  if (!fakeNetwork.isOnline() && !cachedImageUrls.has(url)) {
    return null;
  }
  return (
    <img
      alt=""
      src={url}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      onLoad={() => {
        cachedImageUrls.add(url);
        onLoad?.();
      }}
      onError={event => {
        event.currentTarget.hidden = true;
      }}
    />
  );
}

export function FakeAdBanner(): ReactElement | null {
  const styles = useStyles();
  return useStore(fakeSettings).isAdFailing ? null : (
    <View testID="ad-banner" style={styles.banner}>
      <AppText variant="caption">Advertisement</AppText>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
