import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../domain/formatting';
import { useEntry, usePrintingDownload } from '../../hooks/card';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CardDetailSkeleton } from './CardDetailSkeleton';

interface MissingPrintingProps {
  cardId: string;
  entryId: string | undefined;
}

/** Downloads a printing that the device lacks. Card Detail replaces this once it is stored. */
export function MissingPrinting({ cardId, entryId }: MissingPrintingProps): ReactElement {
  const isOnline = useIsOnline();
  const downloadQuery = usePrintingDownload(cardId);
  const entry = useEntry(entryId).data;
  if (downloadQuery.isFetching || downloadQuery.isSuccess) {
    return <CardDetailSkeleton />;
  }
  const sentences = [
    entry && `Your collection has ${formatCount(entry.quantity, 'copy', 'copies')} of it.`,
    isOnline
      ? "Its details couldn't be loaded just now."
      : "Its details appear when you're online.",
  ];
  return (
    <EmptyState
      icon={isOnline ? 'cloud-download-outline' : 'cloud-off-outline'}
      title="This card hasn't downloaded yet"
      message={sentences.filter(Boolean).join(' ')}
    >
      {isOnline && (
        <Button
          label="Retry"
          icon="refresh"
          variant="tonal"
          onPress={() => downloadQuery.refetch()}
        />
      )}
    </EmptyState>
  );
}
