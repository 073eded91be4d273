import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

const SMTP_TIMEOUT_MS = 15_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

export function createMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(settings.SMTP_URL);
  // Nodemailer reads its options from the URL. Its default timeouts outlast a sign-in link.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    send: async ({ to, ...content }) => {
      await transport.sendMail({
        ...content,
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
      });
    },
  };
}
