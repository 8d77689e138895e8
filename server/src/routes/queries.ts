import { summariseRatings, type FullRoute, type SharedRoute } from '@running-routes/core/contract';
import type { Selectable, Selection, SelectQueryBuilder } from 'kysely';
import type { Caller } from '../accounts/sessions';
import { runPrepared, type Database, type RoutesTable, type Tables } from '../database';
import { Refusal } from '../http/refusal';
import { unpackGeometry } from './geometry';

/** Named, because a prepared `select *` fails in every running process once a column is added. */
const COLUMNS = [
  'routes.id',
  'routes.ownerId',
  'users.displayName as ownerDisplayName',
  'routes.title',
  'routes.description',
  'routes.distanceM',
  'routes.elevationGainM',
  'routes.isLoop',
  'routes.startLat',
  'routes.startLng',
  'routes.west',
  'routes.south',
  'routes.east',
  'routes.north',
  'routes.placeName',
  'routes.countryCode',
  'routes.preview',
  'routes.starCounts',
  'routes.downloadCount',
  'routes.status',
  'routes.isSample',
  'routes.createdAt',
] as const;

type RouteRow = Selection<Tables, 'routes' | 'users', (typeof COLUMNS)[number]>;

export function selectRoutes(
  db: Database,
): SelectQueryBuilder<Tables, 'routes' | 'users', RouteRow> {
  return db.selectFrom('routes').innerJoin('users', 'users.id', 'routes.ownerId').select(COLUMNS);
}

export function toSharedRoute(row: RouteRow): SharedRoute {
  const { west, south, east, north, starCounts, createdAt, ...fields } = row;
  const { ratingAvg, ratingCount } = summariseRatings(starCounts, null);
  return {
    ...fields,
    bbox: [west, south, east, north],
    geometryKey: row.id,
    ratingAvg,
    ratingCount,
    createdAt: createdAt.toISOString(),
  };
}

export async function readFullRoute(db: Database, caller: Caller, id: string): Promise<FullRoute> {
  const [found] = await runPrepared(
    db,
    selectRoutes(db)
      .innerJoin('geometries', 'geometries.geometryKey', 'routes.id')
      .leftJoin('ratings', (join) =>
        join.onRef('ratings.routeId', '=', 'routes.id').on('ratings.userId', '=', caller.id),
      )
      .select(['geometries.points', 'ratings.stars'])
      .where('routes.id', '=', id),
  );
  const isOwn = found?.ownerId === caller.id;
  if (!found || found.status === 'deleted' || (found.status === 'hidden' && !isOwn)) {
    throw new Refusal('route_not_found');
  }
  // Checked here, so that deleting one's last upload leaves it "gone" rather than "locked".
  if (!isOwn && !caller.canDiscover) throw new Refusal('discover_locked');
  const { points, stars, ...row } = found;
  return {
    ...toSharedRoute(row),
    ...summariseRatings(row.starCounts, stars),
    points: unpackGeometry(points),
  };
}

/** Newest first. */
export async function listOwnRoutes(
  db: Database,
  ownerId: string,
  workoutHash?: string,
): Promise<SharedRoute[]> {
  let query = selectRoutes(db).where('ownerId', '=', ownerId).where('status', '!=', 'deleted');
  if (workoutHash) {
    const upload = db.selectFrom('uploadedWorkouts').select('routeId');
    query = query.where(
      'routes.id',
      '=',
      upload.where((eb) => eb.and({ ownerId, workoutHash })),
    );
  }
  const rows = await query.orderBy('routes.createdAt', 'desc').orderBy('routes.id').execute();
  return rows.map(toSharedRoute);
}

export type LockedRoute = Pick<Selectable<RoutesTable>, 'ownerId' | 'status' | 'starCounts'>;

/** Makes all who change a route, its ratings or its reports take turns until `trx` ends. */
export async function lockRoute(trx: Database, id: string): Promise<LockedRoute> {
  const [route] = await runPrepared(
    trx,
    trx
      .selectFrom('routes')
      .select(['ownerId', 'status', 'starCounts'])
      .where('id', '=', id)
      .forNoKeyUpdate(),
  );
  if (!route) throw new Refusal('route_not_found');
  return route;
}

/** `lockRoute` for rating and reporting, which are only for other runners' visible routes. */
export async function lockOthersRoute(
  trx: Database,
  userId: string,
  id: string,
): Promise<LockedRoute> {
  const route = await lockRoute(trx, id);
  if (route.ownerId === userId && route.status !== 'deleted') throw new Refusal('own_route');
  if (route.status !== 'active') throw new Refusal('route_not_found');
  return route;
}
