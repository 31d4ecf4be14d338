import { and, eq, gte, isNull, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import sumBy from 'lodash-es/sumBy';
import type {
  CollectionFilter,
  ColorCategory,
  FilterCardType,
} from '../../domain/collectionFilter';
import { normalizeName } from '../../domain/normalizeName';
import { CARD_TYPE_FLAGS, ownedEntries } from '../database/schema/ownedEntries';
import { buildInListSql } from '../database/printingSql';

function buildContainsSql(text: SQLWrapper, substring: string): SQL {
  return sql`instr(${text}, ${substring}) > 0`;
}

function buildAnyOfSql(column: SQLWrapper, values: readonly string[]): SQL | undefined {
  return values.length > 0 ? buildInListSql(column, values) : undefined;
}

function buildColorSql(category: ColorCategory): SQL {
  switch (category) {
    case 'colorless':
      return eq(ownedEntries.colors, '');
    case 'multicolor':
      return sql`length(${ownedEntries.colors}) > 1`;
    default:
      return buildContainsSql(ownedEntries.colors, category);
  }
}

function buildCardTypeSql(cardTypes: readonly FilterCardType[]): SQL | undefined {
  const flags = sumBy(cardTypes, cardType => CARD_TYPE_FLAGS[cardType]);
  return flags === 0 ? undefined : sql`${ownedEntries.typeFlags} & ${flags}`;
}

/** Builds the condition on `ownedEntries`, or returns undefined when `filter` allows every entry. */
export function buildFilterSql(filter: CollectionFilter): SQL | undefined {
  const { locationIds, minPriceCents, maxPriceCents } = filter;
  const searchWords = new Set(normalizeName(filter.searchText).split(' ').filter(Boolean));
  return and(
    ...[...searchWords].map(word => buildContainsSql(ownedEntries.normalizedName, word)),
    // The unary plus prevents index lookups, which are slower than one scan for a large set list.
    buildAnyOfSql(sql`+${ownedEntries.setCode}`, filter.setCodes),
    buildAnyOfSql(ownedEntries.finish, filter.finishes),
    buildAnyOfSql(ownedEntries.rarity, filter.rarities),
    or(...filter.colors.map(buildColorSql)),
    buildCardTypeSql(filter.cardTypes),
    or(
      buildAnyOfSql(
        ownedEntries.locationId,
        locationIds.filter(id => id !== null),
      ),
      locationIds.includes(null) ? isNull(ownedEntries.locationId) : undefined,
    ),
    minPriceCents === null ? undefined : gte(ownedEntries.unitPriceCents, minPriceCents),
    maxPriceCents === null ? undefined : lte(ownedEntries.unitPriceCents, maxPriceCents),
    filter.isPrintingUncertain ? eq(ownedEntries.isPrintingCertain, false) : undefined,
  );
}
