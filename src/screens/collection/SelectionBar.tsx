import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { AddToDeckSheet } from '../../components/AddToDeckSheet';
import { CollectionExportSheet } from '../../components/CollectionExportSheet';
import { CopyCountSheet } from '../../components/CopyCountSheet';
import { LocationPickerSheet } from '../../components/LocationPickerSheet';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { useServices } from '../../context/ServicesContext';
import { formatInteger } from '../../domain/formatting';
import { CONDITION_LABELS, FINISH_LABELS, LANGUAGE_LABELS } from '../../domain/labels';
import { FINISHES } from '../../domain/types/catalogue';
import { CONDITIONS, LANGUAGES } from '../../domain/types/collection';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { listPrintingQuantities, type PrintingQuantity } from '../../services/collection/bulkEdits';
import { ActionBar } from './ActionBar';
import { useBulkEdits } from './useBulkEdits';

type SheetName = 'location' | 'edit' | 'condition' | 'finish' | 'language' | 'export';

interface SelectionBarProps {
  selectedIds: ReadonlySet<string>;
  onEnd(): void;
}

/** The actions of multi-select, with their sheets. */
export function SelectionBar({ selectedIds, onEnd }: SelectionBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const {
    pendingChange,
    changeSelection,
    applyPendingChange,
    cancelPendingChange,
    deleteSelection,
  } = useBulkEdits(selectedIds, onEnd);
  const [deckAdditions, setDeckAdditions] = useState<PrintingQuantity[] | null>(null);
  const { reader } = useServices().database;
  const handleError = useErrorHandler("Couldn't read the selected cards.");
  const description =
    selectedIds.size > 1
      ? `Applies to every copy in the ${formatInteger(selectedIds.size)} selected rows. To change only some copies, select one row.`
      : undefined;

  function openDeckSheet(): void {
    listPrintingQuantities(reader, [...selectedIds]).then(setDeckAdditions, handleError);
  }

  function getSheetProps(name: SheetName): { isVisible: boolean; onDismiss(): void } {
    return { isVisible: openSheet === name, onDismiss: () => setOpenSheet(null) };
  }

  return (
    <>
      <ActionBar
        isDisabled={selectedIds.size === 0}
        actions={[
          {
            label: 'Move',
            icon: 'archive-arrow-down-outline',
            onPress: () => setOpenSheet('location'),
          },
          { label: 'Edit', icon: 'pencil-outline', onPress: () => setOpenSheet('edit') },
          { label: 'Add to deck', icon: 'layers-plus', onPress: openDeckSheet },
          { label: 'Export', icon: 'export-variant', onPress: () => setOpenSheet('export') },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSelection,
          },
        ]}
      />
      <LocationPickerSheet
        {...getSheetProps('location')}
        title="Move to"
        description={description}
        onSelect={locationId => changeSelection({ locationId })}
      />
      <ActionSheet
        {...getSheetProps('edit')}
        title="Edit selected cards"
        actions={[
          {
            title: 'Condition',
            icon: 'shield-check-outline',
            onPress: () => setOpenSheet('condition'),
          },
          { title: 'Finish', icon: 'shimmer', onPress: () => setOpenSheet('finish') },
          { title: 'Language', icon: 'translate', onPress: () => setOpenSheet('language') },
        ]}
      />
      <OptionSheet
        {...getSheetProps('condition')}
        title="Condition"
        description={description}
        options={buildOptions(CONDITIONS, CONDITION_LABELS)}
        onSelect={condition => changeSelection({ condition })}
      />
      <OptionSheet
        {...getSheetProps('finish')}
        title="Finish"
        description={description}
        options={buildOptions(FINISHES, FINISH_LABELS)}
        onSelect={finish => changeSelection({ finish })}
      />
      <OptionSheet
        {...getSheetProps('language')}
        title="Language"
        description={description}
        options={buildOptions(LANGUAGES, LANGUAGE_LABELS)}
        onSelect={language => changeSelection({ language })}
      />
      {pendingChange && (
        <CopyCountSheet
          isVisible
          maximum={pendingChange.entry.quantity}
          onSubmit={applyPendingChange}
          onDismiss={cancelPendingChange}
        />
      )}
      <AddToDeckSheet cards={deckAdditions} onDismiss={() => setDeckAdditions(null)} />
      {openSheet === 'export' && (
        <CollectionExportSheet {...getSheetProps('export')} entryIds={[...selectedIds]} />
      )}
    </>
  );
}
