import {
  BOOTH_STATE_AFTER_COMMAND,
  type CommandResultRequest,
  isCommandFinished,
  isControlCommandType,
} from '@boothline/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import type { AgentWriter } from '../agentApi/agentWriter';
import { clearOfflineAlerts } from '../alerts/offlineAlerts';
import { getStateUpdate, isReportStale, type StateReport } from '../booths/stateReport';
import { requireUnchanged } from '../database/conflicts';
import type { StoredBooth, StoredCommand } from '../database/documents';
import { getBoothRefs, getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { AgentError } from '../requests/errors';
import { recordDeliveryResult } from '../templates/deliveries';
import { supersedeOlderRefreshes } from './lockRefresh';

function getStateReport(
  command: StoredCommand,
  { status, state, sequence }: CommandResultRequest,
): StateReport | null {
  if (!isControlCommandType(command.type)) return null;
  if (state) return { state, sequence };
  // A result that arrives after the timeout implies nothing about the booth's present state.
  if (status === 'failed' || command.timedOut) return null;
  return { state: BOOTH_STATE_AFTER_COMMAND[command.type], sequence };
}

/** A refresh fetches the config after it was created, and so includes every change up to then. */
function isConfigReceived(
  booth: StoredBooth | undefined,
  { type, createdAt }: StoredCommand,
  { status }: CommandResultRequest,
): boolean {
  const isNewer = !booth?.configReceivedAt || createdAt > booth.configReceivedAt;
  return type === 'lockRefresh' && status === 'done' && isNewer;
}

function getBoothUpdate(
  booth: StoredBooth | undefined,
  command: StoredCommand,
  result: CommandResultRequest,
  now: Timestamp,
): Partial<StoredBooth> {
  const report = getStateReport(command, result);
  return {
    ...(report && !isReportStale(booth, report) && getStateUpdate(report, now)),
    ...(isConfigReceived(booth, command, result) && { configReceivedAt: command.createdAt }),
    // After a timeout, any `restartDeadline` belongs to a later Restart.
    ...(command.type === 'restart' && !command.timedOut && { restartDeadline: null }),
  };
}

/** Writes the command and the booth's state atomically. A repeated result changes nothing. */
export function recordCommandResult(
  dependencies: Dependencies,
  commandId: string,
  result: CommandResultRequest,
  credentials: AgentCredentials,
  writer: AgentWriter,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const commandRef = getCollection(firestore, credentials.orgId, 'commands').doc(commandId);
  const refs = getBoothRefs(firestore, credentials);

  return writer.runOperation(credentials, async (batch) => {
    const [snapshot, booth] = await readAsAgent(firestore, credentials, [commandRef, refs.booth]);
    const command = snapshot.data();
    if (!command) throw new AgentError('commandNotFound', `Command ${commandId} does not exist`);
    if (command.boothId !== credentials.boothId) {
      throw new AgentError('boothMismatch', `Command ${commandId} belongs to another booth`);
    }
    if (isCommandFinished(command.status) && !command.timedOut) return;
    // First, or the next poll would take an older refresh for the newest.
    if (command.type === 'lockRefresh')
      await supersedeOlderRefreshes(dependencies, credentials, snapshot);

    const now = Timestamp.fromMillis(clock.now());
    batch.update(
      commandRef,
      {
        status: result.status,
        errorText: (result.status === 'failed' && result.errorText) || FieldValue.delete(),
        timedOut: FieldValue.delete(),
        finishedAt: now,
      },
      requireUnchanged(snapshot),
    );
    if (command.type === 'sendTemplate') {
      const deliveryKey = { orgId: credentials.orgId, deliveryId: commandId };
      recordDeliveryResult(dependencies, batch, deliveryKey, result);
    }
    const boothUpdate = getBoothUpdate(booth.data(), command, result, now);
    if (Object.keys(boothUpdate).length > 0) {
      batch.update(refs.booth, boothUpdate, requireUnchanged(booth));
    }
    if (boothUpdate.state) await clearOfflineAlerts(batch, refs, booth.data(), now);
  });
}
