import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SIGN_IN_CODE_LENGTH } from '@ferngate/domain/limits';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const DEFAULT_WAIT_TIMEOUT_MS = 30_000;
const CLOSE_TIMEOUT_MS = 100;
const LINK_PATTERN = /https?:\/\/\S+[?&]token=\S+/;
const CODE_PATTERN = new RegExp(`(?<!\\S)\\d{${SIGN_IN_CODE_LENGTH}}(?!\\S)`);

/** `link`, `token` and `code` are read from the text part, and are empty if it has none. */
interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  link: string;
  token: string;
  code: string;
}

export interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  messages: CaughtMail[];
  /** Resolves with the oldest message to `to` that it has not yet returned. */
  waitForMail: (to: string, timeoutMs?: number) => Promise<CaughtMail>;
  close: () => Promise<void>;
}

interface MailCatcherOptions {
  /** Defaults to a free port. */
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

function toCaughtMail(to: string, mail: ParsedMail): CaughtMail {
  const text = mail.text ?? '';
  const link = LINK_PATTERN.exec(text)?.[0] ?? '';
  return {
    to,
    subject: mail.subject ?? '',
    text,
    html: mail.html || '',
    link,
    token: link && (new URL(link).searchParams.get('token') ?? ''),
    code: CODE_PATTERN.exec(text)?.[0] ?? '',
  };
}

/** Starts an SMTP server on loopback that keeps every message and delivers none. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const unreadMessages: CaughtMail[] = [];
  const events = new EventEmitter().setMaxListeners(Infinity);

  function storeMail(mail: CaughtMail): void {
    messages.push(mail);
    unreadMessages.push(mail);
    options.onMail?.(mail);
    events.emit('mail');
  }

  async function waitForMail(to: string, timeoutMs = DEFAULT_WAIT_TIMEOUT_MS): Promise<CaughtMail> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const mail = unreadMessages.find((unread) => unread.to.toLowerCase() === to.toLowerCase());
      if (mail) {
        unreadMessages.splice(unreadMessages.indexOf(mail), 1);
        return mail;
      }
      await once(events, 'mail', { signal }).catch(() => {
        throw new Error(`No mail to ${to} arrived within ${timeoutMs} ms`);
      });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        for (const { address } of session.envelope.rcptTo) storeMail(toCaughtMail(address, mail));
        callback();
      }, callback);
    },
  });
  // A sender that dies mid-message emits an error here, which must not end this process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(options.port ?? 0, HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    waitForMail,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
