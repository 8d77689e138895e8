import { ALTONA, expect, test } from '../fixtures';
import { openTab } from '../steps/account';
import { routeCards } from '../steps/discover';
import { openMyRuns, runCards, starOf } from '../steps/runs';

/** The map says nothing when it has finished drawing. */
const SETTLE_MS = 5000;

test.use({ geolocation: ALTONA, permissions: ['geolocation'], deviceScaleFactor: 1.5 });

test("draws the README's pictures from the sample data", async ({ page }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const shoot = async (name: string) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };

  await openMyRuns(page);
  await starOf(runCards(page, '5.24 km')).click();
  await shoot('my-runs');

  await runCards(page, '5.24 km').click();
  await button('Upload').click();
  await page.getByLabel('Title').fill('River loop');
  await shoot('upload');

  await button('Upload').click();
  await expect(page.getByLabel('Title')).toBeHidden();
  await button('Back').click();
  await openTab(page, 'Discover');
  await expect(routeCards(page, 'River loop')).toBeVisible();
  await shoot('discover');

  await routeCards(page, /\(\d+\)/)
    .first()
    .click();
  await shoot('route');
});
