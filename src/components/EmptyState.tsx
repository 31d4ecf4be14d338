import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the mark, for "no results" and other states that are not a first run. */
  icon?: IconName;
  /** Buttons, the main action first. */
  children?: ReactNode;
}

/** Centers itself in the free space. Its parent scrolls, so that large text stays reachable. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  // A short layout gives the illustration's space to the buttons.
  const isShort = useIsShortLayout();
  return (
    <View style={styles.container}>
      {icon === undefined && (
        <View style={styles.illustration}>
          <Logo width={isShort ? 72 : 136} />
        </View>
      )}
      {icon !== undefined && !isShort && (
        <View style={[styles.illustration, styles.iconCircle]}>
          <Icon name={icon} size={34} color="onSurfaceVariant" />
        </View>
      )}
      <AppText role="heading" variant="header" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({
  title,
  message = 'Nothing was lost. Try again in a moment.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button label="Retry" icon="refresh" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = makeStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.xl,
  },
  illustration: { marginBottom: SPACING.lg },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 310, gap: SPACING.sm, marginTop: SPACING.lg },
}));
