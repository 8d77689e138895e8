import type { FastifyBaseLogger } from 'fastify';
import { fromNow, NOW, type Database } from '../database';
import { describeError } from '../http/logging';
import { Refusal } from '../http/refusal';
import { recordStatement } from './ledger';
import type { PlayStore } from './playStore';

const RETRY_AFTER = '5 minutes';
const POLL_EVERY = '6 hours';

/**
 * What Google Play expects of a server besides verifying. A process takes a task by moving its due
 * time on, so no other takes it too, and it falls due again if this one fails or dies. Failures are
 * logged, never thrown.
 */
export class PlayDuties {
  constructor(
    private readonly db: Database,
    private readonly play: PlayStore,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Google refunds a purchase that is not acknowledged within three days. */
  acknowledge(token: string): Promise<void> {
    return this.attempt('acknowledging a purchase', async () => {
      if ((await this.takeAcknowledgements(token)).length === 0) return;
      await this.play.acknowledge(token);
      await this.finishAcknowledging(token);
    });
  }

  async doWhatIsDue(): Promise<void> {
    await this.attempt('reading the unacknowledged purchases', async () => {
      for (const token of await this.takeAcknowledgements()) {
        await this.attempt('acknowledging a purchase', () => this.retryAcknowledging(token));
      }
    });
    await this.attempt('polling for refunds', () => this.pollRefunds());
  }

  /** Asks first, since the last try may have arrived, or the purchase may be gone by now. */
  private async retryAcknowledging(token: string): Promise<void> {
    try {
      const statement = await this.play.readReceipt(token);
      const { status } = await recordStatement(this.db, statement);
      if (status !== 'paid' || !statement.needsAcknowledging) return;
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'invalid_receipt')) throw error;
      return this.finishAcknowledging(token);
    }
    await this.play.acknowledge(token);
    await this.finishAcknowledging(token);
  }

  private async takeAcknowledgements(onlyToken?: string): Promise<string[]> {
    let due = this.db
      .updateTable('purchases')
      .set({ acknowledgeAt: fromNow(RETRY_AFTER) })
      .where('acknowledgeAt', '<=', NOW);
    if (onlyToken) due = due.where('store', '=', 'google').where('providerRef', '=', onlyToken);
    return (await due.returning('providerRef').execute()).map(({ providerRef }) => providerRef);
  }

  private async finishAcknowledging(token: string): Promise<void> {
    await this.db
      .updateTable('purchases')
      .set({ acknowledgeAt: null })
      .where('store', '=', 'google')
      .where('providerRef', '=', token)
      .execute();
  }

  private async pollRefunds(): Promise<void> {
    const retry = { dueAt: fromNow(RETRY_AFTER) };
    const taken = await this.db
      .insertInto('refundPolls')
      .values({ store: 'google', ...retry })
      .onConflict((conflict) =>
        conflict.column('store').doUpdateSet(retry).where('refundPolls.dueAt', '<=', NOW),
      )
      .returning('store')
      .executeTakeFirst();
    if (!taken) return;
    for await (const refund of this.play.refunds()) await recordStatement(this.db, refund);
    await this.db
      .updateTable('refundPolls')
      .set({ dueAt: fromNow(POLL_EVERY) })
      .execute();
  }

  private async attempt(task: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      this.log.warn({ error: describeError(error) }, `${task} failed, and will be tried again`);
    }
  }
}
