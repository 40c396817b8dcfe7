import {
  type DeliveredCommand,
  getResultTimeoutMs,
  isCommandFinished,
  isControlCommandType,
  RESTART_GRACE_MS,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { requireUnchanged } from '../database/conflicts';
import type { StoredCommand } from '../database/documents';
import { type CommandSnapshot, getBoothRefs } from '../database/references';
import type { Batch } from '../database/writeList';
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

/** Marks `commands` as `acked`. Reads them and the token again, since either may have changed. */
export async function deliverCommands(
  { firestore, clock }: Dependencies,
  batch: Batch,
  credentials: AgentCredentials,
  commands: CommandSnapshot[],
): Promise<DeliveredCommand[]> {
  const commandRefs = commands.map(({ ref }) => ref);
  const snapshots = await readAsAgent(firestore, credentials, commandRefs);
  const now = clock.now();
  const delivered: DeliveredCommand[] = [];

  for (const snapshot of snapshots) {
    const command = snapshot.data();
    if (!command || !canDeliver(command, now)) continue;
    const { type, payload } = command;
    const expiresAt = command.expiresAt?.toDate().toISOString() ?? null;
    delivered.push({ id: snapshot.id, type, payload, expiresAt });
    if (command.status === 'acked') continue;

    const deadline = isControlCommandType(type) && {
      resultDeadline: Timestamp.fromMillis(now + getResultTimeoutMs(type)),
    };
    batch.update(snapshot.ref, { status: 'acked', ...deadline }, requireUnchanged(snapshot));
    if (type === 'restart') {
      const restartDeadline = Timestamp.fromMillis(now + RESTART_GRACE_MS);
      batch.update(getBoothRefs(firestore, credentials).booth, { restartDeadline });
    }
  }
  return delivered;
}
