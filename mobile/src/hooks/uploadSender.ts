import type { RouteUpload } from '@running-routes/core/contract';
import { publishLine } from '@running-routes/core/sharing';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { api, failedWith, RequestError } from '../api';
import { runStorage, type RecordedRun, type Run } from '../device/runStorage';
import { failureCode } from '../i18n';
import { loadSecretShift } from '../stores/secretShift';
import { currentUserId } from '../stores/session';
import {
  cancelUpload,
  changeUpload,
  dueAtOf,
  markUploaded,
  uploadOf,
  uploadsOf,
  type PendingUpload,
  type Schedule,
  type UploadKey,
  type UploadRequest,
  type Withdrawal,
} from '../stores/uploadQueue';
import { noteOwnRoutesChanged } from './ownRoutes';
import { queryClient } from './queryClient';
import { libraryQuery } from './runLibrary';

const MINUTE_MS = 60_000;
const LONGEST_WAIT_MS = 30 * MINUTE_MS;
const RETRY_AFTER_MS = [MINUTE_MS, 5 * MINUTE_MS, LONGEST_WAIT_MS];
/** A try that timed out here can still reach the server's database this much later. */
const LATE_ARRIVAL_MS = MINUTE_MS;

/** As `dueBy`: whatever is waiting, due or not. */
export const AT_ONCE = Infinity;

/** Whether a run is being sent right now, by workout hash. */
export const useSending = create<Record<string, boolean>>(() => ({}));

/** The server remembers this run, but not as a route that its author can see. */
class RemovedRouteError extends Error {
  readonly code = 'route_was_removed';
}

/** The API, but only while the upload's own account is signed in. Call it anew after each await. */
function routesFor({ userId }: UploadKey): typeof api.routes {
  if (currentUserId() !== userId) throw new RequestError('signed_out');
  return api.routes;
}

function runWithHash(runs: readonly Run[], workoutHash: string): RecordedRun | undefined {
  return runs.find(
    (run): run is RecordedRun => run.source === 'recorded' && run.workoutHash === workoutHash,
  );
}

/** Undefined when the run has been deleted. */
async function bodyOf(
  { workoutHash }: UploadKey,
  { details, isTrimmed }: UploadRequest,
): Promise<RouteUpload | undefined> {
  const run = runWithHash((await queryClient.ensureQueryData(libraryQuery)).runs, workoutHash);
  if (!run) return undefined;
  const shift = isTrimmed ? await loadSecretShift() : null;
  const { points, refusal } = publishLine(await runStorage.readPoints(run.id), shift);
  if (refusal) throw new RequestError(refusal);
  return { ...details, workoutHash, points };
}

/** A duplicate is an earlier try whose answer was lost, or an upload from another device. */
async function routeIdFor(key: UploadKey, body: RouteUpload): Promise<string> {
  try {
    return (await routesFor(key).upload(body)).id;
  } catch (error) {
    if (!failedWith(error, 'duplicate_route')) throw error;
    const [earlier] = await routesFor(key).mine(key.workoutHash);
    if (!earlier) throw new RemovedRouteError();
    return earlier.id;
  }
}

/** Being offline or signed out is no fault of the upload's, so it uses up no try. */
function mustOnlyWait(error: unknown): boolean {
  return (
    failedWith(error, 'signed_out') ||
    (failedWith(error, 'unreachable') && !onlineManager.isOnline())
  );
}

function postponed({ failedTries }: Schedule): Schedule {
  const waitMs = RETRY_AFTER_MS[failedTries] ?? LONGEST_WAIT_MS;
  return { dueAt: Date.now() + waitMs, failedTries: failedTries + 1 };
}

function afterFailure(pending: PendingUpload, error: unknown, isExtraTry: boolean): PendingUpload {
  if (mustOnlyWait(error)) return pending;
  if (error instanceof RequestError && error.isTemporary) {
    if (isExtraTry) return pending;
    if (pending.failedTries < RETRY_AFTER_MS.length) return { ...pending, ...postponed(pending) };
  }
  return { ...pending, failure: failureCode(error) };
}

async function send(key: UploadKey, pending: PendingUpload, isExtraTry: boolean): Promise<void> {
  // The user can cancel during any await. The withdrawal then clears up after this try.
  const stillWanted = (): PendingUpload | undefined => {
    const current = uploadOf(key).pending;
    return current?.request === pending.request ? current : undefined;
  };
  try {
    const body = await bodyOf(key, pending.request);
    if (!stillWanted()) return;
    if (!body) return await cancelUpload(key);
    await changeUpload(key, { pending: { ...pending, triedAt: Date.now() } });
    if (!stillWanted()) return;
    const routeId = await routeIdFor(key, body);
    if (!stillWanted()) return;
    await markUploaded(key, routeId);
    noteOwnRoutesChanged(key.userId, 1);
  } catch (error) {
    const current = stillWanted();
    if (current) await changeUpload(key, { pending: afterFailure(current, error, isExtraTry) });
  }
}

/** Returns what is left to do. A withdrawal never gives up: the route would stay public. */
async function withdraw(key: UploadKey, withdrawal: Withdrawal): Promise<Withdrawal | undefined> {
  try {
    const [route] = await routesFor(key).mine(key.workoutHash);
    if (!route) {
      const dueAt = withdrawal.triedAt + LATE_ARRIVAL_MS;
      const mustWait = withdrawal.wasUntrimmed || !uploadOf(key).pending;
      return dueAt > Date.now() && mustWait ? { ...withdrawal, dueAt } : undefined;
    }
    // Under another title it is not the cancelled try, but an upload from another device.
    if (route.title !== withdrawal.title) return undefined;
    await routesFor(key).delete(route.id);
    noteOwnRoutesChanged(key.userId, 0);
    return undefined;
  } catch (error) {
    return mustOnlyWait(error) ? withdrawal : { ...withdrawal, ...postponed(withdrawal) };
  }
}

async function doWhatIsDue(key: UploadKey, dueBy: number): Promise<void> {
  const dueAt = dueAtOf(uploadOf(key));
  if (dueAt === undefined || dueAt > dueBy || !onlineManager.isOnline()) return;
  const { withdrawal } = uploadOf(key);
  if (withdrawal) {
    const left = await withdraw(key, withdrawal);
    if (uploadOf(key).withdrawal) await changeUpload(key, { withdrawal: left });
    if (left) return;
  }
  const { pending } = uploadOf(key);
  if (!pending || pending.failure) return;
  useSending.setState({ [key.workoutHash]: true });
  try {
    await send(key, pending, dueBy === AT_ONCE && pending.dueAt > Date.now());
  } finally {
    useSending.setState({ [key.workoutHash]: false });
  }
  // Cancelled meanwhile, by the user or because its run has gone.
  if (uploadOf(key).withdrawal) await doWhatIsDue(key, Date.now());
}

const lastTurns = new Map<string, Promise<unknown>>();

/** Work on one run takes turns, so that no two tries of it are ever under way. */
export function workOnUpload(key: UploadKey, dueBy: number): Promise<void> {
  const earlier = lastTurns.get(key.workoutHash) ?? Promise.resolve();
  const turn = earlier.then(() => doWhatIsDue(key, dueBy));
  lastTurns.set(key.workoutHash, Promise.allSettled([turn]));
  return turn;
}

/** One run after another, which is kinder to a poor connection. */
export async function workThroughQueue(userId: string, dueBy: number): Promise<void> {
  for (const [workoutHash, upload] of Object.entries(uploadsOf(userId))) {
    if (dueAtOf(upload) !== undefined) await workOnUpload({ userId, workoutHash }, dueBy);
  }
}
