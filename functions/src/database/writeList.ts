import type {
  DocumentData,
  Precondition,
  UpdateData,
  WithFieldValue,
} from 'firebase-admin/firestore';

import type { Reference } from './references';

/** The methods that a `WriteBatch` and a `WriteList` share. */
export interface Batch {
  create<T extends DocumentData>(ref: Reference<T>, data: WithFieldValue<T>): unknown;
  set<T extends DocumentData>(ref: Reference<T>, data: WithFieldValue<T>): unknown;
  update<T extends DocumentData>(
    ref: Reference<T>,
    data: UpdateData<T>,
    precondition?: Precondition,
  ): unknown;
}

/** Records writes. Unlike a `WriteBatch`, it can be joined with others and committed again. */
export class WriteList implements Batch {
  private readonly writes: ((batch: Batch) => void)[] = [];

  create<T extends DocumentData>(ref: Reference<T>, data: WithFieldValue<T>): void {
    this.writes.push((batch) => batch.create(ref, data));
  }

  set<T extends DocumentData>(ref: Reference<T>, data: WithFieldValue<T>): void {
    this.writes.push((batch) => batch.set(ref, data));
  }

  /** Like a `WriteBatch`, requires by default that the document exists. */
  update<T extends DocumentData>(
    ref: Reference<T>,
    data: UpdateData<T>,
    precondition: Precondition = { exists: true },
  ): void {
    this.writes.push((batch) => batch.update(ref, data, precondition));
  }

  isEmpty(): boolean {
    return this.writes.length === 0;
  }

  addTo(batch: Batch): void {
    for (const addWrite of this.writes) addWrite(batch);
  }
}
