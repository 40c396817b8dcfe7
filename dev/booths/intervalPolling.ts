import { sleep, type ServerClientFactory } from '@boothline/agent';

/** Replaces the long poll with a short poll every `intervalMs`: the baseline of the benchmark. */
export function withIntervalPolling(
  createClient: ServerClientFactory,
  intervalMs: number,
): ServerClientFactory {
  return (connection) => {
    const client = createClient(connection);
    let nextPollAt = 0;
    return {
      ...client,
      async poll(request) {
        for (;;) {
          await sleep(Math.max(0, nextPollAt - performance.now()), connection.signal);
          nextPollAt = performance.now() + intervalMs;
          const response = await client.poll({ ...request, timeoutSec: 0 });
          if (response.commands.length > 0 || response.messages.length > 0) return response;
        }
      },
    };
  };
}
