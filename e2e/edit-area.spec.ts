import { DEFAULT_CENTRE } from '@ferngate/backend/test/support/fixtures';
import { createCircleOutline, movePoint } from '@ferngate/domain/geometry';
import {
  chooseAreaAction,
  getAlert,
  getButton,
  getEditorMap,
  getFrame,
  openAreaAs,
  tapMap,
} from './support/editor-steps';
import { clickButton } from './support/member-steps';
import {
  expect,
  expectNoAxeViolations,
  saveScreenshots,
  setPosition,
  signIn,
  test,
} from './support/test';

test('12. Delete own area', async ({ page, openDevice, createArea, createMember }) => {
  const [author, otherMember] = [await createMember(), await createMember()];
  const area = await createArea({ name: 'Mill Wood', authorId: author.id, stars: [4] });
  await createArea({ name: 'Heron Ponds', centre: movePoint(DEFAULT_CENTRE, 1000, 0) });
  await otherMember.put('/favourites', { areaId: area.id });
  const otherPage = await openDevice();
  await signIn(otherPage, otherMember);
  await otherPage.goto('/favourites');
  await expect(otherPage.getByText('Mill Wood')).toBeVisible();
  await setPosition(page, DEFAULT_CENTRE);
  await signIn(page, author);
  await page.goto('/');

  await page.getByRole('button', { name: /^Mill Wood/ }).tap();
  await chooseAreaAction(page, 'Delete');
  await clickButton(page, 'Delete area');

  await expect(page.getByRole('button', { name: /^Heron Ponds/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Mill Wood/ })).toBeHidden();
  await otherPage.reload();
  await expect(otherPage.getByText('No favourites yet')).toBeVisible();
});

test('an outline and its entrance move 2 km in one edit', async ({
  page,
  createArea,
  createMember,
}) => {
  const author = await createMember();
  const circle = { ...DEFAULT_CENTRE, radiusM: 200 };
  const area = await createArea({
    authorId: author.id,
    circle,
    geometry: createCircleOutline(circle),
  });
  await openAreaAs(page, author, area);
  await chooseAreaAction(page, 'Edit');

  await clickButton(page, 'Enter coordinates');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('47.158, 9.52');
  await clickButton(page, 'Place on the map');
  await saveScreenshots(page, 'editor-circle');
  await clickButton(page, 'Next: entrances');
  await expect(getAlert(page, 'Entrance “Main gate” must be within 500 m')).toBeVisible();
  await clickButton(page, 'Main gate');
  await clickButton(page, 'Move');
  await tapMap(page, { x: 195, y: 240 });
  await clickButton(page, 'Next: details');
  await clickButton(page, 'Save area');

  await expect(getAlert(page, 'Changes saved')).toBeVisible();
  expect((await author.get(`/areas/${area.id}`)).body).toMatchObject({
    circle: { lat: 47.158, lon: 9.52, radiusM: 200 },
    entrances: [{ id: area.entrances[0].id, lat: expect.closeTo(47.158, 2) }],
  });
});

test('the second of two edits is told, and keeps its draft', async ({
  page,
  createArea,
  createMember,
}) => {
  const author = await createMember();
  const area = await createArea({ authorId: author.id });
  await openAreaAs(page, author, area);
  await chooseAreaAction(page, 'Edit');
  await clickButton(page, 'Next: entrances');
  await clickButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Raven Wood');
  await author.patch(`/areas/${area.id}`, {
    description: 'From the tablet.',
    updatedAt: area.updatedAt,
  });

  await clickButton(page, 'Save area');
  await expect(page.getByRole('dialog', { name: 'This area has changed' })).toBeVisible();
  await clickButton(page, 'Save mine anyway');

  await expect(page.getByRole('heading', { name: 'Raven Wood' })).toBeVisible();
  await expect(page.getByText('From the tablet.')).toBeVisible();
});

test('a member adds an entrance to an imported area', async ({
  page,
  createArea,
  createMember,
}) => {
  await openAreaAs(page, await createMember(), await createArea({ source: 'osm', entrances: [] }));

  await clickButton(page, 'Add an entrance');
  const { centre } = await getFrame(getEditorMap(page).getByTestId('map-outline'));
  await tapMap(page, centre);
  await page.getByLabel('Kind').selectOption('Gate');
  await page.getByLabel('Label (optional)').fill('Mill gate');
  await expectNoAxeViolations(page);
  await saveScreenshots(page, 'entrance-editor');
  await clickButton(page, 'Save entrance');

  await expect(page.getByRole('button', { name: /^Directions to Mill gate, Gate/ })).toBeVisible();
});

test('a moderator removes a wrong entrance', async ({ page, createArea, createMember }) => {
  const area = await createArea({ entrances: [{}, { label: 'Private drive' }] });
  await openAreaAs(page, await createMember({ role: 'moderator' }), area);

  await clickButton(page, 'Edit Private drive');
  await saveScreenshots(page, 'entrance-review');
  await clickButton(page, 'Remove entrance');
  await clickButton(page, 'Remove');

  await expect(getButton(page, 'Edit Main gate')).toBeVisible();
  await expect(getButton(page, 'Edit Private drive')).toBeHidden();
});
