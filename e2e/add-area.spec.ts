import { createSquare, DEFAULT_CENTRE } from '@ferngate/backend/test/support/fixtures';
import { measureDistanceM } from '@ferngate/domain/geometry';
import {
  CORNERS,
  fillNewArea,
  getAlert,
  getButton,
  getEditorMap,
  getFrame,
  MAP_MIDDLE,
  openAreaEditor,
  startNewArea,
  tapMap,
} from './support/editor-steps';
import { clickButton, signInByCode } from './support/member-steps';
import { expect, expectNoAxeViolations, omitMap, saveScreenshots, test } from './support/test';

const [northWest, northEast, southEast, southWest] = CORNERS;

for (const hasMap of [true, false]) {
  test.describe(hasMap ? 'with a map' : 'with no map handed in', () => {
    test.beforeEach(async ({ page, createMember }) => {
      if (!hasMap) await omitMap(page);
      await startNewArea(page, await createMember());
    });

    test('2. Adding an area', async ({ page }) => {
      await fillNewArea(page, 'Mill Wood');
      await clickButton(page, 'Save area');
      await expect(page.getByRole('heading', { name: 'Mill Wood' })).toBeVisible();

      await clickButton(page, 'Back');
      await page.getByRole('tab', { name: 'Search' }).click();

      await expect(
        page.getByRole('button', { name: /^Mill Wood.*Not rated.*Mill car park/ })
      ).toBeVisible();
    });

    test('3. Self-intersecting outline', async ({ page }) => {
      await tapMap(page, northWest, southEast, northEast, southWest);

      await expect(getAlert(page, 'Outline crosses itself')).toBeVisible();
      await expect(getButton(page, 'Next: entrances')).toBeDisabled();
    });

    test('4. Entrance too far', async ({ page }) => {
      const radiusM = 200;
      await page.getByRole('radio', { name: 'Point and radius' }).click();
      await expect(page.getByRole('slider', { name: 'Radius' })).toHaveAttribute(
        'aria-valuetext',
        `${radiusM} m`
      );
      await clickButton(page, 'Next: entrances');
      await clickButton(page, 'Zoom out');
      await clickButton(page, 'Zoom out');
      const { centre, height } = await getFrame(getEditorMap(page).getByTestId('map-outline'));
      const pixelsPerMetre = height / (2 * radiusM);

      await tapMap(page, { x: centre.x, y: centre.y - (radiusM + 800) * pixelsPerMetre });

      await expect(getAlert(page, 'must be within 500 m')).toBeVisible();
      await expect(getButton(page, 'Next: details')).toBeDisabled();
    });
  });
}

test('an area can be added from the current location, with no tap on the map', async ({
  page,
  createMember,
}) => {
  const member = await createMember();
  await startNewArea(page, member);

  await page.getByRole('radio', { name: 'Point and radius' }).click();
  await clickButton(page, 'Put the centre where I stand');
  await clickButton(page, 'Next: entrances');
  await clickButton(page, 'Add an entrance where I stand');
  await clickButton(page, 'Done');
  await clickButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Round Pond');
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByRole('checkbox', { name: 'Swimming' }).click();
  await clickButton(page, 'Save area');
  await expect(page.getByRole('heading', { name: 'Round Pond' })).toBeVisible();

  const [{ id }] = (await member.get('/account/areas')).body.items;
  const area = (await member.get(`/areas/${id}`)).body;
  expect(area).toMatchObject({ type: 'water', facts: ['swimming'], entrances: [DEFAULT_CENTRE] });
  expect(measureDistanceM(area.circle, DEFAULT_CENTRE)).toBeLessThan(1);
});

test('a possible duplicate shows the other area, and the member may go on', async ({
  page,
  createArea,
  createMember,
}) => {
  await createArea({ name: 'Castle Beechwood', geometry: createSquare(DEFAULT_CENTRE, 1000) });
  await startNewArea(page, await createMember());
  await fillNewArea(page, 'Mill Wood');

  await clickButton(page, 'Save area');
  await expect(page.getByRole('dialog', { name: 'Possible duplicate' })).toContainText(
    'Castle Beechwood'
  );
  await saveScreenshots(page, 'editor-duplicate');
  await clickButton(page, 'Add mine anyway');

  await expect(page.getByRole('heading', { name: 'Mill Wood' })).toBeVisible();
});

test('a draft survives a lost signal and a restart, until it is saved', async ({
  page,
  context,
  createMember,
}) => {
  await startNewArea(page, await createMember());
  await fillNewArea(page, 'Mill Wood');

  await context.setOffline(true);
  await clickButton(page, 'Save area');
  await expect(page.getByText('Adding an area needs a connection')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshots(page, 'editor-offline');
  await context.setOffline(false);
  await page.goto('/');
  await openAreaEditor(page);
  await expect(page.getByText('Continuing your draft')).toBeVisible();
  await saveScreenshots(page, 'editor-resumed');
  await clickButton(page, 'Next: entrances');
  await clickButton(page, 'Next: details');
  await clickButton(page, 'Save area');

  await expect(page.getByRole('heading', { name: 'Mill Wood' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Directions to Mill car park/ })).toBeVisible();
  await clickButton(page, 'Back');
  await openAreaEditor(page);
  await expect(page.getByText('No corners yet')).toBeVisible();
  await expect(page.getByText('Continuing your draft')).toBeHidden();
});

test('a save with an expired session completes after signing in', async ({
  page,
  mail,
  createMember,
}) => {
  const member = await createMember();
  await startNewArea(page, member);
  await fillNewArea(page, 'Mill Wood');
  await member.post('/auth/signout');

  await clickButton(page, 'Save area');
  await signInByCode(page, mail, member.email);

  await expect(page.getByRole('heading', { name: 'Mill Wood' })).toBeVisible();
});

test('each step of the editor passes the accessibility rules', async ({ page, createMember }) => {
  await startNewArea(page, await createMember());

  await tapMap(page, ...CORNERS);
  await clickButton(page, 'Corner 2');
  await expectNoAxeViolations(page);
  await saveScreenshots(page, 'editor-outline');

  await clickButton(page, 'Next: entrances');
  await tapMap(page, MAP_MIDDLE);
  await saveScreenshots(page, 'editor-entrance-sheet');
  await clickButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectNoAxeViolations(page);
  await saveScreenshots(page, 'editor-entrances');

  await clickButton(page, 'Next: details');
  await clickButton(page, 'Save area');
  await expect(getAlert(page, 'Choose a type')).toBeVisible();
  await expectNoAxeViolations(page);
  await saveScreenshots(page, 'editor-details');
});
