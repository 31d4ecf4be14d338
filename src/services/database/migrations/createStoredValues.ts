export const createStoredValues = [
  'CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  'CREATE TABLE account_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
];
