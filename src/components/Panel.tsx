import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACING } from '../theme/tokens';

interface PanelProps extends ViewProps {
  /** False for content that reaches the edges, such as rows. */
  isPadded?: boolean;
}

export function Panel({ isPadded = true, style, ...viewProps }: PanelProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, isPadded && styles.padded, style]} {...viewProps} />;
}

interface PanelItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a list that looks like a single panel, with dividers and rounded ends. */
export function PanelItem({ isFirst, isLast, style, ...viewProps }: PanelItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst ? styles.firstItem : styles.divider,
        isLast && styles.lastItem,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = makeStyles(colors => ({
  panel: { borderRadius: RADIUS.medium, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  firstItem: { borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium },
  lastItem: { borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
}));
