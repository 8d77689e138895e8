import type { RoutePoint } from '../geo';
import { skipped, type ImportOutcome } from '../runs';
import { workoutElements } from './healthElements';
import { healthWorkoutReader, type HealthWorkout } from './healthWorkout';
import { readWorkouts } from './readWorkouts';
import { checkLimit, outcomeOfError } from './refusal';
import { paced, type ByteStream } from './streams';
import { finishWorkout } from './workout';
import { readXml } from './xml';

/** A route file that came with the export. */
export interface RouteFile {
  name: string;
  unpack(): Promise<Uint8Array>;
}

/** `file` is left out for a workout that has no route file. */
export type HealthOutcome = ImportOutcome & { file?: string };

/** An interval run has a route for each interval, in any order, and sometimes one of them twice. */
async function readRoutes(files: readonly RouteFile[]): Promise<RoutePoint[]> {
  const routes: RoutePoint[][] = [];
  let pointCount = 0;
  for (const file of files) {
    for (const { points } of await readWorkouts(await file.unpack())) {
      checkLimit('points', (pointCount += points.length));
      routes.push(points);
    }
  }
  let coveredUntil = -Infinity;
  return routes
    .sort((a, b) => (a[0]?.t ?? 0) - (b[0]?.t ?? 0))
    .flatMap((route) => {
      const fresh = route.filter(({ t }) => t === undefined || t > coveredUntil);
      coveredUntil = fresh.at(-1)?.t ?? coveredUntil;
      return fresh;
    });
}

async function finish(workout: HealthWorkout, files: readonly RouteFile[]): Promise<ImportOutcome> {
  const mayBeRun = !workout.sport || workout.sport === 'running';
  if (!mayBeRun || workout.routePaths.size === 0) return finishWorkout(workout);
  if (files.length === 0) return skipped({ kind: 'route_file_missing' });
  return finishWorkout({ ...workout, points: await readRoutes(files) });
}

/** An outcome for each workout that is a run or has a route; yoga and the like are passed over. */
export async function* readHealthExport(
  stream: ByteStream,
  claimRouteFile: (path: string) => RouteFile | undefined,
): AsyncGenerator<HealthOutcome> {
  for await (const element of paced(workoutElements(paced(stream)))) {
    let files: RouteFile[] = [];
    let outcome: ImportOutcome;
    try {
      const workout = await readXml(element, healthWorkoutReader);
      const hasRoute = workout.routePaths.size > 0 || workout.points.length > 0;
      if (!hasRoute && workout.sport !== 'running') continue;
      files = [...workout.routePaths].flatMap((path) => claimRouteFile(path) ?? []);
      outcome = await finish(workout, files);
    } catch (error) {
      outcome = outcomeOfError(error);
    }
    yield { ...outcome, file: files[0]?.name };
  }
}
