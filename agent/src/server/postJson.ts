import { agentErrorResponseSchema } from '@boothline/domain';
import axios from 'axios';
import type { z } from 'zod';

import { getErrorMessage } from '../errors';
import { isAgentErrorCode, ServerError } from './serverError';

const RESPONSE_MAX_BYTES = 1024 * 1024;

interface JsonRequest<Response> {
  url: string;
  agentToken: string | undefined;
  body: object;
  responseSchema: z.ZodType<Response>;
  timeoutMs: number;
  signal: AbortSignal;
}

/** Sends one request without following redirects. Rejects with a `ServerError`. */
export async function postJson<Response>(request: JsonRequest<Response>): Promise<Response> {
  const { url, agentToken, body, responseSchema, timeoutMs, signal } = request;
  const { status, data } = await axios
    .post<unknown>(url, body, {
      headers: agentToken ? { Authorization: `Bearer ${agentToken}` } : {},
      timeout: timeoutMs,
      signal,
      maxRedirects: 0,
      maxContentLength: RESPONSE_MAX_BYTES,
      proxy: false,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      // The original error holds the request headers, so it must not reach the log as a cause.
      throw new ServerError('unreachable', `POST ${url} failed: ${getErrorMessage(error)}`);
    });

  if (status === 200) {
    const response = responseSchema.safeParse(data);
    if (response.success) return response.data;
  }
  const error = agentErrorResponseSchema.safeParse(data).data?.error;
  if (error && isAgentErrorCode(error.code, status))
    throw new ServerError(error.code, error.message);
  throw new ServerError('unexpectedResponse', `POST ${url} returned an unexpected ${status}`);
}
