import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm } });
