import { describe, expect, it } from 'vitest';
import { refusal, useTestServer, type Runner } from '../testing';
import {
  aTransaction,
  BOUGHT_AT,
  CHAIN_FAULTS,
  ROOT_CERTIFICATE,
  signedByApple,
} from './testing/fakeApple';
import { fileHolding } from './testing/files';

const DAY_MS = 86_400_000;
const REFUNDED = { revocationDate: BOUGHT_AT + DAY_MS };

const server = useTestServer({
  settings: {
    mode: 'production',
    LOG_LEVEL: 'silent',
    APPLE_ROOT_CERTIFICATES: fileHolding(ROOT_CERTIFICATE),
  },
});

const send = (runner: Runner, receipt: string) =>
  runner.post('/purchase/verify', { store: 'apple', receipt });
const buy = async (runner: Runner, changes = {}) =>
  send(runner, await signedByApple(aTransaction(changes)));
const isPro = async (runner: Runner) => (await runner.get('/me')).body.isPro;
const stored = () => server.db.selectFrom('purchases').selectAll().execute();
const post = (signedPayload: string) =>
  server.nobody.post('/purchase/apple-notifications', { signedPayload });

async function notify(notificationType: string, changes = {}, signedDate = BOUGHT_AT + 2 * DAY_MS) {
  const data = { signedTransactionInfo: await signedByApple(aTransaction(changes)) };
  return post(await signedByApple({ notificationType, signedDate, data }));
}

describe('a signed transaction', () => {
  it('gives Pro, and may be sent again', async () => {
    const runner = await server.signIn();
    const user = { isPro: true, proPurchasedAt: '2026-03-01T10:00:00.000Z' };

    for (let time = 0; time < 2; time++) {
      const answer = await buy(runner, { appAccountToken: runner.id.toUpperCase() });
      expect(answer).toMatchObject({ status: 200, body: { status: 'paid', user } });
    }

    expect(await stored()).toMatchObject([
      { userId: runner.id, store: 'apple', amountMinor: 499, currency: 'EUR', isSandbox: false },
    ]);
  });

  it("records App Review's sandbox, and a currency without cents", async () => {
    const runner = await server.signIn();
    await buy(runner, { environment: 'Sandbox', price: 700_000, currency: 'JPY' });
    expect(await isPro(runner)).toBe(true);
    expect(await stored()).toMatchObject([{ isSandbox: true, amountMinor: 700 }]);
  });

  it('grants nothing when it is forged or for something else', async () => {
    const runner = await server.signIn();
    const [header, payload, signature] = (await signedByApple(aTransaction())).split('.');
    const encoded = (json: object) => Buffer.from(JSON.stringify(json)).toString('base64url');
    const receipts: Record<string, string | Promise<string>> = {
      ...Object.fromEntries(
        CHAIN_FAULTS.map((fault) => [fault, signedByApple(aTransaction(), fault)]),
      ),
      'no token': 'paid',
      'no signature': `${encoded({ alg: 'none' })}.${payload}.`,
      'a changed payload': `${header}.${encoded(aTransaction({ signedDate: BOUGHT_AT, price: 1 }))}.${signature}`,
      'another app': signedByApple(aTransaction({ bundleId: 'app.other' })),
      'another product': signedByApple(aTransaction({ productId: 'tip' })),
      'a consumable': signedByApple(aTransaction({ type: 'Consumable' })),
      "Xcode's simulated store": signedByApple(aTransaction({ environment: 'Xcode' })),
    };

    for (const [fault, receipt] of Object.entries(receipts)) {
      expect(await send(runner, await receipt), fault).toMatchObject(
        refusal(422, 'invalid_receipt'),
      );
    }

    expect(await stored()).toEqual([]);
  });

  it('unlocks one account, even when many send it at once', async () => {
    const runners = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
    const answers = await Promise.all(runners.map((runner) => buy(runner)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect((await Promise.all(runners.map(isPro))).filter(Boolean)).toHaveLength(1);
  });

  it("stays its buyer's until that account is deleted", async () => {
    const [buyer, other, third] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];
    const bought = { appAccountToken: buyer.id };
    expect(await buy(other, bought)).toMatchObject(refusal(409, 'receipt_in_use'));
    expect(await isPro(other)).toBe(false);

    await buyer.delete('/me');

    expect(await stored()).toMatchObject([{ userId: null, status: 'paid' }]);
    expect((await buy(other, bought)).body.user.isPro).toBe(true);
    expect(await buy(third, bought)).toMatchObject(refusal(409, 'receipt_in_use'));
  });

  it('takes Pro away when it carries a revocation', async () => {
    const runner = await server.signIn();
    await buy(runner);
    expect(await buy(runner, REFUNDED)).toMatchObject(refusal(422, 'receipt_refunded'));
    expect(await isPro(runner)).toBe(false);
  });
});

describe('a notification', () => {
  it.each(['REFUND', 'REVOKE'])(
    '%s takes Pro away, and the old receipt is refused',
    async (type) => {
      const runner = await server.signIn();
      await buy(runner);
      expect((await notify(type, REFUNDED)).status).toBe(204);
      await notify('ONE_TIME_CHARGE');
      expect(await buy(runner)).toMatchObject(refusal(422, 'receipt_refunded'));
      expect(await isPro(runner)).toBe(false);
    },
  );

  it('of a refund counts before its receipt has arrived', async () => {
    await notify('REFUND', REFUNDED);
    expect(await buy(await server.signIn())).toMatchObject(refusal(422, 'receipt_refunded'));
  });

  it('reverses a refund, in whichever order the two arrive', async () => {
    const runner = await server.signIn();
    await buy(runner);
    await notify('REFUND', REFUNDED);
    await notify('REFUND_REVERSED');
    expect(await isPro(runner)).toBe(true);
    await notify('REFUND', REFUNDED);
    expect(await isPro(runner)).toBe(true);
  });

  it('leaves a second purchase standing, and allows buying again', async () => {
    const runner = await server.signIn();
    const second = { originalTransactionId: '2' };
    await buy(runner);
    await buy(runner, second);
    await notify('REFUND', REFUNDED);
    expect(await isPro(runner)).toBe(true);
    await notify('REFUND', { ...second, ...REFUNDED });
    expect(await isPro(runner)).toBe(false);
    expect((await buy(runner, { purchaseDate: BOUGHT_AT + 9 * DAY_MS })).body.user.isPro).toBe(
      true,
    );
  });

  it('completes a purchase whose receipt never arrived', async () => {
    const runner = await server.signIn();
    await notify('ONE_TIME_CHARGE', { appAccountToken: runner.id });
    expect(await isPro(runner)).toBe(true);
  });

  it('changes nothing when it is forged or about something else', async () => {
    const runner = await server.signIn();
    await buy(runner);
    const refund = async (inner?: 'another root') => ({
      notificationType: 'REFUND',
      data: { signedTransactionInfo: await signedByApple(aTransaction(REFUNDED), inner) },
    });

    const refused = refusal(422, 'invalid_receipt');
    expect(await post(await signedByApple(await refund(), 'another root'))).toMatchObject(refused);
    expect(await post(await signedByApple(await refund('another root')))).toMatchObject(refused);
    expect((await notify('REFUND', { ...REFUNDED, bundleId: 'app.other' })).status).toBe(204);
    expect((await post(await signedByApple({ notificationType: 'TEST', data: {} }))).status).toBe(
      204,
    );

    expect(await isPro(runner)).toBe(true);
  });
});
