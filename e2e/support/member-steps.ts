import type { MailCatcher } from '@ferngate/dev/mail-catcher';
import type { Locator, Page } from '@playwright/test';

export function clickButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Asks for a sign-in mail on the open Sign-in screen, and returns it once it arrives by SMTP. */
export async function requestSignInMail(page: Page, mail: MailCatcher, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await clickButton(page, 'E-mail me a link');
  return mail.waitForMail(email);
}

export async function signInByCode(page: Page, mail: MailCatcher, email: string) {
  const { code } = await requestSignInMail(page, mail, email);
  await page.getByLabel('Code').fill(code);
  await clickButton(page, 'Continue');
}
