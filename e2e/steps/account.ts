import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Api } from '../../mobile/src/api/createApi';
import { createApi } from '../appModules';

export function newAddress(): string {
  return `${randomUUID()}@example.org`;
}

/** Signs in through the screens, in English, and ends on whatever follows Sign-in. */
export async function signIn(page: Page, email = newAddress()): Promise<string> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill('000000');
  await page.getByLabel('Code', { exact: true }).waitFor({ state: 'detached' });
  return email;
}

/** The app's own client, signed in, for setting a scene without the screens. */
export async function apiAs(baseUrl: string, email = newAddress()): Promise<Api> {
  const session: { token?: string } = {};
  const api = createApi({ baseUrl, getToken: () => session.token, onSessionOver: () => undefined });
  await api.accounts.requestCode({ email });
  session.token = (await api.accounts.signIn({ email, code: '000000' })).token;
  return api;
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
