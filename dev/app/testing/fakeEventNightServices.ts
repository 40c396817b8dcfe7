import { type Alert, type BoothMessage, isCommandFinished } from '@boothline/domain';

import type { ControlCommand } from '../../../src/services/commands/commandService';
import type { Services } from '../../../src/services/createServices';
import type { DocumentMap, WithId } from '../../../src/services/subscription';
import { FakeSource } from './fakeSource';

export function createCommand(
  fields: Partial<WithId<ControlCommand>> = {},
): WithId<ControlCommand> {
  return {
    id: 'command1',
    boothId: 'booth1',
    type: 'stop',
    payload: {},
    status: 'done',
    createdBy: 'user1',
    createdAt: Date.now(),
    expiresAt: Date.now() + 60_000,
    ...fields,
  };
}

export function createFakeEventNightServices(alerts: FakeSource<WithId<Alert>[]>) {
  const sources = {
    commands: new FakeSource<WithId<ControlCommand>[]>([]),
    bulkCommands: new FakeSource<DocumentMap<ControlCommand>>({}),
    bulkMessages: new FakeSource<DocumentMap<BoothMessage>>({}),
  };

  const services: Pick<Services, 'activity' | 'bulk'> = {
    activity: {
      subscribeToCommands: (_session, { count }, observer) =>
        sources.commands.select((commands) => commands.slice(0, count), observer),
      subscribeToAlerts: (_session, { count }, observer) =>
        alerts.select((items) => items.slice(0, count), observer),
    },
    bulk: {
      subscribeToCommands: (_session, { isFinishedOnly }, observer) =>
        sources.bulkCommands.select(
          (commands) =>
            Object.fromEntries(
              Object.entries(commands).filter(
                ([, { status }]) => !isFinishedOnly || isCommandFinished(status),
              ),
            ),
          observer,
        ),
      subscribeToMessages: (_session, _expiresAt, observer) =>
        sources.bulkMessages.subscribe(observer),
    },
  };
  return { services, sources };
}
