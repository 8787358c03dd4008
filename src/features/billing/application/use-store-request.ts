import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

import { useApplyEntitlement } from './use-entitlement';

const MUTATION_KEY = ['store-request'] as const;

export type StoreRequest = 'purchase' | 'restore';

export type StoreOutcome =
  'unlocked' | 'purchaseCancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

export function useOffer() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });
}

/** Runs one purchase or restore at a time. `onOutcome` is not called after unmounting. */
export function useStoreRequest(onOutcome: (outcome: StoreOutcome) => void) {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const applyEntitlement = useApplyEntitlement();

  async function purchasePro(): Promise<StoreOutcome> {
    const result = await billing.purchasePro();
    if (result.kind === 'cancelled') return 'purchaseCancelled';
    await applyEntitlement(result.entitlement);
    return result.entitlement.isPro ? 'unlocked' : 'purchaseFailed';
  }

  async function restorePro(): Promise<StoreOutcome> {
    const entitlement = await billing.restore();
    await applyEntitlement(entitlement);
    return entitlement.isPro ? 'unlocked' : 'nothingToRestore';
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (request: StoreRequest): Promise<StoreOutcome> =>
      request === 'purchase'
        ? purchasePro().catch(() => 'purchaseFailed')
        : restorePro().catch(() => 'restoreFailed'),
  });

  function sendRequest(request: StoreRequest) {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    mutation.mutate(request, { onSuccess: onOutcome });
  }

  return {
    sendRequest,
    pendingRequest: mutation.isPending ? mutation.variables : null,
    outcome: mutation.data,
  };
}
