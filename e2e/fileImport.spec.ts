import { fitFile, gpxOf } from '@running-routes/core/files/testing';
import { watchRun } from '@running-routes/core/runs/testing';
import { gzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './fixtures';
import { gpxRun, importFiles, openMyRuns, pickedFile, readSummary, runCards } from './steps/runs';

test('mixed files are imported or skipped with the reason, and outlast a reload', async ({
  page,
}) => {
  await openMyRuns(page, { watchRuns: false });
  const archive = zipSync({
    'same-run.fit.gz': gzipSync(fitFile([{ sport: 'running', points: watchRun(1, 5000) }])),
    'ride.fit': fitFile([{ sport: 'cycling', points: watchRun(2, 3000) }]),
    'long.gpx': gpxRun(3, 9000).buffer,
  });
  const summary = await importFiles(page, [
    gpxRun(1, 5000),
    pickedFile('<b>notes.txt', 'Buy new shoes'),
    pickedFile('archive.zip', archive),
  ]);
  await expect(summary).toContainText('Cycling, not a run1archive.zip/ride.fit');
  await expect(summary).toContainText('or a zip of them1<b>notes.txt');
  expect(await readSummary(summary)).toEqual({ Imported: 2, 'Already there': 1, Skipped: 2 });

  await page.reload();
  await expect(runCards(page)).toHaveCount(2);
  await runCards(page, 'Mon 4 May').click();
  await page.getByRole('button', { name: 'Delete run' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(runCards(page)).toHaveText([/Wed 6 May/]);
});

test('importing, opening and exporting work offline', async ({ page, context }) => {
  await openMyRuns(page, { watchRuns: false });
  // The parsers follow a moment after the app has opened.
  await page.waitForFunction(
    () =>
      performance.getEntriesByType('resource').filter(({ name }) => /\.js$/.test(name)).length > 1,
  );
  await context.setOffline(true);
  const titled = gpxOf(watchRun(1, 5000), '<name>Über &lt;Berg&gt; / Tal</name>');
  await readSummary(await importFiles(page, [pickedFile('run.gpx', titled)]));

  await runCards(page, 'Über <Berg> / Tal').click();
  await expect(page.getByTestId('elevation-profile')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Finish' })).toBeVisible();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Über Berg Tal.gpx');

  await page.getByRole('button', { name: 'Back' }).click();
  const exported = pickedFile('exported.gpx', readFileSync(await download.path()));
  const again = await readSummary(await importFiles(page, [exported]));
  expect(again).toEqual({ Imported: 0, 'Already there': 1, Skipped: 0 });
});

test('a full disk stops the import with a message, and loses nothing', async ({ page, server }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 300_000 });
  await openMyRuns(page, { watchRuns: false });
  const files = Array.from({ length: 20 }, (_, seed) => gpxRun(seed, 12_000));

  const summary = await importFiles(page, files);
  await expect(summary.getByRole('alert')).toContainText("Couldn't save to this device");
  const { Imported: kept } = await readSummary(summary);
  await page.reload();
  await expect(page.getByText(`${kept} runs`)).toBeVisible();
  await runCards(page).first().click();
  await expect(page.getByTestId('elevation-profile')).toBeVisible();
});

test('importing the whole corpus twice adds nothing the second time', async ({ page }) => {
  const corpus = process.env.RUN_CORPUS ?? '';
  test.skip(!corpus, 'RUN_CORPUS names no folder of recordings');
  test.slow();
  const paths = readdirSync(corpus, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(gpx|tcx|fit|gz|zip|xml)$/i.test(path))
    .map((path) => join(corpus, path));
  await openMyRuns(page, { watchRuns: false });

  const first = await readSummary(await importFiles(page, paths));
  expect(first.Imported).toBeGreaterThan(0);
  await page.reload();
  expect(await readSummary(await importFiles(page, paths))).toEqual({
    Imported: 0,
    'Already there': first.Imported! + first['Already there']!,
    Skipped: first.Skipped,
  });
  await expect(page.getByText(`${first.Imported} runs`)).toBeVisible();
});
