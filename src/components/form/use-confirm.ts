import { useCatalog } from '@/localization/messages-context';
import type { ConfirmationRequest } from '@/services/services';
import { useServices } from '@/services/services-context';

/** The buttons default to Delete and Cancel. */
export type Confirmation = Pick<ConfirmationRequest, 'title' | 'message'> &
  Partial<ConfirmationRequest>;

/** Returns a function that asks before a destructive action, and resolves to true if confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { common } = useCatalog();
  const { showConfirmation } = useServices();
  return (confirmation) =>
    showConfirmation({ confirmLabel: common.delete, cancelLabel: common.cancel, ...confirmation });
}
