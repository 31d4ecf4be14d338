import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import type { CollectionFilter } from '../../domain/collectionFilter';
import { formatInteger } from '../../domain/formatting';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { listEntryIds } from '../../services/collection/collectionQueries';
import type { EntrySelection } from './useEntrySelection';

interface CollectionHeaderProps {
  filter: CollectionFilter;
  selection: EntrySelection;
}

export function CollectionHeader({ filter, selection }: CollectionHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { reader } = useServices().database;
  const handleError = useErrorHandler("Couldn't select your cards.");

  if (selection.selectedIds) {
    return (
      <TabHeader title={`${formatInteger(selection.selectedIds.size)} selected`}>
        <Button
          icon="check-all"
          label="All"
          accessibilityLabel="Select all"
          variant="text"
          onPress={() => listEntryIds(reader, filter).then(selection.selectEntries, handleError)}
        />
        <IconButton icon="close" label="Cancel selection" onPress={selection.endSelection} />
      </TabHeader>
    );
  }
  return (
    <TabHeader title="Collection">
      <IconButton
        icon="card-plus-outline"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={() => navigation.navigate('Share')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}
