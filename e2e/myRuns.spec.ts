import { expect, test } from './fixtures';
import { openTab } from './steps/account';
import { gpxRun, importFiles, openMyRuns, readSummary, runCards, starOf } from './steps/runs';

test('acceptance 1: watch runs are listed with distance and route preview', async ({ page }) => {
  await openMyRuns(page);
  await expect(runCards(page)).toHaveCount(5);
  await expect(runCards(page, '5.24 km')).toContainText(/Sun 5 Oct 2025, 09:12.*27:41.*5:17 \/km/);
  for (const distance of ['5.24 km', '12.08 km']) {
    const card = runCards(page, distance);
    await expect(card).toContainText('RecordedSample');
    await expect(card.locator('svg path')).toHaveAttribute('d', /^M[\d. ]+(L[\d. ]+){10,}$/);
  }

  await page.getByRole('button', { name: 'Refresh' }).click();
  await page.reload();
  await expect(runCards(page)).toHaveCount(5);
});

test('acceptance 3: a star outlasts a restart, and the filter shows only it', async ({ page }) => {
  await openMyRuns(page);
  const star = starOf(runCards(page, '12.08 km'));
  await star.click();
  await expect(star).toHaveAccessibleName('Remove from favourites');

  await page.reload();
  await expect(star).toHaveAccessibleName('Remove from favourites');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Favourites only' }).click();
  await page.getByRole('button', { name: 'Apply (1)' }).click();
  await expect(runCards(page)).toHaveText([/^12\.08 km/]);
});

test('a run is hidden with undo, and comes back from Hidden runs', async ({ page }) => {
  await openMyRuns(page);
  const hide = async () => {
    await runCards(page, '5.24 km').click();
    await expect(page.getByRole('img', { name: 'Finish' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Delete run' })).toBeHidden();
    await page.getByRole('button', { name: 'Hide run' }).click();
    await expect(runCards(page)).toHaveCount(4);
  };
  await hide();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(runCards(page)).toHaveCount(5);

  await hide();
  await page.goto('/settings/hidden-runs');
  await expect(runCards(page)).toHaveText([/^5\.24 km/]);
  await page.getByRole('button', { name: 'Show again' }).click();
  await expect(page.getByText('No hidden runs')).toBeVisible();
  await page.goto('/runs');
  await expect(runCards(page)).toHaveCount(5);
});

test('the list keeps its place through Back, and starts over for a new order or its tab', async ({
  page,
}) => {
  await openMyRuns(page, { watchRuns: false });
  const files = Array.from({ length: 60 }, (_, seed) => gpxRun(seed, 1000 + 20 * seed));
  await readSummary(await importFiles(page, files));
  await expect(page.getByText('60 runs')).toBeVisible();

  const card = runCards(page, 'Wed 3 Jun');
  await expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 300);
    await expect(card).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.hover();
  const place = await card.boundingBox();
  await card.click();
  await expect(page.getByRole('heading', { name: /Wednesday, 3 June/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => card.boundingBox()).toEqual(place);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Sort by', { exact: true }).selectOption({ label: 'Oldest' });
  await page.getByRole('button', { name: 'Apply (60)' }).click();
  await expect(runCards(page, 'Sun 3 May')).toBeInViewport();

  await page.getByTestId('run-list').evaluate((list) => (list.scrollTop = 3000));
  await expect(runCards(page, 'Sun 3 May')).toHaveCount(0);
  await openTab(page, 'My Runs');
  await expect(runCards(page, 'Sun 3 May')).toBeInViewport();
});

test('a second tab follows imports and deletions', async ({ page, context }) => {
  await openMyRuns(page, { watchRuns: false });
  const other = await context.newPage();
  await other.goto('/runs');
  await other.getByRole('heading', { name: 'My Runs' }).waitFor();
  await readSummary(await importFiles(page, [gpxRun(1, 2000), gpxRun(2, 3000)]));
  await expect(runCards(other)).toHaveCount(2);

  await runCards(other).first().click();
  await other.getByRole('button', { name: 'Delete run' }).click();
  await other.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(runCards(page)).toHaveCount(1);
});

test('a tap beside the Filter Sheet closes it and drops the draft', async ({ page }) => {
  await openMyRuns(page);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Loops only' }).click();
  await page.touchscreen.tap(195, 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Remove filter/ })).toHaveCount(0);
});
