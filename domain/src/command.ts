import type { BoothState } from './booth';
import { MINUTE_MS, SECOND_MS } from './time';

/** A command that the agent has not received within this time never runs. */
export const COMMAND_TTL_MS = 60 * SECOND_MS;
/** How long a restarting booth may stay away before it counts as offline. */
export const RESTART_GRACE_MS = 5 * MINUTE_MS;
export const COMMAND_ERROR_TEXT_MAX_LENGTH = 300;

export const CONTROL_COMMAND_TYPES = ['start', 'stop', 'restart', 'shutdown'] as const;
export type ControlCommandType = (typeof CONTROL_COMMAND_TYPES)[number];

/**
 * A `lockRefresh` makes the agent fetch its config, and a `sendTemplate` a template. Both wait for
 * an offline booth.
 */
export type DeliveredCommandType = ControlCommandType | 'lockRefresh' | 'sendTemplate';

/** A `pinShutdown` records a shutdown by the PIN at the booth, and is `done` when it is created. */
export type CommandType = DeliveredCommandType | 'pinShutdown';

export function isControlCommandType(type: CommandType): type is ControlCommandType {
  return CONTROL_COMMAND_TYPES.some((controlType) => controlType === type);
}

export type CommandStatus = 'pending' | 'acked' | 'done' | 'failed' | 'expired';

/** `organizations/{orgId}/commands/{id}`. The optional fields are written by the server. */
export interface Command<Time = number> {
  boothId: string;
  type: CommandType;
  payload: Record<string, unknown>;
  status: CommandStatus;
  createdBy: string;
  createdAt: Time;
  /** Null except for a control command, since no other expires. */
  expiresAt: Time | null;
  /** The time at which an `acked` command fails if the agent has reported no result. */
  resultDeadline?: Time;
  finishedAt?: Time;
  /** Why the command failed, in an operator's words. */
  errorText?: string;
}

/** The state that a booth is in once a command of each type is done. */
export const BOOTH_STATE_AFTER_COMMAND: Record<ControlCommandType, BoothState> = {
  start: 'running',
  stop: 'stopped',
  restart: 'running',
  shutdown: 'offline',
};

export function getResultTimeoutMs(type: ControlCommandType): number {
  return type === 'restart' ? 10 * MINUTE_MS : 2 * MINUTE_MS;
}

export function isCommandFinished(status: CommandStatus): boolean {
  return status !== 'pending' && status !== 'acked';
}

/** Returns the status at `now`, including a timeout that the schedule has not yet written. */
export function getCommandStatus(
  command: Pick<Command, 'status' | 'expiresAt' | 'resultDeadline'>,
  now: number,
): CommandStatus {
  if (command.status === 'pending' && now >= (command.expiresAt ?? Infinity)) return 'expired';
  if (command.status === 'acked' && now >= (command.resultDeadline ?? Infinity)) return 'failed';
  return command.status;
}
