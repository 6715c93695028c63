export const PRODUCT_ID = 'remove-ads';

/** A store that sells ad removal. Every call rejects when the store cannot be reached. */
export interface Billing {
  getPrice: () => Promise<string>;
  buy: () => Promise<'bought' | 'cancelled'>;
  /** Whether the store found an earlier purchase. */
  restore: () => Promise<boolean>;
  isOwned: () => Promise<boolean>;
}
