import type { Billing, PurchaseResult } from '../mobile/src/platform/Billing';

export const STORE_RESPONSES = ['purchased', 'cancelled', 'refused', 'unreachable'] as const;

export class FakeBilling implements Billing {
  storeResponse: (typeof STORE_RESPONSES)[number] = 'purchased';
  /** The store account's record, which survives a reinstall. */
  isProductOwned = false;

  async purchase(): Promise<PurchaseResult> {
    const result = this.getStoreResult();
    this.isProductOwned ||= result === 'purchased';
    return result;
  }

  restore(): Promise<boolean> {
    return this.isOwned();
  }

  async isOwned(): Promise<boolean> {
    this.getStoreResult();
    return this.isProductOwned;
  }

  private getStoreResult(): PurchaseResult {
    if (this.storeResponse === 'unreachable') {
      throw new Error('Simulated store is unreachable');
    }
    return this.storeResponse;
  }
}
