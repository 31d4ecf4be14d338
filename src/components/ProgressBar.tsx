import clamp from 'lodash-es/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const percent = clamp(progress * 100, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  fill: { height: '100%', minWidth: 6, borderRadius: RADIUS.pill },
}));
