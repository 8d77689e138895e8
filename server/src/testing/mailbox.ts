import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { freePort } from './cluster';

export const UNKNOWN_MAILBOX = 'nobody-here@example.org';

/** A real SMTP server on loopback, for the length of one test. */
export async function startMailbox() {
  const port = await freePort();
  const mails: { to: string[]; raw: string }[] = [];
  let server: SMTPServer;

  async function start(): Promise<void> {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: ({ address }, _session, done) =>
        done(address === UNKNOWN_MAILBOX ? new Error(`5.1.1 <${address}> is unknown`) : null),
      onData: async (stream, { envelope }, done) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
        done();
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }
  const stop = () => new Promise<void>((resolve) => server.close(() => resolve()));

  await start();
  onTestFinished(stop);
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Routes <routes@example.org>' },
    mails,
    lastCode: () => /^Subject: (\d{6}) /m.exec(mails.at(-1)!.raw)![1]!,
    start,
    stop,
  };
}
