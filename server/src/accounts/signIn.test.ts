import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { fromNow, NOW } from '../database';
import { forgetExpired } from '../housekeeping';
import { buildTestServer, refusal, useTestServer } from '../testing';
import { startMailbox, UNKNOWN_MAILBOX } from '../testing/mailbox';
import { codeSender } from './mail';
import { QUOTAS, spend } from './quotas';

const email = 'anna.schmidt@example.org';
const REVIEWER = { REVIEWER_EMAIL: 'review@example.org', REVIEWER_CODE: 'a-long-secret-code' };
const WRONG_CODE = refusal(422, 'wrong_code');

const server = useTestServer({
  settings: { mode: 'production', LOG_LEVEL: 'silent', ...REVIEWER },
});

async function askForCode(address = email): Promise<string> {
  expect((await server.nobody.post('/auth/code', { email: address })).status).toBe(204);
  return server.mails.at(-1)!.code;
}
const verify = (code: string, address = email) =>
  server.nobody.post('/auth/verify', { email: address, code });

describe('a code', () => {
  it('signs in to one account, whatever the case and spaces', async () => {
    const code = await askForCode('  Anna.Schmidt@Example.ORG ');
    const first = await verify(`${code.slice(0, 3)} ${code.slice(3)}`);
    const second = await verify(await askForCode(), email.toUpperCase());

    expect(first.body.user).toMatchObject({ email, isPro: false, uploadCount: 0, units: 'km' });
    expect(first.body.user.displayName).toMatch(/^Runner \d{4}$/);
    expect(second.body.user).toEqual(first.body.user);
    expect((await server.as(first.body.token).get('/me')).body).toEqual(first.body.user);
  });

  it('names a new user in their language', async () => {
    const code = await askForCode();
    const { body } = await server.nobody.post('/auth/verify', { email, code, lang: 'de' });
    expect(body.user.displayName).toMatch(/^Lauffan \d{4}$/);
  });

  it('works once, even when it is sent several times at once', async () => {
    const code = await askForCode();
    const answers = await Promise.all([1, 2, 3].map(() => verify(code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries gives %i', async (tries, status) => {
    const code = await askForCode();
    const guesses = await Promise.all(Array.from({ length: tries }, () => verify('000000')));
    expect(guesses).toMatchObject(Array(tries).fill(WRONG_CODE));
    expect((await verify(code)).status).toBe(status);
  });

  it('is for its own address, and is replaced by the next', async () => {
    const first = await askForCode();
    expect(await verify(first, 'other@example.org')).toMatchObject(WRONG_CODE);
    await askForCode();
    expect(await verify(first)).toMatchObject(WRONG_CODE);
  });

  it('lasts ten minutes', async () => {
    const code = await askForCode();
    const stored = await server.db.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();
    expect((stored.expiresAt.getTime() - Date.now()) / 60_000).toBeCloseTo(10, 0);

    await server.db.updateTable('signInCodes').set({ expiresAt: NOW }).execute();
    expect(await verify(code)).toMatchObject(WRONG_CODE);
  });

  it('is stored as a hash, as is the token that it gives', async () => {
    const code = await askForCode();
    const { codeHash } = await server.db
      .selectFrom('signInCodes')
      .selectAll()
      .executeTakeFirstOrThrow();
    const { token } = (await verify(code)).body;
    const { tokenHash } = await server.db
      .selectFrom('sessions')
      .selectAll()
      .executeTakeFirstOrThrow();

    expect(codeHash.includes(code)).toBe(false);
    expect([tokenHash.toString(), tokenHash.toString('base64url')]).not.toContain(token);
  });
});

describe('limits', () => {
  it('allow five unanswered codes for an address, until it signs in or time passes', async () => {
    const exhaust = async () => {
      for (let sent = 0; sent < 5; sent++) await askForCode();
      const refused = await server.nobody.post('/auth/code', { email });
      expect(refused).toMatchObject(refusal(429, 'too_many_requests'));
      expect(Number(refused.headers['retry-after'])).toBeGreaterThan(800);
    };
    await exhaust();
    expect((await verify(server.mails.at(-1)!.code)).status).toBe(200);
    await exhaust();
    await server.db.updateTable('quotas').set({ expiresAt: NOW }).execute();
    await exhaust();
  });

  it('go by the forwarded address only when the proxy is trusted', async () => {
    for (let used = 0; used < QUOTAS.codesFromNetwork.limit; used++) {
      await spend(server.db, 'codesFromNetwork', '127.0.0.1');
    }
    const proxied = await buildTestServer(server.db, {
      settings: { TRUSTED_PROXIES: ['loopback'] },
    });
    const forwarded = { 'x-forwarded-for': '203.0.113.7' };

    expect((await server.nobody.send('POST', '/auth/code', { email }, forwarded)).status).toBe(429);
    expect((await proxied.nobody.send('POST', '/auth/code', { email }, forwarded)).status).toBe(
      204,
    );
    expect((await proxied.nobody.post('/auth/code', { email })).status).toBe(429);
  });

  it('take a connection that was reset, and so has no address', async () => {
    const { app, nobody } = await buildTestServer(server.db);
    app.addHook('onRequest', async ({ socket }) => {
      Object.assign(socket, { remoteAddress: undefined });
    });

    expect((await nobody.post('/auth/code', { email })).status).toBe(204);
    expect(await nobody.post('/auth/verify', { email, code: '000000' })).toMatchObject(WRONG_CODE);
  });
});

describe('a session', () => {
  it('ends on sign-out, on that device only', async () => {
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phone.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it('is extended by use, and forgotten once it is over', async () => {
    const runner = await server.signIn();
    const sessions = server.db.selectFrom('sessions').select('userId');
    const endIn = (interval: string) =>
      server.db
        .updateTable('sessions')
        .set({ expiresAt: fromNow(interval) })
        .execute();

    await endIn('1 hour');
    await forgetExpired(server.db);
    await runner.get('/me');
    expect(await sessions.where('expiresAt', '>', fromNow('100 days')).execute()).toHaveLength(1);

    await endIn('-1 second');
    expect(await runner.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    await forgetExpired(server.db);
    expect(await sessions.execute()).toEqual([]);
  });
});

it('signs the store reviewer in with their secret code, and nobody else', async () => {
  const { REVIEWER_EMAIL, REVIEWER_CODE } = REVIEWER;
  expect((await server.nobody.post('/auth/code', { email: REVIEWER_EMAIL })).status).toBe(204);

  expect(server.mails).toEqual([]);
  expect((await verify(REVIEWER_CODE, REVIEWER_EMAIL)).status).toBe(200);
  expect(await verify('000000', REVIEWER_EMAIL)).toMatchObject(WRONG_CODE);
  expect(await verify(REVIEWER_CODE)).toMatchObject(WRONG_CODE);
});

it('takes 000000 in local mode only straight from this machine', async () => {
  const local = await buildTestServer(server.db);
  const status = async (request: object, code = '000000') => {
    const payload = { email, code };
    return (await local.app.inject({ method: 'POST', url: '/auth/verify', payload, ...request }))
      .statusCode;
  };
  const phone = { remoteAddress: '192.168.1.20', headers: { host: '192.168.1.2:3000' } };

  expect(await status({ headers: { host: '127.0.0.1:3000' } })).toBe(200);
  expect(await status({ remoteAddress: '::1', headers: { host: '[::1]:3000' } })).toBe(200);
  for (const request of [
    phone,
    { remoteAddress: '192.168.1.20' },
    { headers: { host: 'localhost.example.org' } },
    { headers: { 'x-forwarded-for': '127.0.0.1' } },
    { headers: { forwarded: 'for=203.0.113.7' } },
    { headers: { 'x-real-ip': '203.0.113.7' } },
  ]) {
    expect(await status(request), JSON.stringify(request)).toBe(422);
  }
  await local.nobody.post('/auth/code', { email });
  expect(await status(phone, local.mails[0]!.code)).toBe(200);
});

describe('by SMTP', () => {
  async function withMailbox() {
    const mailbox = await startMailbox();
    const settings = { ...server.settings, ...mailbox.settings };
    const { nobody } = await buildTestServer(server.db, {
      settings,
      sendCode: codeSender(settings),
    });
    return { mailbox, nobody };
  }

  it.each([
    [{}, 'fr, en;q=0.8, de;q=0.5', 'Your sign-in code is'],
    [{}, 'de-AT,de;q=0.9,en;q=0.8', 'Dein Anmeldecode lautet'],
    [{ lang: 'de' }, 'en-GB', 'Dein Anmeldecode lautet'],
  ])('with %o and "%s", the mail says "%s"', async (body, languages, words) => {
    const { mailbox, nobody } = await withMailbox();
    await nobody.send('POST', '/auth/code', { email, ...body }, { 'accept-language': languages });

    expect(mailbox.mails).toEqual([
      { to: [email], raw: expect.stringContaining(`${words} ${mailbox.lastCode()}.`) },
    ]);
    expect((await verify(mailbox.lastCode())).status).toBe(200);
  });

  it('answers 503 while the mail server is down, at no cost to the user', async () => {
    const { mailbox, nobody } = await withMailbox();
    await mailbox.stop();
    for (let tries = 0; tries < 6; tries++) {
      expect(await nobody.post('/auth/code', { email })).toMatchObject(refusal(503, 'unavailable'));
    }

    await mailbox.start();
    expect((await nobody.post('/auth/code', { email })).status).toBe(204);
    expect((await verify(mailbox.lastCode())).status).toBe(200);
  });

  it('answers 503 before the app gives up when the mail server stays silent', async () => {
    const silent = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void silent.close());
    await once(silent, 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${(silent.address() as AddressInfo).port}`;
    const sendCode = codeSender({ ...server.settings, SMTP_URL });
    const { nobody } = await buildTestServer(server.db, { settings: server.settings, sendCode });

    expect(await nobody.post('/auth/code', { email })).toMatchObject(refusal(503, 'unavailable'));
  }, 15_000);

  it('blames the address, not the server, when there is no such mailbox', async () => {
    const { nobody } = await withMailbox();
    const answer = await nobody.post('/auth/code', { email: UNKNOWN_MAILBOX });
    expect(answer).toMatchObject(refusal(422, 'invalid_email'));
  });
});
