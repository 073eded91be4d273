import { createSquare, DEFAULT_CENTRE } from '@ferngate/backend/test/support/fixtures';
import { movePoint } from '@ferngate/domain/geometry';
import { measurePixelDistance, type Point } from '@ferngate/domain/projection';
import type { Locator, Page } from '@playwright/test';
import { getCentre, pressAndDrag } from './support/editor-steps';
import {
  expect,
  expectNoAxeViolations,
  omitMap,
  saveScreenshots,
  setPosition,
  signIn,
  test,
} from './support/test';

const WOOD_CENTRE = movePoint(DEFAULT_CENTRE, 500, 0);
const POND_CENTRE = movePoint(WOOD_CENTRE, 450, 30);
const EMPTY_POINT = { x: 120, y: 560 };

test.beforeEach(async ({ page, createArea }) => {
  await createArea({
    name: 'Castle Beechwood',
    geometry: createSquare(WOOD_CENTRE, 600),
    stars: [5],
    entrances: [{ ...WOOD_CENTRE, label: 'Car park', kind: 'parking' }],
  });
  await createArea({ name: 'Heron Ponds', type: 'water', centre: POND_CENTRE });
  await setPosition(page, DEFAULT_CENTRE);
});

async function openMap(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();
  const map = page.getByRole('group', { name: 'Map of areas' });
  const wood = map.getByRole('button', { name: 'Castle Beechwood, Forest', exact: true });
  const pond = map.getByRole('button', { name: 'Heron Ponds, Water', exact: true });
  await expect(wood).toBeVisible();
  return { map, wood, pond, preview: map.getByTestId('area-preview') };
}

function expectCentre(locator: Locator, expected: Point, tolerance = 2) {
  return expect
    .poll(async () => measurePixelDistance(await getCentre(locator), expected))
    .toBeLessThan(tolerance);
}

function scaleAbout(focus: Point, point: Point, factor: number): Point {
  return { x: focus.x + (point.x - focus.x) * factor, y: focus.y + (point.y - focus.y) * factor };
}

test('a marker opens a preview, which leads to Area Detail', async ({ page }) => {
  const { wood, preview } = await openMap(page);

  await wood.tap();
  await expect(preview).toContainText('500 m to Car park');
  await expectNoAxeViolations(page);
  await saveScreenshots(page, 'map-preview');
  await preview.tap();

  await expect(page.getByRole('img', { name: 'Outline of Castle Beechwood' })).toBeVisible();
});

test('a tap on an outline opens its preview, and a tap beside it closes that', async ({ page }) => {
  const { wood, preview } = await openMap(page);
  const { x, y } = await getCentre(wood);

  await page.touchscreen.tap(x - 36, y + 36);
  await expect(preview).toContainText('Castle Beechwood');
  await page.touchscreen.tap(60, 200);

  await expect(preview).toBeHidden();
});

test('a drag from a marker moves the map, and loads the viewport only when it ends', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const firstResponse = page.waitForResponse(/bbox=/);
  const { wood, preview } = await openMap(page);
  await firstResponse;
  const start = await getCentre(wood);
  const requestUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('bbox=') && requestUrls.push(request.url())
  );

  await pressAndDrag(page, start, { x: -100, y: 0 });
  await expectCentre(wood, { x: start.x - 100, y: start.y }, 16);
  expect(requestUrls).toHaveLength(0);
  await page.mouse.up();

  await expect.poll(() => requestUrls).toHaveLength(1);
  await expectCentre(wood, { x: start.x - 100, y: start.y }, 16);
  await expect(preview).toBeHidden();
});

test('the wheel zooms about the pointer', async ({ page }) => {
  const { wood, pond } = await openMap(page);
  const focus = await getCentre(wood);
  const expected = scaleAbout(focus, await getCentre(pond), 2);

  await page.mouse.move(focus.x, focus.y);
  await page.mouse.wheel(0, -200);

  await expectCentre(pond, expected);
});

test('a double tap zooms about the finger', async ({ page }) => {
  const { wood } = await openMap(page);
  const focus = { x: 120, y: 400 };
  const expected = scaleAbout(focus, await getCentre(wood), 2);

  await page.mouse.dblclick(focus.x, focus.y);

  await expectCentre(wood, expected);
});

