import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** As wide as "▲ $12,345.67" at any text size. A percentage that does not fit takes a second line. */
const SIZING_TEXT = '0'.repeat(11);

/** Reserves the space of a `ChangeText` in a wrapping row, so that its arrival moves nothing. */
export function ChangeSlot({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.slot}>
      <AppText aria-hidden variant="label" isNumeric style={styles.sizingText}>
        {SIZING_TEXT}
      </AppText>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  sizingText: { opacity: 0 },
  content: { justifyContent: 'center' },
});
