import type { Billing, Entitlement } from '../domain/billing';

async function getFreeEntitlement(): Promise<Entitlement> {
  return { isPro: false, checkedAt: new Date().toISOString() };
}

/** Billing while no app store is connected: there is no offer, and nobody is entitled to Pro. */
export const unconnectedBilling: Billing = {
  getOffer: async () => null,
  purchasePro: () => Promise.reject(new Error('purchasePro failed: no app store is connected.')),
  restore: getFreeEntitlement,
  getEntitlement: getFreeEntitlement,
};
