import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Switch } from 'react-native-paper';
import { ListRow } from '../../components/ListRow';
import type { ShareStatus } from '../../services/share/shareStatus';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

const LABEL = 'Public binder';

interface SharingSwitchProps {
  status: ShareStatus | null;
  isPending: boolean;
  isDisabled: boolean;
  onChange(isEnabled: boolean): void;
}

function describeStatus(status: ShareStatus | null, isPending: boolean): string {
  if (status === null) {
    return isPending ? 'Checking…' : 'Not checked yet';
  }
  return status.link ? 'Anyone with the link can look' : 'Only you can see your cards';
}

/** Shows only a confirmed status: a spinner replaces the switch until the server has answered. */
export function SharingSwitch({
  status,
  isPending,
  isDisabled,
  onChange,
}: SharingSwitchProps): ReactElement {
  const control = isPending ? (
    <ActivityIndicator aria-label="Checking sharing" size={20} />
  ) : (
    status && (
      <Switch
        aria-label={LABEL}
        value={status.link !== null}
        disabled={isDisabled}
        hitSlop={SPACING.md}
        onValueChange={onChange}
      />
    )
  );
  return (
    <ListRow
      icon="earth"
      title={LABEL}
      subtitle={describeStatus(status, isPending)}
      trailing={<View style={styles.control}>{control}</View>}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 52, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
