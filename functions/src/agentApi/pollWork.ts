import { type PollRequest, type PollResponse, SECOND_MS } from '@boothline/domain';

import { deliverCommands, selectCommands } from '../commands/deliverCommands';
import { type BoothKey, getBoothRefs, getSentMessages } from '../database/references';
import type { Dependencies } from '../dependencies';
import { deliverMessages, selectMessages } from '../messages/deliverMessages';
import { type AgentCredentials, readAsAgent } from './agentToken';
import type { AgentWriter } from './agentWriter';
import { waitForWork } from './waitForWork';
import type { Work, WorkListeners, WorkObserver } from './workListeners';

async function queryWork({ firestore, clock }: Dependencies, key: BoothKey): Promise<Work> {
  const [commands, messages] = await Promise.all([
    getBoothRefs(firestore, key).unfinishedCommands.get(),
    getSentMessages(firestore, key.orgId, clock.now()).where('boothId', '==', key.boothId).get(),
  ]);
  return { commands: commands.docs, messages: messages.docs };
}

interface PollContext {
  listeners: WorkListeners;
  writer: AgentWriter;
  /** Must abort when the request ends, which releases its listeners. */
  signal: AbortSignal;
}

/** The long poll. */
export async function pollWork(
  dependencies: Dependencies,
  { timeoutSec, inProgressCommandIds = [], heldMessageIds = [] }: PollRequest,
  credentials: AgentCredentials,
  { listeners, writer, signal }: PollContext,
): Promise<PollResponse> {
  const { firestore, clock } = dependencies;
  await readAsAgent(firestore, credentials, []);

  const selectWork = ({ commands, messages }: Work): Work => ({
    commands: selectCommands(commands, inProgressCommandIds, clock.now()),
    messages: selectMessages(messages, heldMessageIds, clock.now()),
  });
  function observeWork({ onWork, onError }: WorkObserver): void {
    const observer: WorkObserver = { onWork: (work) => onWork(selectWork(work)), onError };
    listeners.observeWork(credentials, observer, signal);
  }
  // A listener lags behind commits, so a poll that cannot wait runs its own queries.
  const work =
    timeoutSec === 0
      ? selectWork(await queryWork(dependencies, credentials))
      : await waitForWork({ observeWork, timeoutMs: timeoutSec * SECOND_MS, signal });

  const [commands, messages] = await Promise.all([
    work.commands.length === 0
      ? []
      : writer.runOperation(credentials, (batch) =>
          deliverCommands(dependencies, batch, credentials, work.commands),
        ),
    work.messages.length === 0
      ? []
      : writer.runOperation(credentials, (batch) =>
          deliverMessages(dependencies, batch, credentials, work.messages),
        ),
  ]);
  return { commands, messages, serverTime: new Date(clock.now()).toISOString() };
}
