import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScrollContent } from './screen';

/** Centers a message on a screen that has no header or tab bar. */
export function FullPage({ children }: Readonly<{ children?: ReactNode }>) {
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
