import { gzipSync, strToU8, zipSync, type Zippable } from 'fflate';
import { describe, expect, test } from 'vitest';
import { fileOf } from '.';
import { shifted, START_TIME, straightRun } from '../runs/testing';
import { viewOf } from './streams';
import {
  fitFile,
  gpxOf,
  healthEvent,
  healthExport,
  healthLeg,
  healthRoute,
  healthWorkout,
  heartbeat,
  inlineRoute,
  onlyRunIn,
  outcomesOf,
  tcxActivity,
  tcxFile,
  tcxLap,
  verdictsOf,
} from './testing';

const POINTS = straightRun(600);
const GPX = gpxOf(POINTS);

function zipOf(files: Record<string, string | Uint8Array>, level: 0 | 1 = 1): Uint8Array {
  const entries = Object.entries(files).map(([name, file]) => [
    name,
    typeof file === 'string' ? strToU8(file) : file,
  ]);
  return zipSync(Object.fromEntries(entries) as Zippable, { level });
}

/** Where the directory describes the first entry. */
const directoryOf = (zip: Uint8Array) => viewOf(zip).getUint32(zip.length - 6, true);

async function summaryOf(zip: Uint8Array): Promise<string[]> {
  const outcomes = await outcomesOf(zip);
  return outcomes.map((o) => `${o.file} ${o.status === 'skipped' ? o.cause.kind : o.status}`);
}

describe('a zip', () => {
  test.each([0, 1] as const)(
    'at level %d gives each recording, past bad ones and clutter',
    async (level) => {
      const files = {
        'runs/': '',
        'runs/cut.gpx': GPX.slice(0, 900),
        'runs/Läufe.GPX': GPX,
        '__MACOSX/runs/._Läufe.GPX': 'resource fork',
        'photo.jpg': 'not a recording',
        'settings.xml': '<settings/>',
        'ride.tcx': tcxFile(tcxActivity('Biking', tcxLap(POINTS))),
        '1.Fit.gz': gzipSync(fitFile([{ sport: 'running', points: POINTS }])),
        'empty.fit': '',
        'part.zip': zipOf({ 'a.gpx': GPX }),
      };
      expect(await summaryOf(zipOf(files, level))).toEqual([
        'in/runs/cut.gpx damaged',
        'in/runs/Läufe.GPX imported',
        'in/ride.tcx other_sport',
        'in/1.Fit.gz imported',
        'in/empty.fit damaged',
        'in/part.zip/a.gpx imported',
      ]);
    },
  );

  test('says so when there is no recording in it', async () => {
    expect(await verdictsOf(zipOf({}))).toEqual(['nothing_inside']);
    expect(await verdictsOf(zipOf({ 'notes.txt': 'hello' }))).toEqual(['nothing_inside']);
  });

  test.each([
    ['a password', 8, 1, 'unsupported_archive'],
    ['another compression', 10, 12, 'unsupported_archive'],
    ['a wrong checksum', 16, 7, 'damaged'],
    ['more bytes than it states', 24, 100, 'damaged'],
    ['over 100 MB', 24, 101 * 2 ** 20, 'over_limit'],
  ])('skips an entry with %s and reads on', async (_, field, value, verdict) => {
    const zip = zipOf({ 'a.gpx': GPX, 'b.gpx': GPX });
    viewOf(zip).setUint32(directoryOf(zip) + field, value, true);
    expect(await verdictsOf(zip)).toEqual([verdict, 'imported']);
  });

  test('is read through its Zip64 records', async () => {
    const small = Buffer.from(zipOf({ 'a.gpx': GPX }));
    const at = directoryOf(small);
    const uint64s = (...values: number[]) =>
      Buffer.from(BigUint64Array.from(values, BigInt).buffer);
    const entry = Buffer.concat([
      small.subarray(at, -22),
      Buffer.from('01001800', 'hex'),
      uint64s(small.readUInt32LE(at + 24), small.readUInt32LE(at + 20), 0),
    ]);
    entry.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(28, 30);
    const zip = Buffer.concat([
      small.subarray(0, at),
      entry,
      Buffer.concat([Buffer.from('504b0606', 'hex')], 24),
      uint64s(1, 1, entry.length, at),
      Buffer.from('504b060700000000', 'hex'),
      uint64s(at + entry.length),
      Buffer.from('01000000', 'hex'),
      small.subarray(-22).fill(0xff, 8, 20),
    ]);
    expect(await verdictsOf(zip)).toEqual(['imported']);
  });
});

