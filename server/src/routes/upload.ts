import { randomUUID } from 'node:crypto';
import type { RouteUpload, SharedRoute } from '@running-routes/core/contract';
import { ascentM, bboxOf, encodePreview, pathLengthM } from '@running-routes/core/geo';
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

/** Every figure comes from the published points alone; the uploader states none. */
export function describeRoute(
  gazetteer: Pick<Dependencies['gazetteer'], 'label'>,
  { title, description, placeName, isLoop, points }: RouteUpload,
): Omit<Insertable<RoutesTable>, 'ownerId'> {
  const [start] = points;
  if (!start) throw new Refusal('too_few_points');
  const [west, south, east, north] = bboxOf(points);
  const ascent = ascentM(points);
  return {
    title,
    description: description || null,
    placeName: placeName || null,
    countryCode: gazetteer.label(start, 'en').countryCode,
    distanceM: Math.round(pathLengthM(points)),
    elevationGainM: ascent === null ? null : Math.round(ascent),
    isLoop,
    startLat: start.lat,
    startLng: start.lng,
    west,
    south,
    east,
    north,
    preview: encodePreview(points),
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
