import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { CollectionExportSheet } from '../../components/CollectionExportSheet';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { isFilterActive, type CollectionFilter } from '../../domain/collectionFilter';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { listEntryIds } from '../../services/collection/collectionQueries';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface CollectionToolsProps {
  filter: CollectionFilter;
  onStartSelection(): void;
}

/** The button beside the search field, with its menu of the collection's tools. */
export function CollectionTools({ filter, onStartSelection }: CollectionToolsProps): ReactElement {
  const navigation = useNavigation();
  const { reader } = useServices().database;
  const handleError = useErrorHandler("Couldn't read the filtered cards.");
  const isLargeText = useIsLargeText();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [exportScope, setExportScope] = useState<{ entryIds?: string[] } | null>(null);
  const showMenu = (): void => setIsMenuVisible(true);

  const menuActions: SheetAction[] = [
    {
      title: 'Insights',
      subtitle: 'Gainers, losers and where the value is',
      icon: 'chart-line',
      onPress: () => navigation.navigate('Insights'),
    },
    {
      title: 'Trade',
      subtitle: 'Compare what you give and get',
      icon: 'swap-horizontal',
      onPress: () => navigation.navigate('Trade'),
    },
    {
      title: 'Locations',
      subtitle: 'Your binders and boxes',
      icon: 'archive-outline',
      onPress: () => navigation.navigate('Locations'),
    },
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
      {isLargeText ? (
        <IconButton
          icon="toolbox-outline"
          label="Tools"
          color="primary"
          backgroundColor="primaryContainer"
          onPress={showMenu}
        />
      ) : (
        <Button
          icon="toolbox-outline"
          label="Tools"
          variant="tonal"
          onPress={showMenu}
          style={styles.button}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title="Tools"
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

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE } });
