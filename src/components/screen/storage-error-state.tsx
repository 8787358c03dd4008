import { useConfirm } from '@/components/form/use-confirm';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/notice';
import { StorageReadError } from '@/infrastructure/storage/store';
import { useStorageMutation } from '@/infrastructure/storage/use-storage-mutation';
import type { Messages } from '@/localization/british-messages';
import { useCatalog } from '@/localization/messages-context';

type StorageErrorStateProps = Readonly<{
  subject: keyof Messages['storage']['subjects'];
  storageKey: string;
  error: Error;
  onRetry: () => void;
}>;

/** Offers to reread a key that failed or, after confirmation, to erase that key alone. */
export function StorageErrorState({ subject, storageKey, error, onRetry }: StorageErrorStateProps) {
  const { common, storage: text } = useCatalog();
  const askConfirmation = useConfirm();
  const erase = useStorageMutation((storage) => storage.removeKeys((key) => key === storageKey));
  const failure = error instanceof StorageReadError ? error.failure : 'unreadable';

  async function confirmErase() {
    const isConfirmed = await askConfirmation({
      title: text.formatStartAgainTitle(text.subjects[subject]),
      message: text.startAgainBody,
      confirmLabel: text.erase,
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
