import { AGENT_ERROR_STATUSES } from '@boothline/domain';
import type { NextFunction, Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { AgentError, RateLimitError } from '../requests/errors';

function convertError(error: unknown): AgentError {
  if (error instanceof AgentError) return error;
  if (error instanceof RateLimitError) return new AgentError('rateLimited', error.message);
  if (error instanceof z.ZodError) return new AgentError('invalidRequest', z.prettifyError(error));
  // Express throws URIError for a path parameter with a malformed percent-encoding.
  if (error instanceof URIError) return new AgentError('invalidRequest', error.message);
  logger.error('An agent request failed', error);
  return new AgentError('internal', 'Internal server error');
}

/** The Express error handler that responds with `{error: {code, message}}`. */
export function sendAgentError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSec));
  const { code, message } = convertError(error);
  response.status(AGENT_ERROR_STATUSES[code]).json({ error: { code, message } });
}
