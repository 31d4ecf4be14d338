import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TYPOGRAPHY } from '../../theme/tokens';

const MIN_WIDTH = 92;

/** Reserves the space of a `ChangeText` in a wrapping row, so that its arrival moves nothing. */
export function ChangeSlot({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const size = {
    flexBasis: MIN_WIDTH * fontScale,
    minHeight: TYPOGRAPHY.label.lineHeight * fontScale,
  };
  return <View style={[styles.slot, size]}>{children}</View>;
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, justifyContent: 'center' } });
