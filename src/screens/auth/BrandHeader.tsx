import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { SPACING } from '../../theme/tokens';

/** Below this window height, the full header would push the sign-up button off the screen. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function BrandHeader(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_FULL_LAYOUT_HEIGHT) {
    return (
      <View style={[styles.header, styles.compactHeader]}>
        <Logo width={36} />
        <AppText role="heading" variant="title">
          Ninepocket
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <Logo width={92} />
      <AppText role="heading" variant="total" style={styles.name}>
        Ninepocket
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.tagline}>
        Scan your cards, know their value and build your decks.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.md },
  compactHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.md,
  },
  name: { marginTop: SPACING.lg },
  tagline: { maxWidth: 280, textAlign: 'center' },
});
