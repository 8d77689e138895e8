import { REPORTS_THAT_HIDE, type ReportRequest } from '@running-routes/core/contract';
import { inTransaction, type Database } from '../database';
import { lockOthersRoute } from '../routes/queries';

async function hideWhenReportedEnough(trx: Database, routeId: string): Promise<void> {
  // Only reporters who still have an account count, or one person could report, delete the
  // account and return under the same address until the route is hidden.
  const { reporters } = await trx
    .selectFrom('reports')
    .select((eb) => eb.fn.count<number>('userId').as('reporters'))
    .where('routeId', '=', routeId)
    .where('isReviewed', '=', false)
    .executeTakeFirstOrThrow();
  if (reporters < REPORTS_THAT_HIDE) return;
  await trx.updateTable('routes').set({ status: 'hidden' }).where('id', '=', routeId).execute();
}

/** A user's second report of a route adds nothing, even after the first was reviewed. */
export function reportRoute(
  db: Database,
  userId: string,
  routeId: string,
  { reason, blockAuthor }: ReportRequest,
): Promise<void> {
  return inTransaction(db, async (trx) => {
    const { ownerId } = await lockOthersRoute(trx, userId, routeId);
    await trx
      .insertInto('reports')
      .values({ routeId, userId, reason })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await hideWhenReportedEnough(trx, routeId);
    if (!blockAuthor) return;
    await trx
      .insertInto('blocks')
      .values({ userId, authorId: ownerId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function clearBlocks(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('blocks').where('userId', '=', userId).execute();
}
