import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { CollectionExportSheet } from '../../components/CollectionExportSheet';
import { useServices } from '../../context/ServicesContext';
import { isFilterActive, type CollectionFilter } from '../../domain/collectionFilter';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { listEntryIds } from '../../services/collection/collectionQueries';
import { ActionBar } from './ActionBar';

interface CollectionShortcutsProps {
  filter: CollectionFilter;
  onStartSelection(): void;
}

/** The entry points to the collection's tools, at the foot of the total panel. */
export function CollectionShortcuts({
  filter,
  onStartSelection,
}: CollectionShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const { reader } = useServices().database;
  const handleError = useErrorHandler("Couldn't read the filtered cards.");
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [exportScope, setExportScope] = useState<{ entryIds?: string[] } | null>(null);

  const menuActions: SheetAction[] = [
    {
      title: 'Select cards',
      subtitle: 'Move, edit or delete several at once',
      icon: 'checkbox-multiple-marked-outline',
      onPress: onStartSelection,
    },
    {
      title: 'Import',
      subtitle: 'From another app or a spreadsheet',
      icon: 'tray-arrow-down',
      onPress: () => navigation.navigate('ImportCollection'),
    },
    {
      title: 'Export collection',
      subtitle: 'Every card, as a CSV file',
      icon: 'export-variant',
      onPress: () => setExportScope({}),
    },
  ];
  if (isFilterActive(filter)) {
    menuActions.push({
      title: 'Export filtered cards',
      subtitle: 'Only the cards in the list',
      icon: 'filter-outline',
      onPress: () =>
        listEntryIds(reader, filter).then(entryIds => setExportScope({ entryIds }), handleError),
    });
  }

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
        title="Your collection"
        actions={menuActions}
        onDismiss={() => setIsMenuVisible(false)}
      />
      <CollectionExportSheet
        isVisible={exportScope !== null}
        entryIds={exportScope?.entryIds}
        onDismiss={() => setExportScope(null)}
      />
    </>
  );
}
