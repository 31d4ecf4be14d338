import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import type { CollectionFilter } from '../../domain/collectionFilter';
import { ActionBar } from './ActionBar';

interface CollectionShortcutsProps {
  filter: CollectionFilter;
  onStartSelection(): void;
}

/** The entry points to the collection's tools, at the foot of the total panel. */
export function CollectionShortcuts({ onStartSelection }: CollectionShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <ActionBar
        actions={[
          { label: 'Insights', icon: 'chart-line', onPress: () => navigation.navigate('Insights') },
          { label: 'Trade', icon: 'swap-horizontal', onPress: () => navigation.navigate('Trade') },
          {
            label: 'Locations',
            icon: 'archive-outline',
            onPress: () => navigation.navigate('Locations'),
          },
          { label: 'More', icon: 'dots-horizontal', onPress: () => setIsMenuVisible(true) },
        ]}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Collection"
        onDismiss={() => setIsMenuVisible(false)}
        actions={[
          { title: 'Select cards', icon: 'check-circle-outline', onPress: onStartSelection },
          {
            title: 'Import',
            icon: 'tray-arrow-down',
            onPress: () => navigation.navigate('ImportCollection'),
          },
        ]}
      />
    </>
  );
}
