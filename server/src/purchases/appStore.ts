import type { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt } from 'jose';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import { trustedSigningKey } from './certificates';
import type { Statement } from './ledger';

const signedSchema = z.object({ signedDate: z.number() });

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  // App Review buys in the sandbox, against the production server.
  environment: z.enum(['Production', 'Sandbox']),
  purchaseDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
  /** In thousandths of the currency's unit. */
  price: z.number().optional(),
  currency: z.string().length(3).optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const notificationSchema = signedSchema.extend({
  notificationType: z.string(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const HANDLED_NOTIFICATIONS = ['ONE_TIME_CHARGE', 'REFUND', 'REVOKE', 'REFUND_REVERSED'];

function amountMinor({ price, currency }: Transaction): number | undefined {
  if (price === undefined || !currency) return undefined;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return Math.round((price * 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2)) / 1000);
}

function statementOf(transaction: Transaction): Statement {
  const { revocationDate, purchaseDate } = transaction;
  return {
    store: 'apple',
    providerRef: transaction.originalTransactionId,
    status: revocationDate === undefined ? 'paid' : 'refunded',
    statusAt: new Date(revocationDate ?? purchaseDate),
    buyerId: transaction.appAccountToken,
    isSandbox: transaction.environment === 'Sandbox',
    amountMinor: amountMinor(transaction),
    currency: transaction.currency,
  };
}

/** Reads what the App Store has signed. It needs no network. */
export class AppStore {
  constructor(
    private readonly roots: X509Certificate[],
    private readonly bundleId: string,
    private readonly productId: string,
  ) {}

  async readReceipt(signedTransaction: string): Promise<Statement> {
    const transaction = await this.verified(signedTransaction, transactionSchema);
    if (!this.isForPro(transaction)) throw new Refusal('invalid_receipt');
    return statementOf(transaction);
  }

  /** Undefined for a genuine notification that does not concern Pro. */
  async readNotification(signedPayload: string): Promise<Statement | undefined> {
    const notification = await this.verified(signedPayload, notificationSchema);
    const { notificationType: type, signedDate, data } = notification;
    if (!HANDLED_NOTIFICATIONS.includes(type) || !data?.signedTransactionInfo) return undefined;
    const transaction = await this.verified(data.signedTransactionInfo, transactionSchema);
    if (!this.isForPro(transaction)) return undefined;

    const statement = statementOf(transaction);
    if (type === 'ONE_TIME_CHARGE') return statement;
    if (type === 'REFUND_REVERSED') {
      return { ...statement, status: 'paid', statusAt: new Date(signedDate) };
    }
    const refundedAt = new Date(transaction.revocationDate ?? signedDate);
    return { ...statement, status: 'refunded', statusAt: refundedAt };
  }

  private isForPro({ bundleId, productId, type }: Transaction): boolean {
    return bundleId === this.bundleId && productId === this.productId && type === 'Non-Consumable';
  }

  private async verified<Payload>(token: string, schema: z.ZodType<Payload>): Promise<Payload> {
    try {
      const payload = decodeJwt(token);
      const { signedDate } = signedSchema.parse(payload);
      await compactVerify(token, ({ x5c = [] }) => trustedSigningKey(x5c, this.roots, signedDate), {
        algorithms: ['ES256'],
      });
      return schema.parse(payload);
    } catch (cause) {
      throw new Refusal('invalid_receipt', { cause });
    }
  }
}
