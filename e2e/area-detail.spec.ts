import { importOsm } from '@ferngate/backend/admin/import-osm';
import {
  getSharedDataPath,
  HAS_GDAL,
  HAS_SHARED_DATA,
} from '@ferngate/backend/test/support/import-files';
import { formatCoordinates } from '@ferngate/domain/navigation-url';
import { areaSchema } from '@ferngate/domain/schemas/area';
import { getCards, navigateToEntrance, pickPlace } from './support/search-helpers';
import { API_ORIGIN, expect, expectNoAxeViolations, test } from './support/test';

test('10. Navigate', async ({ page, createArea }) => {
  const area = await createArea({
    entrances: [
      { label: 'North gate', kind: 'gate', lat: 47.1409, lon: 9.52 },
      { label: 'Parking', kind: 'parking', lat: 47.1388, lon: 9.5214 },
    ],
  });
  await page.goto(`/area/${area.id}`);

  const url = await navigateToEntrance(page, 'Parking');

  expect(url.searchParams.get('destination')).toBe('47.1388000,9.5214000');
});

test('a link opens its area, and Back leads to Search', async ({ page, createArea }) => {
  const area = await createArea({ name: 'Castle Beechwood' });
  await page.goto(`/area/${area.id}`);
  await expect(page.getByRole('heading', { name: 'Castle Beechwood' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Find nature' })).toBeVisible();
});

test('a link with a malformed id says that the area is not available', async ({ page }) => {
  await page.goto('/area/not-an-id');

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});

test('Share offers the link to copy where there is no share sheet', async ({
  page,
  createArea,
}) => {
  const area = await createArea();
  await page.addInitScript('delete Navigator.prototype.share');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/area/${area.id}`);

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Copy link' }).click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    `${API_ORIGIN}/area/${area.id}`
  );
});

test('Area Detail passes axe', async ({ page, createArea }) => {
  const area = await createArea({ description: 'Old beeches.', facts: ['dogs'], stars: [4, 5] });
  await page.goto(`/area/${area.id}`);
  await expect(page.getByText('Dogs welcome')).toBeVisible();

  await expectNoAxeViolations(page);
});

test('from Vaduz to a reserve’s car park, on the Liechtenstein extract', async ({
  page,
  db,
  visitor,
}) => {
  test.skip(!HAS_SHARED_DATA || !HAS_GDAL, 'needs GDAL and the Liechtenstein extract');
  await importOsm(db, { filePath: getSharedDataPath('osm/liechtenstein-2021.osm.pbf') });
  await page.goto('/');
  await page.getByRole('button', { name: 'Pick place' }).click();
  await pickPlace(page, 'Vaduz');
  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await page.getByRole('checkbox', { name: 'Reserve' }).click();
  await getCards(page).filter({ hasText: 'Reserve' }).first().click();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();

  const url = await navigateToEntrance(page, /Parking · /);

  const area = areaSchema.parse((await visitor.get(`/areas/${page.url().split('/').at(-1)}`)).body);
  const carParks = area.entrances.filter((entrance) => entrance.kind === 'parking');
  expect(carParks.map(formatCoordinates)).toContain(url.searchParams.get('destination'));
});
