import { getCommandStatus } from '@boothline/domain';
import type { ReactElement } from 'react';

import type { CommandProgress } from '../../hooks/useBoothCommands';
import { useIsLive } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

interface CommandOutcomeProps {
  command: CommandProgress;
  now: number;
}

export function CommandOutcome({ command, now }: CommandOutcomeProps): ReactElement {
  const name = strings.commands.names[command.type];
  const time = formatTime(command.finishedAt ?? command.resultDeadline ?? command.expiresAt, now);
  const status = getCommandStatus(command, now);

  // Without live data, a timeout may only mean that this phone missed the result.
  if (!useIsLive() && status !== command.status) {
    const { unconfirmed, unconfirmedMessage } = strings.commands;
    return (
      <Notice
        tone="neutral"
        icon="help-circle"
        title={unconfirmed(name)}
        message={unconfirmedMessage}
      />
    );
  }

  switch (status) {
    case 'pending':
    case 'acked':
      return <StatusLine text={strings.commands[status](name)} isDone={false} />;
    case 'done':
      return <StatusLine text={strings.commands.done(name, time)} isDone />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={strings.commands.failed(name, time)}
          message={command.errorText ?? strings.commands.noResult}
        />
      );
    case 'expired':
      return (
        <Notice
          tone="warning"
          icon="time"
          title={strings.commands.expired(name, time)}
          message={strings.commands.expiredMessage}
        />
      );
  }
}
