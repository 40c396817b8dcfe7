import type { Command } from '@boothline/domain';
import type { ReactElement } from 'react';

import { useIsLive } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { useMembers } from '../../hooks/useTeam';
import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import type { ActivityEntry } from '../../services/activity/activityQuery';
import { getCommandResult } from '../../services/bulk/bulkResults';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { OUTCOME_STYLES } from '../bulk/BulkResultList';
import { ListRow } from '../ui/List';

const text = strings.activity;

function useAuthorName(userId: string): string {
  const isOwnAction = useSession().userId === userId;
  const { data: members } = useMembers();
  if (isOwnAction) return text.you;
  if (!members) return text.teamMember;
  return members.find((member) => member.userId === userId)?.email ?? text.formerMember;
}

function CommandRow({ command, now }: { command: Command; now: number }): ReactElement {
  const { outcome, detail } = getCommandResult(command, now, useIsLive());
  const author = useAuthorName(command.createdBy);
  return (
    <ListRow
      {...OUTCOME_STYLES[outcome]}
      title={text.command(text.commandNames[command.type], author)}
      detail={`${formatTime(command.createdAt, now)} · ${detail}`}
    />
  );
}

function PinShutdownRow({ command, now }: { command: Command; now: number }): ReactElement {
  return (
    <ListRow
      icon="power"
      tone="warning"
      title={text.commandNames.pinShutdown}
      detail={`${formatTime(command.createdAt, now)} · ${text.atBooth}`}
    />
  );
}

export function ActivityRow({ entry, now }: { entry: ActivityEntry; now: number }): ReactElement {
  if (entry.type === 'pinShutdown') return <PinShutdownRow command={entry} now={now} />;
  if ('status' in entry) return <CommandRow command={entry} now={now} />;
  const { type, title, message, createdAt, clearedAt } = entry;
  const outcome =
    clearedAt === null ? message : strings.alerts.cleared[type](formatTime(clearedAt, now));
  return (
    <ListRow
      {...ALERT_STYLES[type]}
      title={title}
      detail={`${formatTime(createdAt, now)} · ${outcome}`}
    />
  );
}
