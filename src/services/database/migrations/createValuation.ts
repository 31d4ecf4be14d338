export const createValuation = [
  `CREATE TABLE valuation_responses (
    key TEXT PRIMARY KEY,
    fetched_at INTEGER NOT NULL,
    body TEXT NOT NULL
  )`,
];
