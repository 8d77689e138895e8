import { z } from 'zod';
import { userSchema } from './accounts';

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  /** Apple's signed transaction, Google's purchase token, or a local test outcome. */
  receipt: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseStatusSchema = z.enum(['pending', 'paid', 'failed', 'refunded']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

export const verifiedPurchaseSchema = z.object({ status: purchaseStatusSchema, user: userSchema });
export type VerifiedPurchase = z.infer<typeof verifiedPurchaseSchema>;
