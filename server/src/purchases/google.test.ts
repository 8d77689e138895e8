import { afterEach, describe, expect, it, vi } from 'vitest';
import { NOW } from '../database';
import { refusal, useTestServer, type Runner } from '../testing';
import { PlayDuties } from './playDuties';
import { openPlayStore } from './stores';
import { FakeGoogle } from './testing/fakeGoogle';
import { fileHolding } from './testing/files';

const TOKEN = 'abcdef.AO-J1O_x';

let google: FakeGoogle;
const server = useTestServer(async () => {
  google = await new FakeGoogle().start();
  const GOOGLE_SERVICE_ACCOUNT = fileHolding(google.keyFile);
  return {
    settings: {
      mode: 'production',
      LOG_LEVEL: 'silent',
      GOOGLE_API_URL: google.url,
      GOOGLE_SERVICE_ACCOUNT,
    },
  };
});
afterEach(() => google.stop());

const send = (runner: Runner, receipt = TOKEN) =>
  runner.post('/purchase/verify', { store: 'google', receipt });
const isPro = async (runner: Runner) => (await runner.get('/me')).body.isPro;
const callsTo = (kind: string) => google.calls.filter((call) => call === kind).length;

/** One round of duties in each of three freshly started processes. */
async function doDuties() {
  const start = () => new PlayDuties(server.db, openPlayStore(server.settings)!, server.app.log);
  await Promise.all([start(), start(), start()].map((duties) => duties.doWhatIsDue()));
}

async function letTimePass() {
  await server.db
    .updateTable('purchases')
    .set({ acknowledgeAt: NOW })
    .where('acknowledgeAt', 'is not', null)
    .execute();
  await server.db.updateTable('refundPolls').set({ dueAt: NOW }).execute();
}

async function buyer(token = TOKEN): Promise<Runner> {
  const runner = await server.signIn();
  google.sell(token, { obfuscatedExternalAccountId: runner.id });
  expect((await send(runner, token)).body).toMatchObject({ status: 'paid', user: { isPro: true } });
  return runner;
}

describe('a purchase token', () => {
  it('gives Pro and is acknowledged once', async () => {
    await send(await buyer());
    expect(google.calls).toEqual(['sign-in', 'read', 'acknowledge', 'read']);
    expect(google.purchases.get(TOKEN)).toMatchObject({ acknowledgementState: 1 });
  });

  it('gives no Pro while it is pending', async () => {
    const runner = await server.signIn();
    google.sell(TOKEN, { purchaseState: 2 });
    expect((await send(runner)).body).toMatchObject({ status: 'pending', user: { isPro: false } });
    expect(callsTo('acknowledge')).toBe(0);

    google.sell(TOKEN);

    expect((await send(runner)).body).toMatchObject({ status: 'paid', user: { isPro: true } });
  });

  it('has failed when it is cancelled unpaid, and is refunded when it was paid', async () => {
    const runner = await buyer();
    google.sell('unpaid', { purchaseState: 1 });
    for (let time = 0; time < 2; time++) {
      expect((await send(runner, 'unpaid')).body).toMatchObject({
        status: 'failed',
        user: { isPro: true },
      });
    }
    google.sell(TOKEN, { purchaseState: 1 });
    expect(await send(runner)).toMatchObject(refusal(422, 'receipt_refunded'));
    expect(await isPro(runner)).toBe(false);
  });

  it("is refused when it is unknown, malformed, another product's or another account's", async () => {
    const runner = await server.signIn();
    google.sell('tip', { productId: 'tip' });
    for (const receipt of ['unknown', 'tip', '..', 'a/b', 'a?b']) {
      expect(await send(runner, receipt), receipt).toMatchObject(refusal(422, 'invalid_receipt'));
    }
    expect(callsTo('read')).toBe(2);
    await buyer();
    expect(await send(runner)).toMatchObject(refusal(409, 'receipt_in_use'));
    expect(await isPro(runner)).toBe(false);
  });

  it('is not called invalid when Google fails, and works once Google does', async () => {
    const runner = await server.signIn();
    google.sell(TOKEN);
    for (const failing of [{ 'sign-in': 400 }, { read: 500 }, { read: 403 }, { read: 200 }]) {
      google.failing = failing;
      expect(await send(runner)).toMatchObject(refusal(503, 'unavailable'));
    }
    google.failing = {};
    google.accessToken = 'the-first-was-revoked';
    expect(await send(runner)).toMatchObject(refusal(503, 'unavailable'));
    expect((await send(runner)).body.user.isPro).toBe(true);
  });
});

describe('a failed acknowledgement', () => {
  it('is tried again by one process, when it is due, until it succeeds', async () => {
    google.failing = { acknowledge: 503 };
    await buyer();
    await doDuties();
    expect(callsTo('acknowledge')).toBe(1);

    for (const failing of [{ acknowledge: 503 }, {}, {}]) {
      google.failing = failing;
      await letTimePass();
      await doDuties();
    }

    expect(callsTo('acknowledge')).toBe(3);
    expect(google.purchases.get(TOKEN)).toMatchObject({ acknowledgementState: 1 });
  });

  it('is given up when it had arrived after all, or the purchase is gone', async () => {
    google.failing = { acknowledge: 503 };
    await buyer('arrived');
    await buyer('gone');
    google.sell('arrived', { acknowledgementState: 1 });
    google.purchases.delete('gone');

    await letTimePass();
    await doDuties();

    expect(callsTo('acknowledge')).toBe(2);
    const rows = await server.db.selectFrom('purchases').select('acknowledgeAt').execute();
    expect(rows).toEqual([{ acknowledgeAt: null }, { acknowledgeAt: null }]);
  });
});

describe('the poll for refunds', () => {
  it('reads every page in one process, takes Pro away and remembers it', async () => {
    const [refunded, kept] = [await buyer(), await buyer('kept')];
    google.sell('never-sent');
    google.voidedTokens.push('never-sent', TOKEN);

    await doDuties();
    await doDuties();

    expect(callsTo('voided')).toBe(3);
    expect([await isPro(refunded), await isPro(kept)]).toEqual([false, true]);
    for (const token of google.voidedTokens) {
      expect(await send(refunded, token)).toMatchObject(refusal(422, 'receipt_refunded'));
    }
  });

  it('is repeated after a failure, by a server that starts listening', async () => {
    const runner = await buyer();
    google.voidedTokens.push(TOKEN);
    google.failing = { voided: 500 };
    await doDuties();
    expect(await isPro(runner)).toBe(true);

    google.failing = {};
    await letTimePass();
    await server.app.listen({ host: '127.0.0.1', port: 0 });

    await vi.waitFor(async () => expect(await isPro(runner)).toBe(false), 20_000);
  });
});
