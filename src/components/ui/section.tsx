import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { ThemedText } from './themed-text';
import { FieldError } from './field-error';
import { Column } from './layout';

export function SectionHeading({ title }: Readonly<{ title: string }>) {
  return (
    <ThemedText role="heading" variant="labelStrong" color="textSecondary" style={styles.heading}>
      {title}
    </ThemedText>
  );
}

type SectionProps = Readonly<{ title: string; errorMessage?: string; children: ReactNode }>;

export function Section({ title, errorMessage, children }: SectionProps) {
  return (
    <Column>
      <SectionHeading title={title} />
      <Column gap="sm">
        <FieldError message={errorMessage} />
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
