export type Entitlement = Readonly<{ isPro: boolean; checkedAt: string }>;

export type Offer = Readonly<{ priceText: string }>;

export type PurchaseResult =
  Readonly<{ kind: 'purchased'; entitlement: Entitlement }> | Readonly<{ kind: 'cancelled' }>;

/** Every method rejects when the store cannot be reached. */
export interface Billing {
  /** Resolves to null when Pro is not on sale. */
  getOffer(): Promise<Offer | null>;
  purchasePro(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
