import {
  purchaseStatusSchema,
  receiptSchema,
  verifiedPurchaseSchema,
  type Receipt,
} from '@running-routes/core/contract';
import { z } from 'zod';
import { spend } from '../accounts/quotas';
import { readUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';
import { NO_CONTENT, type App } from '../http/types';
import { claimPurchase, recordStatement, type Statement } from './ledger';
import { PlayDuties } from './playDuties';
import { openAppStore, openPlayStore } from './stores';

const DUTIES_EVERY_MS = 60_000;

const testOutcomeSchema = purchaseStatusSchema.exclude(['refunded']);

/** Each outcome is a purchase of its own, so a failed try never undoes a paid one. */
function testStatement(receipt: string, userId: string): Statement {
  const { data: status } = testOutcomeSchema.safeParse(receipt);
  if (!status) throw new Refusal('invalid_receipt');
  const providerRef = `${userId}/${status}`;
  return { store: 'local', providerRef, status, statusAt: new Date(), isSandbox: true };
}

function doWhileListening(app: App, duties: PlayDuties): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('onListen', async () => {
    void duties.doWhatIsDue();
    timer = setInterval(() => duties.doWhatIsDue(), DUTIES_EVERY_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}

export function purchaseEndpoints(app: App, { db, settings }: Dependencies): void {
  const appStore = openAppStore(settings);
  const playStore = openPlayStore(settings);
  const playDuties = playStore && new PlayDuties(db, playStore, app.log);
  if (playDuties) doWhileListening(app, playDuties);

  async function askStore({ store, receipt }: Receipt, userId: string): Promise<Statement> {
    if (store === 'local' && settings.mode === 'local') return testStatement(receipt, userId);
    if (store === 'apple' && appStore) return appStore.readReceipt(receipt);
    if (store === 'google' && playStore) {
      await spend(db, 'playReceiptsByUser', userId);
      return playStore.readReceipt(receipt);
    }
    throw new Refusal('store_not_configured');
  }

  app.post(
    '/purchase/verify',
    { schema: { body: receiptSchema, response: { 200: verifiedPurchaseSchema } } },
    async ({ caller, body }) => {
      const statement = await askStore(body, caller.id);
      const status = await claimPurchase(db, statement, caller.id);
      if (statement.needsAcknowledging) await playDuties?.acknowledge(statement.providerRef);
      return { status, user: await readUser(db, settings.mode, caller.id) };
    },
  );

  app.post(
    '/purchase/apple-notifications',
    {
      config: { access: 'public' },
      schema: { body: z.object({ signedPayload: z.string().max(100_000) }), response: NO_CONTENT },
    },
    async ({ body }, reply) => {
      if (!appStore) throw new Refusal('store_not_configured');
      const statement = await appStore.readNotification(body.signedPayload);
      if (statement) await recordStatement(db, statement);
      return reply.status(204).send();
    },
  );
}
