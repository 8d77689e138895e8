import { splitAtGaps } from '@running-routes/core/geo';
import { finishRun, type ImportedRun } from '@running-routes/core/runs';
import { useWorkoutLedger, type WaitingWorkout, type WaitReason } from '../../stores/workoutLedger';
import type { Workout, WorkoutBatch, WorkoutSource } from './workoutSource';

/**
 * Some watches never hand over a route, and a refusal covers them all. So after this many misses
 * in a row, older workouts that wait for the same reason are left for another time.
 */
const MOST_MISSES = 10;
/** A route can reach the phone in parts, and Apple Health does not say when another has come. */
const WHOLE_ROUTE = { shareOfDuration: 0.9, arrivesWithinMs: 2 * 24 * 3600_000 };

export interface ImportProgress {
  done: number;
  /** Of the runs found so far. */
  total: number;
  hasMore: boolean;
}

export interface ImportOptions {
  source: WorkoutSource;
  /** The workouts whose runs are on the device. One is read again only for a new route. */
  storedIds: ReadonlySet<string>;
  addRun: (run: ImportedRun) => Promise<unknown>;
  onProgress: (progress: ImportProgress) => void;
  /** The user asked for it: try every waiting workout, and report old failures again. */
  isThorough: boolean;
  /** The user has just been asked for its route, so it is read however many others are refused. */
  askedFor?: Workout;
}

function newestFirst(workouts: Workout[]): Workout[] {
  return [...workouts].sort((a, b) => b.startedAt - a.startedAt);
}

export function waitingFor(reason: WaitReason, waiting: WaitingWorkout[]): Workout[] {
  return newestFirst(waiting.flatMap((entry) => (entry.reason === reason ? entry.workout : [])));
}

function isRecent({ startedAt }: Workout): boolean {
  return Date.now() - startedAt < WHOLE_ROUTE.arrivesWithinMs;
}

function hasPartialRoute({ facts, points }: ImportedRun): boolean {
  const coveredMs = splitAtGaps(points).reduce(
    (sum, stretch) => sum + (stretch.at(-1)?.t ?? 0) - (stretch[0]?.t ?? 0),
    0,
  );
  return coveredMs / 1000 < (facts.durationSec ?? 0) * WHOLE_ROUTE.shareOfDuration;
}

async function readRun(source: WorkoutSource, workout: Workout): Promise<ImportedRun | WaitReason> {
  try {
    const recording = await source.read(workout);
    if (recording === 'consent_needed') return recording;
    const outcome = finishRun(recording);
    if (outcome.status === 'imported') return outcome;
    return outcome.reason === 'no_route' ? 'no_route' : 'failed';
  } catch {
    return 'failed';
  }
}

/**
 * One pass over the health store. The ledger moves on only after a whole batch, so a pass that is
 * cut short lists that batch again and skips what it had stored.
 */
export class WorkoutImport {
  private readonly waiting = new Map(
    useWorkoutLedger.getState().waiting.map((entry) => [entry.workout.healthWorkoutId, entry]),
  );
  private readonly tried = new Set<string>();
  private failedCount = 0;

  constructor(private readonly options: ImportOptions) {}

  /** Resolves with the number of unreadable workouts to report. A full device ends the pass. */
  async run(): Promise<number> {
    const { source, askedFor } = this.options;
    const { cursor, waiting } = useWorkoutLedger.getState();
    for await (const batch of source.list(cursor)) await this.importBatch(batch);
    if (askedFor) await this.retry([askedFor], 'consent_needed');
    for (const workout of waitingFor('partial_route', waiting)) {
      if (!this.tried.has(workout.healthWorkoutId)) await this.updateRoute(workout);
    }
    for (const reason of ['failed', 'consent_needed', 'no_route'] as const) {
      await this.retry(waitingFor(reason, waiting), reason);
    }
    await useWorkoutLedger.save({ waiting: [...this.waiting.values()] });
    return this.failedCount;
  }

  private async importBatch(batch: WorkoutBatch): Promise<void> {
    const { workouts, areChanges, droppedIds = [], cursor, hasMore } = batch;
    const { storedIds, onProgress } = this.options;
    const isStored = ({ healthWorkoutId }: Workout): boolean => storedIds.has(healthWorkoutId);
    const unread = workouts.filter((workout) => !isStored(workout));
    const total = this.tried.size + unread.length;
    for (const workout of newestFirst(unread)) {
      onProgress({ done: this.tried.size, total, hasMore });
      await this.importOne(workout);
    }
    const changed = areChanges ? workouts.filter(isStored) : [];
    for (const workout of changed) await this.updateRoute(workout);
    for (const id of droppedIds) this.waiting.delete(id);
    await useWorkoutLedger.save({ cursor, waiting: [...this.waiting.values()] });
  }

  private async retry(workouts: Workout[], reason: WaitReason): Promise<void> {
    const { storedIds, onProgress, isThorough } = this.options;
    for (const { healthWorkoutId: id } of workouts) if (storedIds.has(id)) this.waiting.delete(id);
    const due = workouts.filter(
      ({ healthWorkoutId: id }) => this.waiting.has(id) && !this.tried.has(id),
    );
    const mostMisses = isThorough && reason !== 'consent_needed' ? Infinity : MOST_MISSES;
    let misses = 0;
    for (const [index, workout] of due.entries()) {
      if (await this.importOne(workout)) {
        misses = 0;
        onProgress({ done: index + 1, total: due.length, hasMore: false });
      } else if (++misses >= mostMisses) {
        return;
      }
    }
  }

  private async importOne(workout: Workout): Promise<boolean> {
    const { source, isThorough } = this.options;
    const id = workout.healthWorkoutId;
    this.tried.add(id);
    const run = await readRun(source, workout);
    if (typeof run !== 'string') {
      await this.store(workout, run);
      return true;
    }
    const isNews = isThorough || this.waiting.get(id)?.reason !== 'failed';
    if (run === 'failed' && isNews) this.failedCount += 1;
    this.waiting.set(id, { workout, reason: run });
    return false;
  }

  /** The stored run stands when this fails, so there is nothing to report or to ask consent for. */
  private async updateRoute(workout: Workout): Promise<void> {
    const run = await readRun(this.options.source, workout);
    if (typeof run !== 'string') await this.store(workout, run);
    else if (!isRecent(workout)) this.waiting.delete(workout.healthWorkoutId);
  }

  private async store(workout: Workout, run: ImportedRun): Promise<void> {
    await this.options.addRun(run);
    if (isRecent(workout) && hasPartialRoute(run)) {
      this.waiting.set(workout.healthWorkoutId, { workout, reason: 'partial_route' });
    } else {
      this.waiting.delete(workout.healthWorkoutId);
    }
  }
}
