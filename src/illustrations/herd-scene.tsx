import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { RuggedHorse } from './rugged-horse';
import { SkyBand } from './sky-band';

export function HerdScene({ height }: Readonly<{ height: number }>) {
  const { width } = useWindowDimensions();
  const frontHeight = Math.min(height - SPACING.lg, width * 0.4);
  const backHeight = frontHeight * 0.76;
  return (
    <SkyBand sky="cloud" height={height}>
      <View style={styles.back}>
        <RuggedHorse
          coatColor="grey"
          rug={{ color: 'teal', weightClass: 'light' }}
          height={backHeight}
        />
      </View>
      <View style={[styles.front, { marginHorizontal: -frontHeight * 0.27 }]}>
        <RuggedHorse
          coatColor="bay"
          rug={{ color: 'navy', weightClass: 'medium' }}
          height={frontHeight}
        />
      </View>
      <View style={styles.back}>
        <RuggedHorse
          coatColor="black"
          rug={{ color: 'red', weightClass: 'heavy' }}
          height={backHeight}
        />
      </View>
    </SkyBand>
  );
}

const styles = StyleSheet.create({ back: { marginBottom: SPACING.md }, front: { zIndex: 1 } });
