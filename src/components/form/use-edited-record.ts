import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Fixes what an editor works on when it opens, so that saving or deleting does not change the
 * screen while it closes. A new record gets its id here, so a retried save cannot duplicate it.
 */
export function useEditedRecord<T extends { id: string }>(
  records: readonly T[],
  recordId: string | undefined,
) {
  const [editedRecord] = useState(() => {
    const record = records.find(({ id }) => id === recordId);
    return {
      id: recordId ?? randomUUID(),
      record,
      isMissing: recordId !== undefined && record === undefined,
      initialRecordCount: records.length,
    };
  });
  return editedRecord;
}
