import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fitFile, gpxOf } from '@running-routes/core/files/testing';
import { straightRun } from '@running-routes/core/runs/testing';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name: string, content: string | Uint8Array): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function jsonLines(output: string): { file: string; status: string }[] {
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

function inspect(...words: string[]) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'inspect', '--', ...words], {
    encoding: 'utf8',
  });
  return { status, stderr, lines: jsonLines(stdout) };
}

const run = file('Morning Run.GPX', gpxOf(straightRun(1000)));

test('prints a line for each file, and exits 0 when one is merely no run', () => {
  const ride = file('ride.gpx', gpxOf(straightRun(10), '<type>cycling</type>'));
  const { status, lines } = inspect(run, ride);
  expect(status).toBe(0);
  expect(lines).toEqual([
    {
      file: run,
      status: 'imported',
      startedAt: '2026-05-03T06:30:00.000Z',
      distanceM: 3000,
      durationSec: 1000,
      elevationGainM: 0,
      pointCount: 1001,
      isLoop: false,
    },
    { file: ride, status: 'skipped', reason: 'not_a_run', message: 'This is cycling, not a run.' },
  ]);
});

test('--share adds the upload or why there is none; an unreadable file exits 1 and stops nothing', () => {
  const { status, lines } = inspect(
    '--share',
    join(folder, 'missing.gpx'),
    run,
    file('short.gpx', gpxOf(straightRun(100))),
  );
  expect(status).toBe(1);
  expect(lines).toMatchObject([
    { reason: 'unreadable', message: expect.stringContaining('no such file') },
    { upload: { isLoop: false, workoutHash: expect.stringMatching(/^[0-9a-f]{64}$/) } },
    { uploadError: expect.stringContaining('at least 0.5 km') },
  ]);
});

test('files that are cut short or state wrong sizes are refused within a minute and 300 MB', () => {
  const points = straightRun(100);
  const gpx = strToU8(gpxOf(points));
  const sound = [fitFile([{ sport: 'running', points }]), gzipSync(gpx), zipSync({ 'a.gpx': gpx })];
  // Each format states its sizes and counts in its first or last bytes.
  const files = sound.flatMap((bytes, format) =>
    Array.from({ length: 160 }, (_, step) => {
      const at = step < 80 ? step : bytes.length - 164 + step;
      return [
        file(`corrupt-${format}-${step}`, bytes.with(at + 3, 0x7f).fill(0xff, at, at + 3)),
        file(`cut-${format}-${step}`, bytes.subarray(0, at)),
      ];
    }).flat(),
  );
  const tellPeak = 'process.on("exit", () => console.error(process.resourceUsage().maxRSS))';
  const node = ['--import=tsx', `--import=data:text/javascript,${tellPeak}`];
  const { status, stdout, stderr } = spawnSync('node', [...node, 'scripts/inspect.ts', ...files], {
    encoding: 'utf8',
    // The test's own timeout can't end a call that blocks.
    timeout: 60_000,
  });
  expect(status).toBe(1);
  expect(Number.parseInt(stderr) / 1024).toBeLessThan(300);
  const lines = jsonLines(stdout);
  expect(lines).toHaveLength(files.length);
  for (const line of lines) {
    // Some bytes mean nothing to the run, such as a zip's dates.
    const isHarmless = line.status === 'imported' && line.file.includes('/corrupt-');
    expect(line).toMatchObject(
      isHarmless
        ? { pointCount: 101, durationSec: 100 }
        : { message: expect.stringMatching(/damaged|not a GPX|larger than|password|no recording/) },
    );
  }
});

test('explains its use when no file is named', () => {
  expect(inspect()).toEqual({ status: 2, lines: [], stderr: expect.stringContaining('Usage:') });
});
