import { eq, sql } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import type { Mutation } from '../../domain/sync/mutations';
import { describeEdit, describeRejection } from '../../domain/sync/rejectionText';
import type { ApiSchemas } from '../api/apiClient';
import type { Queryable, Transaction } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { cards, printings } from '../database/schema/catalogue';
import { rejectedMutations } from '../database/schema/outbox';

const REJECTIONS_PER_STATEMENT = 500;

/** An edit that the server refused, and that the device has therefore taken back. */
export interface RejectedEdit {
  id: string;
  /** For example "Add 2 copies of Sol Ring". */
  description: string;
  /** A sentence that says why. */
  explanation: string;
}

export async function recordRejections(
  tx: Transaction,
  mutations: readonly Mutation[],
  results: readonly ApiSchemas['MutationResult'][],
): Promise<void> {
  const reasonsById = new Map(results.map(result => [result.id, result.reason]));
  const rejections = mutations.flatMap(mutation => {
    const reason = reasonsById.get(mutation.id);
    return reason ? [{ id: mutation.id, reason, mutation }] : [];
  });
  for (const batch of chunk(rejections, REJECTIONS_PER_STATEMENT)) {
    await tx.insert(rejectedMutations).values(batch).onConflictDoNothing();
  }
}

/** Returns the oldest `limit` edits that the user has not dismissed. */
export async function listRejectedEdits(db: Queryable, limit = 100): Promise<RejectedEdit[]> {
  const { id, reason, mutation } = rejectedMutations;
  const cardId = sql`coalesce(${mutation} ->> '$.key.cardId', ${mutation} ->> '$.fields.cardId')`;
  const rows = await db
    .select({ id, reason, mutation, cardName: cards.name })
    .from(rejectedMutations)
    .leftJoin(printings, eq(printings.cardId, cardId))
    .leftJoin(cards, eq(cards.oracleId, printings.oracleId))
    .orderBy(sql`${rejectedMutations}.rowid`)
    .limit(limit);
  return rows.map(row => ({
    id: row.id,
    description: describeEdit(row.mutation, row.cardName ?? 'a card'),
    explanation: describeRejection(row.reason),
  }));
}

export async function dismissRejectedEdits(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.delete(rejectedMutations).where(buildInListSql(rejectedMutations.id, ids));
}
