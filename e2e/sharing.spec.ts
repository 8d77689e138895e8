import type { Locator, Page, Request } from '@playwright/test';
import { metresBetween, type LatLng } from '@running-routes/core/geo';
import { START } from '@running-routes/core/runs/testing';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './fixtures';
import { openTab } from './steps/account';
import { routeCards } from './steps/discover';
import {
  gpxRun,
  importFiles,
  openMyRuns,
  pickedFile,
  readSummary,
  runCards,
  type Upload,
} from './steps/runs';

// A server of its own: these uploads would change what other files count in Discover.
test.use({ serverSettings: { SAMPLE_ROUTES: 'off' } });

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const isUpload = (request: Request) =>
  request.method() === 'POST' && request.url().endsWith('/routes');

function requestsOf(page: Page): Request[] {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  return requests;
}

/** A real recording when RUN_CORPUS is set, and a generated one otherwise. */
function recording(index: number): Upload {
  if (!process.env.RUN_CORPUS) return gpxRun(index + 2, 4000 + index * 1000);
  const folder = join(process.env.RUN_CORPUS, 'runpandas-recife');
  const name = readdirSync(folder)
    .filter((file) => file.endsWith('.gpx'))
    .sort()[index]!;
  return pickedFile(name, readFileSync(join(folder, name)));
}

async function importAsNewUser(page: Page, file: Upload): Promise<void> {
  await openMyRuns(page, { watchRuns: false });
  await readSummary(await importFiles(page, [file]));
}

async function openForm(page: Page, run?: string): Promise<void> {
  await runCards(page, run).click();
  await button(page, 'Upload').click();
  await page.getByLabel('Title').waitFor();
}

async function submit(page: Page, title: string): Promise<void> {
  await page.getByLabel('Title').fill(title);
  await button(page, 'Upload').last().click();
}

/** Submits the open form, goes back to My Runs, and gives the start that was published. */
async function upload(page: Page, title: string): Promise<LatLng> {
  const posted = page.waitForRequest(isUpload);
  await submit(page, title);
  await button(page, 'View').waitFor();
  await button(page, 'Back').click();
  return (await posted).postDataJSON().points[0];
}

async function discoverAt(page: Page, { lat, lng }: LatLng): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await openTab(page, 'Discover');
  await button(page, 'Go to my location').click();
}

async function pixelsBetween(...markers: [Locator, Locator]): Promise<number> {
  const [a, b] = await Promise.all(
    markers.map(async (marker) => {
      const { x, y, width, height } = (await marker.boundingBox())!;
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  return Math.hypot(a!.x - b!.x, a!.y - b!.y);
}

test('acceptance 5: an upload unlocks Discover, and appears at its start', async ({ page }) => {
  await openMyRuns(page);
  await openTab(page, 'Discover');
  await expect(page.getByText('Upload one route or get Pro to unlock')).toBeVisible();
  await openTab(page, 'My Runs');
  await openForm(page, '5.24 km');
  await discoverAt(page, await upload(page, 'River loop'));

  // The server is told the position only to within 70 m.
  await expect(routeCards(page, 'River loop')).toContainText(/0\.[01]\skm away/);
  const pin = button(page, 'Start of River loop');
  const runner = page.getByRole('img', { name: 'Your location' });
  await expect(pin).toBeInViewport();
  await expect.poll(() => pixelsBetween(pin, runner)).toBeLessThan(2);
});

test('acceptance 6: a 0.3 km run is refused', async ({ page }) => {
  const requests = requestsOf(page);
  await openMyRuns(page);
  await openForm(page, '0.30 km');
  await submit(page, 'Round the block');
  await expect(page.getByText('Route must be at least 0.5 km')).toBeVisible();
  expect(requests.filter(isUpload)).toEqual([]);
});

test('a reload asks before it drops what was typed', async ({ page }) => {
  await openMyRuns(page);
  await openForm(page, '5.24 km');
  await page.getByLabel('Title').fill('River loop');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(page.getByLabel('Title')).toHaveValue('River loop');
});

test('acceptance 12: an offline upload is queued, survives a reload, and goes on reconnect', async ({
  page,
  context,
}) => {
  await openMyRuns(page);
  await openForm(page, '12.08 km');
  await context.setOffline(true);
  await submit(page, 'Offline loop');
  await expect(page.getByText('Will upload when online')).toBeVisible();
  await button(page, 'Back').click();
  await expect(runCards(page, '12.08 km')).toContainText('Queued');

  // The page itself needs the network to reload, so only the upload stays cut off.
  await page.route('/routes', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(runCards(page, '12.08 km')).toContainText('Queued');

  await context.setOffline(true);
  await page.unroute('/routes');
  await context.setOffline(false);
  await expect(runCards(page, '12.08 km')).toContainText('Uploaded');
  await page.goto('/settings/uploads');
  await expect(button(page, 'Delete Offline loop')).toHaveCount(1);
});

test('no request of the form holds a hidden point or a time', async ({ page, server }) => {
  await importAsNewUser(page, gpxRun(1, 4000));
  const requests = requestsOf(page);
  await openForm(page);
  await expect(page.getByLabel('Place')).not.toHaveValue('');
  const start = await upload(page, 'Private loop');

  const withBody = requests.filter((request) => request.postData());
  expect(withBody.map(isUpload)).toEqual([true]);
  const { points, ...details } = withBody[0]!.postDataJSON();
  expect(details).toEqual({
    title: 'Private loop',
    description: '',
    placeName: expect.stringMatching(/Z.rich/),
    isLoop: true,
    workoutHash: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
  for (const point of points) {
    expect(['lat', 'lng', 'altM', 'gap']).toEqual(expect.arrayContaining(Object.keys(point)));
    expect(metresBetween(point, START)).toBeGreaterThan(99);
  }

  const urls = requests.map((request) => new URL(request.url()));
  expect(new Set(urls.map(({ origin }) => origin))).toEqual(new Set([server.url]));
  const queries = urls
    .filter(({ search }) => search)
    .map(({ searchParams }) => Object.fromEntries(searchParams));
  const rough = (degrees: number) => String(Math.round(degrees * 200) / 200);
  expect(queries.filter(({ bbox }) => !bbox)).toEqual([
    { lat: rough(start.lat), lng: rough(start.lng), lang: 'en' },
  ]);
  // The map asks for place names by a box on a grid of 1/16 degree, which is kilometres wide.
  for (const { bbox, ...rest } of queries.filter(({ bbox }) => bbox)) {
    expect(rest).toEqual({ lang: 'en' });
    expect(bbox!.split(',').filter((edge) => (Number(edge) * 16) % 1 !== 0)).toEqual([]);
  }
});

test("after a restart, a second runner finds and downloads the first one's route", async ({
  page,
  browser,
  server,
}) => {
  await importAsNewUser(page, recording(0));
  await openForm(page);
  const start = await upload(page, 'First runner');
  await server.restart();

  const second = await browser.newPage();
  await importAsNewUser(second, recording(1));
  await openForm(second);
  await upload(second, 'Second runner');
  await discoverAt(second, start);
  await routeCards(second, 'First runner').click();
  await button(second, 'Download').click();
  await button(second, 'Open in My Runs').waitFor();
  await second.goto('/runs');
  await expect(runCards(second, 'First runner')).toContainText('Downloaded');
  await second.close();
});
