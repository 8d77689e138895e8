import { expect, test } from './fixtures';
import { apiAs, newAddress, openTab, signIn } from './steps/account';
import { runCards } from './steps/runs';

test('acceptance 10: a download is in My Runs, once, and works offline', async ({
  page,
  context,
  server,
}) => {
  const email = newAddress();
  const api = await apiAs(server.url, email);
  await api.purchases.verify({ store: 'local', receipt: 'paid' });
  const [route] = (await api.routes.search({ q: 'Volkspark' })).routes;
  await signIn(page, email);
  await page.getByRole('button', { name: "Don't allow" }).click();
  await page.getByRole('heading', { name: 'My Runs' }).waitFor();

  const download = async () => {
    await page.goto(`/discover/${route!.id}`);
    await page.getByRole('button', { name: /^(Download|Open in My Runs)$/ }).click();
  };
  await download();
  await expect.poll(async () => (await api.routes.get(route!.id)).downloadCount).toBe(1);
  await download();
  await expect(page).toHaveURL(/\/runs\/[\w-]+$/);
  const entry = page.url();

  await page.goto('/runs');
  await openTab(page, 'Downloaded');
  await expect(runCards(page)).toHaveText([/^Volkspark-Runde.*6\.40 km.*DownloadedSample$/]);
  await context.setOffline(true);
  await runCards(page).click();
  await expect(page).toHaveURL(entry);
  await expect(page.getByText('Weiche Waldwege')).toBeVisible();
  await expect(page.getByTestId('elevation-profile')).toBeVisible();

  await page.getByRole('button', { name: 'Delete download' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No downloaded routes yet')).toBeVisible();
});
