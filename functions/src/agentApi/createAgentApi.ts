import {
  AGENT_REQUEST_MAX_BYTES,
  commandResultRequestSchema,
  documentIdSchema,
  heartbeatRequestSchema,
  messageReceiptRequestSchema,
  pairRequestSchema,
  pollRequestSchema,
} from '@boothline/domain';
import express, { type Express, type RequestHandler } from 'express';
import type { Request as FunctionRequest } from 'firebase-functions/https';

import { getBoothConfig } from '../booths/getBoothConfig';
import { pairBooth } from '../booths/pairBooth';
import { recordHeartbeat } from '../booths/recordHeartbeat';
import { recordCommandResult } from '../commands/recordCommandResult';
import type { Dependencies } from '../dependencies';
import { recordMessageReceipt } from '../messages/recordMessageReceipt';
import { AgentError } from '../requests/errors';
import { getCallerAddress } from '../requests/getCallerAddress';
import { parseCredentials } from './agentToken';
import { pollWork } from './pollWork';
import { sendAgentError } from './sendAgentError';
import { WorkListeners } from './workListeners';

/** Cloud Functions reads and parses the body before any handler runs, and keeps it as `rawBody`. */
const limitBodySize: RequestHandler = (request, _response, next) => {
  const byteCount = (request as Partial<FunctionRequest>).rawBody?.length ?? 0;
  if (byteCount > AGENT_REQUEST_MAX_BYTES) {
    const message = `The body must be at most ${AGENT_REQUEST_MAX_BYTES} bytes, received ${byteCount}`;
    throw new AgentError('payloadTooLarge', message);
  }
  next();
};

/** The routes of the agent protocol, described in docs/agent-protocol.md. */
export function createAgentApi(dependencies: Dependencies): Express {
  const api = express().disable('x-powered-by').disable('etag').use(limitBodySize);
  const listeners = new WorkListeners(dependencies);

  api.post('/v1/pair', async (request, response) => {
    const pairRequest = pairRequestSchema.parse(request.body);
    response.json(await pairBooth(dependencies, pairRequest, getCallerAddress(request)));
  });

  api.post('/v1/heartbeat', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const heartbeat = heartbeatRequestSchema.parse(body);
    response.json(await recordHeartbeat(dependencies, heartbeat, credentials));
  });

  api.post('/v1/poll', async ({ headers, body }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const poll = pollRequestSchema.parse(body);
    const requestEnd = new AbortController();
    // Emitted after the response is sent, or earlier if the agent disconnects.
    response.on('close', () => requestEnd.abort());
    const { signal } = requestEnd;
    response.json(await pollWork(dependencies, poll, credentials, { listeners, signal }));
  });

  api.post('/v1/commands/:commandId/result', async ({ headers, body, params }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const commandId = documentIdSchema.parse(params.commandId);
    const result = commandResultRequestSchema.parse(body);
    await recordCommandResult(dependencies, commandId, result, credentials);
    response.json({});
  });

  api.post('/v1/config', async ({ headers }, response) => {
    response.json(await getBoothConfig(dependencies, parseCredentials(headers.authorization)));
  });

  api.post('/v1/messages/:messageId/receipt', async ({ headers, body, params }, response) => {
    const credentials = parseCredentials(headers.authorization);
    const messageId = documentIdSchema.parse(params.messageId);
    const receipt = messageReceiptRequestSchema.parse(body);
    await recordMessageReceipt(dependencies, messageId, receipt, credentials);
    response.json({});
  });

  api.use(({ method, path }) => {
    throw new AgentError('routeNotFound', `${method} ${path} is not a route`);
  });
  return api.use(sendAgentError);
}
