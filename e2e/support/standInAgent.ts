import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Backend } from '../../dev/backend/backend';
import type { OperatorClient } from '../../dev/backend/operatorClient';
import {
  type ClipFields,
  createClipRequest,
  createPhotoRequest,
  type PhotoFields,
  uploadFile,
} from '../../dev/backend/uploadClient';

async function postJson(backend: Backend, path: string, body: object, agentToken?: string) {
  const response = await fetch(`${backend.agentUrl}/v1/${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(agentToken && { Authorization: `Bearer ${agentToken}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

export function submitPairingCode(backend: Backend, code: string, name: string) {
  return postJson(backend, 'pair', { code, name, agentVersion: '0.1.0', os: 'Windows 11 Pro' });
}

/** Pairs a booth that speaks only the required protocol fields, and acts only when told to. */
export async function pairStandInAgent(backend: Backend, owner: OperatorClient, name: string) {
  const { code } = await owner.call('createPairingCode', {});
  const { boothId, agentToken } = (await submitPairingCode(backend, code, name)).body;
  const post = (path: string, body: object) => postJson(backend, path, body, agentToken);
  const sendHeartbeat = (fields: object = {}) =>
    post('heartbeat', { boothId, state: 'idle', ts: new Date().toISOString(), ...fields });

  const address = { agentUrl: backend.agentUrl, agentToken };

  return {
    boothId: boothId as string,
    sendHeartbeat,
    /** Reports a running booth whose DNP printer has the given fields. */
    async reportPrinter(fields: object) {
      const levels = { paperPct: 80, ribbonPct: 80, remainingPrints: 320, totalPrints: 500 };
      const printer = { brand: 'DNP', model: 'DS620', ...levels, error: null, ...fields };
      expect((await sendHeartbeat({ state: 'running', printer })).status).toBe(200);
    },
    async receiveCommand() {
      const { commands } = (await post('poll', { timeoutSec: 10 })).body;
      expect(commands).toHaveLength(1);
      return commands[0];
    },
    async receiveMessage() {
      const { messages } = (await post('poll', { timeoutSec: 10 })).body;
      expect(messages).toHaveLength(1);
      return messages[0];
    },
    uploadPhoto: (bytes: Buffer, fields?: PhotoFields) =>
      uploadFile(address, createPhotoRequest(bytes, fields), bytes),
    uploadClip: (bytes: Buffer, fields?: ClipFields) =>
      uploadFile(address, createClipRequest(bytes, fields), bytes),
    /** Reports the totals of the minute that contains `time`. */
    async reportStats(time: number, counts: object) {
      const minute = {
        minuteStart: new Date(time).toISOString(),
        views: 0,
        sessions: 0,
        prints: 0,
      };
      const request = { installationId: 'standIn', minutes: [{ ...minute, ...counts }] };
      expect((await post('stats', request)).status).toBe(200);
    },
    reportPinShutdown: () =>
      post('pin-shutdowns', { id: randomUUID(), occurredAt: new Date().toISOString() }),
    sendReceipt: (messageId: string, receipt: object) =>
      post(`messages/${messageId}/receipt`, receipt),
    sendResult: (commandId: string, result: object) => post(`commands/${commandId}/result`, result),
  };
}
