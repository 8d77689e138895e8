import {
  verifiedPurchaseSchema,
  type Receipt,
  type VerifiedPurchase,
} from '@running-routes/core/contract';
import type { Http } from '../http';

export class PurchasesService {
  constructor(private readonly http: Http) {}

  verify(data: Receipt): Promise<VerifiedPurchase> {
    return this.http.ask(verifiedPurchaseSchema, { method: 'POST', url: '/purchase/verify', data });
  }
}
