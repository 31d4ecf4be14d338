import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useConfirm } from '../../context/ConfirmContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { formatCount } from '../../domain/formatting';
import type { IncludedRow } from '../../domain/import/types';
import { useImportDraft, type ImportDraft } from '../../hooks/import';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProgressTask } from '../../hooks/useProgressTask';
import type { StackScreenProps } from '../../navigation/routes';
import { importCollection } from '../../services/import/importCollection';
import { undoImport, type ImportRecord } from '../../services/import/importHistory';
import { CatalogueGate } from './CatalogueGate';
import { CollectionPreview } from './CollectionPreview';
import { ImportStart } from './ImportStart';
import { TaskProgress } from './TaskProgress';

const STORAGE_HINT = 'Check that your phone has free storage, then try again.';

export function ImportCollectionScreen({
  navigation,
}: StackScreenProps<'ImportCollection'>): ReactElement {
  const { database } = useServices();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const {
    draft,
    task: readTask,
    readFile,
    answerAmbiguity,
    changeRows,
    discardDraft,
  } = useImportDraft('collection');
  const importTask = useProgressTask(STORAGE_HINT);
  const undoTask = useProgressTask(`Couldn't undo the import. ${STORAGE_HINT}`);
  const [result, setResult] = useState<ImportRecord | null>(null);
  useDiscardGuard(draft?.isEdited === true && importTask.progress === null);

  function startImport({ fileName, fingerprint }: ImportDraft, rows: IncludedRow[]): void {
    const request = { fileName: fileName ?? '', fingerprint, rows };
    void importTask.runTask(async onProgress => {
      setResult(await database.transaction(tx => importCollection(tx, request, onProgress)));
      discardDraft();
    });
  }

  async function confirmUndo(record: ImportRecord): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${formatCount(record.copyCount, 'card')} that ${record.fileName} added. Copies that you have since moved or changed stay.`,
      confirmLabel: 'Remove the cards',
      isDestructive: true,
    });
    if (isConfirmed) {
      setResult(null);
      await undoTask.runTask(async onProgress => {
        await database.transaction(tx => undoImport(tx, record.id, onProgress));
        showSnackbar('Import undone');
      });
    }
  }

  function renderStep(): ReactElement {
    if (readTask.progress !== null) {
      return (
        <TaskProgress
          title="Reading your file"
          message="Nothing is added until you confirm."
          task={readTask}
        />
      );
    }
    if (importTask.progress !== null) {
      return (
        <TaskProgress
          title="Adding your cards"
          message="Either all of them are added, or none."
          task={importTask}
        />
      );
    }
    if (undoTask.progress !== null) {
      return (
        <TaskProgress
          title="Undoing the import"
          message="Your other cards stay as they are."
          task={undoTask}
        />
      );
    }
    if (result) {
      return (
        <ScreenScrollView>
          <EmptyState
            title={`${formatCount(result.copyCount, 'card')} imported`}
            message="They are in your collection and will sync to your other devices."
          >
            <Button
              label="View collection"
              onPress={() => navigation.popTo('Tabs', { screen: 'Collection' })}
            />
            <Button label="Import another file" variant="text" onPress={() => setResult(null)} />
            <Button
              label="Undo import"
              variant="destructiveText"
              onPress={() => confirmUndo(result)}
            />
          </EmptyState>
        </ScreenScrollView>
      );
    }
    if (draft?.ambiguity) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="help-circle-outline"
            title="One question first"
            message={draft.ambiguity.message}
          >
            {draft.ambiguity.choices.map(({ label, options }) => (
              <Button
                key={label}
                label={label}
                variant="tonal"
                onPress={() => answerAmbiguity(options)}
              />
            ))}
          </EmptyState>
        </ScreenScrollView>
      );
    }
    if (draft) {
      return (
        <CollectionPreview
          draft={draft}
          errorMessage={importTask.errorMessage}
          onChangeRows={changeRows}
          onImport={rows => startImport(draft, rows)}
        />
      );
    }
    return (
      <ImportStart
        errorMessage={readTask.errorMessage ?? undoTask.errorMessage}
        onChooseFile={readFile}
        onUndo={confirmUndo}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Import collection" />
      <CatalogueGate>{renderStep()}</CatalogueGate>
    </Screen>
  );
}
