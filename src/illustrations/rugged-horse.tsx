import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { DURATION_MS } from '@/theme/metrics';

import { Canvas } from './canvas';
import { HorseIllustration, type ClipStyle } from './horse';
import type { CoatColor, RugAppearance } from './palettes';
import { RugShapes } from './rug';

export type RuggedHorseProps = Readonly<{
  coatColor: CoatColor;
  clip?: ClipStyle;
  rug: RugAppearance | null;
  height: number;
  /** Draws a circle on the rug, just behind the withers. */
  marksWithers?: boolean;
}>;

/** A different rug fades in. Reanimated skips the fade when the system asks for reduced motion. */
export function RuggedHorse({ coatColor, clip, rug, height, marksWithers }: RuggedHorseProps) {
  return (
    <View>
      <HorseIllustration coatColor={coatColor} clip={clip} height={height} />
      {rug && (
        <Animated.View
          key={`${rug.color}-${rug.weightClass}`}
          entering={FadeIn.duration(DURATION_MS.stateChange)}
          style={StyleSheet.absoluteFill}
        >
          <Canvas viewBox="horse" height={height}>
            <RugShapes {...rug} />
            {marksWithers && (
              <Circle
                cx={196}
                cy={122}
                r={24}
                fill="#FFFFFF"
                fillOpacity={0.3}
                stroke="#FFFFFF"
                strokeWidth={4}
              />
            )}
          </Canvas>
        </Animated.View>
      )}
    </View>
  );
}
