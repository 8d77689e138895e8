import { expect, type Locator, type Page } from '@playwright/test';

/** More than any screen has, so that a trap fails the test. */
const MOST_STOPS = 60;

/** What is wrong with the focused control, if anything. Runs in the page. */
function focusProblem(): string | undefined {
  const control = document.activeElement!;
  // Between the page's last control and its first, the focus is in the browser's own bars.
  if (control === document.body) return undefined;
  const name = control.ariaLabel ?? control.textContent;
  if (control.closest('[aria-hidden="true"]')) return `${name} is hidden`;

  const { left, top, width, height } = control.getBoundingClientRect();
  const isOnTop = (share: number) =>
    control.contains(document.elementFromPoint(left + width * share, top + height * share));
  if (![0.5, 0.2, 0.8].some(isOnTop)) return `${name} is covered or off the screen`;

  const { outlineStyle, outlineWidth } = getComputedStyle(control);
  const hasRing = outlineStyle !== 'none' && outlineWidth !== '0px';
  const hasCaret = control.matches(':read-write');
  return hasRing || hasCaret ? undefined : `${name} has no focus ring`;
}

/** Presses Tab until `control` has the focus. Every stop on the way must be plain to see. */
export async function tabTo(control: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab'): Promise<void> {
  const page = control.page();
  await control.waitFor();
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    if (await control.evaluate((element) => element.matches(':focus'))) return;
    await page.keyboard.press(key);
    await expect.poll(() => page.evaluate(focusProblem)).toBeUndefined();
  }
  throw new Error(`${key} does not reach ${control}`);
}

/** Tabs to a control and presses keys there. */
export async function pressOn(control: Locator, ...keys: string[]): Promise<void> {
  await tabTo(control);
  for (const key of keys) await control.page().keyboard.press(key);
}

export async function typeInto(field: Locator, text: string): Promise<void> {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

/** Opens a sheet or dialog, which must take the focus, keep it, and give it back on Escape. */
export async function expectModalFrom(page: Page, opener: Locator): Promise<void> {
  const focusedInside = page.getByRole('dialog').locator(':focus');
  await pressOn(opener, 'Enter');
  await expect(focusedInside).toHaveCount(1);
  await expect.poll(() => page.evaluate(focusProblem)).toBeUndefined();
  for (const key of ['Shift+Tab', 'Shift+Tab', 'Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(focusedInside).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(opener).toBeFocused();
}
