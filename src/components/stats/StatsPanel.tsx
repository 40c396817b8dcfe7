import type { StatCounts } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Stats } from '../../hooks/useStats';
import { strings } from '../../locales/en';
import { formatConversion, formatCount } from '../../locales/format';
import type { Tone } from '../../theme/tones';
import { QueryFallback } from '../layout/QueryFallback';
import { GuideLink } from '../help/GuideLink';
import { Card } from '../ui/Card';
import { type IconName, IconTile } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { HourlyChart } from './HourlyChart';

type Metric = keyof StatCounts;

const TILE_STYLES: Record<Metric | 'conversion', { name: IconName; tone: Tone }> = {
  views: { name: 'eye', tone: 'primary' },
  sessions: { name: 'camera', tone: 'locked' },
  prints: { name: 'print', tone: 'success' },
  conversion: { name: 'trending-up', tone: 'warning' },
};

interface StatTileProps {
  kind: keyof typeof TILE_STYLES;
  value: string;
  isSelected?: boolean;
  onPress?(): void;
}

function StatTile({ kind, value, isSelected, onPress }: StatTileProps): ReactElement {
  const label = strings.stats.metrics[kind];
  const content = (
    <>
      <IconTile {...TILE_STYLES[kind]} />
      <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit className="pt-2">
        {value}
      </Text>
      <Text variant="label" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </>
  );
  const props = { 'aria-label': `${label}: ${value}`, children: content };
  const className = `flex-1 rounded-2xl border bg-surface p-4 ${isSelected ? 'border-primary' : 'border-border'}`;
  if (!onPress) return <View accessible role="group" className={className} {...props} />;
  return (
    <Pressable
      role="button"
      accessibilityHint={strings.stats.tileHint}
      onPress={() => onPress()}
      className={`${className} active:opacity-70`}
      {...props}
    />
  );
}

function StatsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        {[0, 1].map((row) => (
          <View key={row} className="flex-row gap-3">
            <SkeletonBlock className="h-32 flex-1" />
            <SkeletonBlock className="h-32 flex-1" />
          </View>
        ))}
        <SkeletonBlock className="h-60" />
      </View>
    </Skeleton>
  );
}

/** The four tiles and the hourly chart of the tile that was tapped last. */
export function StatsPanel({ activity, error }: Stats): ReactElement {
  const [metric, setMetric] = useState<Metric>('sessions');
  if (error || !activity) return <QueryFallback error={error} skeleton={<StatsSkeleton />} />;

  const { total, bars } = activity;
  const renderTile = (kind: Metric): ReactElement => (
    <StatTile
      kind={kind}
      value={formatCount(total[kind])}
      isSelected={bars.length > 0 && kind === metric}
      onPress={() => setMetric(kind)}
    />
  );

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {renderTile('views')}
        {renderTile('sessions')}
      </View>
      <View className="flex-row gap-3">
        {renderTile('prints')}
        <StatTile kind="conversion" value={formatConversion(total)} />
      </View>
      {bars.length > 0 ? (
        <HourlyChart key={`${metric}${bars.length}`} activity={activity} metric={metric} />
      ) : (
        <Card className="items-center gap-2 py-8">
          <IconTile name="bar-chart" tone="neutral" />
          <Text role="heading" variant="heading" className="text-center">
            {strings.stats.emptyTitle}
          </Text>
          <Text variant="caption" color="secondary" className="text-center">
            {strings.stats.emptyMessage}
          </Text>
          <GuideLink topic="stats" />
        </Card>
      )}
      <Text variant="caption" color="secondary">
        {strings.stats.definitions}
      </Text>
    </View>
  );
}
