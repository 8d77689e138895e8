import type { Page } from '@playwright/test';
import { ALTONA, expect, test } from './fixtures';
import { openTab } from './steps/account';
import { seriousIssues } from './steps/audit';
import { drag, goToPlace, openDiscover, routeCards } from './steps/discover';
import { openMyRuns, runCards } from './steps/runs';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const listTitle = (page: Page) => page.getByRole('heading', { name: /^\d+ routes?$/ });

async function sortBy(page: Page, name: string): Promise<void> {
  await button(page, /^Sort by/).click();
  await page.getByRole('radio', { name }).click();
}

function searchesOf(page: Page): URLSearchParams[] {
  const searches: URLSearchParams[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/routes') searches.push(searchParams);
  });
  return searches;
}

test('acceptance 4: without Pro or an upload, Discover is locked', async ({ page }) => {
  const searches = searchesOf(page);
  await openMyRuns(page);
  await openTab(page, 'Discover');
  await expect(page.getByText('Upload one route or get Pro to unlock')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map of routes' })).toHaveCount(0);
  expect(searches).toEqual([]);

  await button(page, 'Upload a run').click();
  await expect(page).toHaveURL('/runs');
  await openTab(page, 'Discover');
  await button(page, 'Get Pro').click();
  await expect(page).toHaveURL('/settings/pro');
});

test('acceptance 8: picking a city moves the map there and loads its routes', async ({
  page,
  server,
}) => {
  await openDiscover(page, server.url);
  await expect(page.getByRole('heading', { name: 'Top rated worldwide' })).toBeVisible();
  await page.getByRole('searchbox').fill('muenchen');
  await expect(button(page, /^Munich.*Germany/).first()).toBeVisible();
  expect(await seriousIssues(page)).toEqual([]);

  await page.keyboard.press('Enter');
  await expect(listTitle(page)).toHaveText('4 routes');
  await expect(button(page, 'Start of Englischer Garten')).toBeInViewport();
  await expect(button(page, 'Search this area')).toHaveCount(0);
  expect(await seriousIssues(page)).toEqual([]);

  await page.reload();
  await expect(button(page, 'Start of Englischer Garten')).toBeInViewport();
  await page.getByRole('searchbox').click();
  await expect(page.getByRole('group', { name: 'Recent' })).toContainText('Munich');
  await page.getByRole('searchbox').fill('monsanto for');
  await button(page, /^Monsanto forest loop/).click();
  await expect(page.getByText('Shaded trails')).toBeVisible();
});

test("a traveller's trip: Lisbon, good loops, Back, download and rate", async ({
  page,
  server,
}) => {
  await openDiscover(page, server.url);
  await goToPlace(page, 'Lissabon');
  await expect(listTitle(page)).toHaveText('9 routes');
  await button(page, 'Filters').click();
  await page.getByLabel('Minimum distance').fill('5');
  await page.getByLabel('Maximum distance').fill('10');
  await page.getByRole('radio', { name: '4 stars and up' }).click();
  await page.getByRole('switch', { name: 'Loops only' }).click();
  await page.getByRole('combobox', { name: 'Sort by' }).selectOption('Best rated');
  await button(page, 'Apply (4)').click();
  // The last two score the same, so their ids decide.
  const tied = /^(Campo Grande|Estrela)/;
  const best = [/^Monsanto/, /^Eduardo VII/, tied, tied];
  await expect(routeCards(page)).toHaveText(best);

  const estrela = routeCards(page, 'Estrela');
  const scrolled = () => page.getByTestId('route-list').evaluate((list) => list.scrollTop);
  await estrela.evaluate((card) => card.scrollIntoView({ block: 'end' }));
  const before = { scrolled: await scrolled(), box: await estrela.boundingBox() };
  expect(before.scrolled).toBeGreaterThan(0);
  await estrela.click();
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('Lisbon');
  await expect(button(page, 'Filters, 3 active')).toBeVisible();
  await expect(routeCards(page)).toHaveText(best);
  await expect
    .poll(async () => ({ scrolled: await scrolled(), box: await estrela.boundingBox() }))
    .toEqual(before);

  await estrela.click();
  await button(page, /^Download$/).click();
  await expect(button(page, 'Open in My Runs')).toBeVisible();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await button(page, 'Back').click();
  await expect(estrela).toContainText('4.5 (6)');
  await openTab(page, 'My Runs');
  await expect(runCards(page)).toHaveText([/^Estrela morning loop.*Downloaded/]);
});

test.describe('in Altona', () => {
  test.use({ geolocation: ALTONA, permissions: ['geolocation'] });

  test('acceptance 7: a maximum of 10 km keeps the 3 km route, not the 12 km one', async ({
    page,
    server,
  }) => {
    await openDiscover(page, server.url);
    await expect(listTitle(page)).toHaveText('14 routes');
    await sortBy(page, 'Longest');
    await expect(routeCards(page, '12.10 km')).toHaveCount(1);
    await button(page, 'Filters').click();
    await page.getByLabel('Maximum distance').fill('10');
    await button(page, 'Apply (11)').click();
    await expect(listTitle(page)).toHaveText('11 routes');
    await expect(routeCards(page, '12.10 km')).toHaveCount(0);
    await sortBy(page, 'Shortest');
    await expect(routeCards(page, '3.10 km')).toHaveCount(1);
  });

  test('the map is searched after the user moves it, and pins and cards agree', async ({
    page,
    server,
  }) => {
    const searches = searchesOf(page);
    await openDiscover(page, server.url);
    await expect(page.getByText('within 10 km')).toBeVisible();
    const show = button(page, 'Show Volkspark-Runde on the map');
    await expect(async () => {
      await page.getByTestId('route-list').evaluate((list) => (list.scrollTop += 200));
      await expect(show).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await show.click();
    await expect(button(page, 'Start of Volkspark-Runde')).toHaveAttribute('aria-current', 'true');
    await button(page, 'Go to my location').click();
    await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
    await button(page, 'Start of Schanzenpark-Schleife').click();
    await expect(routeCards(page, 'Schanzenpark')).toHaveAttribute('aria-current', 'true');
    await expect(routeCards(page, 'Schanzenpark')).toBeInViewport();
    await expect(button(page, 'Search this area')).toHaveCount(0);

    await drag(page, [30, 400], [0, -260]);
    await button(page, 'Search this area').click();
    await expect(page.getByText('No routes here yet — be the first to upload')).toBeVisible();
    expect([...searches.at(-1)!.keys()]).toEqual(['bbox', 'sort']);
    await button(page, 'Search a wider area').click();
    await expect(routeCards(page, 'Altonaer Mittagspause')).toHaveCount(1);

    await page.mouse.move(30, 300);
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(button(page, 'Search this area')).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 15_000 });
  });

  test('offline, the last results stay and can be filtered', async ({ page, context, server }) => {
    await openDiscover(page, server.url);
    await expect(listTitle(page)).toHaveText('14 routes');
    await button(page, /^Loop$/).click();
    await expect(listTitle(page)).toHaveText('12 routes');
    await context.setOffline(true);
    await expect(page.getByText("You're offline")).toBeVisible();
    await button(page, 'Remove filter: Loop').click();
    await expect(listTitle(page)).toHaveText('14 routes');
    await button(page, 'About 5 km').click();
    await expect(routeCards(page)).toHaveText([/^Ottenser/, /^Planten/, /^Stadtpark/]);
    await context.setOffline(false);
    await expect(page.getByText("You're offline")).toHaveCount(0);
    await expect(listTitle(page)).toHaveText('3 routes');
  });
});
