import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

/** A row of a menu, a settings panel or an option list. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />)}
      <View style={styles.text}>
        <AppText variant="name" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="meta">{subtitle}</AppText>}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
