import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { makeStyles } from '../../theme/makeStyles';
import { Chip } from '../Chip';

/** A chip that stays legible over any camera picture. */
export function CameraChip({
  icon,
  ...props
}: Omit<ComponentProps<typeof Chip>, 'style'>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Chip
      {...props}
      icon={isLargeText ? undefined : icon}
      style={[styles.chip, !props.isSelected && styles.unselectedChip]}
    />
  );
}

interface CameraChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function CameraChipRow({ children, style, contentStyle }: CameraChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={[styles.rowContent, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  chip: { minHeight: 38, borderWidth: 0 },
  unselectedChip: { backgroundColor: colors.cameraOverlay },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { alignItems: 'center', gap: 6 },
}));
