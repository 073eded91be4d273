import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import { PALETTES } from '@ferngate/domain/palette';
import { html } from 'hono/html';
import type { Mail } from './mailer';

type MailContent = Omit<Mail, 'to'>;
type Markup = ReturnType<typeof html>;

const COLOURS = PALETTES.light;
const FOOTER = `It works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. If you didn’t ask for this e-mail, you can ignore it.`;

function renderLayout(heading: string, introduction: Markup, code: string): string {
  return String(
    html`<!doctype html>
      <html lang="en-GB">
        <body
          style="margin:0;padding:24px;font:16px/1.5 sans-serif;background:${COLOURS.background};color:${COLOURS.foreground}">
          <h1 style="font:600 24px Georgia,serif">${heading}</h1>
          ${introduction}
          <p style="font-size:28px;font-weight:600;letter-spacing:4px">${code}</p>
          <p style="color:${COLOURS['muted-foreground']}">${FOOTER}</p>
        </body>
      </html>`
  );
}

export function renderSignInMail(link: string, code: string): MailContent {
  const subject = 'Sign in to Ferngate';
  const codePrompt = 'Or enter this code in the app:';
  const buttonStyle = `display:inline-block;padding:12px 24px;border-radius:12px;font-weight:600;text-decoration:none;background:${COLOURS.primary};color:${COLOURS['primary-foreground']}`;
  return {
    subject,
    text: ['Open this link on your phone to sign in:', link, `${codePrompt} ${code}`, FOOTER].join(
      '\n\n'
    ),
    html: renderLayout(
      subject,
      html`<p><a href="${link}" style="${buttonStyle}">Sign in</a></p>
        <p>${codePrompt}</p>`,
      code
    ),
  };
}

export function renderAccountDeletionMail(code: string): MailContent {
  const subject = 'Delete your Ferngate account';
  const codePrompt =
    'To delete your account for good, enter this code on the page that asked for it:';
  return {
    subject,
    text: [`${codePrompt} ${code}`, FOOTER].join('\n\n'),
    html: renderLayout(subject, html`<p>${codePrompt}</p>`, code),
  };
}
