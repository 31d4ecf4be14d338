import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { SPACING } from '../theme/tokens';
import { PanelItem } from './Panel';

/** A grey block in the position of content that is loading. */
export function Skeleton(size: { width: DimensionValue; height: number }): ReactElement {
  return <View style={[useStyles().block, size]} />;
}

/** Presents the skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return <View accessible role="progressbar" aria-label="Loading" {...props} />;
}

/** The loading state of a list of `PrintingRow`s. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {range(rowCount).map(index => (
        <PanelItem
          key={index}
          isFirst={index === 0}
          isLast={index === rowCount - 1}
          style={styles.row}
        >
          <Skeleton width={40} height={56} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={11} />
          </View>
          <Skeleton width={52} height={14} />
        </PanelItem>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = makeStyles(colors => ({
  block: { borderRadius: 6, backgroundColor: colors.surfaceVariant },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  lines: { flex: 1, gap: SPACING.sm },
}));
