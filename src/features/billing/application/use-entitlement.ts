import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { updateSettings, useSettings } from '@/features/preferences/application/use-settings';
import { useStorageMutation } from '@/infrastructure/storage/use-storage-mutation';
import { useServices } from '@/services/services-context';

import type { Entitlement } from '../domain/billing';

const ENTITLEMENT_QUERY_KEY = ['entitlement'] as const;

export function useIsPro(): boolean {
  return useSettings().isPro;
}

function useWriteEntitlement() {
  return useStorageMutation((storage, { isPro, checkedAt }: Entitlement) =>
    updateSettings(storage, { isPro, proCheckedAt: new Date(checkedAt).toISOString() }),
  ).mutateAsync;
}

/** Checks on launch and on each return to the foreground. A failure keeps the cached value. */
export function useEntitlementCheck({ refetchOnMount }: { refetchOnMount: boolean }) {
  const { billing } = useServices();
  const writeEntitlement = useWriteEntitlement();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const entitlement = await billing.getEntitlement();
      if (!signal.aborted) await writeEntitlement(entitlement);
      return entitlement;
    },
    refetchOnMount,
    retryOnMount: refetchOnMount,
  });
}

export function recheckEntitlement(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
}

/** Stores the result of a purchase or restore, superseding any check that is still in flight. */
export function useApplyEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const queryClient = useQueryClient();
  const writeEntitlement = useWriteEntitlement();
  return async (entitlement) => {
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    await writeEntitlement(entitlement);
    queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
  };
}
