import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it, vi } from 'vitest';
import { anUpload, createStorage, HAMBURG, refusal } from '../testing';
import { startMailbox, UNKNOWN_MAILBOX } from '../testing/mailbox';
import { run, runServer, type RunningServer } from '../testing/processes';

const email = 'anna@example.org';

async function production() {
  const mailbox = await startMailbox();
  const settings = { ...(await createStorage()), ...mailbox.settings, SAMPLE_ROUTES: 'on' };
  async function signIn(server: RunningServer) {
    await server.nobody.post('/auth/code', { email });
    return server.signIn(email, mailbox.lastCode());
  }
  return { mailbox, settings, signIn };
}

it('refuses to start, naming each missing setting', async () => {
  const server = run('serve', {});
  expect(await server.exited).toBe(1);
  expect(server.output().match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

it('says what to do when its port is taken', async () => {
  const { settings } = await production();
  const { port } = new URL((await runServer('serve', settings)).url);
  const second = run('serve', { ...settings, PORT: port });
  expect(await second.exited).toBe(1);
  expect(second.output()).toContain(`Port ${port} is in use. Set PORT`);
});

it('shares migrations, codes, sessions and limits between two processes', async () => {
  const { mailbox, settings } = await production();
  const [one, two] = await Promise.all([
    runServer('serve', settings),
    runServer('serve', settings),
  ]);

  await one.nobody.post('/auth/code', { email });
  const runner = await two.signIn(email, mailbox.lastCode());
  await expect(one.signIn(email, mailbox.lastCode())).rejects.toThrow('wrong_code');
  await one.as(runner.token).upload();
  expect((await runner.get('/me')).body.uploadCount).toBe(1);
  await one.as(runner.token).post('/auth/sign-out');
  expect((await runner.get('/me')).status).toBe(401);

  const statuses = [];
  for (const { nobody } of [one, two, one, two, one, two]) {
    statuses.push((await nobody.post('/auth/code', { email })).status);
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  for (const server of [one, two, one, two, one]) await server.signIn(email, 'x').catch(String);
  await expect(two.signIn(email, mailbox.lastCode())).rejects.toThrow('wrong_code');
});

it('has no stand-in or sample, on a database that local mode is using', async () => {
  const { settings, signIn } = await production();
  const local = await runServer('local', settings);
  const tester = await local.signIn(email);
  const testPurchase = { store: 'local', receipt: 'paid' };
  expect((await tester.post('/purchase/verify', testPurchase)).body.user.isPro).toBe(true);
  const everything = '/routes?bbox=-180,-90,180,90';
  expect((await tester.get(everything)).body.routes.length).toBeGreaterThan(30);

  const server = await runServer('serve', settings);

  expect(await server.as(tester.token).get('/me')).toMatchObject(refusal(401, 'signed_out'));
  await expect(server.signIn(email)).rejects.toThrow('wrong_code');
  const runner = await signIn(server);
  expect((await runner.post('/purchase/verify', testPurchase)).status).toBe(422);
  expect((await runner.get(everything)).status).toBe(403);
  const { id } = await runner.upload();
  expect((await runner.get(everything)).body.routes).toMatchObject([{ id }]);
});

it('logs JSON lines without positions, text, addresses, codes or tokens', async () => {
  const { mailbox, settings, signIn } = await production();
  const server = await runServer('serve', settings);
  const runner = await signIn(server);
  const place = `lat=${HAMBURG.lat}&lng=${HAMBURG.lng}`;
  await runner.upload({ title: 'Secret lane' });
  for (const path of ['/routes', '/geocode', '/reverse', '/nothing', '/%E0']) {
    await runner.get(`${path}?${place}&q=Secret`);
  }
  await server.nobody.post('/auth/code', { email: UNKNOWN_MAILBOX });
  await mailbox.stop();
  await server.nobody.post('/auth/code', { email });
  const { headers } = await runner.get('/me');
  await server.kill('SIGTERM');

  const [, ...lines] = server.output().trim().split('\n');
  const entries = lines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
  expect(entries).toContainEqual(expect.objectContaining({ endpoint: '/routes', status: 200 }));
  expect(entries).toContainEqual(expect.objectContaining({ msg: 'unavailable' }));
  const secrets = ['53.55', '9.93', 'Secret', 'example.org', '127.0.0.1', runner.token];
  for (const secret of [...secrets, mailbox.lastCode()]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
  expect(headers).toHaveProperty('strict-transport-security');
});

it('answers the request under way before it stops', async () => {
  const { settings, signIn } = await production();
  const server = await runServer('serve', settings);
  const { token } = await signIn(server);
  const upload = request(`${server.url}/routes`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const exited = server.kill('SIGTERM');
  await vi.waitFor(() => expect(server.nobody.get('/health')).rejects.toThrow(), 10_000);
  const [answer] = await once(upload.end(JSON.stringify(anUpload())), 'response');

  expect(answer.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);
});
