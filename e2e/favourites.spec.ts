import type { Page } from '@playwright/test';
import { fetchFavourites } from './support/favourites';
import { clickButton, signInByCode } from './support/member-steps';
import {
  expect,
  expectNoAxeViolations,
  signIn,
  test as baseTest,
  type TestMember,
} from './support/test';

const test = baseTest.extend<{ openFavourites: (names: string[]) => Promise<TestMember> }>({
  openFavourites: ({ page, createArea, createMember }, use) =>
    use(async (names) => {
      const member = await createMember();
      const areas = await Promise.all(names.map((name) => createArea({ name })));
      for (const area of areas)
        await member.put('/favourites', { areaId: area.id, note: `Note on ${area.name}` });
      await signIn(page, member);
      await page.goto('/favourites');
      return member;
    }),
});

async function fetchFavouriteNames(member: TestMember) {
  return (await fetchFavourites(member)).map((favourite) => favourite.area?.name);
}

/** Puts a finger on a row's handle. Playwright's own touchscreen can only tap. */
async function touchHandle(page: Page, name: string) {
  const handle = page.getByRole('button', { name: `Options for ${name}` });
  await handle.tap({ trial: true });
  const start = await handle.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    async moveBy(distance: number) {
      for (const fraction of [0.02, 0.1, 0.25, 0.5, 0.75, 1]) {
        const touchPoints = [{ x: start.x, y: start.y + distance * fraction }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

test('1. Empty app, new member', async ({ page, mail }) => {
  await page.goto('/profile');
  await clickButton(page, 'Sign in');
  await signInByCode(page, mail, 'newcomer@example.org');
  await page.getByLabel('Display name').fill('Ann');
  await clickButton(page, 'Accept the rules and join');

  await page.getByRole('tab', { name: 'Favourites' }).click();

  await expect(page.getByText('No favourites yet – tap the heart on any area.')).toBeVisible();
});

test('dragging a favourite reorders the list on the server', async ({ page, openFavourites }) => {
  const member = await openFavourites(['Alder Wood', 'Birch Wood', 'Cedar Wood', 'Elm Wood']);

  const finger = await touchHandle(page, 'Alder Wood');
  await finger.moveBy(220);
  await finger.release();

  const expectedNames = ['Birch Wood', 'Cedar Wood', 'Alder Wood', 'Elm Wood'];
  await expect.poll(() => fetchFavouriteNames(member)).toEqual(expectedNames);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectNoAxeViolations(page);
});

test('holding a dragged favourite at the edge scrolls to the end', async ({
  page,
  openFavourites,
}) => {
  const names = Array.from({ length: 20 }, (_, index) => `Wood ${index + 10}`);
  const member = await openFavourites(names);

  const finger = await touchHandle(page, 'Wood 10');
  await finger.moveBy(650);
  await expect(page.getByText('Note on Wood 29')).toBeInViewport({ ratio: 1 });
  await finger.release();

  await expect.poll(() => fetchFavouriteNames(member)).toEqual([...names.slice(1), 'Wood 10']);
});

test('Undo restores a removed favourite with its note and position', async ({
  page,
  openFavourites,
}) => {
  const member = await openFavourites(['Alder Wood', 'Birch Wood']);
  await page.getByRole('button', { name: 'Options for Alder Wood' }).click();
  await page.getByRole('button', { name: 'Remove from favourites' }).click();
  await expect(page.getByTestId('favourite-name')).toHaveText(['Birch Wood']);

  const restoration = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Undo' }).click();
  await restoration;

  expect(await fetchFavourites(member)).toMatchObject([
    { note: 'Note on Alder Wood' },
    { note: 'Note on Birch Wood' },
  ]);
});

test('the note sheet focuses its field and returns the focus', async ({ page, openFavourites }) => {
  await openFavourites(['Alder Wood']);
  const noteButton = page.getByRole('button', { name: 'Note on Alder Wood' });

  await noteButton.press('Enter');
  await expect(page.getByLabel('Your note')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(noteButton).toBeFocused();
});
