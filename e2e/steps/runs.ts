import type { Locator, Page } from '@playwright/test';
import { gpxOf } from '@running-routes/core/files/testing';
import { watchRun } from '@running-routes/core/runs/testing';
import { signIn } from './account';

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function pickedFile(name: string, content: string | Uint8Array): Upload {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** A loop in Zürich, `seed` days after 3 May 2026. */
export function gpxRun(seed: number, lengthM: number): Upload {
  return pickedFile(`run-${seed}.gpx`, gpxOf(watchRun(seed, lengthM)));
}

/** Signs in as a new user, answers the permission screen, and ends on My Runs. */
export async function openMyRuns(page: Page, { watchRuns = true } = {}): Promise<void> {
  await signIn(page);
  await page
    .getByRole('button', { name: watchRuns ? 'Allow' : "Don't allow", exact: true })
    .click();
  await page.getByRole('heading', { name: 'My Runs' }).waitFor();
}

/** Every card that the list has drawn, or those that hold `text`. */
export function runCards(page: Page, text?: string | RegExp): Locator {
  const has = page.getByTestId('route-preview');
  return page.getByTestId('run-list').getByRole('button').filter({ has, hasText: text });
}

export function starOf(card: Locator): Locator {
  return card.locator('..').getByRole('button', { name: /favourites$/ });
}

/** Picks files, or the files at these paths, and gives the summary. Close it with its Done. */
export async function importFiles(page: Page, files: Upload[] | string[]): Promise<Locator> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import files' }).first().click();
  await (await choosing).setFiles(files);
  const summary = page.getByRole('dialog', { name: /^Import (finished|stopped)$/ });
  await summary.waitFor({ timeout: 300_000 });
  return summary;
}

/** The summary's figures. It is closed afterwards. */
export async function readSummary(summary: Locator): Promise<Record<string, number>> {
  const totals: Record<string, number> = {};
  for (const total of await summary.getByRole('group').all()) {
    const [label = '', count = ''] = (await total.getAttribute('aria-label'))?.split(': ') ?? [];
    totals[label] = Number(count.replaceAll(',', ''));
  }
  await summary.getByRole('button', { name: 'Done' }).click();
  return totals;
}
