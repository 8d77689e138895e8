import type { Page } from '@playwright/test';
import { ALTONA, expect, test } from './fixtures';
import { openTab } from './steps/account';
import { buyPro } from './steps/pro';
import { openMyRuns } from './steps/runs';

test.use({ geolocation: ALTONA, permissions: ['geolocation'] });

const ad = (page: Page) => page.getByText('Advertisement');
const lock = (page: Page) => page.getByText('Upload one route or get Pro to unlock');
const goBack = (page: Page) => page.getByRole('button', { name: 'Back' }).click();

test.beforeEach(async ({ page }) => {
  await openMyRuns(page);
  await expect(ad(page)).toBeVisible();
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: 'Get Pro' }).click();
});

test('acceptance check 11: Pro removes the ads and opens Discover without an upload', async ({
  page,
}) => {
  await buyPro(page);
  await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();

  await goBack(page);
  await expect(page.getByText(/^\d+ routes$/)).toBeVisible();
  await expect(lock(page)).toBeHidden();
  await expect(ad(page)).toBeHidden();

  await page.goto('/runs');
  await expect(page.getByRole('heading', { name: 'My Runs' })).toBeVisible();
  await expect(ad(page)).toBeHidden();
});

for (const [outcome, message] of [
  ['Pending', 'Your payment is pending'],
  ['Cancelled', 'Purchase cancelled'],
  ['Failed', "The purchase didn't go through"],
] as const) {
  test(`a purchase that ends as ${outcome} grants nothing, and can be made again`, async ({
    page,
  }) => {
    await buyPro(page, outcome);
    await expect(page.getByText(message)).toBeVisible();
    await page.getByRole('button', { name: 'Restore' }).click();
    await expect(page.getByText('No completed purchase was found')).toBeVisible();

    await goBack(page);
    await expect(lock(page)).toBeVisible();
    await expect(ad(page)).toBeVisible();

    await page.getByRole('button', { name: 'Get Pro' }).click();
    await buyPro(page);
    await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
  });
}

test('a purchase whose verification was cut off completes at the next launch', async ({ page }) => {
  await page.route('**/purchase/verify', (route) => route.abort());
  await buyPro(page);
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/settings');
  await expect(page.getByText('Active: no ads')).toBeVisible();
});
