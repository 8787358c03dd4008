import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HorseScene, type HorseSceneProps } from '@/illustrations/horse-scene';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ThemedText } from './themed-text';
import { Column } from './layout';

type EmptyStateProps = Readonly<{
  scene?: Partial<Omit<HorseSceneProps, 'height'>>;
  title: string;
  body: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}>;

export function EmptyState({ scene, title, body, children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <Column gap="lg">
      <View style={styles.picture}>
        <HorseScene sky="cloud" coatColor="bay" rug={null} {...scene} height={height * 0.24} />
      </View>
      <Column gap="xs">
        <ThemedText role="heading" variant="title" style={styles.text}>
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" style={styles.text}>
          {body}
        </ThemedText>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS.card, overflow: 'hidden' },
  text: { textAlign: 'center', paddingHorizontal: SPACING.sm },
});
