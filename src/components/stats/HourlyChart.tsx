import type { HourlyActivity, HourlyBar, StatCounts } from '@boothline/domain';
import { Fragment, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect, Text as SvgText } from 'react-native-svg';

import { strings } from '../../locales/en';
import { formatCount } from '../../locales/format';
import { FONT_FAMILIES } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const CHART_HEIGHT = 200;
/** The screen's margins and the card's borders. */
const HORIZONTAL_INSET = 42;
/** Leaves room for the value above the tallest bar. */
const HEADROOM_RATIO = 1.15;

function formatHour(hour: number): string {
  return String(hour % 24).padStart(2, '0');
}

function formatHourRange({ hour }: HourlyBar): string {
  return `${formatHour(hour)}:00 – ${formatHour(hour + 1)}:00`;
}

interface HourlyChartProps {
  activity: HourlyActivity;
  metric: keyof StatCounts;
}

/** Highlights the busiest hour, or the one that was tapped. */
export function HourlyChart({ activity, metric }: HourlyChartProps): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const { bars, isByHourOfDay } = activity;
  const text = strings.stats;

  const values = bars.map((bar) => bar[metric]);
  const maxValue = Math.max(...values);
  const highlightedIndex = tappedIndex ?? values.indexOf(maxValue);
  const describeBar = (bar: HourlyBar): string =>
    `${formatHourRange(bar)}: ${formatCount(bar[metric])}`;

  function getSubtitle(): string {
    const bar = bars[highlightedIndex];
    if (!bar || maxValue === 0) return text.noneOf(text.metrics[metric]);
    const subtitle = tappedIndex === null ? text.busiest(formatHourRange(bar)) : describeBar(bar);
    return isByHourOfDay ? `${subtitle} · ${text.allDays}` : subtitle;
  }

  function renderBar({ bar }: BarChartRenderBarProps): ReactElement {
    const isHighlighted = bar.dataIndex === highlightedIndex && bar.value > 0;
    return (
      <Fragment key={bar.key}>
        <Rect
          x={bar.x}
          y={bar.y}
          width={bar.width}
          height={bar.height}
          rx={Math.min(6, bar.width / 3)}
          fill={isHighlighted ? palette.primary : palette.chartBar}
        />
        {isHighlighted && (
          <SvgText
            x={bar.x + bar.width / 2}
            y={bar.y - 6}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={13}
            fill={palette.content}
          >
            {formatCount(bar.value)}
          </SvgText>
        )}
      </Fragment>
    );
  }

  return (
    <Card className="overflow-hidden">
      <Text role="heading" variant="heading">
        {text.chartTitle(text.metrics[metric])}
      </Text>
      <Text variant="caption" color="secondary">
        {getSubtitle()}
      </Text>
      <View className="-mx-4 -mb-2">
        <BarChart
          // The hour is not the key, since the clocks can repeat one.
          data={values.map((value, index) => ({ index: String(index), value }))}
          xKey="index"
          yKey="value"
          width={width - HORIZONTAL_INSET}
          height={CHART_HEIGHT}
          yDomain={[0, Math.max(1, maxValue * HEADROOM_RATIO)]}
          barWidthRatio={0.82}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          formatXLabel={(index) => formatHour(bars[Number(index)]?.hour ?? 0)}
          renderBar={renderBar}
          interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTappedIndex(dataIndex) }}
          tooltip={false}
          selectionAnimation={false}
          accessibilityLabel={bars
            .filter((bar) => bar[metric] > 0)
            .map(describeBar)
            .join('. ')}
          theme={{
            background: palette.surface,
            plotBackground: palette.surface,
            mutedText: palette.secondary,
            typography: { fontFamily: FONT_FAMILIES.semibold, axisLabelSize: 11 },
          }}
        />
      </View>
    </Card>
  );
}
