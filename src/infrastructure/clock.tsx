import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, use, type ReactNode } from 'react';

const clockQueryOptions = queryOptions({
  queryKey: ['clock'],
  queryFn: () => Date.now(),
  initialData: () => Date.now(),
  refetchInterval: () => millisecondsInMinute - (Date.now() % millisecondsInMinute),
  refetchOnMount: false,
});

export const ClockContext = createContext<number | null>(null);

/** Ticks at the start of every minute and on a return to the foreground. */
export function ClockProvider({ children }: Readonly<{ children: ReactNode }>) {
  const { data: nowMs } = useQuery(clockQueryOptions);
  return <ClockContext value={nowMs}>{children}</ClockContext>;
}

/** The time of the last tick. Rendering reads this instead of `Date.now()`. */
export function useNowMs(): number {
  const nowMs = use(ClockContext);
  if (nowMs === null) throw new Error('useNowMs was called outside a ClockProvider.');
  return nowMs;
}

/** Call before storing a record dated now; against the last tick it would be in the future. */
export function tickClock(queryClient: QueryClient): void {
  queryClient.setQueryData(clockQueryOptions.queryKey, Date.now());
}
