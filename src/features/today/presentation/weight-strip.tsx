import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Row } from '@/components/ui/layout';
import { chooseWeight, getWeightClass } from '@/features/wardrobe/domain/rug-choice';
import { WEIGHT_MARK_COLORS } from '@/features/wardrobe/presentation/rug-appearance';
import { formatShortFill } from '@/features/wardrobe/presentation/rug-labels';
import type { Messages } from '@/localization/british-messages';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { CHART_HOUR_COUNT, type WeightSpan } from '../domain/hourly-series';
import { estimateLabelWidth, MAX_LABEL_SCALE } from './label-layout';

type SpanWeight = WeightSpan['weightG'];
type WeightStripProps = Readonly<{ spans: readonly WeightSpan[]; width: number }>;

function formatSpanLabel(weightG: SpanWeight, messages: Messages): string {
  if (weightG === 'unknown') return messages.hourlyChart.noData;
  if (weightG === null) return messages.rugs.weightClasses.none;
  return weightG === 0 ? messages.rugs.weightClasses.sheet : String(weightG);
}

function useHasRoomForLabel(width: number): (span: WeightSpan) => boolean {
  const messages = useCatalog();
  const { fontScale } = useWindowDimensions();
  return ({ weightG, hourCount }) =>
    estimateLabelWidth(formatSpanLabel(weightG, messages), fontScale) <=
    (hourCount * width) / CHART_HOUR_COUNT;
}

function useMarkStyle() {
  const colors = useColors();
  return (weightG: SpanWeight) =>
    weightG === 'unknown'
      ? [styles.unknown, { borderColor: colors.controlBorder }]
      : { backgroundColor: colors[WEIGHT_MARK_COLORS[getWeightClass(weightG)].fill] };
}

export function WeightStrip({ spans, width }: WeightStripProps) {
  const messages = useCatalog();
  const hasRoomForLabel = useHasRoomForLabel(width);
  const getMarkStyle = useMarkStyle();

  return (
    <View style={styles.strip}>
      {spans.map((span) => {
        const { startIndex, hourCount, weightG } = span;
        const weightClass = getWeightClass(weightG === 'unknown' ? null : weightG);
        return (
          <View key={startIndex} style={{ flex: hourCount }}>
            <View style={[styles.span, getMarkStyle(weightG)]}>
              {hasRoomForLabel(span) && (
                <ThemedText
                  variant="captionStrong"
                  color={WEIGHT_MARK_COLORS[weightClass].text}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  numberOfLines={1}
                >
                  {formatSpanLabel(weightG, messages)}
                </ThemedText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** Names the weights that have no span wide enough for a label. */
export function WeightLegend({ spans, width }: WeightStripProps) {
  const messages = useCatalog();
  const hasRoomForLabel = useHasRoomForLabel(width);
  const getMarkStyle = useMarkStyle();
  const labeledWeights = spans.filter(hasRoomForLabel).map(({ weightG }) => weightG);
  const weights = [...new Set(spans.map(({ weightG }) => weightG))].filter(
    (weightG) => !labeledWeights.includes(weightG),
  );

  if (weights.length === 0) return null;
  return (
    <Row gap="md" style={styles.legend}>
      {weights.map((weightG) => (
        <Row key={String(weightG)} gap="xs">
          <View style={[styles.swatch, getMarkStyle(weightG)]} />
          <ThemedText variant="caption" color="textSecondary">
            {typeof weightG === 'number'
              ? formatShortFill(chooseWeight(weightG), messages)
              : formatSpanLabel(weightG, messages)}
          </ThemedText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  span: {
    height: 26,
    marginHorizontal: 1,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unknown: { borderWidth: 1, borderStyle: 'dashed' },
  legend: { flexWrap: 'wrap', rowGap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
