import type { Connectivity } from '@/features/weather/domain/connectivity';

export type FakeConnectivity = Connectivity & Readonly<{ setOnline: (isOnline: boolean) => void }>;

export function createFakeConnectivity(isInitiallyOnline: boolean): FakeConnectivity {
  let isOnline = isInitiallyOnline;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
