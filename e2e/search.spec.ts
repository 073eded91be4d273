import { upsertPlaces } from '@ferngate/backend/services/place-writes';
import { DEFAULT_CENTRE } from '@ferngate/backend/test/support/fixtures';
import { movePoint } from '@ferngate/domain/geometry';
import { getCards, pickPlace, setSlider } from './support/search-helpers';
import { expect, expectNoAxeViolations, setPosition, test } from './support/test';

const CHUR = { lat: 46.85, lon: 9.53 };
const CHUR_RECORD = {
  ...CHUR,
  sourceId: 'chur',
  name: 'Chur',
  alternateNames: [],
  region: 'Grisons',
  country: 'Switzerland',
  population: 35_000,
};

test('6. Minimum rating filter', async ({ page, createArea }) => {
  await createArea({ name: 'Fair Wood', stars: [3, 4] });
  await createArea({ name: 'Fine Wood', stars: [4, 5] });
  await setPosition(page, DEFAULT_CENTRE);
  await page.goto('/');
  await expect(getCards(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Filters' }).click();
  await setSlider(page, 'Minimum rating', 4 / 5);
  await page.getByRole('button', { name: 'Show results' }).click();

  await expect(page.getByRole('checkbox', { name: '4+ stars' })).toBeChecked();
  await expect(getCards(page)).toHaveText([/Fine Wood.*4\.5/]);
});

test('9. Location denied', async ({ page, db, createArea }) => {
  await db.transaction((tx) => upsertPlaces(tx, 'test', [CHUR_RECORD]));
  await createArea({ name: 'Nearby Wood', centre: movePoint(CHUR, 1800, 90) });
  await createArea({ name: 'Distant Wood' });
  await page.goto('/');

  await expect(page.getByText('Location is off for Ferngate')).toBeVisible();
  await page.getByRole('button', { name: 'Pick a place' }).click();
  await pickPlace(page, 'Chur');

  await expect(page.getByText('Within 25 km of Chur')).toBeVisible();
  await expect(getCards(page)).toHaveText([/Nearby Wood.*1\.8 km to Main gate/]);
});

test('the filter and the sort order survive a restart', async ({ page, createArea }) => {
  const farCentre = movePoint(DEFAULT_CENTRE, 3000, 0);
  await createArea({ name: 'Heron Pond', type: 'water', stars: [3] });
  await createArea({ name: 'Heron Lake', type: 'water', stars: [5], centre: farCentre });
  await createArea({ name: 'Heron Wood' });
  await createArea({ name: 'Mill Pond', type: 'water' });
  await setPosition(page, DEFAULT_CENTRE);
  await page.goto('/');
  await page.getByRole('searchbox').pressSequentially('heron');
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await page.getByRole('combobox', { name: 'Sort order' }).selectOption('Best rated first');
  await expect(getCards(page)).toHaveText([/Heron Lake/, /Heron Pond/]);

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('heron');
  await expect(getCards(page)).toHaveText([/Heron Lake/, /Heron Pond/]);
});

test('scrolling loads the next page', async ({ page, createArea }) => {
  for (let index = 1; index <= 21; index++) {
    await createArea({ name: `Wood ${index}`, centre: movePoint(DEFAULT_CENTRE, index * 500, 0) });
  }
  await setPosition(page, DEFAULT_CENTRE);
  await page.goto('/');
  await getCards(page).first().hover();

  await page.mouse.wheel(0, 5000);

  await expect(page.getByText('Wood 21')).toBeVisible();
});

test('the results keep their scroll position behind Area Detail', async ({ page, createArea }) => {
  for (let index = 1; index <= 10; index++) {
    await createArea({ name: `Wood ${index}`, centre: movePoint(DEFAULT_CENTRE, index * 500, 0) });
  }
  await setPosition(page, DEFAULT_CENTRE);
  await page.goto('/');
  await getCards(page).first().hover();
  await page.mouse.wheel(0, 5000);
  const lastCard = getCards(page).filter({ hasText: 'Wood 10' });

  await lastCard.click();
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(lastCard).toBeInViewport();
});

test('the filter sheet takes the focus and returns it', async ({ page }) => {
  await page.goto('/');
  const filtersButton = page.getByRole('button', { name: 'Filters', exact: true });
  await filtersButton.press('Enter');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(filtersButton).toBeFocused();
});

test('Search and its filter sheet pass axe', async ({ page, createArea }) => {
  await createArea({ stars: [4] });
  await setPosition(page, DEFAULT_CENTRE);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await expect(getCards(page)).toHaveCount(1);
  await expectNoAxeViolations(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
  await expectNoAxeViolations(page);
});
