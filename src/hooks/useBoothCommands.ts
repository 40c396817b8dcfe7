import { COMMAND_TTL_MS, type ControlCommandType, type StartPayload } from '@boothline/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { hasErrorCode } from '../services/serviceError';
import type { ControlCommand } from '../services/commands/commandService';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export type CommandProgress = Pick<
  ControlCommand,
  'type' | 'status' | 'expiresAt' | 'resultDeadline' | 'finishedAt' | 'errorText'
>;

export interface BoothCommands {
  /** The booth's latest command, from any member, including one that has not left this phone. */
  latestCommand: CommandProgress | null;
  /** Why the last command could not be sent. */
  error: Error | null;
  sendCommand(type: ControlCommandType, payload?: StartPayload): void;
}

export function useBoothCommands(boothId: string): BoothCommands {
  const { commands, deviceClock } = useServices();
  const { session, queries, serverClock, connection } = useSessionScope();
  const query = useMemo(() => queries.getLatestCommand(boothId), [queries, boothId]);
  const storedCommand = useLiveQuery(query).data?.[0] ?? null;
  const [unsentCommand, setUnsentCommand] = useState<CommandProgress | null>(null);

  const send = useAction(async ({ type, payload }: Pick<ControlCommand, 'type' | 'payload'>) => {
    const tappedAt = deviceClock.now();
    const getExpiresAt = (): number => serverClock.toServerTime(tappedAt) + COMMAND_TTL_MS;
    setUnsentCommand({ type, status: 'pending', expiresAt: getExpiresAt() });
    if (!connection.getState().hasServerTime) await serverClock.synchronize();

    const expiresAt = getExpiresAt();
    const command: CommandProgress = { type, status: 'pending', expiresAt };
    setUnsentCommand(command);
    await commands.sendCommand(session.orgId, {
      boothId,
      type,
      payload,
      createdBy: session.userId,
      expiresAt,
    });
    setUnsentCommand((current) => (current === command ? null : current));
  }, COMMAND_TTL_MS);

  // A write whose acknowledgement was lost is refused when the SDK repeats it, yet it is stored.
  const isStored = storedCommand !== null && storedCommand.expiresAt === unsentCommand?.expiresAt;
  // After a timeout the command stays on screen, where it shows as expired.
  const error = isStored || hasErrorCode(send.error, 'timeout') ? null : send.error;
  const isUnsentLatest =
    unsentCommand !== null && !error && unsentCommand.expiresAt > (storedCommand?.expiresAt ?? 0);

  return {
    latestCommand: isUnsentLatest ? unsentCommand : storedCommand,
    error,
    sendCommand: (type, payload = {}) => send.run({ type, payload }),
  };
}
