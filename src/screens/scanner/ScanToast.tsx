import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { formatInteger } from '../../domain/formatting';
import type { ScanItem } from '../../services/scanner/scanSessionQueries';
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

export function ScanToast(props: Omit<ScanItemViewProps, 'badges'>): ReactElement {
  return (
    <Panel testID="scan-toast" aria-live="polite" isPadded={false}>
      <ScanItemView {...props} badges={<OwnershipBadge item={props.item} />} />
    </Panel>
  );
}
