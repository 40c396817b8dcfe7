import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { BulkBooth } from '../../hooks/useBulk';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { BULK_OUTCOMES, type BulkOutcome, type BulkResult } from '../../services/bulk/bulkResults';
import { CardList } from '../layout/CardList';
import { ListRow, type ListRowProps } from '../ui/List';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

export const OUTCOME_STYLES: Record<BulkOutcome, Pick<ListRowProps, 'icon' | 'tone'>> = {
  failed: { icon: 'alert-circle', tone: 'danger' },
  skipped: { icon: 'cloud-offline', tone: 'warning' },
  waiting: { icon: 'time', tone: 'primary' },
  done: { icon: 'checkmark', tone: 'success' },
};

interface BulkResultListProps {
  /** Names the action, such as "Stop". */
  title: string;
  booths: BulkBooth[];
  getResult(booth: BulkBooth): BulkResult;
  hasListenerFailed: boolean;
  /** Scrolls with the list, above it. */
  header: ReactNode;
  onOpenBooth(boothId: string): void;
}

/** How a bulk action went on each booth, with those that need attention first. */
export function BulkResultList({
  title,
  booths,
  getResult,
  hasListenerFailed,
  header,
  onOpenBooth,
}: BulkResultListProps): ReactElement {
  const refreshControl = useRefreshControl();
  const results = booths.map((booth) => ({ ...booth, ...getResult(booth) }));
  const groups = BULK_OUTCOMES.map((outcome) => ({
    outcome,
    rows: results.filter((result) => result.outcome === outcome),
  })).filter(({ rows }) => rows.length > 0);
  const outcomes = groups.map(({ outcome }) => outcome);
  const counts = groups.map(
    ({ outcome, rows }) => `${rows.length} ${strings.bulk.outcomes[outcome]}`,
  );
  const summary = `${title}: ${counts.reverse().join(' · ')}`;

  return (
    <CardList
      items={groups.flatMap(({ rows }) => rows)}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          {hasListenerFailed && (
            <Notice tone="warning" icon="warning" title={strings.bulk.unloadedResults} />
          )}
          {outcomes.includes('failed') ? (
            <Notice tone="danger" icon="alert-circle" title={summary} />
          ) : (
            <StatusLine text={summary} isDone={!outcomes.includes('waiting')} />
          )}
        </View>
      }
      refreshControl={refreshControl}
      renderRow={({ id, name, outcome, detail }) => (
        <ListRow
          {...OUTCOME_STYLES[outcome]}
          title={name}
          detail={detail}
          onPress={() => onOpenBooth(id)}
        />
      )}
    />
  );
}
