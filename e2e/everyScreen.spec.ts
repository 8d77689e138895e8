import type { Locator, Page } from '@playwright/test';
import { de, en } from './appModules';
import { ALTONA, expect, test } from './fixtures';
import { newAddress, openTab } from './steps/account';
import { clippedTexts, seriousIssues, shownTexts } from './steps/audit';
import { routeCards } from './steps/discover';
import { runCards } from './steps/runs';

function stringsOf(entry: unknown): string[] {
  if (typeof entry === 'string') return [entry];
  return entry && typeof entry === 'object' ? Object.values(entry).flatMap(stringsOf) : [];
}

const german = new Set(stringsOf(de));
const onlyEnglish = new Set(stringsOf(en).filter((text) => !german.has(text)));

test.use({
  // Not the usual server, since the walk uploads a route where other tests count them.
  serverSettings: { SAMPLE_ROUTES: 'on' },
  locale: 'de-DE',
  viewport: { width: 320, height: 640 },
  geolocation: ALTONA,
  permissions: ['geolocation'],
});

/** Opens every screen in miles, and calls `inspect` on each once it has stopped moving. */
async function walk(page: Page, inspect: (screen: string) => Promise<void>): Promise<void> {
  test.slow();
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const press = (name: string | RegExp) => button(name).click();
  const openRow = (title: string) => press(new RegExp(`^${title}`));
  const text = (words: string) => page.getByText(words).filter({ visible: true }).first();

  const check = (screen: string, landmark: Locator) =>
    test.step(screen, async () => {
      await landmark.click({ trial: true });
      await inspect(screen);
    });

  await page.goto('/');
  await check('Sign-in', text(de.signIn.pitch.watch));
  await page.getByLabel(de.signIn.email).fill(newAddress());
  await press(de.signIn.sendCode);
  await check('Code', button(de.signIn.resend));
  await page.getByLabel(de.signIn.code, { exact: true }).fill('000000');
  await check('Permission', text(de.workouts.permission.title));
  await press(de.workouts.permission.allow);

  await openTab(page, de.common.tabs.Settings);
  await openRow(de.settings.units);
  await page.getByRole('radio', { name: de.settings.unitNames.mi }).click();
  await openTab(page, de.common.tabs.Discover);
  await check('Discover, locked', text(de.discover.locked));

  await openTab(page, de.common.tabs.MyRuns);
  await check('My Runs', runCards(page, /\d,\d\d\smi/).first());
  await press(de.filters.open(0));
  await check('Filter Sheet of My Runs', text(de.filters.presets.mi.short));
  await expect(button(de.common.close)).toBeInViewport();
  await press(de.common.close);
  await runCards(page).first().click();
  await check('Run Detail', text(de.runs.duration));
  await press(de.uploads.upload);
  await check('Upload form', text(de.uploads.hideEnds));
  await page.getByLabel(de.uploads.title, { exact: true }).fill('Feierabendrunde an der Elbe');
  await press(de.uploads.upload);
  await check('Run Detail, uploaded', button(de.uploads.view));
  await press(de.common.back);

  await openTab(page, de.common.tabs.Discover);
  await check('Discover', routeCards(page, /\d\smi/).first());
  await press(de.filters.open(0));
  await check('Filter Sheet of Discover', text(de.filters.title.discover));
  await press(de.common.close);
  await page.getByRole('searchbox').fill('Volkspark');
  await check('Search', page.getByRole('group', { name: de.discover.search.routes }));
  await page
    .getByRole('group', { name: de.discover.search.routes })
    .getByRole('button')
    .first()
    .click();
  await check('Shared Route Detail', button(de.sharedRoute.download));
  await press(de.reports.title);
  await check('Report dialog', text(de.reports.block));
  await press(de.common.cancel);
  await press(de.common.back);

  await page.goto('/settings');
  await check('Settings', text(de.settings.groups.account));
  await expect(text('Lauffan')).toBeVisible();
  await openRow(de.settings.myUploads);
  await check('My uploads', text('Feierabendrunde'));
  await press(de.common.back);
  await openRow(de.runs.hiddenRuns);
  await check('Hidden runs', text(de.runs.noHiddenRuns));
  await press(de.common.back);
  await openRow(de.settings.pro);
  await check('Pro', text(de.pro.offer));
  await expect(button(de.pro.buy)).toBeInViewport({ ratio: 1 });
}

test('every screen is German, accessible and unclipped on a small phone', async ({ page }) => {
  await walk(page, async (screen) => {
    expect.soft(await seriousIssues(page), `${screen}: access`).toEqual([]);
    const english = (await shownTexts(page)).filter((shown) => onlyEnglish.has(shown.trim()));
    expect.soft(english, `${screen}: English`).toEqual([]);
    expect.soft(await clippedTexts(page), `${screen}: clipped`).toEqual([]);
  });
});

test('every screen is unclipped there with text twice as large', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await walk(page, async (screen) => {
    expect.soft(await clippedTexts(page), `${screen}: clipped`).toEqual([]);
  });
  await expect(page.getByText(de.pro.buy, { exact: true })).toHaveCSS('font-size', '32px');
});
