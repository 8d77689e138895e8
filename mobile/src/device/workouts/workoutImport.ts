import { finishRun, type ImportedRun } from '@running-routes/core/runs';
import { useWorkoutLedger, type WaitingWorkout, type WaitReason } from '../../stores/workoutLedger';
import type { Workout, WorkoutBatch, WorkoutSource } from './workoutSource';

/**
 * Some watches never hand over a route, and a refusal covers them all. So after this many misses
 * in a row, older workouts that wait for the same reason are left for another time.
 */
const MOST_MISSES = 10;

export interface ImportProgress {
  done: number;
  /** Of the runs found so far. */
  total: number;
  hasMore: boolean;
}

export interface ImportOptions {
  source: WorkoutSource;
  /** The workouts whose runs are on the device. They are never read again. */
  storedIds: ReadonlySet<string>;
  addRun: (run: ImportedRun) => Promise<unknown>;
  onProgress: (progress: ImportProgress) => void;
  /** The user asked for it: try every waiting workout, and report old failures again. */
  isThorough: boolean;
}

function newestFirst(workouts: Workout[]): Workout[] {
  return [...workouts].sort((a, b) => b.startedAt - a.startedAt);
}

export function waitingFor(reason: WaitReason, waiting: WaitingWorkout[]): Workout[] {
  return newestFirst(waiting.flatMap((entry) => (entry.reason === reason ? entry.workout : [])));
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
    const { cursor, waiting } = useWorkoutLedger.getState();
    for await (const batch of this.options.source.list(cursor)) await this.importBatch(batch);
    for (const reason of ['failed', 'consent_needed', 'no_route'] as const) {
      await this.retry(waitingFor(reason, waiting), reason);
    }
    await useWorkoutLedger.save({ waiting: [...this.waiting.values()] });
    return this.failedCount;
  }

  private async importBatch({
    workouts,
    deletedIds,
    cursor,
    hasMore,
  }: WorkoutBatch): Promise<void> {
    const { storedIds, onProgress } = this.options;
    const unread = workouts.filter(({ healthWorkoutId }) => !storedIds.has(healthWorkoutId));
    const total = this.tried.size + unread.length;
    for (const workout of newestFirst(unread)) {
      onProgress({ done: this.tried.size, total, hasMore });
      await this.importOne(workout);
    }
    for (const id of deletedIds ?? []) this.waiting.delete(id);
    await useWorkoutLedger.save({ cursor, waiting: [...this.waiting.values()] });
  }

  private async retry(workouts: Workout[], reason: WaitReason): Promise<void> {
    const { storedIds, onProgress, isThorough } = this.options;
    for (const id of storedIds) this.waiting.delete(id);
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
    const { source, addRun, isThorough } = this.options;
    const id = workout.healthWorkoutId;
    this.tried.add(id);
    const run = await readRun(source, workout);
    if (typeof run !== 'string') {
      await addRun(run);
      this.waiting.delete(id);
      return true;
    }
    const isNews = isThorough || this.waiting.get(id)?.reason !== 'failed';
    if (run === 'failed' && isNews) this.failedCount += 1;
    this.waiting.set(id, { workout, reason: run });
    return false;
  }
}
