import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

const keyValueColumns = { key: text().primaryKey(), value: text().notNull() };

/** JSON values that outlive a sign-out, such as the theme. */
export const deviceValues = sqliteTable('device_values', keyValueColumns);

/** JSON values of the signed-in account that are not synced, such as the scanner's controls. */
export const accountValues = sqliteTable('account_values', keyValueColumns);
