import type { RoutePoint } from '../geo';
import { skipped, type ImportOutcome } from '../runs';
import { workoutElements } from './healthElements';
import { healthWorkoutReader, type HealthWorkout, type RunningLeg } from './healthWorkout';
import { readWorkouts } from './readWorkouts';
import { checkLimit, outcomeOfError } from './refusal';
import { paced, type ByteStream } from './streams';
import { finishWorkout, type Workout } from './workout';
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

function cutOut({ points, pauses, utcOffsetMin }: Workout, leg: RunningLeg): Workout {
  const { endedAt, ...totals } = leg;
  const during = points.filter(({ t = NaN }) => t >= leg.startedAt && t <= endedAt);
  return { ...totals, sport: 'running', points: during, pauses, utcOffsetMin };
}

async function finish(
  workout: HealthWorkout,
  files: readonly RouteFile[],
): Promise<ImportOutcome[]> {
  const { sport, routePaths, runningLegs } = workout;
  if (sport && sport !== 'running' && runningLegs.length === 0) return [finishWorkout(workout)];
  if (routePaths.size > 0 && files.length === 0) return [skipped({ kind: 'route_file_missing' })];
  const whole = routePaths.size > 0 ? { ...workout, points: await readRoutes(files) } : workout;
  const runs = runningLegs.length > 0 ? runningLegs.map((leg) => cutOut(whole, leg)) : [whole];
  return runs.map(finishWorkout);
}

/** An outcome for each workout that is a run or has a route; yoga and the like are passed over. */
export async function* readHealthExport(
  stream: ByteStream,
  claimRouteFile: (path: string) => RouteFile | undefined,
): AsyncGenerator<HealthOutcome> {
  for await (const element of paced(workoutElements(paced(stream)))) {
    let files: RouteFile[] = [];
    let outcomes: ImportOutcome[];
    try {
      const workout = await readXml(element, healthWorkoutReader);
      const hasRoute = workout.routePaths.size > 0 || workout.points.length > 0;
      if (!hasRoute && workout.sport !== 'running') continue;
      files = [...workout.routePaths].flatMap((path) => claimRouteFile(path) ?? []);
      outcomes = await finish(workout, files);
    } catch (error) {
      outcomes = [outcomeOfError(error)];
    }
    for (const outcome of outcomes) yield { ...outcome, file: files[0]?.name };
  }
}
