export interface PricedTotal {
  valueCents: number;
  /** Copies without a price, which count as 0 in `valueCents`. */
  unpricedCopyCount: number;
}

export function sumPrices(
  items: readonly { quantity: number; unitPriceCents: number | null }[],
): PricedTotal {
  const total = { valueCents: 0, unpricedCopyCount: 0 };
  for (const { quantity, unitPriceCents } of items) {
    if (unitPriceCents === null) {
      total.unpricedCopyCount += quantity;
    } else {
      total.valueCents += quantity * unitPriceCents;
    }
  }
  return total;
}
