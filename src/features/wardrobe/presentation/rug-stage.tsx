import { StyleSheet, View } from 'react-native';

import { RugIllustration } from '@/illustrations/rug';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import type { Rug } from '../domain/rug';
import { getRugAppearance } from './rug-appearance';

type RugStageProps = Readonly<{ rug: Pick<Rug, 'fillG' | 'color' | 'neckCover'>; height: number }>;

export function RugStage({ rug, height }: RugStageProps) {
  const colors = useColors();
  const appearance = getRugAppearance({ weightG: rug.fillG, rug });
  return (
    <View style={[styles.stage, { backgroundColor: colors.artworkStage }]}>
      {appearance && <RugIllustration rug={appearance} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
});
