import type { Firestore } from 'firebase-admin/firestore';

import { retryOnConflict } from '../database/conflicts';
import { GroupCommitter } from '../database/groupCommitter';
import { waitForWrite } from '../database/waitForWrite';
import { type Batch, WriteList } from '../database/writeList';
import type { AgentCredentials } from './agentToken';

/** Writes the reports that a whole fleet may send at once. */
export class AgentWriter {
  private readonly committer: GroupCommitter;
  /** By token and not by booth, so that an unverified request delays no real agent. */
  private readonly lastOperations = new Map<string, Promise<unknown>>();

  constructor(firestore: Pick<Firestore, 'batch'>) {
    this.committer = new GroupCommitter(firestore);
  }

  /**
   * Runs `operation`, commits what it added to `batch`, and repeats both after a conflict.
   * It follows the agent's previous operation, since a conflict between them would split a group.
   */
  async runOperation<Result>(
    credentials: AgentCredentials,
    operation: (batch: Batch) => Promise<Result>,
  ): Promise<Result> {
    const { token } = credentials;
    const result = waitForWrite(this.lastOperations.get(token)).then(() =>
      retryOnConflict(() => this.runAttempt(credentials, operation)),
    );
    this.lastOperations.set(token, result);
    try {
      return await result;
    } finally {
      if (this.lastOperations.get(token) === result) this.lastOperations.delete(token);
    }
  }

  private async runAttempt<Result>(
    credentials: AgentCredentials,
    operation: (batch: Batch) => Promise<Result>,
  ): Promise<Result> {
    const writes = new WriteList();
    const result = await operation(writes);
    if (!writes.isEmpty()) await this.committer.commitWrites(credentials, writes);
    return result;
  }
}
