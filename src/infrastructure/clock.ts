import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

const clockQueryOptions = queryOptions({
  queryKey: ['clock'],
  queryFn: () => Date.now(),
  initialData: () => Date.now(),
});

/** The time of the last clock tick. Rendering reads this instead of `Date.now()`. */
export function useNowMs(): number {
  return useQuery({ ...clockQueryOptions, enabled: false }).data;
}

/** Ticks at the start of every minute and on a return to the foreground. Mounted once. */
export function useClockTicks(): void {
  useQuery({
    ...clockQueryOptions,
    refetchInterval: () => millisecondsInMinute - (Date.now() % millisecondsInMinute),
    refetchOnMount: false,
  });
}

/** Call before storing a record dated now; against the last tick it would be in the future. */
export function tickClock(queryClient: QueryClient): void {
  queryClient.setQueryData(clockQueryOptions.queryKey, Date.now());
}
