import { eq, gt, or, sql } from 'drizzle-orm';
import type { Location } from '../../domain/types/collection';
import type { Queryable } from '../database/database';
import { locationTotals } from '../database/schema/ownedEntries';
import { locations } from '../database/schema/userData';

export interface LocationSummary extends Pick<Location, 'id' | 'name' | 'kind' | 'isDeleted'> {
  copyCount: number;
  valueCents: number;
}

export interface UnassignedTotals {
  copyCount: number;
  valueCents: number;
}

/**
 * Returns the locations in natural name order. A deleted location stays listed while it holds
 * copies, which another device can add before it learns of the deletion.
 */
export async function listLocations(db: Queryable): Promise<LocationSummary[]> {
  const rows = await db
    .select({
      id: locations.id,
      name: locations.name,
      kind: locations.kind,
      isDeleted: locations.isDeleted,
      copyCount: sql<number>`coalesce(${locationTotals.copyCount}, 0)`,
      valueCents: sql<number>`coalesce(${locationTotals.valueCents}, 0)`,
    })
    .from(locations)
    .leftJoin(locationTotals, eq(locationTotals.locationKey, locations.id))
    .where(or(eq(locations.isDeleted, false), gt(locationTotals.copyCount, 0)));
  const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  return rows.sort((left, right) => collator.compare(left.name, right.name));
}

/** Returns the totals of the entries that have no location. */
export async function getUnassignedTotals(db: Queryable): Promise<UnassignedTotals> {
  const [totals] = await db
    .select({ copyCount: locationTotals.copyCount, valueCents: locationTotals.valueCents })
    .from(locationTotals)
    .where(eq(locationTotals.locationKey, ''));
  return totals ?? { copyCount: 0, valueCents: 0 };
}
