import { StyleSheet, View } from 'react-native';

import { clampToRange, type NumberRange } from '@/infrastructure/numbers';
import type { ColorRole } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Column, SpreadRow } from './layout';

const MARKER_SIZE = 20;

type GaugeProps = Readonly<{
  range: NumberRange;
  value: number;
  /** Drawn in order, so a later band covers an earlier one. */
  bands: readonly (NumberRange & Readonly<{ color: ColorRole }>)[];
  startLabel: string;
  endLabel: string;
}>;

/** A marker on a horizontal scale. The same facts must also be in the text around it. */
export function Gauge({ range, value, bands, startLabel, endLabel }: GaugeProps) {
  const colors = useColors();

  function getPercentage(position: number): number {
    return (100 * (clampToRange(position, range) - range.min)) / (range.max - range.min);
  }

  return (
    <Column gap="xs">
      <View aria-hidden style={styles.track}>
        {bands.map(({ min, max, color }) => (
          <View
            key={color}
            style={[
              styles.band,
              {
                left: `${getPercentage(min)}%`,
                right: `${100 - getPercentage(max)}%`,
                backgroundColor: colors[color],
              },
            ]}
          />
        ))}
        <View
          style={[
            styles.marker,
            {
              left: `${getPercentage(value)}%`,
              backgroundColor: colors.text,
              borderColor: colors.surface,
            },
          ]}
        />
      </View>
      <SpreadRow>
        <ThemedText aria-hidden variant="caption" color="textSecondary">
          {startLabel}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {endLabel}
        </ThemedText>
      </SpreadRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  band: { position: 'absolute', height: 8, marginHorizontal: 1, borderRadius: RADIUS.capsule },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.capsule,
  },
});
