import {
  type DeliveredCommand,
  getResultTimeoutMs,
  isCommandFinished,
  isControlCommandType,
  RESTART_GRACE_MS,
} from '@boothline/domain';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import type { AgentWriter } from '../agentApi/agentWriter';
import { requireUnchanged } from '../database/conflicts';
import type { StoredCommand } from '../database/documents';
import { type BoothRefs, type CommandSnapshot, getBoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';

export const MAX_COMMANDS_PER_POLL = 20;

function canDeliver({ status, expiresAt }: StoredCommand, now: number): boolean {
  return !isCommandFinished(status) && now < (expiresAt?.toMillis() ?? Infinity);
}

function isRefresh(command: CommandSnapshot): boolean {
  return command.get('type') === 'lockRefresh';
}

/** Of a booth's unfinished commands, oldest first, selects those that one poll delivers. */
export function selectCommands(
  commands: CommandSnapshot[],
  inProgressIds: string[],
  now: number,
): CommandSnapshot[] {
  const newestRefresh = commands.filter(isRefresh).at(-1);
  return commands
    .filter((command) => !isRefresh(command) || command === newestRefresh)
    .filter((command) => !inProgressIds.includes(command.id) && canDeliver(command.data(), now))
    .slice(0, MAX_COMMANDS_PER_POLL);
}

function acknowledgeCommand(
  batch: WriteBatch,
  refs: BoothRefs,
  command: CommandSnapshot,
  now: number,
): void {
  const { type } = command.data();
  const deadline = isControlCommandType(type) && {
    resultDeadline: Timestamp.fromMillis(now + getResultTimeoutMs(type)),
  };
  batch.update(command.ref, { status: 'acked', ...deadline }, requireUnchanged(command));
  if (type === 'restart') {
    batch.update(refs.booth, { restartDeadline: Timestamp.fromMillis(now + RESTART_GRACE_MS) });
  }
}

function toDeliveredCommand(command: CommandSnapshot): DeliveredCommand {
  const { type, payload, expiresAt } = command.data();
  return { id: command.id, type, payload, expiresAt: expiresAt?.toDate().toISOString() ?? null };
}

/** Marks `commands` as `acked`. Reads them and the token again, since either may have changed. */
export async function deliverCommands(
  { firestore, clock }: Dependencies,
  credentials: AgentCredentials,
  commands: CommandSnapshot[],
  writer: AgentWriter,
): Promise<DeliveredCommand[]> {
  if (commands.length === 0) return [];
  const commandRefs = commands.map(({ ref }) => ref);
  const refs = getBoothRefs(firestore, credentials);

  return writer.runOperation(credentials, async (commitWrites) => {
    const snapshots = await readAsAgent(firestore, credentials, commandRefs);
    const now = clock.now();
    const deliverable = snapshots
      .filter((snapshot): snapshot is CommandSnapshot => snapshot.exists)
      .filter((command) => canDeliver(command.data(), now));

    const unacknowledged = deliverable.filter((command) => command.data().status !== 'acked');
    if (unacknowledged.length > 0) {
      await commitWrites((batch) => {
        for (const command of unacknowledged) acknowledgeCommand(batch, refs, command, now);
      });
    }
    return deliverable.map(toDeliveredCommand);
  });
}
