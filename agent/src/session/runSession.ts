import { POLL_MAX_TIMEOUT_SEC, SECOND_MS } from '@boothline/domain';

import { createCommandHandlers } from '../commands/commandHandlers';
import { CommandRunner } from '../commands/commandRunner';
import { ConfigRefresher } from '../config/configRefresher';
import { MessageReceiver } from '../messages/messageReceiver';
import { reportPinShutdowns } from '../pin/reportPinShutdowns';
import { TemplateReceiver } from '../templates/templateReceiver';
import { uploadStats } from '../stats/uploadStats';
import { sleep } from '../time/sleep';
import { Uploader } from '../uploads/uploader';
import type { SessionContext } from './sessionContext';
import type { StatusReporter } from './statusReporter';

/** Prevents a busy loop against a server that answers at once with nothing new. */
const MIN_EMPTY_POLL_INTERVAL_MS = SECOND_MS;

async function pollServer(
  context: SessionContext,
  runner: CommandRunner,
  receiver: MessageReceiver,
): Promise<void> {
  const { connection, serverClock, monotonicClock, signal } = context;
  while (!signal.aborted) {
    const nextPollAt = monotonicClock.now() + MIN_EMPTY_POLL_INTERVAL_MS;
    const { commands, messages, serverTime } = await connection.sendUntilAccepted((client) =>
      client.poll({
        timeoutSec: POLL_MAX_TIMEOUT_SEC,
        inProgressCommandIds: runner.getInProgressCommandIds(),
        heldMessageIds: receiver.getHeldMessageIds(),
      }),
    );
    serverClock.advanceTo(serverTime);
    const newItemCount = runner.acceptCommands(commands) + receiver.acceptMessages(messages);
    const delayMs = nextPollAt - monotonicClock.now();
    if (newItemCount === 0 && delayMs > 0) await sleep(delayMs, signal);
  }
}

/** Exchanges status, config, commands, messages, files and stats until the session ends. */
export async function runSession(context: SessionContext, reporter: StatusReporter): Promise<void> {
  const configRefresher = new ConfigRefresher(context, reporter);
  const templateReceiver = new TemplateReceiver(context);
  const handlers = createCommandHandlers(context, reporter, configRefresher, templateReceiver);
  const runner = new CommandRunner(context, reporter, handlers);
  const receiver = new MessageReceiver(context);
  try {
    runner.resumeCommands();
    // The first heartbeat sets the server clock, on which the expiry of commands depends.
    await reporter.start();
    receiver.start();
    templateReceiver.start();
    await Promise.all([
      reporter.repeatHeartbeats(),
      configRefresher.refreshConfig(),
      pollServer(context, runner, receiver),
      new Uploader(context).uploadFiles(),
      uploadStats(context),
      reportPinShutdowns(context),
    ]);
  } catch (error) {
    if (!context.signal.aborted) throw error;
  }
}
