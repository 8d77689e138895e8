import { routeUploadSchema } from '@running-routes/core/contract';
import { sampleLine } from '@running-routes/core/samples';
import { deleteAccount } from '../accounts/deletion';
import { sha256 } from '../accounts/secrets';
import { fromNow, inTransaction, type Database, type Tables } from '../database';
import type { Dependencies } from '../dependencies';
import { rateRoute } from '../ratings/ratings';
import { deleteRoute } from '../routes/changes';
import { uploadRoute } from '../routes/upload';
import { SAMPLE_RUNNERS, SAMPLES } from './catalogue';

type SampleState = Tables['installation']['samples'];

async function addRunners(trx: Database): Promise<string[]> {
  const runners = await trx
    .insertInto('users')
    .values(
      // Not an e-mail address, so nobody can sign in as one of them.
      SAMPLE_RUNNERS.map((name) => ({
        email: `sample ${name}`,
        displayName: name,
        isSample: true,
      })),
    )
    .returning('id')
    .execute();
  return runners.map(({ id }) => id);
}

async function addSamples(trx: Database, gazetteer: Dependencies['gazetteer']): Promise<void> {
  const runners = await addRunners(trx);
  const runner = (index: number): string => runners[index % runners.length] ?? '';
  for (const [seed, sample] of SAMPLES.entries()) {
    const start = { lat: sample.start[0], lng: sample.start[1] };
    const upload = routeUploadSchema.parse({
      ...sample,
      placeName: gazetteer.label(start, sample.lang).placeName,
      workoutHash: sha256(sample.title).toString('hex'),
      points: sampleLine({ ...sample, seed, start, lengthM: sample.km * 1000 }),
    });
    const { id: routeId } = await uploadRoute({ db: trx, gazetteer }, runner(seed), upload);
    const createdAt = fromNow(`-${2 + ((seed * 37) % 180)} days`);
    await trx
      .updateTable('routes')
      .set({ isSample: true, createdAt })
      .where('id', '=', routeId)
      .execute();
    for (const [index, stars] of [...sample.stars].entries()) {
      await rateRoute(trx, { routeId, userId: runner(seed + index + 1) }, Number(stars));
    }
  }
}

async function removeRunners(trx: Database): Promise<void> {
  const runners = await trx.selectFrom('users').select('id').where('isSample', '=', true).execute();
  for (const { id } of runners) await deleteAccount(trx, id);
}

/** What real users uploaded from the app's fixed runs. */
async function removeFixedRuns(trx: Database): Promise<void> {
  const routes = trx.selectFrom('routes').select(['id', 'ownerId']).where('isSample', '=', true);
  for (const { id, ownerId } of await routes.execute()) await deleteRoute(trx, ownerId, id);
}

/** Processes take turns here, and nothing changes the state once it is `barred`. */
function changeState(
  db: Database,
  wanted: SampleState,
  change: (trx: Database) => Promise<void>,
): Promise<void> {
  return inTransaction(db, async (trx) => {
    const { samples } = await trx
      .selectFrom('installation')
      .select('samples')
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (samples === wanted || samples === 'barred') return;
    await change(trx);
    await trx.updateTable('installation').set({ samples: wanted }).execute();
  });
}

/** For production: erases every sample, and keeps local mode from adding any to this database. */
export function barSamples(db: Database): Promise<void> {
  return changeState(db, 'barred', async (trx) => {
    await removeRunners(trx);
    await removeFixedRuns(trx);
  });
}

/** Makes the database hold the samples that the mode and settings call for. */
export function settleSamples({ db, gazetteer, settings }: Dependencies): Promise<void> {
  if (settings.mode === 'production') return barSamples(db);
  if (!settings.SAMPLE_ROUTES) return changeState(db, 'absent', removeRunners);
  return changeState(db, 'present', (trx) => addSamples(trx, gazetteer));
}
