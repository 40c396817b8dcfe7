import { AGENT_REQUEST_MAX_BYTES } from '@boothline/domain';
import express, { type Express, type RequestHandler, type Router } from 'express';
import type { Request as FunctionRequest } from 'firebase-functions/https';

import { AgentError } from '../requests/errors';
import { sendAgentError } from './sendAgentError';

/** Cloud Functions reads and parses the body before any handler runs, and keeps it as `rawBody`. */
const limitBodySize: RequestHandler = (request, _response, next) => {
  const byteCount = (request as Partial<FunctionRequest>).rawBody?.length ?? 0;
  if (byteCount > AGENT_REQUEST_MAX_BYTES) {
    const message = `The body must be at most ${AGENT_REQUEST_MAX_BYTES} bytes, received ${byteCount}`;
    throw new AgentError('payloadTooLarge', message);
  }
  next();
};

/** Serves `routes` with the agent protocol's size limit and error format. */
export function createJsonApi(routes: Router): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .use(limitBodySize, routes)
    .use(({ method, path }) => {
      throw new AgentError('routeNotFound', `${method} ${path} is not a route`);
    })
    .use(sendAgentError);
}
