import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { formatInteger } from '../../domain/formatting';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import type { ScanItem } from '../../services/scanner/scanSessionQueries';
import { CompactScanItem } from './CompactScanItem';
import { ScanItemView, type ScanItemViewProps } from './ScanItemView';

function OwnershipBadge({ item }: { item: ScanItem }): ReactElement {
  if (item.wasWanted) {
    return <Badge label="On your wanted list" tone="info" />;
  }
  const addedQuantity = item.mode === 'collection' ? item.quantity : 0;
  return item.ownedQuantity > addedQuantity ? (
    <Badge label={`You own ${formatInteger(item.ownedQuantity)}`} />
  ) : (
    <Badge label="New" tone="success" />
  );
}

interface ScanToastProps extends Omit<ScanItemViewProps, 'badges'> {
  onReview(): void;
}

export function ScanToast({ item, onChoosePrinting, onReview }: ScanToastProps): ReactElement {
  const isCompact = useIsShortLayout();
  const badges = <OwnershipBadge item={item} />;
  return (
    <Panel testID="scan-toast" aria-live="polite" isPadded={false}>
      {isCompact ? (
        <CompactScanItem item={item} badges={badges} onReview={onReview} />
      ) : (
        <ScanItemView item={item} badges={badges} onChoosePrinting={onChoosePrinting} />
      )}
    </Panel>
  );
}
