import type { MutationDraft } from '../../domain/sync/mutations';
import type { TradeItem } from '../../domain/trade';
import { accountValues } from '../database/schema/storedValues';
import type { StoredValue } from '../database/storedValues';

/** The trade being put together. It stays on this device. */
export const TRADE_ITEMS: StoredValue<TradeItem[]> = {
  table: accountValues,
  key: 'tradeItems',
  defaultValue: [],
};

/** The last applied trade, which can be undone until the next one starts. */
export const APPLIED_TRADE: StoredValue<{
  items: TradeItem[];
  undoDrafts: MutationDraft[];
} | null> = {
  table: accountValues,
  key: 'appliedTrade',
  defaultValue: null,
};
