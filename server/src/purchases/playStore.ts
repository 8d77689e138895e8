import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { GoogleApi } from './googleApi';
import type { Statement } from './ledger';

/** It becomes part of a URL, where ".." or a slash would name something else. */
const PURCHASE_TOKEN = /^\w[\w.-]{0,999}$/;
/** The server's API numbers these differently from the Android library. */
const STATUSES = { 0: 'paid', 1: 'failed', 2: 'pending' } as const;
const TEST_PURCHASE = 0;

const millisSchema = z
  .string()
  .regex(/^\d+$/)
  .transform((millis) => new Date(Number(millis)));

const purchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  acknowledgementState: z.number().optional(),
  purchaseTimeMillis: millisSchema.optional(),
  purchaseType: z.number().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: millisSchema }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/** Asks the Google Play Developer API about purchases of Pro. */
export class PlayStore {
  private readonly purchasesPath: string;

  constructor(
    private readonly api: GoogleApi,
    packageName: string,
    private readonly productId: string,
  ) {
    this.purchasesPath = `/androidpublisher/v3/applications/${packageName}/purchases`;
  }

  async readReceipt(token: string): Promise<Statement> {
    const purchase = await this.api.call('GET', this.pathOf(token), purchaseSchema);
    if ((purchase.productId ?? this.productId) !== this.productId) {
      throw new Refusal('invalid_receipt');
    }
    const status = STATUSES[purchase.purchaseState];
    return {
      store: 'google',
      providerRef: token,
      status,
      statusAt: purchase.purchaseTimeMillis ?? new Date(0),
      buyerId: purchase.obfuscatedExternalAccountId,
      isSandbox: purchase.purchaseType === TEST_PURCHASE,
      needsAcknowledging: !purchase.acknowledgementState,
    };
  }

  async acknowledge(token: string): Promise<void> {
    await this.api.call('POST', `${this.pathOf(token)}:acknowledge`, z.unknown());
  }

  /** The refunds and chargebacks of the last 30 days. */
  async *refunds(): AsyncGenerator<Statement> {
    let pageToken: string | undefined;
    do {
      const query = pageToken ? `?${new URLSearchParams({ token: pageToken })}` : '';
      const path = `${this.purchasesPath}/voidedpurchases${query}`;
      const page = await this.api.call('GET', path, voidedPageSchema);
      for (const { purchaseToken, voidedTimeMillis: statusAt } of page.voidedPurchases) {
        yield { store: 'google', providerRef: purchaseToken, status: 'refunded', statusAt };
      }
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);
  }

  private pathOf(token: string): string {
    if (!PURCHASE_TOKEN.test(token)) throw new Refusal('invalid_receipt');
    return `${this.purchasesPath}/products/${this.productId}/tokens/${token}`;
  }
}
