import { insertComment } from '@ferngate/backend/test/support/fixtures';
import { clickButton, signInByCode } from './support/member-steps';
import { expect, expectNoAxeViolations, saveScreenshots, signIn, test } from './support/test';

test('5. Repeat rating', async ({ page, mail, createArea, createMember, visitor }) => {
  const area = await createArea();
  const member = await createMember();
  await member.put(`/areas/${area.id}/rating`, { stars: 4 });
  await page.goto(`/area/${area.id}`);

  await clickButton(page, 'Rate');
  await signInByCode(page, mail, member.email);
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await saveScreenshots(page, 'rate-sheet');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Save rating');

  await expect(page.getByRole('img', { name: 'Average 2.0 from 1 rating' })).toBeVisible();
  await expect
    .poll(async () => (await visitor.get(`/areas/${area.id}`)).body)
    .toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});

test('deleting an account removes its rating and anonymises its comment', async ({
  page,
  db,
  createArea,
  createMember,
}) => {
  const area = await createArea({ stars: [5] });
  const member = await createMember({ displayName: 'Ann' });
  await member.put(`/areas/${area.id}/rating`, { stars: 1 });
  await insertComment(db, { areaId: area.id, userId: member.id });
  await signIn(page, member);
  await page.goto('/profile');

  await clickButton(page, 'Delete account');
  await expect(page.getByRole('switch', { name: 'Also delete my comments' })).not.toBeChecked();
  await saveScreenshots(page, 'delete-account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await saveScreenshots(page, 'profile-visitor');

  await page.goto(`/area/${area.id}`);
  await expect(page.getByText('Former member')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Average 5.0 from 1 rating' })).toBeVisible();
  expect((await member.get('/account')).status).toBe(401);
});
