import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useAppTheme } from '../theme/theme';

/** Pull to refresh: syncs, and fetches prices whatever their age. The scroll view supplies the props. */
export function SyncRefreshControl(
  props: Pick<RefreshControlProps, 'style' | 'children'>,
): ReactElement {
  const { sync, catalogue } = useServices();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCollection(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([sync.syncNow(), catalogue.refresh({ isForced: true })]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshCollection}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
