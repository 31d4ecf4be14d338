import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { formatCents, formatCount } from '../../domain/formatting';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

interface LocationRowProps {
  name: string;
  icon: IconName;
  copyCount: number;
  valueCents: number;
  isDeleted?: boolean;
  onPress(): void;
  onOpenMenu?(): void;
}

export function LocationRow({
  name,
  icon,
  copyCount,
  valueCents,
  isDeleted,
  onPress,
  onOpenMenu,
}: LocationRowProps): ReactElement {
  const styles = useStyles();
  const totals = `${formatCount(copyCount, 'card')} · ${formatCents(valueCents)}`;
  return (
    <View testID="location-row" style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={name}
          subtitle={isDeleted ? `${totals} · Deleted, but still holds cards` : totals}
          leading={
            <View style={styles.iconTile}>
              <Icon name={icon} color="primary" />
            </View>
          }
          onPress={onPress}
        />
      </View>
      {onOpenMenu && (
        <IconButton
          icon="dots-vertical"
          label={`Options for ${name}`}
          color="onSurfaceVariant"
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1 },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.primaryContainer,
  },
}));
