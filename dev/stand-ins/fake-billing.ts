import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, Entitlement } from '@/features/billing/domain/billing';

import { waitForMs } from './delay';

/** Outside the app's key prefix, so a purchase survives Delete all data as a real one would. */
export const PURCHASE_KEY = 'fake-store/purchase';

export const SLOW_BILLING_MS = 3000;

/** `fail` still has a price, `offline` does not, and `lapse` reports no entitlement. */
export type BillingMode = 'success' | 'cancel' | 'fail' | 'slow' | 'lapse' | 'offline';

export type FakeBilling = Billing & Readonly<{ setMode: (mode: BillingMode) => void }>;

export function createFakeBilling(initialMode: BillingMode): FakeBilling {
  let mode = initialMode;

  async function simulateRequest(failingModes: readonly BillingMode[]): Promise<void> {
    if (mode === 'slow') await waitForMs(SLOW_BILLING_MS);
    if (failingModes.includes(mode))
      throw new Error(`Fake store request failed in mode "${mode}".`);
  }

  async function readEntitlement(): Promise<Entitlement> {
    const isPurchased = (await AsyncStorage.getItem(PURCHASE_KEY)) !== null;
    return { isPro: isPurchased && mode !== 'lapse', checkedAt: new Date().toISOString() };
  }

  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await readEntitlement();
    await simulateRequest(['fail', 'offline']);
    return entitlement;
  }

  return {
    async getOffer() {
      await simulateRequest(['offline']);
      return { priceText: '€14.99 a year' };
    },
    async purchasePro() {
      await simulateRequest(['fail', 'offline']);
      if (mode === 'cancel') return { kind: 'cancelled' };
      if (mode === 'lapse') mode = 'success';
      await AsyncStorage.setItem(PURCHASE_KEY, 'pro');
      return { kind: 'purchased', entitlement: await readEntitlement() };
    },
    restore: getEntitlement,
    getEntitlement,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
