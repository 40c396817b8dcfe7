import {
  COMMAND_TTL_MS,
  MESSAGE_TTL_MS,
  SECOND_MS,
  type BoothConfig,
  type CommandResultRequest,
  type DeliveredCommand,
  type DeliveredMessage,
  type HeartbeatRequest,
  type MessageReceiptRequest,
  type PairRequest,
  type PinShutdownRequest,
  type PollRequest,
  type StatsRequest,
} from '@boothline/domain';

import type { ServerClient, ServerClientFactory } from '../server/serverClient';
import { ServerError, type ServerErrorCode } from '../server/serverError';
import { FakeTemplateServer } from '../templates/testing/fakeTemplateServer';
import { sleep } from '../time/sleep';
import { FakeAlbum } from './fakeAlbum';

const SERVER_EPOCH = Date.parse('2027-06-12T18:00:00Z');

/** An in-memory server on Vitest's fake timers. Its clock is independent of `Date`. */
export class FakeServer {
  readonly pairRequests: PairRequest[] = [];
  readonly heartbeats: HeartbeatRequest[] = [];
  readonly polls: PollRequest[] = [];
  readonly results: (CommandResultRequest & { id: string })[] = [];
  readonly receipts: (MessageReceiptRequest & { id: string })[] = [];
  readonly statsRequests: StatsRequest[] = [];
  readonly pinShutdowns: PinShutdownRequest[] = [];
  readonly album = new FakeAlbum();
  config: Omit<BoothConfig, 'serverTime'> = {
    name: 'Mirror 1',
    counterVisible: true,
    counterLabel: 'Prints',
    counterBaseline: 0,
    lockEnforced: false,
    lockImage: null,
    shutdownPinHash: null,
    staffPinHash: null,
    events: [],
    albumEvents: [],
  };
  readonly templates = new FakeTemplateServer();
  /** The booth that the next pairing yields. */
  boothId = 'booth1';
  configRequestCount = 0;
  /** How long each method takes to answer, where it supports a delay. */
  delaysMs: Partial<Record<'sendHeartbeat' | 'fetchConfig' | 'downloadImage', number>> = {};
  /** The error with which each request currently fails. */
  failures: Partial<Record<keyof ServerClient, ServerErrorCode>> = {};
  lastSequence: number | undefined;
  pollResponseDelayMs = 0;
  private commands: DeliveredCommand[] = [];
  private messages: DeliveredMessage[] = [];
  private pollController = new AbortController();

  getTime(offsetMs = 0) {
    return new Date(SERVER_EPOCH + performance.now() + offsetMs).toISOString();
  }

  /** Delivers the command in one poll response, whatever the agent has in progress. */
  deliverCommand(id: string, type: string, payload = {}) {
    const expiresAt = type === 'lockRefresh' ? null : this.getTime(COMMAND_TTL_MS);
    this.commands.push({ id, type, payload, expiresAt });
    this.pollController.abort();
  }

  /** Delivers the message in one poll response, whatever the agent holds. */
  deliverMessage(id: string, fields: Partial<DeliveredMessage> = {}) {
    const expiresAt = this.getTime(MESSAGE_TTL_MS);
    this.messages.push({
      id,
      text: 'Hello',
      bgColor: '#112233',
      image: null,
      expiresAt,
      ...fields,
    });
    this.pollController.abort();
  }

  /** Fails every request from now on. */
  disconnect() {
    const methods = Object.keys(this.createClient({ serverUrl: '', signal: AbortSignal.abort() }));
    this.failures = Object.fromEntries(methods.map((method) => [method, 'unreachable']));
  }

  readonly createClient: ServerClientFactory = ({ signal }) => ({
    pair: async (request) => {
      this.pairRequests.push(request);
      this.throwIfFailing('pair');
      return { boothId: this.boothId, agentToken: 'secretToken' };
    },
    sendHeartbeat: async (request) => {
      this.heartbeats.push(request);
      if (this.delaysMs.sendHeartbeat) await sleep(this.delaysMs.sendHeartbeat, signal);
      this.throwIfFailing('sendHeartbeat');
      return { serverTime: this.getTime(), lastSequence: this.lastSequence };
    },
    poll: async (request) => {
      this.polls.push(request);
      this.throwIfFailing('poll');
      this.pollController = new AbortController();
      if (this.commands.length + this.messages.length === 0) {
        const wakeSignal = AbortSignal.any([signal, this.pollController.signal]);
        await sleep(request.timeoutSec * SECOND_MS, wakeSignal);
      }
      signal.throwIfAborted();
      const response = {
        commands: this.commands.splice(0),
        messages: this.messages.splice(0),
        serverTime: this.getTime(),
      };
      if (this.pollResponseDelayMs > 0) await sleep(this.pollResponseDelayMs);
      return response;
    },
    sendCommandResult: async (id, request) => {
      this.throwIfFailing('sendCommandResult');
      this.results.push({ id, ...request });
      return {};
    },
    fetchConfig: async () => {
      this.configRequestCount++;
      this.throwIfFailing('fetchConfig');
      const response = { ...this.config, serverTime: this.getTime() };
      if (this.delaysMs.fetchConfig) await sleep(this.delaysMs.fetchConfig);
      return response;
    },
    fetchTemplate: async (templateId) => {
      this.throwIfFailing('fetchTemplate');
      return this.templates.getTemplate(templateId);
    },
    downloadTemplateFile: async (url) => {
      this.throwIfFailing('downloadTemplateFile');
      return this.templates.getFile(url);
    },
    sendMessageReceipt: async (id, request) => {
      this.throwIfFailing('sendMessageReceipt');
      this.receipts.push({ id, ...request });
      return {};
    },
    /** The bytes of an image are those of its URL. */
    downloadImage: async (url) => {
      if (this.delaysMs.downloadImage) await sleep(this.delaysMs.downloadImage, signal);
      this.throwIfFailing('downloadImage');
      return Buffer.from(url);
    },
    beginUpload: async (request) => {
      this.throwIfFailing('beginUpload');
      return this.album.beginUpload(request);
    },
    putFilePart: async (filePath, part) => {
      this.throwIfFailing('putFilePart');
      await this.album.putFilePart(filePath, part, signal);
    },
    completeUpload: async ({ uploadId }) => {
      const response = this.album.completeUpload(uploadId);
      this.throwIfFailing('completeUpload');
      return response;
    },
    sendPinShutdown: async (request) => {
      this.throwIfFailing('sendPinShutdown');
      this.pinShutdowns.push(request);
      return {};
    },
    sendStats: async (request) => {
      this.throwIfFailing('sendStats');
      this.statsRequests.push(request);
      return {};
    },
  });

  private throwIfFailing(method: keyof ServerClient) {
    const code = this.failures[method];
    if (code) throw new ServerError(code, `${method} failed`);
  }
}
