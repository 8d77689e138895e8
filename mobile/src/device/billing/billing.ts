import type { Receipt } from '@running-routes/core/contract';

export interface Purchase {
  receipt: Receipt;
  /** Until this is called, the store offers the purchase again as unfinished. */
  finish(): Promise<void>;
}

/** Sells Pro. It grants nothing: only the server does, for a purchase's receipt. */
export interface Billing {
  getProduct(): Promise<{ price: string }>;
  /** There is no purchase yet while the store waits for someone's approval. */
  buy(buyerId: string): Promise<Purchase[] | 'pending' | 'cancelled'>;
  /** Every purchase that the store holds. It may ask the user to sign in to the store. */
  restore(): Promise<Purchase[]>;
  unfinished(): Promise<Purchase[]>;
  /** Calls back when `unfinished` may have changed. Returns the way to stop. */
  subscribe(listener: () => void): () => void;
}

export class BillingError extends Error {
  constructor(
    readonly code: 'store_unreachable' | 'purchase_failed' | 'purchase_unconfirmed',
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
