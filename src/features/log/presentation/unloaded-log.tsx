import { StyleSheet } from 'react-native';

import { ScrollContent } from '@/components/screen/screen';
import { StorageErrorState } from '@/components/screen/storage-error-state';
import { Spinner } from '@/components/ui/spinner';

import type { useLog } from '../application/use-log';

/** The loading and error states of a log. */
export function UnloadedLog({ log }: Readonly<{ log: ReturnType<typeof useLog> }>) {
  if (!log.error) return <Spinner style={styles.spinner} />;
  return (
    <ScrollContent>
      <StorageErrorState
        subject="log"
        storageKey={log.storageKey}
        error={log.error}
        onRetry={log.reloadLog}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
