import type { ReactElement } from 'react';
import { CardSearchList } from '../../components/cardSearch/CardSearchList';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../context/SnackbarContext';
import { TRADE_SIDE_LABELS, type TradeSide } from '../../domain/trade';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { addTradeCard } from '../../services/trade/tradeWrites';

/** A tap on a result adds it and closes the sheet; its add button keeps the sheet open for more. */
export function TradeSearchSheet({
  side,
  onDismiss,
}: {
  side: TradeSide;
  onDismiss(): void;
}): ReactElement {
  const showSnackbar = useSnackbar();
  const { mutate: addPrinting } = useDatabaseMutation((tx, { cardId }: PrintingSummary) =>
    addTradeCard(tx, side, { cardId, isPrintingCertain: true }),
  );
  return (
    <Sheet isVisible isTall title={TRADE_SIDE_LABELS[side]} onDismiss={onDismiss}>
      <CardSearchList
        onSelect={printing => addPrinting(printing, { onSuccess: onDismiss })}
        onAdd={printing =>
          addPrinting(printing, {
            onSuccess: () => showSnackbar(`Added ${printing.name} to the trade`),
          })
        }
      />
    </Sheet>
  );
}
