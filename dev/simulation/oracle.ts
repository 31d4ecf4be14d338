/** What a user did, in terms that do not depend on the app's mutation format. */
export type UserEdit =
  | { type: 'scan'; entry: string }
  | { type: 'setQuantity'; entry: string; quantity: number }
  | { type: 'setNote'; entry: string; note: string }
  | { type: 'move'; entry: string; targetEntry: string; quantity: number }
  | { type: 'saveDeck'; name: string }
  | { type: 'deleteDeck' };

export type Edit = UserEdit | { type: 'changeQuantity'; entry: string; delta: number };

interface EntryState {
  quantity: number;
  note: string | null;
}

/** The owned entries by name, and the name of the history's one deck unless it is deleted. */
export interface Snapshot {
  entries: Record<string, EntryState>;
  deckName: string | null;
}

const DECK = 'deck';

/** On a device that has not completed a pull, a quantity edit affects only the copies in `snapshot`. */
export function toRelativeEdit(edit: UserEdit, snapshot: Snapshot): Edit {
  if (edit.type !== 'setQuantity') {
    return edit;
  }
  const delta = edit.quantity - (snapshot.entries[edit.entry]?.quantity ?? 0);
  return { type: 'changeQuantity', entry: edit.entry, delta };
}

/** The promised behaviour of sync, written without any of the app's or the server's code. */
export class Oracle {
  private readonly entries = new Map<string, EntryState>();
  private readonly writeTimes = new Map<string, number>();
  private deckName: string | null = null;

  /** Applies an edit made at `editTime` that reaches the server, once, at `arrivalTime`. */
  applyEdit(edit: Edit, editTime: number, arrivalTime: number): void {
    const subject = 'entry' in edit ? edit.entry : DECK;
    const isRelative = ['scan', 'changeQuantity', 'move'].includes(edit.type);
    if (!isRelative && editTime < this.getWriteTime(subject)) {
      return;
    }
    for (const name of this.changeState(edit)) {
      this.writeTimes.set(name, Math.max(this.getWriteTime(name), Math.min(editTime, arrivalTime)));
    }
  }

  getSnapshot(): Snapshot {
    return { entries: Object.fromEntries(this.entries), deckName: this.deckName };
  }

  /** Returns the names of the rows that `edit` wrote. */
  private changeState(edit: Edit): string[] {
    if (!('entry' in edit)) {
      this.deckName = edit.type === 'saveDeck' ? edit.name : null;
      return [DECK];
    }
    const { quantity, note } = this.getEntry(edit.entry);
    switch (edit.type) {
      case 'scan':
        return [this.setEntry(edit.entry, quantity + 1, note)];
      case 'setQuantity':
        return [this.setEntry(edit.entry, edit.quantity, note)];
      case 'changeQuantity': {
        const newQuantity = Math.max(0, quantity + edit.delta);
        return newQuantity === quantity ? [] : [this.setEntry(edit.entry, newQuantity, note)];
      }
      case 'setNote':
        return [this.setEntry(edit.entry, quantity, edit.note)];
      case 'move': {
        const count = Math.min(edit.quantity, quantity);
        const target = this.getEntry(edit.targetEntry);
        return count === 0
          ? []
          : [
              this.setEntry(edit.entry, quantity - count, note),
              this.setEntry(edit.targetEntry, target.quantity + count, target.note ?? note),
            ];
      }
    }
  }

  private getWriteTime(name: string): number {
    return this.writeTimes.get(name) ?? -Infinity;
  }

  private getEntry(name: string): EntryState {
    return this.entries.get(name) ?? { quantity: 0, note: null };
  }

  private setEntry(name: string, quantity: number, note: string | null): string {
    if (quantity === 0) {
      this.entries.delete(name);
    } else {
      this.entries.set(name, { quantity, note });
    }
    return name;
  }
}
