import { gzipSync, strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import type { RecordingFile } from '.';
import { IMPORT_LIMITS } from '../runs';
import { START_TIME, watchRun } from '../runs/testing';
import { seededRandom } from '../samples';
import { asFitFile } from './fitBatches';
import {
  fitFile,
  gpxFile,
  gpxOf,
  HEALTH_EXPORT,
  healthExport,
  healthWorkout,
  inlineRoute,
  onlyRunIn,
  outcomesOf,
  tcxActivity,
  tcxFile,
  tcxLap,
  verdictsOf,
} from './testing';

const POINTS = watchRun(0, 300);
const GPX = strToU8(gpxOf(POINTS).trim());
const WITH_CHECKSUM = {
  fit: fitFile([{ sport: 'running', points: POINTS }]),
  gzip: gzipSync(GPX, { mtime: 0 }),
  zip: zipSync({ 'a.gpx': GPX }, { mtime: START_TIME }),
};
const FILES = {
  ...WITH_CHECKSUM,
  gpx: GPX,
  tcx: strToU8(tcxFile(tcxActivity('Running', tcxLap(POINTS))).trim()),
  health: strToU8(healthExport(healthWorkout('Running', START_TIME, inlineRoute(POINTS))).trim()),
};

describe.each(Object.entries(FILES))('a %s file', (format, bytes) => {
  const random = seededRandom(bytes.length);
  const below = (limit: number) => Math.floor(random() * limit);

  test('is refused wherever it is cut', async () => {
    for (const length of [
      0,
      1,
      5,
      13,
      bytes.length - 3,
      ...Array.from({ length: 60 }, () => below(bytes.length - 3)),
    ]) {
      const outcomes = await outcomesOf(bytes.subarray(0, length));
      expect(outcomes.at(-1), `at ${length}`).toMatchObject({ reason: 'unreadable' });
    }
  });

  test('gives a refusal or a sound run when bytes are corrupted', async () => {
    const { points } = await onlyRunIn(bytes);
    for (let round = 0; round < 150; round++) {
      const corrupt = bytes.slice();
      for (let count = 1 + below(3); count > 0; count--) corrupt[below(bytes.length)] = below(256);
      const [outcome] = await outcomesOf(corrupt);
      if (outcome?.status !== 'imported') expect(outcome?.message).toMatch(/^\w.{20,200}$/);
      else if (format in WITH_CHECKSUM) expect(outcome.points).toEqual(points);
      else expect(outcome.facts.distanceM).toBeLessThan(800);
    }
  });
});

test.each([
  ['text', 'lat,lon\n47,8\n'],
  ['a web page', '<!DOCTYPE html><html><body>Please sign in<br></body></html>'],
  ['KML', '<?xml version="1.0"?><kml></kml>'],
  ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13)],
])('%s is not a recording', async (_, file) => {
  expect(await verdictsOf(file)).toEqual(['not_a_recording']);
});

test('the message names the line at which XML is broken', async () => {
  const lines = gpxOf(POINTS).split('\n');
  const [outcome] = await outcomesOf(
    lines.with(49, lines[49]!.replace('</ele>', '</elf>')).join('\n'),
  );
  expect(outcome).toMatchObject({ message: expect.stringContaining('line 50:') });
});

test.each([
  [
    'entities that multiply',
    '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx><name>&b;</name></gpx>',
  ],
  ['endless nesting', gpxFile('<a>'.repeat(100_000))],
  [
    'endless attributes',
    gpxFile(`<a ${Array.from({ length: 1000 }, (_, n) => `a${n}=""`).join(' ')}/>`),
  ],
])('XML with %s is refused', async (_, file) => {
  expect(await verdictsOf(file)).toEqual(['damaged']);
});

test('megabytes of padding change nothing', async () => {
  const padded = gpxOf(POINTS).replace('<trkseg>', `<trkseg>${'\r\n'.repeat(2 ** 20)}`);
  expect(await onlyRunIn(padded.replaceAll('<trkpt ', '<trkpt  '))).toEqual(await onlyRunIn(GPX));
});

test('a file that cannot be read says so', async () => {
  const read = () => Promise.reject(new Error('Permission denied'));
  expect(await verdictsOf({ name: 'a.gpx', size: 9, read })).toEqual(['cannot_open']);
});

describe('limits', () => {
  const refusal = (limit: string) => [
    { reason: 'too_large', cause: { kind: 'over_limit', limit } },
  ];

  test.each([
    ['recording', GPX],
    ['archive', WITH_CHECKSUM.zip],
    ['healthExport', strToU8(HEALTH_EXPORT.start)],
  ] as const)('a file over the %s limit is refused by its beginning', async (limit, start) => {
    let bytesRead = 0;
    const file: RecordingFile = {
      name: 'huge',
      size: IMPORT_LIMITS[limit] + 1,
      async read(_, length) {
        bytesRead += length;
        return Buffer.concat([start], length);
      },
    };
    expect(await outcomesOf(file)).toMatchObject(refusal(limit));
    expect(bytesRead).toBeLessThan(2 ** 20);
  });

  test('a gzip that would unpack to 4 GB is stopped at 100 MB', async () => {
    const member = gzipSync(new Uint8Array(4 * 2 ** 20));
    expect(await outcomesOf(Buffer.concat(Array(1000).fill(member)))).toMatchObject(
      refusal('recording'),
    );
  });

  test('more than 500,000 points are refused, as is a FIT file of endless empty messages', async () => {
    const points = '<trkpt lat="1" lon="1"></trkpt>'.repeat(IMPORT_LIMITS.points + 1);
    expect(await outcomesOf(gpxFile(`<trk><trkseg>${points}</trkseg></trk>`))).toMatchObject(
      refusal('points'),
    );
    const empties = asFitFile([Uint8Array.of(0x40, 0, 0, 78, 0, 0), new Uint8Array(6_000_000)]);
    expect(await outcomesOf(empties)).toMatchObject(refusal('points'));
  });
});
