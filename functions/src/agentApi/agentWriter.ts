import type { Firestore } from 'firebase-admin/firestore';

import { retryOnConflict } from '../database/conflicts';
import { type AddWrites, GroupCommitter } from '../database/groupCommitter';
import { waitForWrite } from '../database/waitForWrite';
import type { AgentCredentials } from './agentToken';

export type CommitWrites = <Result>(addWrites: AddWrites<Result>) => Promise<Result>;

/** Writes the reports that a whole fleet may send at once. */
export class AgentWriter {
  private readonly committer: GroupCommitter;
  /** By token and not by booth, so that an unverified request delays no real agent. */
  private readonly lastOperations = new Map<string, Promise<unknown>>();

  constructor(firestore: Pick<Firestore, 'batch'>) {
    this.committer = new GroupCommitter(firestore);
  }

  /**
   * Runs `operation`, which reads and then commits with preconditions, and repeats it after a
   * conflict. It follows the agent's previous operation, since their conflict would split a group.
   */
  async runOperation<Result>(
    credentials: AgentCredentials,
    operation: (commitWrites: CommitWrites) => Promise<Result>,
  ): Promise<Result> {
    const { token } = credentials;
    const commitWrites: CommitWrites = (addWrites) =>
      this.committer.commitWrites(credentials, addWrites);
    const result = waitForWrite(this.lastOperations.get(token)).then(() =>
      retryOnConflict(() => operation(commitWrites)),
    );
    this.lastOperations.set(token, result);
    try {
      return await result;
    } finally {
      if (this.lastOperations.get(token) === result) this.lastOperations.delete(token);
    }
  }
}
