import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

export type Sky = 'sun' | 'cloud' | 'rain' | 'night';

const SKY_WIDTH = 390;
const SKY_HEIGHT = 200;

/** Repeats `segment` at evenly scattered points of a low-discrepancy sequence. */
function createScatterPath(count: number, segment: string): string {
  return Array.from({ length: count }, (_, index) => {
    const x = Math.round(((0.1 + index * 0.7549) % 1) * SKY_WIDTH);
    const y = Math.round(((0.2 + index * 0.5698) % 1) * SKY_HEIGHT * 0.8);
    return `M${x} ${y} ${segment}`;
  }).join(' ');
}

/** Each decoration is a white stroke with round caps. */
const SKIES: Record<Sky, { fill: ColorRole; path: string; width: number; opacity: number }> = {
  sun: { fill: 'heroSun', path: 'M330 46 h0.1', width: 44, opacity: 0.55 },
  cloud: {
    fill: 'heroCloud',
    path: 'M300 48 h54 M316 37 h18 M24 128 h40 M36 118 h12',
    width: 18,
    opacity: 0.4,
  },
  rain: { fill: 'heroRain', path: createScatterPath(34, 'l-4 11'), width: 2, opacity: 0.65 },
  night: { fill: 'heroNight', path: createScatterPath(20, 'h0.1'), width: 3, opacity: 0.85 },
};

type SkyBandProps = Readonly<{ sky: Sky; height: number; children: ReactNode }>;

/** A band tinted by the weather, with `children` standing on its lower edge. */
export function SkyBand({ sky, height, children }: SkyBandProps) {
  const colors = useColors();
  const { fill, path, width, opacity } = SKIES[sky];
  return (
    <View aria-hidden style={[styles.band, { height, backgroundColor: colors[fill] }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${SKY_WIDTH} ${SKY_HEIGHT}`}
        preserveAspectRatio="xMaxYMin slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={path}
          stroke="#FFFFFF"
          strokeWidth={width}
          strokeLinecap="round"
          opacity={opacity}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: SPACING.xs,
    overflow: 'hidden',
  },
});
