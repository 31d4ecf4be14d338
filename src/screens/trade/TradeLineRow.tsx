import uniq from 'lodash-es/uniq';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Badge, FinishBadge } from '../../components/Badge';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { formatCents, formatLineQuantity, formatPrintingCode } from '../../domain/formatting';
import { UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { getLineValueCents } from '../../domain/pricing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { TradeLine } from '../../services/trade/tradeQueries';

export function TradeLineRow({
  line,
  onPress,
}: {
  line: TradeLine;
  onPress(): void;
}): ReactElement {
  const { printing, key, quantity, unitPriceCents, unownedQuantity } = line;
  // With large text the caption takes a line of its own, and the scan toast would cover the guide.
  const hasCaption = !useIsLargeText() || quantity > 1;
  const locationNames = uniq(line.removals.flatMap(removal => removal.entry.locationName ?? []));
  return (
    <PrintingRow
      printing={printing}
      value={formatCents(getLineValueCents(unitPriceCents, quantity))}
      valueCaption={hasCaption ? formatLineQuantity(quantity, unitPriceCents) : undefined}
      onPress={onPress}
    >
      <PrintingLine printing={printing} text={`${formatPrintingCode(printing)} · ${key.condition}`}>
        <FinishBadge finish={key.finish} />
        {line.isWanted && <Badge tone="info" label="Wanted" />}
        {!line.isPrintingCertain && <Badge tone="warning" label={UNCERTAIN_PRINTING_LABEL} />}
      </PrintingLine>
      {locationNames.length > 0 && (
        <AppText variant="meta">From {locationNames.join(', ')}</AppText>
      )}
      {unownedQuantity > 0 && (
        <AppText variant="label" color="warning">
          {unownedQuantity === quantity
            ? 'Not in your collection'
            : `You own only ${quantity - unownedQuantity}`}
        </AppText>
      )}
    </PrintingRow>
  );
}
