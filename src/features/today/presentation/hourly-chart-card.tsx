import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import type { Horse } from '@/features/horses/domain/horse';
import { useUnits } from '@/features/preferences/application/use-units';
import { chooseWeight } from '@/features/wardrobe/domain/rug-choice';
import { formatWeight } from '@/features/wardrobe/presentation/rug-labels';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import { useFormatYardTime } from '@/features/weather/presentation/use-format-yard-time';
import type { UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import { getLocalHour } from '@/infrastructure/local-time';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { CHART_HOUR_COUNT, computeHourlySeries, type HourlySeries } from '../domain/hourly-series';
import { ChartLabel } from './chart-label';
import { FeelsLikePlot } from './feels-like-plot';
import { layOutLabels } from './label-layout';
import { WeightLegend, WeightStrip } from './weight-strip';

const AXIS_INTERVAL_HOURS = 6;

/** The screen's padding and the card's, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

type HourlyChartCardProps = Readonly<{ horse: Horse; upcomingHours: readonly UpcomingHour[] }>;

export function HourlyChartCard({ horse, upcomingHours }: HourlyChartCardProps) {
  const { hourlyChart: text } = useCatalog();
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const series = computeHourlySeries(horse, upcomingHours);
  const description = useChartDescription(series);

  return (
    <Card>
      <Column>
        <ThemedText role="heading" variant="bodyStrong">
          {text.title}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {text.subtitle}
        </ThemedText>
      </Column>
      <Column accessible role="img" aria-label={description} gap="xs">
        <FeelsLikePlot series={series} width={width} />
        <WeightStrip spans={series.weightSpans} width={width} />
        <TimeAxis upcomingHours={upcomingHours} width={width} />
        <WeightLegend spans={series.weightSpans} width={width} />
      </Column>
    </Card>
  );
}

/** The chart's facts as sentences, for screen readers. */
function useChartDescription({ coldest, mildest, weightSpans }: HourlySeries): string {
  const messages = useCatalog();
  const text = messages.hourlyChart;
  const { formatWholeDegrees } = useUnits();
  const formatTime = useFormatYardTime();

  const range = text.formatRange(
    formatWholeDegrees(coldest.feelsLikeC),
    formatTime(coldest.startMs),
    formatWholeDegrees(mildest.feelsLikeC),
    formatTime(mildest.startMs),
  );
  const spans = weightSpans.map(({ startIndex, startMs, endMs, weightG }) =>
    text.formatSegment(
      startIndex === 0 ? text.now : formatTime(startMs),
      formatTime(endMs),
      weightG === 'unknown' ? text.noData : formatWeight(chooseWeight(weightG), messages),
    ),
  );
  return [range, ...spans].join(' ');
}

type TimeAxisProps = Readonly<{ upcomingHours: readonly UpcomingHour[]; width: number }>;

function TimeAxis({ upcomingHours, width }: TimeAxisProps) {
  const { hourlyChart } = useCatalog();
  const { fontScale } = useWindowDimensions();
  const { utcOffsetSeconds } = useWeatherContext().clock;
  const formatTime = useFormatYardTime();

  const ticks = upcomingHours.flatMap(({ startMs }, index) =>
    getLocalHour(startMs, utcOffsetSeconds) % AXIS_INTERVAL_HOURS === 0
      ? { text: formatTime(startMs), centerX: (index * width) / CHART_HOUR_COUNT }
      : [],
  );
  const labels = layOutLabels([{ text: hourlyChart.now, centerX: 0 }, ...ticks], {
    chartWidth: width,
    fontScale,
  });
  return (
    <View style={styles.axis}>
      {labels.map((label) => (
        <ChartLabel key={label.left} label={label} color="textSecondary" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ axis: { height: 22 } });
