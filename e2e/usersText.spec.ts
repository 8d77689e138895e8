import { sampleLine } from '@running-routes/core/samples';
import { randomBytes } from 'node:crypto';
import { expect, test } from './fixtures';
import { apiAs } from './steps/account';
import { goToPlace, openDiscover, routeCards } from './steps/discover';

/** No other test looks here, so the upload changes nobody's count of routes. */
const HELSINKI = { lat: 60.17, lng: 24.94 };

const markup = (word: string) => `<x-y>${word}</x-y>&amp;"'`;

test("another runner's markup is shown as text", async ({ page, server }) => {
  const [title, description, placeName, displayName] = ['Tempo', 'Easy', 'Bay', 'Ann'].map(markup);
  const author = await apiAs(server.url);
  await author.accounts.changeProfile({ displayName });
  await author.routes.upload({
    title,
    description,
    placeName,
    isLoop: true,
    workoutHash: randomBytes(32).toString('hex'),
    points: sampleLine({ seed: 1, start: HELSINKI, lengthM: 5000, isLoop: true }),
  });
  const elementsFromText = page.locator('x-y');

  await openDiscover(page, server.url);
  await page.getByRole('searchbox').fill('x-y tempo');
  await expect(page.getByRole('group', { name: 'Routes' })).toContainText(title);
  await expect(elementsFromText).toHaveCount(0);

  await goToPlace(page, 'Helsinki');
  await routeCards(page, title).click();
  for (const text of [title, description, placeName, displayName]) {
    await expect(page.getByText(text).last()).toBeVisible();
  }
  await expect(elementsFromText).toHaveCount(0);

  await page.getByRole('button', { name: 'Download' }).click();
  await page.goto('/runs');
  await expect(page.getByText(title)).toBeVisible();
  await expect(elementsFromText).toHaveCount(0);
});
