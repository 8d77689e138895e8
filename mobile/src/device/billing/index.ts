import { storeBillingModule } from '../../../modules/store-billing';
import { config } from '../../config';
import { createStoreBilling } from './storeBilling';
import { testBilling } from './testBilling';

export { BillingError, type Billing, type Purchase } from './billing';

/** Null where there is no store, as in a production browser build. */
export const billing = config.localMode
  ? testBilling
  : storeBillingModule && createStoreBilling(storeBillingModule);
