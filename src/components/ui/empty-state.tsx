import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SceneCard, type SceneCardProps } from '@/illustrations/scene-card';
import { SPACING } from '@/theme/metrics';

import { ThemedText } from './themed-text';
import { Column } from './layout';

type EmptyStateProps = Readonly<{
  scene?: SceneCardProps;
  title: string;
  body: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}>;

export function EmptyState({ scene, title, body, children }: EmptyStateProps) {
  return (
    <Column gap="lg">
      <SceneCard {...scene} />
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
  text: { textAlign: 'center', paddingHorizontal: SPACING.sm },
});
