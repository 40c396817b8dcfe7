import {
  commandResultRequestSchema,
  documentIdSchema,
  heartbeatRequestSchema,
  messageReceiptRequestSchema,
  pairRequestSchema,
  pinShutdownRequestSchema,
  pollRequestSchema,
  statsRequestSchema,
  uploadRequestSchema,
} from '@boothline/domain';
import { type Express, Router } from 'express';

import { getBoothConfig } from '../booths/getBoothConfig';
import { pairBooth } from '../booths/pairBooth';
import { recordHeartbeat } from '../booths/recordHeartbeat';
import { recordCommandResult } from '../commands/recordCommandResult';
import { recordPinShutdown } from '../commands/recordPinShutdown';
import type { Dependencies } from '../dependencies';
import { beginUpload } from '../media/beginUpload';
import { recordMessageReceipt } from '../messages/recordMessageReceipt';
import { getCallerAddress } from '../requests/getCallerAddress';
import { recordStats } from '../stats/recordStats';
import { getRemoteTemplate } from '../templates/sendableTemplate';
import { parseCredentials, readAsAgent } from './agentToken';
import { AgentWriter } from './agentWriter';
import { createJsonApi } from './createJsonApi';
import { pollWork } from './pollWork';
import { WorkListeners } from './workListeners';

/** The routes of the agent protocol, described in docs/agent-protocol.md. */
export function createAgentApi(dependencies: Dependencies): Express {
  const api = Router();
  const listeners = new WorkListeners(dependencies);
  const writer = new AgentWriter(dependencies.firestore);

  api.post('/v1/pair', async (request, response) => {
    const pairRequest = pairRequestSchema.parse(request.body);
    response.json(await pairBooth(dependencies, pairRequest, getCallerAddress(request)));
  });

  api.post('/v1/heartbeat', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const heartbeat = heartbeatRequestSchema.parse(body);
    response.json(await recordHeartbeat(dependencies, heartbeat, credentials, writer));
  });

  api.post('/v1/poll', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const poll = pollRequestSchema.parse(body);
    const requestEnd = new AbortController();
    // Emitted after the response is sent, or earlier if the agent disconnects.
    response.on('close', () => requestEnd.abort());
    const { signal } = requestEnd;
    response.json(await pollWork(dependencies, poll, credentials, { listeners, writer, signal }));
  });

  api.post('/v1/commands/:commandId/result', async ({ headers, body, params }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const commandId = documentIdSchema.parse(params.commandId);
    const result = commandResultRequestSchema.parse(body);
    await recordCommandResult(dependencies, commandId, result, credentials, writer);
    response.json({});
  });

  api.post('/v1/pin-shutdowns', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    await recordPinShutdown(dependencies, pinShutdownRequestSchema.parse(body), credentials);
    response.json({});
  });

  api.post('/v1/config', async ({ headers }, response) => {
    response.json(await getBoothConfig(dependencies, parseCredentials(headers.authorization)));
  });

  api.post('/v1/templates/:templateId', async ({ headers, params }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const templateId = documentIdSchema.parse(params.templateId);
    response.json(await getRemoteTemplate(dependencies, templateId, credentials));
  });

  api.post('/v1/messages/:messageId/receipt', async ({ headers, body, params }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const messageId = documentIdSchema.parse(params.messageId);
    const receipt = messageReceiptRequestSchema.parse(body);
    await recordMessageReceipt(dependencies, messageId, receipt, credentials, writer);
    response.json({});
  });

  api.post('/v1/uploads', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const upload = uploadRequestSchema.parse(body);
    await readAsAgent(dependencies.firestore, credentials, []);
    response.json(await beginUpload(dependencies, credentials, upload));
  });

  api.post('/v1/stats', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    await recordStats(dependencies, statsRequestSchema.parse(body), credentials);
    response.json({});
  });

  return createJsonApi(api);
}
