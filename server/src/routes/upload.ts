import { randomUUID } from 'node:crypto';
import type { RouteUpload, SharedRoute } from '@running-routes/core/contract';
import { startOf } from '@running-routes/core/filters';
import { measureRoute } from '@running-routes/core/sharing';
import type { Insertable } from 'kysely';
import { spend } from '../accounts/quotas';
import { countUploads } from '../accounts/users';
import { inTransaction, runPrepared, type Database, type RoutesTable } from '../database';
import type { Dependencies } from '../dependencies';
import { searchColumns } from '../discover/searchColumns';
import { Refusal } from '../http/refusal';
import { isFixedRun, refuseWhereBarred } from '../samples/fixedRuns';
import { packGeometry } from './geometry';
import { selectRoutes, toSharedRoute } from './queries';

export function describeRoute(
  gazetteer: Pick<Dependencies['gazetteer'], 'label'>,
  { title, description, placeName, isLoop, points }: RouteUpload,
): Omit<Insertable<RoutesTable>, 'ownerId'> {
  const { bbox, ...figures } = measureRoute(points);
  const [west, south, east, north] = bbox;
  return {
    title,
    description: description || null,
    placeName: placeName || null,
    countryCode: gazetteer.label(startOf(figures), 'en').countryCode,
    isLoop,
    ...figures,
    west,
    south,
    east,
    north,
    ...searchColumns({ title, placeName: placeName ?? null }, points),
  };
}

/** Of two uploads of one run, the second waits here for the first and is then refused. */
async function claimWorkout(
  trx: Database,
  claim: { ownerId: string; workoutHash: string; routeId: string },
): Promise<void> {
  const { workoutHash } = claim;
  const [holder] = await runPrepared(
    trx,
    trx
      .insertInto('uploadedWorkouts')
      .values(claim)
      .onConflict((same) => same.columns(['ownerId', 'workoutHash']).doUpdateSet({ workoutHash }))
      .returning('routeId'),
  );
  if (holder?.routeId !== claim.routeId) throw new Refusal('duplicate_route', holder);
}

export function uploadRoute(
  { db, gazetteer }: Pick<Dependencies, 'db' | 'gazetteer'>,
  ownerId: string,
  upload: RouteUpload,
): Promise<SharedRoute> {
  const id = randomUUID();
  const isSample = isFixedRun(upload.workoutHash);
  const route = { ...describeRoute(gazetteer, upload), id, ownerId, isSample };
  const geometry = { geometryKey: id, points: packGeometry(upload.points) };
  return inTransaction(db, async (trx) => {
    if (isSample) await refuseWhereBarred(trx);
    await countUploads(trx, ownerId, 1);
    await claimWorkout(trx, { ownerId, workoutHash: upload.workoutHash, routeId: id });
    await spend(trx, 'uploadsByUser', ownerId);
    await runPrepared(trx, trx.insertInto('routes').values(route));
    await runPrepared(trx, trx.insertInto('geometries').values(geometry));
    return toSharedRoute(
      await selectRoutes(trx).where('routes.id', '=', id).executeTakeFirstOrThrow(),
    );
  });
}
