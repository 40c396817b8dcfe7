import {
  type DeliveredCommand,
  getResultTimeoutMs,
  isCommandFinished,
  type PollRequest,
  type PollResponse,
  RESTART_GRACE_MS,
  SECOND_MS,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import type { StoredCommand } from '../database/documents';
import type { ListenerPool } from '../database/listenerPool';
import { getBoothRefs, getUnfinishedCommands, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { type CommandSnapshot, waitForCommands } from './waitForCommands';

export const MAX_COMMANDS_PER_POLL = 20;

function canDeliver(command: StoredCommand, now: number): boolean {
  return !isCommandFinished(command.status) && now < command.expiresAt.toMillis();
}

/** Reads the token and the commands again, since either may have changed during the wait. */
async function acknowledgeCommands(
  { firestore, clock }: Dependencies,
  credentials: AgentCredentials,
  commandRefs: Reference<StoredCommand>[],
): Promise<DeliveredCommand[]> {
  const snapshots = await readAsAgent(firestore, credentials, commandRefs);
  const now = clock.now();
  const batch = firestore.batch();
  const delivered: DeliveredCommand[] = [];
  let hasWrites = false;

  for (const snapshot of snapshots) {
    const command = snapshot.data();
    if (!command || !canDeliver(command, now)) continue;
    const { type, payload, expiresAt } = command;
    delivered.push({ id: snapshot.id, type, payload, expiresAt: expiresAt.toDate().toISOString() });
    if (command.status === 'acked') continue;

    hasWrites = true;
    const resultDeadline = Timestamp.fromMillis(now + getResultTimeoutMs(type));
    batch.update(snapshot.ref, { status: 'acked', resultDeadline }, requireUnchanged(snapshot));
    if (type === 'restart') {
      const restartDeadline = Timestamp.fromMillis(now + RESTART_GRACE_MS);
      batch.update(getBoothRefs(firestore, credentials).booth, { restartDeadline });
    }
  }
  if (hasWrites) await batch.commit();
  return delivered;
}

/** The long poll. `signal` must abort when the request ends, which releases its listener. */
export async function pollCommands(
  dependencies: Dependencies,
  { timeoutSec, inProgressCommandIds = [] }: PollRequest,
  credentials: AgentCredentials,
  { listeners, signal }: { listeners: ListenerPool<StoredCommand>; signal: AbortSignal },
): Promise<PollResponse> {
  const { firestore, clock } = dependencies;
  await readAsAgent(firestore, credentials, []);

  const { orgId, boothId } = credentials;
  const isDeliverable = (command: CommandSnapshot): boolean =>
    command.get('boothId') === boothId &&
    !inProgressCommandIds.includes(command.id) &&
    canDeliver(command.data(), clock.now());
  // A listener lags behind commits, so a poll that cannot wait runs its own query.
  const snapshots =
    timeoutSec === 0
      ? (await getBoothRefs(firestore, credentials).unfinishedCommands.get()).docs.filter(
          isDeliverable,
        )
      : await waitForCommands({
          // One listener serves all of an organization's booths, however many there are.
          observeCommands: (observer) =>
            listeners.observeQuery(
              orgId,
              getUnfinishedCommands(firestore, orgId),
              observer,
              signal,
            ),
          isDeliverable,
          timeoutMs: timeoutSec * SECOND_MS,
          signal,
        });

  const commandRefs = snapshots.slice(0, MAX_COMMANDS_PER_POLL).map(({ ref }) => ref);
  const commands =
    commandRefs.length > 0
      ? await retryOnConflict(() => acknowledgeCommands(dependencies, credentials, commandRefs))
      : [];
  return { commands, serverTime: new Date(clock.now()).toISOString() };
}
