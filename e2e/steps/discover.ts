import type { Locator, Page } from '@playwright/test';
import { apiAs, newAddress, openTab, signIn } from './account';

/** Signs in as a new user with Pro, and ends on Discover. */
export async function openDiscover(page: Page, baseUrl: string): Promise<void> {
  const email = newAddress();
  const api = await apiAs(baseUrl, email);
  await api.purchases.verify({ store: 'local', receipt: 'paid' });
  await signIn(page, email);
  await page.getByRole('button', { name: "Don't allow" }).click();
  await openTab(page, 'Discover');
}

/** Every card that the list has drawn, or those that hold `text`. */
export function routeCards(page: Page, text?: string | RegExp): Locator {
  const has = page.getByTestId('route-preview');
  return page.getByTestId('route-list').getByRole('button').filter({ has, hasText: text });
}

/** Types into the search bar and picks the first place. */
export async function goToPlace(page: Page, typed: string): Promise<void> {
  await page.getByRole('searchbox').fill(typed);
  await page.getByRole('group', { name: 'Places' }).getByRole('button').first().click();
}

/** Drags from a point by an offset, and rests before letting go, so that nothing coasts on. */
export async function drag(page: Page, [x, y]: [number, number], [right, down]: [number, number]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, { steps: 8 });
  await page.waitForTimeout(250);
  await page.mouse.up();
}
