import type { PurchaseStatus, Receipt } from '@running-routes/core/contract';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import { inTransaction, NOW, type Database, type PurchasesTable } from '../database';
import { Refusal } from '../http/refusal';

/** What a store says about one purchase. */
export interface Statement {
  store: Receipt['store'];
  providerRef: string;
  status: PurchaseStatus;
  /** When the purchase took this status, by the store's clock. */
  statusAt: Date;
  /** The account that the app named when it began the purchase. */
  buyerId?: string;
  isSandbox?: boolean;
  amountMinor?: number;
  currency?: string;
  needsAcknowledging?: boolean;
}

type Standing = Pick<Statement, 'status' | 'statusAt'>;
type Row = Selectable<PurchasesTable>;

/** Statements arrive late, twice and out of order, and a receipt outlives its refund. */
function standingAfter(stored: Standing, { store, status, statusAt }: Statement): Standing {
  if (stored.status === 'pending' || stored.status === 'failed') return { status, statusAt };
  // Apple can reverse a refund, so its latest word counts. Google's refunds are final.
  if (store === 'apple') {
    const isLatest = status === 'paid' ? statusAt > stored.statusAt : statusAt >= stored.statusAt;
    if (isLatest) return { status, statusAt };
  } else if (status === 'refunded' || status === 'failed') {
    return { status: 'refunded', statusAt };
  }
  return { status: stored.status, statusAt: stored.statusAt };
}

/** The purchase's row, new or not, locked until the transaction ends. */
function lockPurchase(trx: Database, statement: Statement): Promise<Row> {
  const { store, providerRef, status, statusAt, isSandbox, amountMinor, currency } = statement;
  const details = { store, isSandbox, amountMinor, currency };
  return trx
    .insertInto('purchases')
    .values({ ...details, providerRef, status, statusAt })
    .onConflict((conflict) => conflict.columns(['store', 'providerRef']).doUpdateSet(details))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function existingAccount(trx: Database, id: string | undefined): Promise<string | undefined> {
  if (!id || !z.guid().safeParse(id).success) return undefined;
  return (await trx.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst())?.id;
}

/** Pro follows from the user's paid purchases, so one refund leaves a second purchase standing. */
async function updatePro(trx: Database, userId: string): Promise<void> {
  // Locked in a statement of its own, so that the next one sees a concurrent change of purchases.
  await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const firstPaid = trx
    .selectFrom('purchases')
    .select((eb) => eb.fn.min('statusAt').as('at'))
    .where('userId', '=', userId)
    .where('status', '=', 'paid');
  await trx
    .updateTable('users')
    .set({
      proPurchasedAt: firstPaid.where('store', '<>', 'local'),
      testProPurchasedAt: firstPaid.where('store', '=', 'local'),
    })
    .where('id', '=', userId)
    .execute();
}

/**
 * Stores a statement, and gives or takes Pro. A purchase belongs to the account that holds it or
 * bought it. Once that is deleted, it goes to the next `claimantId`: a user who sends its receipt.
 */
export function recordStatement(
  db: Database,
  statement: Statement,
  claimantId?: string,
): Promise<{ status: PurchaseStatus; userId: string | undefined }> {
  return inTransaction(db, async (trx) => {
    const stored = await lockPurchase(trx, statement);
    const userId = stored.userId ?? (await existingAccount(trx, statement.buyerId)) ?? claimantId;
    const standing = standingAfter(stored, statement);
    const isUnacknowledged = standing.status === 'paid' && statement.needsAcknowledging;
    const acknowledgeAt = isUnacknowledged ? (stored.acknowledgeAt ?? NOW) : null;
    await trx
      .updateTable('purchases')
      .set({ ...standing, userId, acknowledgeAt })
      .where('id', '=', stored.id)
      .execute();
    if (userId) await updatePro(trx, userId);
    return { status: standing.status, userId };
  });
}

/** What the store said is kept even when the user is refused. */
export async function claimPurchase(
  db: Database,
  statement: Statement,
  claimantId: string,
): Promise<PurchaseStatus> {
  const { status, userId } = await recordStatement(db, statement, claimantId);
  if (status === 'refunded') throw new Refusal('receipt_refunded');
  if (userId !== claimantId) throw new Refusal('receipt_in_use');
  return status;
}