describe("Apple Health's export", () => {
  const exportZip = (xml: string, routes: Record<string, string>, name = 'export.xml') =>
    zipOf({
      ...Object.fromEntries(
        Object.entries(routes).map(([file, gpx]) => [`x/workout-routes/${file}`, gpx]),
      ),
      'x/export_cda.xml': '<ClinicalDocument/>',
      [`x/${name}`]: xml,
    });
  const runWith = (inside: string, totals = '') =>
    healthExport(healthWorkout('Running', START_TIME, inside, totals));

  test('takes each sport from export.xml, whatever the file is called', async () => {
    const xml = healthExport(
      heartbeat(START_TIME, 60),
      healthWorkout('Yoga', START_TIME),
      healthWorkout('Walking', START_TIME, healthRoute('walk.gpx')),
      healthWorkout('Running', START_TIME),
      healthWorkout('Running', START_TIME, healthRoute('cut.gpx')),
      healthWorkout('Running', START_TIME, '<Broken>'),
      healthWorkout('Running', START_TIME, healthRoute('gone.gpx')),
      healthWorkout('Running', START_TIME, healthRoute('run.gpx')),
    );
    const routes = { 'run.gpx': GPX, 'walk.gpx': GPX, 'cut.gpx': GPX.slice(0, 500) };
    expect(await summaryOf(exportZip(xml, routes, '导出.xml'))).toEqual([
      'in/x/workout-routes/walk.gpx other_sport',
      'in/x/导出.xml no_gps',
      'in/x/workout-routes/cut.gpx damaged',
      'in/x/导出.xml damaged',
      'in/x/导出.xml route_file_missing',
      'in/x/workout-routes/run.gpx imported',
    ]);
  });

  test("reads totals in their units, and the run's own zone", async () => {
    const statistic = (miles: number) =>
      `<WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="${miles}" unit="mi"/>`;
    const xml = runWith(
      `<MetadataEntry key="HKTimeZone" value="America/New_York"/>
       <MetadataEntry key="HKElevationAscended" value="1250 cm"/>
       <WorkoutActivity>${statistic(1)}</WorkoutActivity>${statistic(1.2)}${healthRoute('a.gpx')}`,
      'duration="9.5" durationUnit="min"',
    );
    const { facts } = await onlyRunIn(exportZip(xml, { 'a.gpx': GPX }));
    expect(facts).toMatchObject({
      startedAt: START_TIME,
      utcOffsetMin: -240,
      distanceM: 1931.2,
      durationSec: 570,
      elevationGainM: 12.5,
    });
  });

  test("joins a workout's route files in order of time, each once", async () => {
    const second = straightRun(600, { from: shifted(POINTS.at(-1)!, 50, 0, 30) });
    const routes = { 'a.gpx': GPX, 'b.gpx': gpxOf(second), 'copy.gpx': GPX };
    const xml = runWith(['b.gpx', 'a.gpx', 'b.gpx', 'copy.gpx'].map(healthRoute).join(''));
    const { facts } = await onlyRunIn(exportZip(xml, routes));
    expect(facts).toMatchObject({ pointCount: 1202, distanceM: expect.closeTo(3600, 0) });
  });

  test('reads an old export with inline points and a pause, wherever its reads are cut', async () => {
    const events = healthEvent('Pause', POINTS[3]!.t) + healthEvent('Resume', POINTS[8]!.t);
    const xml = runWith(
      events + inlineRoute(POINTS.slice(0, 12)),
      'totalDistance="0.02" totalDistanceUnit="km"',
    );
    const whole = await onlyRunIn(xml);
    expect(whole.facts).toMatchObject({ pointCount: 8, distanceM: 20, utcOffsetMin: null });
    const file = fileOf('in', strToU8(xml));
    for (const most of [1, 2, 3, 7, 50, 333]) {
      const read = (offset: number, length: number) => file.read(offset, Math.min(length, most));
      expect(await outcomesOf({ ...file, read })).toEqual([whole]);
    }
  });

  test('leaves out the way home after a pause that was never resumed', async () => {
    const xml = runWith(healthEvent('Pause', POINTS[400]!.t) + inlineRoute(POINTS));
    expect((await onlyRunIn(xml)).facts.pointCount).toBe(401);
  });

  describe('of a multisport workout', () => {
    const race = straightRun(1800);
    const ride = healthLeg(race.slice(500, 1201), { WalkingRunning: 1.1, Cycling: 20 });
    const raceWith = (...legs: string[]) => {
      const inside = `<MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/>
        <MetadataEntry key="HKElevationAscended" value="90000 cm"/>
        ${legs.join('')}${healthRoute('race.gpx')}`;
      const totals = 'duration="30" durationUnit="min"';
      const xml = healthExport(healthWorkout('SwimBikeRun', START_TIME, inside, totals));
      return exportZip(xml, { 'race.gpx': gpxOf(race) });
    };

    test('takes the running legs, each with its own totals', async () => {
      const zip = raceWith(
        healthLeg(race.slice(0, 401), { WalkingRunning: 1.25 }),
        healthLeg(race.slice(400, 501), { WalkingRunning: 0.3 }),
        ride,
        healthLeg(race.slice(1200, 1301), {}),
        healthLeg(race.slice(1300), { WalkingRunning: 1.55 }),
      );
      const common = { utcOffsetMin: 540, elevationGainM: 0 };
      expect(await outcomesOf(zip)).toMatchObject([
        { facts: { ...common, startedAt: START_TIME, distanceM: 1250, pointCount: 401 } },
        { facts: { ...common, startedAt: race[1300]!.t, distanceM: 1550, durationSec: 500 } },
      ]);
    });

    test('is skipped as another sport when it has none', async () => {
      expect(await verdictsOf(raceWith(ride))).toEqual(['other_sport']);
    });
  });

  test('keeps the runs before a cut, and does not take the remaining routes for runs', async () => {
    const xml = healthExport(
      healthWorkout('Running', START_TIME, healthRoute('run.gpx')),
      heartbeat(START_TIME, 60).repeat(20),
      healthWorkout('Walking', START_TIME, healthRoute('walk.gpx')),
    );
    expect(
      await verdictsOf(exportZip(xml.slice(0, -500), { 'run.gpx': GPX, 'walk.gpx': GPX })),
    ).toEqual(['imported', 'damaged']);
  });

  test('says so when it holds no workout', async () => {
    expect(await verdictsOf(healthExport(heartbeat(START_TIME, 60)))).toEqual(['nothing_inside']);
  });
});
