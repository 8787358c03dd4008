import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // In the default network mode, work is paused while offline, including storage access.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        // `true` would skip the refetch after the clock is set back, as the data looks fresh.
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Makes TanStack Query treat a return to the foreground as a window focus. */
export function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}
