import { randomUUID } from 'node:crypto';
import type { MutationDraft } from '../../src/domain/sync/mutations';
import { getRowIds } from '../../src/domain/sync/rowIds';
import { buildEntryKey } from '../../src/domain/sync/rowKeys';
import type { DeckFormat, DeckSection } from '../../src/domain/types/deck';
import { ApiClient } from '../../src/services/api/apiClient';
import { fetchSearchResults } from '../../src/services/catalogue/catalogueApi';
import type { Account, AppDriver } from './AppDriver';

export type SeededDeckCard = [quantity: number, cardName: string, section?: DeckSection];

/** Writes rows to an account through the sync API, as another phone of the user would. */
export class AccountSeeder {
  private constructor(
    private readonly api: ApiClient,
    readonly account: Account,
  ) {}

  /** Creates an empty account. The app does not sign in to it. */
  static async create(app: AppDriver) {
    const account = await app.createAccount('empty');
    let token: string | null = null;
    const api = new ApiClient(
      app.apiUrl,
      { fetch },
      { getToken: () => token, handleUnauthorized() {} },
    );
    ({ token } = await api.request(client => client.POST('/auth/login', { body: account })));
    return new AccountSeeder(api, account);
  }

  async searchPrintings(query: string) {
    return (await fetchSearchResults(this.api, query)).printings;
  }

  /** Returns the card's cheapest nonfoil printing, or its first when it has none. */
  async findPrinting(cardName: string) {
    const { cards, printings } = await fetchSearchResults(this.api, cardName);
    const oracleId = cards.find(card => card.name === cardName)?.oracleId;
    const [printing] = printings
      .filter(candidate => candidate.oracleId === oracleId)
      .sort((left, right) => (left.nonfoilCents ?? 1e9) - (right.nonfoilCents ?? 1e9));
    if (!printing) {
      throw new Error(`The catalogue has no card named "${cardName}"`);
    }
    return printing;
  }

  setOwnedQuantity(printings: { cardId: string }[], quantity: number) {
    return this.pushDrafts(
      printings.map(({ cardId }) => ({
        type: 'upsert',
        table: 'entries',
        key: buildEntryKey({ cardId, finish: 'nonfoil' }),
        fields: { quantity },
      })),
    );
  }

  async addDeck(name: string, format: DeckFormat, deckCards: SeededDeckCard[]) {
    const deckId = randomUUID();
    const drafts: MutationDraft[] = [
      { type: 'upsert', table: 'decks', key: { id: deckId }, fields: { name, format } },
    ];
    for (const [quantity, cardName, section = 'main'] of deckCards) {
      const { cardId } = await this.findPrinting(cardName);
      drafts.push({
        type: 'upsert',
        table: 'deckCards',
        key: { deckId, cardId, section },
        fields: { quantity },
      });
    }
    await this.pushDrafts(drafts);
  }

  async addWantedItem(cardName: string, desiredQty: number, maxPriceCents?: number) {
    const { cardId, oracleId } = await this.findPrinting(cardName);
    const key = { oracleId, requiredCardId: null };
    await this.pushDrafts([
      { type: 'upsert', table: 'wantedItems', key, fields: { cardId, desiredQty, maxPriceCents } },
    ]);
  }

  private async pushDrafts(drafts: MutationDraft[]) {
    const mutations = drafts.map(draft => ({
      ...draft,
      ...getRowIds(draft),
      id: randomUUID(),
      updatedAt: Date.now(),
    }));
    await this.api.request(client => client.POST('/sync', { body: { mutations } }));
  }
}
