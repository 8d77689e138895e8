import fc from 'fast-check';
import { gzipSync, strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { writeGpx } from '.';
import { isSameRun } from '../runs';
import { finished, shifted, START_TIME, straightRun, watchRun } from '../runs/testing';
import { GPX_STYLES, gpxFile, gpxOf, gpxTrack, onlyRunIn, outcomesOf, verdictsOf } from './testing';

const POINTS = watchRun(0, 2000);
const GPX = gpxOf(POINTS, '<name>Zürich</name>');
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');
const styled = (style: keyof typeof GPX_STYLES) =>
  gpxFile(gpxTrack([POINTS], '<name>Zürich</name>', GPX_STYLES[style]));

test.each<[string, string | Uint8Array]>([
  ['a byte-order mark', `\ufeff${GPX}`],
  ['blank lines before the declaration', `\ufeff\r\n\n  ${GPX}`],
  ['CRLF', styled('garmin').replaceAll('\n', '\r\n')],
  ['no line breaks', GPX.replaceAll('\n', '')],
  ['NULs after the end', `${GPX}\0\0\0`],
  ['namespace prefixes', GPX.replace(/<(\/?)(?=\w)/g, '<$1g:')],
  ['single quotes', GPX.replaceAll('"', "'")],
  ['spaces around values', GPX.replace(/<(ele|time)>([^<]*)/g, '<$1>\n $2 ')],
  ['decimal commas', GPX.replace(/(="|<ele>)(\d+)\.(\d\d)/g, '$1$2,$3')],
  ['times without a zone', GPX.replaceAll('.000Z', '')],
  ['CDATA', GPX.replace('Zürich', '<![CDATA[Zürich]]>')],
  [
    'points in a comment',
    GPX.replace('<trkseg>', '<trkseg><!-- <trkseg><trkpt lat="47.37" lon="8.54"></trkpt> -->'),
  ],
  [
    'a waypoint and a planned route',
    GPX.replace(
      '<trk>',
      '<wpt lat="1" lon="1"><name>Tap</name></wpt><rte><rtept lat="2" lon="2"/><rtept lat="2" lon="3"/></rte><trk>',
    ),
  ],
  [
    'its title in the metadata',
    gpxFile(
      '<metadata><name>Zürich</name><author><name>Kim</name></author></metadata>',
      gpxTrack([POINTS]),
    ),
  ],
  ['a route instead of a track', GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
  ['ISO 8859-1', Buffer.from(GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['UTF-16', utf16(GPX)],
  ['big-endian UTF-16', utf16(GPX).swap16()],
  ['gzip', gzipSync(strToU8(GPX))],
  [
    'gzip in two members',
    Buffer.concat([GPX.slice(0, 999), GPX.slice(999)].map((part) => gzipSync(strToU8(part)))),
  ],
])('reads the same run from a file with %s', async (_, file) => {
  const { facts } = await onlyRunIn(GPX);
  expect(facts).toMatchObject({
    title: 'Zürich',
    startedAt: START_TIME,
    pointCount: POINTS.length,
  });
  expect((await onlyRunIn(file)).facts).toMatchObject({
    ...facts,
    workoutHash: expect.any(String),
    preview: expect.any(String),
    distanceM: expect.closeTo(facts.distanceM, 0),
  });
});

test.each(['plain', 'apple', 'garmin'] as const)(
  'skimming %s points gives what parsing them does',
  async (style) => {
    const parsed = await onlyRunIn(styled(style).replaceAll('<trkpt ', '<trkpt  '));
    expect(await onlyRunIn(styled(style))).toEqual(parsed);
    expect(
      await onlyRunIn(styled(style).replace(/(0Z<\/time>)(?=.*1\.)/g, '$1<sat>9</sat>')),
    ).toEqual(parsed);
  },
);

test.each([
  ['+02:00', 120],
  ['-0330', -210],
  ['-00:30', -30],
  ['+00:00', null],
])('keeps the local time of zone %s', async (zone, utcOffsetMin) => {
  const { facts } = await onlyRunIn(GPX.replaceAll('.000Z', `.000000${zone}`));
  expect(facts).toMatchObject({
    utcOffsetMin,
    startedAt: START_TIME - (utcOffsetMin ?? 0) * 60_000,
  });
});

test('an empty altitude is none, and an empty position is no point', async () => {
  const { facts } = await onlyRunIn(
    GPX.replace(/<ele>[^<]*/g, '<ele>').replace(/lat="[^"]*"/, 'lat=""'),
  );
  expect(facts).toMatchObject({ elevationGainM: null, pointCount: POINTS.length - 1 });
});

describe('several segments or tracks', () => {
  const first = straightRun(500);
  const later = (seconds: number) =>
    straightRun(500, { from: shifted(first.at(-1)!, 100, 0, seconds) });

  test('are one run, with a gap between them', async () => {
    for (const file of [
      gpxFile(gpxTrack([first, [], later(30)])),
      gpxFile(gpxTrack([first]), gpxTrack([later(30)])),
    ]) {
      const { facts, points } = await onlyRunIn(file);
      expect(facts).toMatchObject({ distanceM: expect.closeTo(3000, 0), durationSec: 1000 });
      expect(points[501]?.gap).toBe(true);
    }
  });

  test('are two runs when the tracks are hours apart', async () => {
    expect(await verdictsOf(gpxFile(gpxTrack([first]), gpxTrack([later(30_000)])))).toEqual([
      'imported',
      'imported',
    ]);
  });

  test('give only the running leg of a duathlon', async () => {
    const file = gpxFile(
      gpxTrack([first], '<type>cycling</type>'),
      gpxTrack([later(30)], '<type>running</type>'),
    );
    expect((await onlyRunIn(file)).facts.startedAt).toBe(later(30)[0]!.t);
  });
});

describe('the sport', () => {
  const outcomeFor = async (type: string) =>
    (await outcomesOf(gpxOf(straightRun(20), `<type>${type}</type>`)))[0];

  test.each([
    'running',
    'Run',
    '9',
    'trail_running',
    'TrailRun',
    'Laufen',
    'run/walk',
    'jkljkl',
    '',
    '999',
    'Cardio',
  ])('"%s" is imported', async (type) =>
    expect(await outcomeFor(type)).toMatchObject({ status: 'imported' }),
  );

  test.each([
    ['1', 'cycling'],
    ['road_biking', 'cycling'],
    ['EBikeRide', 'cycling'],
    ['Radfahren', 'cycling'],
    ['WALKING', 'walking'],
    ['4', 'hiking'],
    ['open_water_swimming', 'swimming'],
    ['Skilanglauf', 'skiing'],
    ['motorcycling', 'other'],
    ['StandUpPaddling', 'other'],
  ])('"%s" is skipped as %s', async (type, sport) => {
    expect(await outcomeFor(type)).toMatchObject({
      reason: 'not_a_run',
      cause: { kind: 'other_sport', sport },
    });
  });

  test.each([
    ['<name>Morning Ride</name>', 'other_sport'],
    ['<name>Evening E-Bike Ride</name>', 'other_sport'],
    ['<name><![CDATA[Cycling 8/31/19 12:35 pm]]></name>', 'other_sport'],
    ['<name>Walking 31.08.19 12:35</name>', 'other_sport'],
    ['<name>Morning Ride</name><type>9</type>', 'imported'],
    ['<name>Morning Run</name>', 'imported'],
    ['<name>Bike path to the lake</name>', 'imported'],
    ['<name>Morning loop on the bike path</name>', 'imported'],
    ['<name>Thames Walk 8/31/19</name>', 'imported'],
  ])('is read from a title only when an app made it up: %s', async (header, verdict) => {
    expect(await verdictsOf(gpxOf(straightRun(20), header))).toEqual([verdict]);
  });

  test('is judged by speed when the file names none', async () => {
    expect(await verdictsOf(gpxOf(straightRun(900, { metresPerSec: 8 })))).toEqual(['too_fast']);
  });
});

describe('our own export', () => {
  test('reads back as the same run, point for point', async () => {
    const run = finished([
      ...POINTS,
      ...straightRun(99, { from: shifted(POINTS.at(-1)!, 900, 0, 600) }),
    ]);
    const again = await onlyRunIn(writeGpx({ title: 'Loop', points: run.points }));
    expect(again.points).toEqual(run.points);
    expect(isSameRun(again.facts, run.facts)).toBe(true);
  });

  test('writes no exponents', () => {
    expect(writeGpx({ title: '', points: [{ lat: 50, lng: -1e-7, altM: 100 }] })).toContain(
      'lat="50" lon="-0.0000001"><ele>100</ele>',
    );
  });

  test('keeps any title as text', async () => {
    const points = straightRun(2);
    const markup = '</name><type>cycling</type> & ]]> "Süd" 🏃';
    expect((await onlyRunIn(writeGpx({ title: `${markup}\0\ud83c`, points }))).facts.title).toBe(
      markup,
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (title) => {
        expect(await verdictsOf(writeGpx({ title, points }))).toEqual(['imported']);
      }),
      { seed: 1 },
    );
  });
});