test('a pinch zooms about the fingers', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { wood, pond } = await openMap(page);
  const focus = await getCentre(wood);
  const startDistance = measurePixelDistance(focus, await getCentre(pond));
  const session = await page.context().newCDPSession(page);

  for (let spread = 50; spread <= 150; spread += 10) {
    const touchPoints = [-spread, spread].map((offset, id) => ({
      id,
      x: focus.x + offset,
      y: focus.y,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 50 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect
    .poll(async () => measurePixelDistance(focus, await getCentre(pond)))
    .toBeGreaterThan(1.5 * startDistance);
  await expectCentre(wood, focus, 16);
});

test('a cluster zooms in', async ({ page, createArea }) => {
  const clusterCentre = movePoint(DEFAULT_CENTRE, 40_000, 0);
  const { map } = await openMap(page);
  await Promise.all(
    Array.from({ length: 300 }, (_, index) =>
      createArea({ centre: movePoint(clusterCentre, 10 * index, 137 * index), entrances: [] })
    )
  );
  await map.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 5 });
  await expect(map.getByRole('img', { name: 'Scale: 20 km' })).toBeVisible();

  await map.getByRole('button', { name: '300 areas' }).tap();

  await expect(map.getByRole('img', { name: 'Scale: 5 km' })).toBeVisible();
});

test('the map obeys the Search filters, and shows them', async ({ page }) => {
  const { wood, pond } = await openMap(page);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByRole('checkbox', { name: 'Parking' })).toBeChecked();
  await expect(wood).toBeVisible();
  await expect(pond).toBeHidden();
});

test('“Show my position” centres the map on the device', async ({ page }) => {
  const { map } = await openMap(page);
  await setPosition(page, { lat: 46, lon: 8 });

  await map.getByRole('button', { name: 'Show my position' }).click();

  await expect(map.getByText('No areas here yet')).toBeVisible();
  await expectCentre(map.getByRole('img', { name: 'You are here' }), await getCentre(map));
});

test('a long press starts Add Area for a member', async ({ page, createMember }) => {
  await signIn(page, await createMember());
  await openMap(page);

  await page.mouse.move(EMPTY_POINT.x, EMPTY_POINT.y);
  await page.mouse.down();

  await expect(page.getByRole('heading', { name: 'Add an area' })).toBeVisible();
});

test('an editor’s corner stays on its ground during and after a pan', async ({
  page,
  createMember,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn(page, await createMember());
  const { map } = await openMap(page);
  await map.getByRole('button', { name: 'Add an area' }).click();
  await expect(map).toBeHidden();
  await expect(page.getByRole('img', { name: /^Scale/ })).toBeVisible();
  await page.touchscreen.tap(200, 300);
  const corner = page.getByLabel('Corner 1', { exact: true });

  await pressAndDrag(page, { x: 60, y: 400 }, { x: 100, y: 0 });
  await expectCentre(corner, { x: 300, y: 300 }, 16);
  await Promise.all([page.waitForRequest(/bbox=/), page.mouse.up()]);

  await expectCentre(corner, { x: 300, y: 300 }, 16);
});

test('“Add an area” sends a visitor to Sign-in', async ({ page }) => {
  const { map } = await openMap(page);

  await map.getByRole('button', { name: 'Add an area' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('with no map handed in, the tab shows the search’s outlines on paper', async ({ page }) => {
  await omitMap(page);

  const { map } = await openMap(page);

  await expect(map.getByTestId('map-outline')).toHaveCount(2);
  await expect(map.getByText('Vaduz')).toHaveCount(0);
});

test('with no map handed in, the tab moves to the results of a changed search', async ({
  page,
  createArea,
}) => {
  const centre = movePoint(DEFAULT_CENTRE, 20_000, 90);
  await omitMap(page);
  const { map } = await openMap(page);
  await createArea({ name: 'High Pasture', type: 'meadow', centre });

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('checkbox', { name: 'Meadow' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(map.getByRole('button', { name: 'High Pasture, Meadow' })).toBeVisible();
});

test('with no position, the local map opens on the world and names its largest towns', async ({
  page,
}) => {
  await page.context().clearPermissions();
  await page.goto('/');

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText('Istanbul')).toBeVisible();
  await saveScreenshots(page, 'map-world');
});
