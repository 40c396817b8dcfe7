import { POLL_MAX_TIMEOUT_SEC, SECOND_MS } from '@boothline/domain';

import { createCommandHandlers } from '../commands/commandHandlers';
import { CommandRunner } from '../commands/commandRunner';
import { sleep } from '../time/sleep';
import type { SessionContext } from './sessionContext';
import { StatusReporter } from './statusReporter';

/** Prevents a busy loop against a server that answers at once with nothing new. */
const MIN_EMPTY_POLL_INTERVAL_MS = SECOND_MS;

async function pollCommands(context: SessionContext, runner: CommandRunner): Promise<void> {
  const { connection, serverClock, monotonicClock, signal } = context;
  while (!signal.aborted) {
    const nextPollAt = monotonicClock.now() + MIN_EMPTY_POLL_INTERVAL_MS;
    const { commands, serverTime } = await connection.sendUntilAccepted((client) =>
      client.poll({
        timeoutSec: POLL_MAX_TIMEOUT_SEC,
        inProgressCommandIds: runner.getInProgressCommandIds(),
      }),
    );
    serverClock.advanceTo(serverTime);
    const newCommandCount = runner.acceptCommands(commands);
    const delayMs = nextPollAt - monotonicClock.now();
    if (newCommandCount === 0 && delayMs > 0) await sleep(delayMs, signal);
  }
}

/** Reports the booth's status and executes its commands until `context.signal` aborts. */
export async function runSession(context: SessionContext): Promise<void> {
  const reporter = new StatusReporter(context);
  const runner = new CommandRunner(context, reporter, createCommandHandlers(context, reporter));
  try {
    runner.resumeCommands();
    // The first heartbeat sets the server clock, on which the expiry of commands depends.
    await reporter.start();
    await Promise.all([reporter.repeatHeartbeats(), pollCommands(context, runner)]);
  } catch (error) {
    if (!context.signal.aborted) throw error;
  }
}
