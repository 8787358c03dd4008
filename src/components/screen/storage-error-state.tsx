import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/notice';
import { StorageReadError } from '@/infrastructure/storage/store';
import { useStorageMutation } from '@/infrastructure/storage/use-storage-mutation';
import type { Messages } from '@/localization/british-messages';
import { useMessages } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

type StorageErrorStateProps = Readonly<{
  subject: keyof Messages['storage']['subjects'];
  storageKey: string;
  error: Error;
  onRetry: () => void;
}>;

/** Offers to reread a key that failed or, after confirmation, to erase that key alone. */
export function StorageErrorState({ subject, storageKey, error, onRetry }: StorageErrorStateProps) {
  const { common, storage: text } = useMessages();
  const { showConfirmation } = useServices();
  const erase = useStorageMutation((storage) => storage.removeKeys((key) => key === storageKey));
  const failure = error instanceof StorageReadError ? error.failure : 'unreadable';

  async function confirmErase() {
    const isConfirmed = await showConfirmation({
      title: text.formatStartAgainTitle(text.subjects[subject]),
      message: text.startAgainBody,
      confirmLabel: text.erase,
      cancelLabel: common.cancel,
    });
    if (isConfirmed) erase.mutate();
  }

  return (
    <EmptyState
      scene={{ sky: 'rain' }}
      title={text.formatReadFailed(text.subjects[subject])}
      body={text.causes[failure]}
    >
      {erase.isError && <ErrorNotice message={common.writeFailed} />}
      <Button label={common.retry} onPress={onRetry} />
      <Button variant="plain" label={text.startAgain} onPress={confirmErase} />
    </EmptyState>
  );
}
