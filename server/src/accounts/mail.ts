import type { Language } from '@running-routes/core/contract';
import { createTransport } from 'nodemailer';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';

export const CODE_MINUTES = 10;
const CONNECT_TIMEOUT_MS = 4000;
/** Under the 15 s that the app waits. */
const SILENCE_TIMEOUT_MS = 10_000;

export interface CodeMail {
  email: string;
  code: string;
  lang: Language;
}
export type SendCode = (mail: CodeMail) => Promise<void>;

const WORDING: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: `${code} is your Running Routes code`,
    text: [
      `Your sign-in code is ${code}.`,
      `It works once, for ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  }),
  de: (code) => ({
    subject: `${code} ist dein Running-Routes-Code`,
    text: [
      `Dein Anmeldecode lautet ${code}.`,
      `Er gilt einmal und für ${CODE_MINUTES} Minuten.`,
      'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    ].join('\n\n'),
  }),
};

/** Whether the mail server said that there is no such mailbox or domain. */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  // 5.7.x is about us, such as a relay that wants a password.
  return command === 'RCPT TO' && /^(501|55[013])(?![ -]5\.7\.)/.test(response);
}

function sendBySmtp(url: string, from?: string): SendCode {
  const transport = createTransport({
    url,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
  });
  return async ({ email, code, lang }) => {
    try {
      await transport.sendMail({ from, to: { name: '', address: email }, ...WORDING[lang](code) });
    } catch (cause) {
      throw isUnknownRecipient(cause)
        ? new Refusal('invalid_email', { field: 'email' })
        : new Refusal('unavailable', { cause });
    }
  };
}

/** Mails codes when there is an SMTP server. Local mode also prints them in the terminal. */
export function codeSender({ mode, SMTP_URL, MAIL_FROM }: Settings): SendCode {
  const send = SMTP_URL ? sendBySmtp(SMTP_URL, MAIL_FROM) : undefined;
  return async (mail) => {
    await send?.(mail);
    if (mode === 'local') console.log(`Sign-in code for ${mail.email}: ${mail.code}`);
  };
}
