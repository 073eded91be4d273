import { hashPassword } from '@ferngate/backend/core/password-hash';
import { clickButton, requestSignInMail, signInByCode } from './support/member-steps';
import { expect, expectNoAxeViolations, saveScreenshots, signIn, test } from './support/test';

test('7. Visitor limits', async ({ page, mail, createArea, visitor }) => {
  const area = await createArea();
  await page.goto(`/area/${area.id}`);

  await clickButton(page, 'Comment');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await saveScreenshots(page, 'sign-in');
  await signInByCode(page, mail, 'ann@example.org');
  await page.getByLabel('Display name').fill('Ann');
  await saveScreenshots(page, 'sign-in-join');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Accept the rules and join');

  const sheet = page.getByRole('dialog', { name: 'Rate & Comment' });
  await sheet.getByLabel('Your comment').fill('Bluebells by the stream in May.');
  await clickButton(sheet, 'Post comment');
  await expect(sheet).toBeHidden();
  await expect(page.getByText('Bluebells by the stream in May.')).toBeVisible();
  const { body } = await visitor.get(`/areas/${area.id}/comments`);
  expect(body.items).toMatchObject([{ authorName: 'Ann' }]);
});

test('a link still signs in after a mail scanner has opened its page', async ({
  page,
  mail,
  createMember,
  openDevice,
}) => {
  await createMember({ email: 'bea@example.org', displayName: 'Bea' });
  await page.goto('/sign-in');
  const { link } = await requestSignInMail(page, mail, 'Bea@Example.org');

  const scanner = await openDevice();
  await scanner.goto(link, { waitUntil: 'networkidle' });
  await page.goto(link);
  await page.getByRole('link', { name: 'Open in Ferngate' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('bea@example.org')).toBeVisible();
});

test('a forgotten password is replaced through an e-mail code', async ({
  page,
  mail,
  createMember,
  visitor,
}) => {
  const { email } = await createMember({
    passwordHash: await hashPassword('the forgotten password'),
  });
  const password = 'heron bracken footbridge';
  await page.goto('/sign-in');
  await clickButton(page, 'Use a password instead');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('a wrong guess');
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Wrong e-mail address or password')).toBeVisible();
  await saveScreenshots(page, 'sign-in-password');

  await clickButton(page, 'Forgot password?');
  await signInByCode(page, mail, email);
  await page.getByLabel('New password').fill(password);
  await clickButton(page, 'Save password');

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  expect((await visitor.post('/auth/password', { email, password })).status).toBe(200);
});

test('a 401 leads through Sign-in and back with the typed comment intact', async ({
  page,
  mail,
  createArea,
  createMember,
  visitor,
}) => {
  const area = await createArea();
  const member = await createMember();
  const text = 'The north path floods after rain.';
  await signIn(page, member);
  await page.goto(`/area/${area.id}`);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await clickButton(page, 'Comment');
  await page.getByLabel('Your comment').fill(text);
  await member.post('/auth/signout');

  await clickButton(page, 'Post comment');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await clickButton(page, 'Close');
  await expect(page.getByLabel('Your comment')).toHaveValue(text);

  await clickButton(page, 'Post comment');
  await expect(page.getByRole('dialog')).toBeHidden();
  await signInByCode(page, mail, member.email);
  await expect(page.getByRole('button', { name: 'Comment options' })).toBeVisible();
  await expect
    .poll(async () => (await visitor.get(`/areas/${area.id}/comments`)).body.items)
    .toMatchObject([{ text }]);
});

test('a form of a member whose session expired is not saved for the next member', async ({
  page,
  mail,
  createMember,
}) => {
  const ann = await createMember({ displayName: 'Ann' });
  const bea = await createMember({ displayName: 'Bea' });
  await signIn(page, ann);
  await page.goto('/profile', { waitUntil: 'networkidle' });
  await clickButton(page, 'Change name');
  await page.getByLabel('Display name').fill('Annabel');
  await ann.post('/auth/signout');
  await clickButton(page, 'Save name');
  await clickButton(page, 'Close');

  await clickButton(page, 'Save name');
  await signInByCode(page, mail, bea.email);

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  expect((await bea.get('/account')).body.displayName).toBe('Bea');
});
