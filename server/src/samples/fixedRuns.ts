import { FIXED_RUN_IDS } from '@running-routes/core/samples';
import { sha256 } from '../accounts/secrets';
import type { Database } from '../database';
import { Refusal } from '../http/refusal';

const HASHES = new Set(FIXED_RUN_IDS.map((id) => sha256(id).toString('hex')));

/** Whether an upload is one of the made-up runs that the app shows in local mode. */
export function isFixedRun(workoutHash: string): boolean {
  return HASHES.has(workoutHash);
}

export async function refuseWhereBarred(trx: Database): Promise<void> {
  const { samples } = await trx
    .selectFrom('installation')
    .select('samples')
    .forShare()
    .executeTakeFirstOrThrow();
  if (samples !== 'barred') return;
  throw new Refusal('invalid_input', {
    field: 'workoutHash',
    message: 'A sample run cannot be shared on this server',
  });
}
