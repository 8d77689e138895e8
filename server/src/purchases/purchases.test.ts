import { expect, it } from 'vitest';
import { buildTestServer, refusal, useTestServer, type Runner } from '../testing';
import { fileHolding } from './testing/files';

const server = useTestServer();

const send = (runner: Runner, receipt: string, store = 'local') =>
  runner.post('/purchase/verify', { store, receipt });

it('gives Pro for a paid test purchase only, and a later failure does not undo it', async () => {
  const runner = await server.signIn();
  const steps = [
    ['pending', false],
    ['failed', false],
    ['paid', true],
    ['failed', true],
  ] as const;
  for (const [status, isPro] of steps) {
    expect((await send(runner, status)).body).toMatchObject({ status, user: { isPro } });
  }
  expect(await send(runner, 'refunded')).toMatchObject(refusal(422, 'invalid_receipt'));
  expect((await send(await server.signIn(), 'paid')).body.user.isPro).toBe(true);
});

it('neither takes nor honours a test purchase in production', async () => {
  const tester = await server.signIn();
  await send(tester, 'paid');
  const production = await buildTestServer(server.db, {
    settings: { mode: 'production', LOG_LEVEL: 'silent' },
  });
  const runner = await production.signIn(tester.email);

  expect(await send(runner, 'paid')).toMatchObject(refusal(422, 'store_not_configured'));
  expect((await runner.get('/me')).body).toMatchObject({ id: tester.id, isPro: false });
  await production.app.close();
});

it('refuses a store that is not set up', async () => {
  const runner = await server.signIn();
  const refused = refusal(422, 'store_not_configured');
  expect(await send(runner, 'paid', 'apple')).toMatchObject(refused);
  expect(await send(runner, 'paid', 'google')).toMatchObject(refused);
  expect(
    await server.nobody.post('/purchase/apple-notifications', { signedPayload: 'a.b.c' }),
  ).toMatchObject(refused);
});

it.each(['APPLE_ROOT_CERTIFICATES', 'GOOGLE_SERVICE_ACCOUNT'])(
  'does not start with a wrong file in %s',
  async (name) => {
    const settings = { [name]: fileHolding('{}') };
    await expect(buildTestServer(server.db, { settings })).rejects.toThrow(name);
  },
);
