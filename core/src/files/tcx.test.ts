import { expect, test } from 'vitest';
import { shifted, START_TIME, straightRun } from '../runs/testing';
import { onlyRunIn, outcomesOf, tcxActivity, tcxFile, tcxLap, verdictsOf } from './testing';

const FIRST = straightRun(200);
const SECOND = straightRun(200, { from: shifted(FIRST.at(-1)!, 60, 0, 20) });

test("adds up the laps' totals; a new lap is no pause", async () => {
  const { facts, points } = await onlyRunIn(
    tcxFile(tcxActivity('Running', tcxLap(FIRST), tcxLap(SECOND))),
  );
  expect(facts).toMatchObject({
    startedAt: START_TIME,
    distanceM: 1212,
    durationSec: 400,
    title: null,
  });
  expect(points.some(({ gap }) => gap)).toBe(false);
});

test('a second track in a lap follows a pause, even when it begins without a position', async () => {
  const file = tcxFile(tcxActivity('Running', tcxLap(FIRST, SECOND)));
  const { points } = await onlyRunIn(
    file.replaceAll('<Track>', '<Track><Trackpoint></Trackpoint>'),
  );
  expect(points).toHaveLength(402);
  expect(points[201]?.gap).toBe(true);
});

test('takes only the running leg of a multisport session', async () => {
  const file = tcxFile(
    `<MultiSportSession><FirstSport>${tcxActivity('Biking', tcxLap(FIRST))}</FirstSport>`,
    `<NextSport><Transition><Track>${tcxLap(FIRST)}</Track></Transition>`,
    `${tcxActivity('Running', tcxLap(SECOND))}</NextSport></MultiSportSession>`,
  );
  expect((await onlyRunIn(file)).facts.startedAt).toBe(SECOND[0]!.t);
});

test('does not take the swim of a triathlon, which TCX calls "Other", for a run', async () => {
  const file = tcxFile(
    `<MultiSportSession><FirstSport>${tcxActivity('Other', tcxLap(FIRST))}</FirstSport>`,
    `<NextSport>${tcxActivity('Running', tcxLap(SECOND))}</NextSport></MultiSportSession>`,
  );
  expect((await onlyRunIn(file)).facts.startedAt).toBe(SECOND[0]!.t);
});

test('"Other" names no sport, "Biking" does, and a treadmill has no route', async () => {
  const fileOfSport = (sport: string) => tcxFile(tcxActivity(sport, tcxLap(FIRST)));
  expect(await verdictsOf(fileOfSport('Other'))).toEqual(['imported']);
  expect(await outcomesOf(fileOfSport('Biking'))).toMatchObject([{ cause: { sport: 'cycling' } }]);
  expect(
    await verdictsOf(fileOfSport('Running').replace(/<Position>[^]*?<\/Position>/g, '')),
  ).toEqual(['no_gps']);
});

function courseFile(cues = ''): string {
  const lapAndTrack = tcxLap(FIRST).replace('</Lap>', '').replace('<Track>', '</Lap><Track>');
  return tcxFile(`<Course><Name>Lake</Name>${lapAndTrack}${cues}</Course>`);
}

test('reads a course with its name', async () => {
  expect((await onlyRunIn(courseFile())).facts).toMatchObject({ title: 'Lake', pointCount: 201 });
});

test("a course's cues are no part of its line", async () => {
  const { lat, lng } = FIRST[150]!;
  const position = `<LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lng}</LongitudeDegrees>`;
  const run = await onlyRunIn(
    courseFile(`<CoursePoint><Name>Left</Name><Position>${position}</Position></CoursePoint>`),
  );
  expect(run.points.at(-1)?.lat).toBeCloseTo(FIRST.at(-1)!.lat, 5);
  expect(run).toEqual(await onlyRunIn(courseFile()));
});
