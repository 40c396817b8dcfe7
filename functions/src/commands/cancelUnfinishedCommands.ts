import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';

import { requireUnchanged } from '../database/conflicts';
import type { BoothRefs } from '../database/references';

const CANCELLED_ERROR_TEXT = 'The booth was paired again before this finished.';

/** Adds to `batch` the writes that keep a booth's commands, except a template, from its next PC. */
export async function cancelUnfinishedCommands(
  batch: WriteBatch,
  refs: BoothRefs,
  now: Timestamp,
): Promise<void> {
  const { docs } = await refs.unfinishedCommands.get();
  for (const command of docs) {
    if (command.data().type === 'sendTemplate') continue;
    batch.update(
      command.ref,
      { status: 'failed', errorText: CANCELLED_ERROR_TEXT, finishedAt: now },
      requireUnchanged(command),
    );
  }
}
