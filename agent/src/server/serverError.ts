import { AGENT_ERROR_STATUSES, type AgentErrorCode } from '@boothline/domain';

/**
 * A protocol error code, or `unreachable` (no response), or `unexpectedResponse` (a response from
 * outside the protocol, such as a captive portal's).
 */
export type ServerErrorCode = AgentErrorCode | 'unreachable' | 'unexpectedResponse';

export class ServerError extends Error {
  constructor(
    readonly code: ServerErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isAgentErrorCode(code: string, status: number): code is AgentErrorCode {
  const statuses: Record<string, number> = AGENT_ERROR_STATUSES;
  return statuses[code] === status;
}

export function hasServerErrorCode(error: unknown, ...codes: ServerErrorCode[]): boolean {
  return error instanceof ServerError && codes.includes(error.code);
}
