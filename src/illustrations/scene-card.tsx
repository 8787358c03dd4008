import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';

import { HorseScene, type HorseSceneProps } from './horse-scene';

const WINDOW_HEIGHT_FRACTION = 0.24;

export type SceneCardProps = Partial<Omit<HorseSceneProps, 'height'>>;

/** A scene with rounded corners. By default, an unrugged bay under clouds. */
export function SceneCard(props: SceneCardProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <HorseScene
        sky="cloud"
        coatColor="bay"
        rug={null}
        {...props}
        height={height * WINDOW_HEIGHT_FRACTION}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, overflow: 'hidden' } });
