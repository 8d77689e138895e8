import type { FullRoute } from '@running-routes/core/contract';
import type { RoutePoint } from '@running-routes/core/geo';
import { isSameRun, type ImportedRun } from '@running-routes/core/runs';
import { queryOptions } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { shareWithOtherTabs } from '../device/otherTabs';
import {
  DamagedRunError,
  downloadedRun,
  mergedRun,
  recordedRun,
  runStorage,
  type RecordedRun,
  type Run,
  type RunLibrary,
  type StoredRun,
} from '../device/runStorage';
import { markFavourite } from '../stores/favourites';
import { cancelForEveryAccount } from '../stores/uploadQueue';
import { queryClient } from './queryClient';

export const runKeys = {
  library: ['runs', 'library'] as const,
  points: (runId: string) => ['runs', 'points', runId] as const,
};

/** Read once. Every change below goes to the device first, and then into this query. */
export const libraryQuery = queryOptions({
  queryKey: runKeys.library,
  queryFn: () => runStorage.readLibrary(),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, so that the watch and a file can't both add the same run. */
function inTurn<Result>(change: (runs: Run[]) => Promise<Result>): Promise<Result> {
  const result = lastChange.then(async () =>
    change((await queryClient.ensureQueryData(libraryQuery)).runs),
  );
  lastChange = Promise.allSettled([result]);
  return result;
}

interface Change {
  id: string;
  /** Left out for a deletion. */
  run?: Run;
  hasNewPoints?: boolean;
}

function applyChange({ id, run, hasNewPoints }: Change): void {
  const replaced = ({ runs, damagedIds }: RunLibrary): RunLibrary => ({
    runs: runs.filter((other) => other.id !== id).concat(run ?? []),
    damagedIds: damagedIds.filter((damagedId) => damagedId !== id),
  });
  queryClient.setQueryData(libraryQuery.queryKey, (library) => library && replaced(library));
  if (hasNewPoints) void queryClient.invalidateQueries({ queryKey: runKeys.points(id) });
}

// In turn, so that a library that is still being read gets the change too.
const tellOtherTabs = shareWithOtherTabs<Change>(
  'runs',
  (change) => void Promise.allSettled([inTurn(async () => applyChange(change))]),
);

function announce(change: Change): void {
  applyChange(change);
  tellOtherTabs(change);
}

async function store(stored: StoredRun, points?: readonly RoutePoint[]): Promise<Run> {
  const run = await runStorage.write(stored, points);
  announce({ id: run.id, run, hasNewPoints: !!points });
  return run;
}

async function hasDamagedPoints(run: Run): Promise<boolean> {
  try {
    await runStorage.readPoints(run.id);
    return false;
  } catch (error) {
    if (error instanceof DamagedRunError) return true;
    throw error;
  }
}

async function absorb(stored: RecordedRun, { facts, points }: ImportedRun): Promise<void> {
  const bringsTimes = stored.durationSec === null && facts.durationSec !== null;
  const isNewRoute =
    facts.healthWorkoutId !== null &&
    stored.workoutHash === facts.workoutHash &&
    (stored.pointCount !== facts.pointCount || stored.preview !== facts.preview);
  if (bringsTimes || isNewRoute || (await hasDamagedPoints(stored))) {
    await store(mergedRun(stored, facts, 'arriving'), points);
    return;
  }
  const merged = mergedRun(stored, facts, 'stored');
  if (!shallow<StoredRun>(merged, stored)) await store(merged);
}

/** A second copy of a stored run adds no entry, but fills in or mends the first. */
export function addRun(imported: ImportedRun): Promise<'added' | 'already_there'> {
  return inTurn(async (runs) => {
    const stored = runs.find(
      (run): run is RecordedRun => run.source === 'recorded' && isSameRun(run, imported.facts),
    );
    if (stored) await absorb(stored, imported);
    else await store(recordedRun(imported.facts), imported.points);
    return stored ? 'already_there' : 'added';
  });
}

export function downloadOf(runs: readonly Run[], routeId: string): Run | undefined {
  return runs.find((run) => run.source === 'downloaded' && run.sharedRouteId === routeId);
}

/** Gives the earlier entry the second time. */
export function addDownload(route: FullRoute): Promise<Run> {
  return inTurn(
    async (runs) => downloadOf(runs, route.id) ?? store(downloadedRun(route), route.points),
  );
}

export function markHidden(runId: string, hidden: boolean): Promise<void> {
  return inTurn(async (runs) => {
    const run = runs.find(({ id }) => id === runId);
    if (run) await store({ ...run, hidden });
  });
}

export function deleteRun(runId: string): Promise<void> {
  return inTurn(async (runs) => {
    const run = runs.find(({ id }) => id === runId);
    await runStorage.remove(runId);
    announce({ id: runId });
    if (run?.source === 'recorded') await cancelForEveryAccount(run.workoutHash);
    // A star without its run is harmless, so a full device need not fail the deletion.
    await Promise.allSettled([markFavourite(runId, false)]);
  });
}
