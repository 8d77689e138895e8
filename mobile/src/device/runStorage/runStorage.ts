import type { RoutePoint } from '@running-routes/core/geo';
import { packPoints, unpackPoints } from '@running-routes/core/runs';
import { StorageError } from '../storageError';
import { dated, storedRunSchema, type Run, type StoredRun } from './run';
import type { RunDatabase, RunRow } from './runDatabase';

/** Every run on this device, without its points. */
export interface RunLibrary {
  runs: Run[];
  /** Entries that can no longer be read. */
  damagedIds: string[];
}

export class DamagedRunError extends Error {
  readonly code = 'run_damaged';
}

class UnreadableRunsError extends Error {
  readonly code = 'runs_unreadable';
}

function decoded({ id, json }: RunRow): Run | undefined {
  try {
    const run = storedRunSchema.parse(JSON.parse(json));
    return run.id === id ? dated(run) : undefined;
  } catch {
    return undefined;
  }
}

/** Runs in and out of the platform's database, with every failure as an error that the app can word. */
export class RunStorage {
  private database?: Promise<RunDatabase>;

  constructor(private readonly open: () => Promise<RunDatabase>) {}

  /** One damaged entry does not keep the others from opening. */
  async readLibrary(): Promise<RunLibrary> {
    const library: RunLibrary = { runs: [], damagedIds: [] };
    for (const row of await this.use((db) => db.readRows(), UnreadableRunsError)) {
      const run = decoded(row);
      if (run) library.runs.push(run);
      else library.damagedIds.push(row.id);
    }
    return library;
  }

  async readPoints(id: string): Promise<RoutePoint[]> {
    const packed = await this.use((db) => db.readPoints(id), UnreadableRunsError);
    try {
      return unpackPoints(packed ?? new Uint8Array());
    } catch (cause) {
      throw new DamagedRunError('The stored points are damaged', { cause });
    }
  }

  /** Without `points`, the stored ones stay. */
  async write(run: StoredRun, points?: readonly RoutePoint[]): Promise<Run> {
    const stored = storedRunSchema.parse(run);
    const row = { id: stored.id, json: JSON.stringify(stored) };
    const packed = points && packPoints(points);
    await this.use((db) => db.write(row, packed), StorageError);
    return dated(stored);
  }

  remove(id: string): Promise<void> {
    return this.use((db) => db.remove(id), StorageError);
  }

  private async use<Result>(
    work: (database: RunDatabase) => Promise<Result>,
    Failure: new (message: string, options: ErrorOptions) => Error,
  ): Promise<Result> {
    try {
      return await work(await (this.database ??= this.open()));
    } catch (cause) {
      // Browsers drop connections, so the next try opens a new one.
      this.database = undefined;
      throw new Failure('The database of runs failed', { cause });
    }
  }
}
