import {
  type AlertText,
  getCrashAlertText,
  getOfflineAlertText,
  getPrinterAlertText,
  getRunOutAlertTitle,
} from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useBoothPrinter } from '../../hooks/useBooth';
import { useRunOutTime } from '../../hooks/useRunOutTime';
import { strings } from '../../locales/en';
import type { AttentionEntry } from '../../services/booths/fleetFilter';
import { ALERT_STYLES } from '../alerts/alertStyles';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 5;

function useIssueText({ id, name, issue }: AttentionEntry): AlertText {
  const printer = useBoothPrinter(id);
  const runOutTime = useRunOutTime(id);
  if (issue === 'softwareCrash') return getCrashAlertText(name);
  if (issue === 'paperRunOut') {
    const message = runOutTime === null ? '' : strings.forecast.around(runOutTime);
    return { title: getRunOutAlertTitle(name), message };
  }
  return issue === 'offline' || !printer
    ? getOfflineAlertText(name)
    : getPrinterAlertText(issue, name, printer);
}

function IssueRow({ entry, onPress }: { entry: AttentionEntry; onPress(): void }): ReactElement {
  const { title, message } = useIssueText(entry);
  return (
    <ListRow {...ALERT_STYLES[entry.issue]} title={title} detail={message} onPress={onPress} />
  );
}

interface AttentionPanelProps {
  /** The most urgent first. */
  entries: [AttentionEntry, ...AttentionEntry[]];
  onOpenBooth(boothId: string): void;
  onShowAll(): void;
}

/** Names the most urgent issue, and expands to list the others. */
export function AttentionPanel({
  entries,
  onOpenBooth,
  onShowAll,
}: AttentionPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [first] = entries;
  const { title, message } = useIssueText(first);
  const hasOthers = entries.length > 1;
  const isExpanded = isOpen && hasOthers;
  const expandIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  function showAll(): void {
    setIsOpen(false);
    onShowAll();
  }

  return (
    <View className="gap-2 pb-2">
      <Pressable
        role="button"
        aria-expanded={hasOthers ? isExpanded : undefined}
        onPress={() => (hasOthers ? setIsOpen(!isOpen) : onOpenBooth(first.id))}
        className="min-h-14 flex-row items-center gap-3 rounded-2xl bg-warningTint px-4 py-2.5 active:opacity-70"
      >
        <Icon name="warning" color="warning" />
        <View className="flex-1">
          <Text variant="bodyStrong" color="warning" numberOfLines={2}>
            {isExpanded ? strings.fleet.attentionCount(entries.length) : title}
          </Text>
          {!isExpanded && (
            <Text variant="caption" color="warning" numberOfLines={2}>
              {hasOthers ? strings.fleet.moreIssues(entries.length - 1) : message}
            </Text>
          )}
        </View>
        <Icon name={hasOthers ? expandIcon : 'chevron-forward'} color="warning" size={18} />
      </Pressable>
      {isExpanded && (
        <ListGroup>
          {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
            <IssueRow key={entry.id} entry={entry} onPress={() => onOpenBooth(entry.id)} />
          ))}
          {entries.length > MAX_ROW_COUNT && (
            <Button
              variant="link"
              label={strings.fleet.showAllIssues(entries.length)}
              onPress={showAll}
            />
          )}
        </ListGroup>
      )}
    </View>
  );
}
