import { Platform } from 'react-native';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import { BillingError, type Billing, type Purchase } from './billing';

const PRODUCT_ID = 'pro';

function failingAs(code: BillingError['code']): (cause: unknown) => never {
  return (cause) => {
    throw new BillingError(code, { cause });
  };
}

/** The App Store or Google Play. */
export function createStoreBilling(native: StoreBillingModule): Billing {
  const held = (): Promise<StorePurchase[]> =>
    native.purchases(PRODUCT_ID).catch(failingAs('store_unreachable'));

  const toPurchase = ({ id, receipt }: StorePurchase): Purchase => ({
    receipt: { store: Platform.OS === 'ios' ? 'apple' : 'google', receipt },
    finish: async () => native.finish?.(id),
  });

  return {
    getProduct: async () => ({
      price: await native.price(PRODUCT_ID).catch(failingAs('store_unreachable')),
    }),

    async buy(buyerId) {
      const outcome = await native
        .purchase(PRODUCT_ID, buyerId)
        .catch(failingAs('purchase_failed'));
      if (outcome !== 'purchased') return outcome;
      const purchases = await held();
      return purchases.length > 0 ? purchases.map(toPurchase) : 'pending';
    },

    async restore() {
      // Someone who declines to give their password still gets what the device already knows.
      await Promise.allSettled([native.sync?.()]);
      return (await held()).map(toPurchase);
    },

    unfinished: async () => (await held()).filter(({ isFinished }) => !isFinished).map(toPurchase),

    subscribe(listener) {
      const subscription = native.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
