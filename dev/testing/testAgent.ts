import {
  boothConfigSchema,
  getCollectionPath,
  type OrganizationCollection,
  type PairResponse,
  type StatCounts,
} from '@boothline/domain';
import { expect } from 'vitest';

import type { OperatorClient } from '../backend/operatorClient';
import { createCallerAddress } from '../backend/signInClient';
import {
  type ClipFields,
  createClipRequest,
  createPhotoRequest,
  type PhotoFields,
  uploadFile,
} from '../backend/uploadClient';
import type { TestHost } from './testHost';

export const TEST_PRINTER = {
  brand: 'DNP',
  model: 'DS620',
  paperPct: 80,
  ribbonPct: 70,
  remainingPrints: 320,
  totalPrints: 500,
  error: null,
};

export async function postAgentRequest(
  { agentUrl }: { agentUrl: string },
  path: string,
  body: unknown,
  headers: Record<string, string> = {},
) {
  const response = await fetch(`${agentUrl}/v1/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function postPairRequest(
  host: { agentUrl: string },
  fields: { code: string; name?: string; os?: string; idempotencyKey?: string },
  callerAddress = createCallerAddress(),
) {
  const body = { name: 'Lobby', agentVersion: '1.0.0', os: 'Windows 11', ...fields };
  return postAgentRequest(host, 'pair', body, { 'X-Forwarded-For': callerAddress });
}

/** For `toMatchObject` on the response of an agent request. */
export function matchRefusal(status: number, code: string) {
  return { status, body: { error: { code, message: expect.any(String) } } };
}

export type TestAgent = Awaited<ReturnType<typeof pairTestAgent>>;

/** Pairs a booth, or with `boothId` pairs one again, and returns a bare protocol client for it. */
export async function pairTestAgent(
  host: TestHost,
  operator: OperatorClient,
  request: { boothId?: string } = {},
) {
  const { code } = await operator.call('createPairingCode', request);
  const response = await postPairRequest(host, { code });
  expect(response.status).toBe(200);
  const { boothId, agentToken }: PairResponse = response.body;

  const post = (path: string, body: unknown) =>
    postAgentRequest(host, path, body, { Authorization: `Bearer ${agentToken}` });
  const getRef = (collection: OrganizationCollection, id: string) =>
    host.firestore.collection(getCollectionPath(operator.orgId, collection)).doc(id);
  const sendHeartbeat = (fields = {}) =>
    post('heartbeat', { boothId, state: 'idle', ts: new Date().toISOString(), ...fields });
  const poll = (fields = {}) => post('poll', { timeoutSec: 0, ...fields });
  const address = { agentUrl: host.agentUrl, agentToken };

  return {
    boothId,
    ...address,
    /** Defaults to a JPEG captured at system time. Resolves with the server's last answer. */
    uploadPhoto: (bytes: Uint8Array, fields?: PhotoFields) =>
      uploadFile(address, createPhotoRequest(bytes, fields), bytes),
    /** Defaults to an MP4 video captured at system time. */
    uploadClip: (bytes: Uint8Array, fields?: ClipFields) =>
      uploadFile(address, createClipRequest(bytes, fields), bytes),
    /** An omitted count is 0. */
    sendStats: (
      minutes: ({ minuteStart: string } & Partial<StatCounts>)[],
      installationId = 'installation',
    ) =>
      post('stats', {
        installationId,
        minutes: minutes.map((minute) => ({ views: 0, sessions: 0, prints: 0, ...minute })),
      }),
    post,
    poll,
    boothRef: getRef('booths', boothId),
    printerStatusRef: getRef('printerStatuses', boothId),
    getBooth: async () => (await getRef('booths', boothId).get()).data(),
    getCommand: async (id: string) => (await getRef('commands', id).get()).data(),
    getCommandRef: (id: string) => getRef('commands', id),
    getMessage: async (id: string) => (await getRef('messages', id).get()).data(),
    getConfig: async () => boothConfigSchema.parse((await post('config', {})).body),
    /** Returns the booth's `lockRefresh` commands, oldest first. */
    async listRefreshes() {
      const { docs } = await host.firestore
        .collection(getCollectionPath(operator.orgId, 'commands'))
        .where('boothId', '==', boothId)
        .where('type', '==', 'lockRefresh')
        .orderBy('createdAt')
        .get();
      return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
    },
    sendHeartbeat,
    /** Sends one heartbeat per report, in order. Each report overrides `TEST_PRINTER`. */
    async reportPrinter(...reports: object[]) {
      for (const report of reports) {
        expect((await sendHeartbeat({ printer: { ...TEST_PRINTER, ...report } })).status).toBe(200);
      }
    },
    sendResult: (commandId: string, fields = {}) =>
      post(`commands/${commandId}/result`, { status: 'done', ...fields }),
    /** Sends a command as the operator and polls it, which leaves it `acked`. */
    async receiveCommand(type: Parameters<OperatorClient['sendCommand']>[1]) {
      const commandId = await operator.sendCommand(boothId, type);
      expect((await poll()).body.commands).toContainEqual(
        expect.objectContaining({ id: commandId }),
      );
      return commandId;
    },
  };
}
