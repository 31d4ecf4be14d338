import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

interface BarAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionBarProps {
  actions: readonly BarAction[];
  isDisabled?: boolean;
}

/** A row of labelled icon buttons. At large text sizes it wraps after at most three. */
export function ActionBar({ actions, isDisabled }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'error' : 'primary';
        return (
          <Touchable
            key={label}
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.action, isLargeText && styles.wideAction]}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  action: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  wideAction: { minWidth: '26%' },
}));
