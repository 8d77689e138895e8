import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('needs nothing in local mode, and listens on this machine only', () => {
  expect(readSettings('local', { PORT: '', ADMIN_TOKEN: '' })).toEqual(
    expect.objectContaining({ PORT: 3000, HOST: '127.0.0.1', SAMPLE_ROUTES: true }),
  );
  expect(readSettings('local', { ADMIN_TOKEN: '' }).ADMIN_TOKEN).toBeUndefined();
});

it.each([
  [{ PORT: 'http' }, 'PORT must be a number'],
  [{ SAMPLE_ROUTES: 'maybe' }, 'SAMPLE_ROUTES must be on or off'],
  [{ LOG_LEVEL: 'debug' }, 'LOG_LEVEL must be info, warn'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must look like'],
  [{ SMTP_URL: 'smtp://mail' }, 'MAIL_FROM is not set'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be'],
  [{ REVIEWER_EMAIL: 'a@example.org' }, 'REVIEWER_CODE is not set'],
  [{ REVIEWER_EMAIL: 'a@example.org', REVIEWER_CODE: '123456' }, 'REVIEWER_CODE must be at least'],
])('refuses %o', (environment, message) => {
  expect(() => readSettings('local', environment)).toThrow(message);
});
