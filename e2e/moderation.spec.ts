import { DEFAULT_CENTRE, insertComment } from '@ferngate/backend/test/support/fixtures';
import { movePoint } from '@ferngate/domain/geometry';
import type { Page } from '@playwright/test';
import { clickButton } from './support/member-steps';
import { expect, expectNoAxeViolations, saveScreenshots, signIn, test } from './support/test';

async function sendReport(page: Page, reason: string, note: string) {
  await clickButton(page, 'Report');
  await page.getByRole('radio', { name: reason }).click();
  await page.getByLabel('Note').fill(note);
  await saveScreenshots(page, 'report-sheet');
  await clickButton(page, 'Send report');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('11. Auto-hide', async ({ page, db, createArea, createMember, visitor, openDevice }) => {
  const area = await createArea();
  const author = await createMember();
  const comment = await insertComment(db, {
    areaId: area.id,
    userId: author.id,
    text: 'Only fools walk here.',
  });
  for (const reporter of [await createMember(), await createMember()]) {
    await reporter.post('/reports', {
      targetType: 'comment',
      targetId: comment.id,
      reason: 'offensive',
    });
  }
  await signIn(page, await createMember());
  await page.goto(`/area/${area.id}`);

  await page.getByRole('button', { name: 'Comment options' }).click();
  await sendReport(page, 'Offensive', 'Insults other visitors');

  await expect(page.getByText(comment.text)).toBeHidden();
  expect((await visitor.get(`/areas/${area.id}/comments`)).body.items).toEqual([]);

  const moderatorPage = await openDevice();
  await signIn(moderatorPage, await createMember({ role: 'moderator' }));
  await moderatorPage.goto('/profile');
  await clickButton(moderatorPage, 'Moderation queue, 1 waiting');
  const caseCard = moderatorPage.getByRole('article').filter({ hasText: comment.text });
  await expect(caseCard).toContainText('Offensive × 3');
  await expect(caseCard).toContainText('Insults other visitors');
  await expect(caseCard).toContainText('Hidden from others');
  await expectNoAxeViolations(moderatorPage);
});

test('a favourite follows its area through a duplicate report and a merge', async ({
  page,
  createArea,
  createMember,
  openDevice,
}) => {
  await createArea({ name: 'Castle Beechwood', stars: [5] });
  const duplicate = await createArea({
    name: 'Castle Beech Woods',
    centre: movePoint(DEFAULT_CENTRE, 80, 60),
    stars: [3],
  });
  const member = await createMember();
  await member.put('/favourites', { areaId: duplicate.id, note: 'Go in late October' });
  await signIn(page, member);
  await page.goto(`/area/${duplicate.id}`);
  await clickButton(page, 'More actions');
  await sendReport(page, 'Duplicate', 'Listed twice');

  const moderatorPage = await openDevice();
  await signIn(moderatorPage, await createMember({ role: 'moderator' }));
  await moderatorPage.goto('/profile');
  await clickButton(moderatorPage, 'Moderation queue, 1 waiting');
  await clickButton(moderatorPage, 'Merge');
  await moderatorPage
    .getByRole('button', { name: /Castle Beechwood.*Overlaps · Similar name/ })
    .click();
  await expect(moderatorPage.getByText('1 favourite')).toBeVisible();
  await saveScreenshots(moderatorPage, 'merge-preview');
  await expectNoAxeViolations(moderatorPage);
  await clickButton(moderatorPage, 'Merge areas');
  await clickButton(moderatorPage, 'Merge for good');
  await expect(moderatorPage.getByText('All clear')).toBeVisible();

  await page.goto('/favourites');
  await expect(page.getByRole('button', { name: /^Castle Beechwood.*4\.0/ })).toBeVisible();
  await expect(page.getByText('Go in late October')).toBeVisible();
  await expect(page.getByText('Castle Beech Woods')).toBeHidden();
});
