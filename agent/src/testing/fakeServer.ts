import {
  COMMAND_TTL_MS,
  SECOND_MS,
  type CommandResultRequest,
  type DeliveredCommand,
  type HeartbeatRequest,
  type PairRequest,
  type PollRequest,
} from '@boothline/domain';

import type { ServerClient, ServerClientFactory } from '../server/serverClient';
import { ServerError, type ServerErrorCode } from '../server/serverError';
import { sleep } from '../time/sleep';

const SERVER_EPOCH = Date.parse('2027-06-12T18:00:00Z');

/** An in-memory server on Vitest's fake timers. Its clock is independent of `Date`. */
export class FakeServer {
  readonly pairRequests: PairRequest[] = [];
  readonly heartbeats: HeartbeatRequest[] = [];
  readonly polls: PollRequest[] = [];
  readonly results: (CommandResultRequest & { id: string })[] = [];
  /** The error with which each request currently fails. */
  failures: Partial<Record<keyof ServerClient, ServerErrorCode>> = {};
  lastSequence: number | undefined;
  pollResponseDelayMs = 0;
  private commands: DeliveredCommand[] = [];
  private pollController = new AbortController();

  getTime(offsetMs = 0) {
    return new Date(SERVER_EPOCH + performance.now() + offsetMs).toISOString();
  }

  /** Delivers the command in one poll response, whatever the agent has in progress. */
  deliverCommand(id: string, type: string) {
    this.commands.push({ id, type, payload: {}, expiresAt: this.getTime(COMMAND_TTL_MS) });
    this.pollController.abort();
  }

  readonly createClient: ServerClientFactory = ({ signal }) => ({
    pair: async (request) => {
      this.pairRequests.push(request);
      this.throwIfFailing('pair');
      return { boothId: 'booth1', agentToken: 'secretToken' };
    },
    sendHeartbeat: async (request) => {
      this.heartbeats.push(request);
      this.throwIfFailing('sendHeartbeat');
      return { serverTime: this.getTime(), lastSequence: this.lastSequence };
    },
    poll: async (request) => {
      this.polls.push(request);
      this.throwIfFailing('poll');
      this.pollController = new AbortController();
      if (this.commands.length === 0) {
        const wakeSignal = AbortSignal.any([signal, this.pollController.signal]);
        await sleep(request.timeoutSec * SECOND_MS, wakeSignal);
      }
      signal.throwIfAborted();
      const response = { commands: this.commands.splice(0), serverTime: this.getTime() };
      if (this.pollResponseDelayMs > 0) await sleep(this.pollResponseDelayMs);
      return response;
    },
    sendCommandResult: async (id, request) => {
      this.throwIfFailing('sendCommandResult');
      this.results.push({ id, ...request });
      return {};
    },
  });

  private throwIfFailing(method: keyof ServerClient) {
    const code = this.failures[method];
    if (code) throw new ServerError(code, `${method} failed`);
  }
}
