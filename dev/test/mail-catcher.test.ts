import { renderAccountDeletionMail, renderSignInMail } from '@ferngate/backend/core/mail-templates';
import { createMailer, type Mailer } from '@ferngate/backend/core/mailer';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMailCatcher, type MailCatcher } from '../mail-catcher';

let mailCatcher: MailCatcher;
let mailer: Mailer;

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  mailer = createMailer({ SMTP_URL: mailCatcher.url, MAIL_FROM: 'hello@example.org' });
});
afterAll(() => mailCatcher.close());

it('reads the link, token and code of a sign-in mail', async () => {
  const link = 'http://localhost:3000/sign-in?token=ab-11112222-cd';
  await mailer.send({ to: 'ann@example.org', ...renderSignInMail(link, '01234567') });

  expect(await mailCatcher.waitForMail('ann@example.org')).toMatchObject({
    link,
    token: 'ab-11112222-cd',
    code: '01234567',
  });
});

it('returns each message to an address once, oldest first', async () => {
  const to = 'ben@example.org';
  const pendingMails = Promise.all([mailCatcher.waitForMail(to), mailCatcher.waitForMail(to)]);
  await mailer.send({ to: 'other@example.org', ...renderAccountDeletionMail('00000000') });
  await mailer.send({ to, ...renderAccountDeletionMail('11111111') });
  await mailer.send({ to, ...renderAccountDeletionMail('22222222') });

  expect((await pendingMails).map((mail) => mail.code)).toEqual(['11111111', '22222222']);
});

it('rejects when no message arrives before the timeout', async () => {
  await expect(mailCatcher.waitForMail('nobody@example.org', 10)).rejects.toThrow(
    'No mail to nobody@example.org arrived within 10 ms'
  );
});
