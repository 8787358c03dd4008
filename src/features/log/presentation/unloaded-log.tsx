import { ActivityIndicator, StyleSheet } from 'react-native';

import { ScrollContent } from '@/components/screen/screen';
import { StorageErrorState } from '@/components/screen/storage-error-state';
import { useMessages } from '@/localization/messages-context';
import { useColors } from '@/theme/use-colors';

import type { useLog } from '../application/use-log';

/** The loading and error states of a log. */
export function UnloadedLog({ log }: Readonly<{ log: ReturnType<typeof useLog> }>) {
  const { common } = useMessages();
  const colors = useColors();
  if (!log.error) {
    return (
      <ActivityIndicator
        aria-label={common.loading}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <ScrollContent>
      <StorageErrorState
        subject="log"
        storageKey={log.storageKey}
        error={log.error}
        onRetry={log.reload}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
