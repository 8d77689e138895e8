import { countUploads } from '../accounts/users';
import { inTransaction, type Database } from '../database';
import { Refusal } from '../http/refusal';
import { lockRoute } from './queries';

/** Erases the route, and with it its geometry, ratings and reports. */
export function deleteRoute(db: Database, ownerId: string, routeId: string): Promise<void> {
  return inTransaction(db, async (trx) => {
    const route = await lockRoute(trx, routeId);
    if (route.ownerId !== ownerId) throw new Refusal('not_your_route');
    if (route.status !== 'deleted') await countUploads(trx, ownerId, -1);
    await trx.deleteFrom('routes').where('id', '=', routeId).execute();
    // Only a route in good standing frees its run to be shared again.
    if (route.status !== 'active') return;
    await trx
      .deleteFrom('uploadedWorkouts')
      .where((eb) => eb.and({ ownerId, routeId }))
      .execute();
  });
}

/** Counts once for each user other than the author. */
export function countDownload(db: Database, userId: string, routeId: string): Promise<void> {
  return inTransaction(db, async (trx) => {
    const { ownerId, status } = await lockRoute(trx, routeId);
    if (ownerId === userId && status !== 'deleted') return;
    if (status !== 'active') throw new Refusal('route_not_found');
    const { numInsertedOrUpdatedRows: isFirst } = await trx
      .insertInto('downloads')
      .values({ routeId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!isFirst) return;
    await trx
      .updateTable('routes')
      .set((eb) => ({ downloadCount: eb('downloadCount', '+', 1) }))
      .where('id', '=', routeId)
      .execute();
  });
}
