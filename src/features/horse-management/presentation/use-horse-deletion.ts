import type { Deletion } from '@/components/form/form-screen';
import { useShowToast } from '@/components/ui/toast';
import type { Horse } from '@/features/horses/domain/horse';
import { useCatalog } from '@/localization/messages-context';

import { useDeleteHorse } from '../application/use-delete-horse';

/** Returns a function that describes the deletion of a horse: its confirmation and its write. */
export function useHorseDeletion(): (horse: Horse) => Deletion {
  const { horses: text } = useCatalog();
  const { mutateAsync: deleteHorse } = useDeleteHorse();
  const showToast = useShowToast();

  return ({ id, name }) => ({
    label: text.deleteHorse,
    confirmation: { title: text.formatDeleteTitle(name), message: text.deleteBody },
    onDelete: async () => {
      await deleteHorse(id);
      showToast({ message: text.formatDeleted(name) });
    },
  });
}
