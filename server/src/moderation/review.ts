import type { Reports, RouteStatus } from '@running-routes/core/contract';
import { countUploads } from '../accounts/users';
import { inTransaction, type Database } from '../database';
import { lockRoute, selectRoutes, toSharedRoute } from '../routes/queries';

const MOST_LISTED = 1000;

/** Oldest first, so that reviewing them brings up any that did not fit. */
export async function listOpenReports(db: Database): Promise<Reports['reports']> {
  const rows = await selectRoutes(db)
    .innerJoin('reports', 'reports.routeId', 'routes.id')
    .select(['reports.id as reportId', 'userId', 'reason', 'reports.createdAt as reportedAt'])
    .where('isReviewed', '=', false)
    .orderBy('reports.createdAt')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(({ reportId, userId, reason, reportedAt, ...route }) => ({
    id: reportId,
    routeId: route.id,
    userId,
    reason,
    createdAt: reportedAt.toISOString(),
    route: toSharedRoute(route),
  }));
}

/** Any decision closes the route's open reports, so that they cannot hide it again. */
export function reviewRoute(db: Database, routeId: string, status: RouteStatus): Promise<void> {
  return inTransaction(db, async (trx) => {
    const route = await lockRoute(trx, routeId);
    const change = Number(route.status === 'deleted') - Number(status === 'deleted');
    await countUploads(trx, route.ownerId, change);
    await trx.updateTable('routes').set({ status }).where('id', '=', routeId).execute();
    await trx
      .updateTable('reports')
      .set({ isReviewed: true })
      .where('routeId', '=', routeId)
      .execute();
  });
}
