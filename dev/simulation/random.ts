import { createHash } from 'node:crypto';

/** A reproducible source of random choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number {
    const digest = createHash('sha1').update(`${this.seed}/${this.drawCount++}`).digest();
    return digest.readUInt32BE() % limit;
  }

  hasChance(percentage: number): boolean {
    return this.getInteger(100) < percentage;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(items.length)] as Item;
  }
}
