import { sampleLine } from '@running-routes/core/samples';
import { randomBytes } from 'node:crypto';
import { expect, test } from './fixtures';
import { apiAs } from './steps/account';
import { goToPlace, openDiscover, routeCards } from './steps/discover';

/** No other test looks here, so the upload changes nobody's count of routes. */
const REYKJAVIK = { lat: 64.14, lng: -21.9 };

test('acceptance 9: rating 4 and then 2 leaves one rating of 2', async ({ page, server }) => {
  const author = await apiAs(server.url);
  const { id, title } = await author.routes.upload({
    title: 'Around the pond',
    isLoop: true,
    workoutHash: randomBytes(32).toString('hex'),
    points: sampleLine({ seed: 1, start: REYKJAVIK, lengthM: 5000, isLoop: true }),
  });
  await openDiscover(page, server.url);
  await goToPlace(page, 'Reykjavik');
  const card = routeCards(page, title);
  await expect(card).toContainText('Not rated yet');
  await card.click();

  for (const stars of [4, 2]) {
    const star = page.getByRole('radio', { name: `${stars} stars` });
    await star.click();
    await expect(star).toBeChecked();
    await expect(page.getByText(`${stars}.0 · 1 rating`)).toBeVisible();
    await expect
      .poll(() => author.routes.get(id))
      .toMatchObject({ ratingAvg: stars, ratingCount: 1 });
  }
  await expect(page.getByRole('img', { name: '2 stars: 1 rating' })).toBeVisible();
  await expect(page.getByRole('img', { name: '4 stars: 0 ratings' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).toContainText('2.0 (1)');
});
