import { expect, test } from './fixtures';
import { signIn } from './steps/account';
import { openMyRuns, runCards } from './steps/runs';

test('acceptance check 2: with access denied, My Runs shows the permission panel', async ({
  page,
}) => {
  await openMyRuns(page, { watchRuns: false });
  const panel = page.getByRole('heading', { name: 'Allow workout access in Settings' });
  await expect(panel).toBeVisible();
  await expect(runCards(page)).toHaveCount(0);

  await page.reload();
  await expect(panel).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(runCards(page)).toHaveCount(5);
  await expect(panel).toBeHidden();
});

test('the permission screen calls its runs samples, and stays until it is answered', async ({
  page,
}) => {
  await signIn(page);
  await page.goto('/discover');
  await expect(page.getByText('five sample runs stand in for a watch')).toBeVisible();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'My Runs' })).toBeVisible();
});
