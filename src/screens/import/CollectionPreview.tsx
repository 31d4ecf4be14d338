import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useConfirm } from '../../context/ConfirmContext';
import { usePlatform } from '../../context/PlatformContext';
import { formatCount, formatTimestamp } from '../../domain/formatting';
import { summarizeRows } from '../../domain/import/importRows';
import type { ImportRow, IncludedRow } from '../../domain/import/types';
import { useImports, type ImportDraft } from '../../hooks/import';
import { PreviewList } from './PreviewList';
import { useSkipConfirmation } from './useSkipConfirmation';

interface CollectionPreviewProps {
  draft: ImportDraft;
  /** The failure of the last attempt to import. */
  errorMessage: string | null;
  onChangeRows(rows: ImportRow[]): void;
  onImport(rows: IncludedRow[]): void;
}

export function CollectionPreview({
  draft,
  errorMessage,
  onChangeRows,
  onImport,
}: CollectionPreviewProps): ReactElement {
  const platform = usePlatform();
  const requestConfirmation = useConfirm();
  const confirmSkipping = useSkipConfirmation();
  const summary = useMemo(() => summarizeRows(draft.rows), [draft.rows]);
  const earlierImport = useImports().data?.find(record => record.fingerprint === draft.fingerprint);

  async function confirmImport(): Promise<void> {
    const isRepetitionAccepted =
      !earlierImport ||
      (await requestConfirmation({
        title: 'Import these cards again?',
        message:
          'They are added to the copies from the earlier import, so you will have each of them twice.',
        confirmLabel: 'Import again',
      }));
    if (isRepetitionAccepted && (await confirmSkipping(summary))) {
      onImport(summary.includedRows);
    }
  }

  return (
    <>
      <PreviewList draft={draft} summary={summary} onChangeRows={onChangeRows}>
        {errorMessage && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={`Nothing was imported. ${errorMessage}`}
          />
        )}
        {earlierImport && (
          <Banner
            tone="warning"
            icon="content-duplicate"
            message={`You already imported these cards (${earlierImport.fileName}, ${formatTimestamp(earlierImport.importedAt, platform.getTime())}).`}
          />
        )}
      </PreviewList>
      <BottomBar>
        <Button
          label={`Import ${formatCount(summary.copyCount, 'card')}`}
          isDisabled={summary.copyCount === 0}
          onPress={confirmImport}
          style={styles.button}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
