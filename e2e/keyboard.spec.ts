import type { Page } from '@playwright/test';
import { ALTONA, expect, test } from './fixtures';
import { newAddress } from './steps/account';
import { routeCards } from './steps/discover';
import { expectModalFrom, pressOn, tabTo, typeInto } from './steps/keyboard';
import { gpxRun, runCards, starOf } from './steps/runs';

test.use({
  // Not the usual server, since the walk uploads a route where other tests count them.
  serverSettings: { SAMPLE_ROUTES: 'on' },
  hasTouch: false,
  geolocation: ALTONA,
  permissions: ['geolocation'],
});

function controlsOf(page: Page) {
  const byRole = (role: 'button' | 'radio' | 'switch' | 'tab') => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).last();
  return {
    button: byRole('button'),
    radio: byRole('radio'),
    toggle: byRole('switch'),
    tab: byRole('tab'),
  };
}

async function signInByKeys(page: Page): Promise<void> {
  await page.goto('/');
  await typeInto(page.getByLabel('E-mail address'), `${newAddress()}\n`);
  const code = page.getByLabel('Code', { exact: true });
  await expect(code).toBeFocused();
  await page.keyboard.type('000000');
  await pressOn(controlsOf(page).button('Allow'), 'Space');
  await expect(runCards(page, '5.24 km')).toBeVisible();
}

test('a run is starred, filtered and shared, and a route found, rated and downloaded', async ({
  page,
}) => {
  test.slow();
  const { button, radio, toggle, tab } = controlsOf(page);
  const run = runCards(page, '5.24 km');
  await signInByKeys(page);

  await test.step('star and filter', async () => {
    await pressOn(starOf(run), 'Space');
    await expectModalFrom(page, button('Filters'));
    await pressOn(button('Filters'), 'Enter');
    await pressOn(toggle('Favourites only'), 'Space');
    await pressOn(button('Apply (1)'), 'Enter');
    await expect(runCards(page)).toHaveCount(1);
  });

  await test.step('upload', async () => {
    await pressOn(run, 'Enter');
    await expectModalFrom(page, button('Open the map full screen'));
    await pressOn(button('Upload'), 'Enter');
    await typeInto(page.getByLabel('Title'), 'River loop\n');
    await expect(page.getByLabel('Description (optional)')).toBeFocused();
    await expectModalFrom(page, button('Close'));
    await pressOn(button('Upload'), 'Enter');
    await tabTo(button('View'));
    await pressOn(button('Back'), 'Enter');
    await expect(run).toBeFocused();
  });

  await test.step('search and sort', async () => {
    await pressOn(tab('My Runs'), 'ArrowRight', 'Space');
    await tabTo(routeCards(page).nth(3));
    await tabTo(button(/^Sort by/), 'Shift+Tab');
    await page.keyboard.press('Enter');
    await pressOn(radio('Nearest'), 'ArrowDown', 'Space');
    await expect(button('Sort by: Best rated')).toBeFocused();

    const search = page.getByRole('searchbox');
    const place = page.getByRole('group', { name: 'Places' }).getByRole('button').first();
    await tabTo(search, 'Shift+Tab');
    await page.keyboard.type('Lisb');
    await pressOn(place, 'Escape');
    await expect(place).toBeHidden();
    await expect(search).toBeFocused();
    await page.keyboard.type('Hamburg');
    await pressOn(place, 'Enter');
    await expect(search).toBeFocused();
    await pressOn(page.getByRole('region', { name: /^Map/ }), 'ArrowLeft');
    await pressOn(button('Search this area'), 'Enter');
  });

  await test.step('rate, report and download', async () => {
    const route = routeCards(page, 'Volkspark-Runde');
    await pressOn(route, 'Enter');
    await expectModalFrom(page, button('Report route'));
    await pressOn(radio('1 star'), 'ArrowLeft', 'ArrowLeft', 'Space');
    await expect(radio('4 stars')).toBeChecked();
    await pressOn(button('Download'), 'Enter');
    await expect(button('Open in My Runs')).toBeFocused();
    await page.goBack();
    await expect(route).toBeFocused();
  });
});

test('files are imported and a long list is walked in its order', async ({ page }) => {
  const { button } = controlsOf(page);
  const lengthsKm = Array.from({ length: 20 }, (_, day) => day + 1);
  await signInByKeys(page);

  const choosing = page.waitForEvent('filechooser');
  await pressOn(button('Import files'), 'Enter');
  await (await choosing).setFiles(lengthsKm.map((day) => gpxRun(day, 1000)));
  await pressOn(button('Done'), 'Enter');
  await expect(button('Import files')).toBeFocused();

  for (const day of lengthsKm.toReversed()) {
    const card = runCards(page, ` ${day + 3} May`);
    if (day === lengthsKm.length) await tabTo(card);
    await expect(card).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab', { delay: 50 });
  }
});

test('settings are changed and Pro is bought', async ({ page }) => {
  const { button, radio, tab } = controlsOf(page);
  await signInByKeys(page);
  await tabTo(tab('Settings'), 'Shift+Tab');
  await page.keyboard.press('Enter');

  await expectModalFrom(page, button(/^Display name/));
  await pressOn(button(/^Display name/), 'Enter');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('Kim\n');
  await expect(button(/^Display name ?Kim/)).toBeFocused();

  await pressOn(button(/^Pro/), 'Enter');
  await pressOn(button('Buy Pro'), 'Enter');
  await expect(page.getByText('You have Pro')).toBeVisible();
  await pressOn(button('Back'), 'Enter');
  await expect(button(/^Pro/)).toBeFocused();

  await pressOn(button(/^Units/), 'Enter');
  await pressOn(radio('Miles'), 'Space');
  await expect(button(/^Units ?Miles/)).toBeFocused();

  await expectModalFrom(page, button(/^Sign out/));
  await pressOn(button(/^Sign out/), 'Enter');
  await pressOn(page.getByRole('dialog').getByRole('button', { name: 'Sign out' }), 'Enter');
  await tabTo(page.getByLabel('E-mail address'));
});
