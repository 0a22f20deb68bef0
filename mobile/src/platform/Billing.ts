export type PurchaseResult = 'purchased' | 'cancelled' | 'refused';

/** The remove-ads product. Every method rejects when the store is unreachable. */
export interface Billing {
  purchase(): Promise<PurchaseResult>;
  /** Asks the store again, signing in if necessary. Resolves to true when the product is owned. */
  restore(): Promise<boolean>;
  /** Checks ownership without showing any store interface. */
  isOwned(): Promise<boolean>;
}
