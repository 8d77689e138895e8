import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { writeGpx, type FileOutcome } from '.';
import { ascentM, pathLengthM } from '../geo';
import { isSameRun, packPoints, type ImportedRun } from '../runs';
import { onlyRunIn, outcomesOf } from './testing';

const corpus = process.env.RUN_CORPUS;

/** What the manifest's columns do not tell. */
const EXCEPTIONS: Record<string, string> = {
  'apple-gpxoptim/route_2020-07-12_1.51pm.gpx': 'too_fast',
  'apple-healthkit-to-sqlite/apple_health_export/export.xml': 'route_file_missing',
  // Copied as text somewhere, which turned each CR LF in it into LF.
  'fitparse/strava-android-app-201.10-b1218918.fit': 'damaged',
};

interface Entry {
  row: Record<string, string>;
  outcomes: FileOutcome[];
}

function expectedFor({ file, sport, point_count: points }: Entry['row']): string {
  if (/cycling|walking/.test(sport!) && !sport!.includes('running')) return 'other_sport';
  return EXCEPTIONS[file!] ?? (points === '0' ? 'no_gps' : 'imported');
}

describe.runIf(corpus)('the corpus', () => {
  const entries: Entry[] = [];
  const runsOf = ({ outcomes }: Entry) =>
    outcomes.filter((outcome) => outcome.status === 'imported');
  const read = async (file: string) => outcomesOf(await readFile(join(corpus!, file)));

  function medianError(column: string, compute: (run: ImportedRun) => number | null): number {
    const errors = entries
      .filter(({ row }) => Number(row[column]) > 0 && !row.sport!.includes('+'))
      .flatMap((entry) =>
        runsOf(entry).map((run) => Math.abs((compute(run) ?? 0) / Number(entry.row[column]) - 1)),
      );
    expect(errors.length).toBeGreaterThan(5);
    return errors.sort((a, b) => a - b)[errors.length >> 1]!;
  }

  beforeAll(async () => {
    const manifest = await readFile(join(corpus!, 'MANIFEST.tsv'), 'utf8');
    const [header, ...lines] = manifest
      .trim()
      .split('\n')
      .map((line) => line.split('\t'));
    for (const cells of lines) {
      const row = Object.fromEntries(header!.map((name, index) => [name, cells[index] ?? '']));
      entries.push({ row, outcomes: await read(row.file!) });
    }
  }, 120_000);

  test('every file is imported, or skipped for the right reason', () => {
    for (const { row, outcomes } of entries) {
      const verdicts = outcomes.map((o) => (o.status === 'skipped' ? o.cause.kind : o.status));
      expect([...new Set(verdicts)], row.file).toEqual([expectedFor(row)]);
    }
  });

  test("computed distance is within 2% of the device's at the median, and ascent within 10%", () => {
    expect(medianError('device_distance_m', ({ points }) => pathLengthM(points))).toBeLessThan(
      0.02,
    );
    expect(medianError('device_ascent_m', ({ points }) => ascentM(points))).toBeLessThan(0.1);
  });

  test('runs are one entry exactly when they began within minutes of each other', () => {
    const runs = entries.flatMap((entry) =>
      runsOf(entry).map(({ facts }) => ({ ...facts, file: entry.row.file })),
    );
    const pairs = runs.flatMap((a, index) => runs.slice(index + 1).map((b) => [a, b] as const));
    const namesOf = (isPair: (a: (typeof runs)[0], b: (typeof runs)[0]) => boolean) =>
      pairs.filter(([a, b]) => isPair(a, b)).map(([a, b]) => `${a.file} ${b.file}`);
    const together = namesOf(
      (a, b) => Math.abs((a.startedAt ?? NaN) - (b.startedAt ?? NaN)) < 180_000,
    );
    expect(together.length).toBeGreaterThan(3);
    expect(namesOf(isSameRun)).toEqual(together);
  });

  test('importing it again, or our exports of it, adds nothing', async () => {
    for (const entry of entries) {
      expect(await read(entry.row.file!)).toStrictEqual(entry.outcomes);
      for (const { facts, points } of runsOf(entry)) {
        const exported = await onlyRunIn(writeGpx({ title: 'Run', points }));
        expect(isSameRun(exported.facts, facts), entry.row.file).toBe(true);
      }
    }
  });

  test('is stored in 12 bytes a point or less', () => {
    for (const { points } of entries.flatMap(runsOf).filter((run) => run.points.length > 20)) {
      expect(packPoints(points).length / points.length).toBeLessThanOrEqual(12);
    }
  });
});
