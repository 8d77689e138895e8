import type { Page } from '@playwright/test';

/** On the Pro screen: makes a test purchase that ends as told. */
export async function buyPro(
  page: Page,
  outcome: 'Paid' | 'Pending' | 'Cancelled' | 'Failed' = 'Paid',
): Promise<void> {
  await page.getByRole('radio', { name: outcome }).click();
  await page.getByRole('button', { name: 'Buy Pro', exact: true }).click();
}
