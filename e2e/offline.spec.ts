import { DEFAULT_CENTRE } from '@ferngate/backend/test/support/fixtures';
import { movePoint } from '@ferngate/domain/geometry';
import type { Page } from '@playwright/test';
import { fetchFavourites } from './support/favourites';
import {
  API_ORIGIN,
  expect,
  expectNoAxeViolations,
  setPosition,
  signIn,
  test,
} from './support/test';

function getBanner(page: Page) {
  return page.getByText('Offline – showing saved data').last();
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Unlike `setOffline`, lets the page reload, as an installed app starts without a network. */
function joinCaptivePortal(page: Page) {
  return page.route(`${API_ORIGIN}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' })
  );
}

test.beforeEach(({ page }) => setPosition(page, DEFAULT_CENTRE));

test('8. Offline favourite', async ({ page, context, createArea, createMember, openDevice }) => {
  const area = await createArea({ name: 'Heron Ponds' });
  const member = await createMember();
  await signIn(page, member);
  await page.goto('/');
  const heart = page.getByRole('button', { name: 'Add Heron Ponds to favourites' });
  await expect(heart).toBeVisible();

  await context.setOffline(true);
  await heart.click();
  await openTab(page, 'Favourites');
  await expect(page.getByTestId('favourite-name')).toHaveText('Heron Ponds');
  await expect(page.getByText('1 change will be sent when you are back online')).toBeVisible();
  expect(await fetchFavourites(member)).toEqual([]);
  await context.setOffline(false);

  await expect.poll(() => fetchFavourites(member)).toMatchObject([{ areaId: area.id }]);
  const secondDevice = await openDevice();
  await signIn(secondDevice, member);
  await secondDevice.goto('/favourites');
  await expect(secondDevice.getByTestId('favourite-name')).toHaveText('Heron Ponds');
});

test('a comment written behind a captive portal survives a restart and is sent later', async ({
  page,
  createArea,
  createMember,
  visitor,
}) => {
  const area = await createArea();
  await signIn(page, await createMember());
  await page.goto(`/area/${area.id}`);
  await page.getByRole('button', { name: 'Comment', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Muddy after rain');
  await joinCaptivePortal(page);
  await page.getByRole('button', { name: 'Post comment' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(getBanner(page)).toBeVisible();
  await expect(page.getByText('Muddy after rain')).toBeVisible();
  await page.unrouteAll();

  await expect(getBanner(page)).toBeHidden();
  await expect
    .poll(async () => (await visitor.get(`/areas/${area.id}/comments`)).body.items)
    .toMatchObject([{ text: 'Muddy after rain' }]);
});

test('a saved trip serves Search, the Map and Area Detail after an offline start', async ({
  page,
  createArea,
}) => {
  await createArea({ name: 'Castle Beechwood' });
  await createArea({
    name: 'Heron Ponds',
    type: 'water',
    centre: movePoint(DEFAULT_CENTRE, 1000, 90),
    entrances: [{ label: 'Mill Lane', kind: 'parking' }],
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Save for a trip' }).click();
  await expect(page.getByRole('button', { name: 'Trip saved' })).toBeVisible();

  await page.route(`${API_ORIGIN}/**`, (route) => route.abort('internetdisconnected'));
  await setPosition(page, movePoint(DEFAULT_CENTRE, 400, 90));
  await page.reload();
  await expect(getBanner(page)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await expect(page.getByText('600 m to Mill Lane')).toBeVisible();
  await expect(page.getByText('Castle Beechwood')).toBeHidden();
  await expectNoAxeViolations(page);

  await openTab(page, 'Map');
  await expect(page.getByRole('button', { name: 'Heron Ponds, Water', exact: true })).toBeVisible();

  await openTab(page, 'Search');
  await page.getByText('600 m to Mill Lane').click();
  await page.getByRole('button', { name: 'Navigate', exact: true }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Mill Lane' })).toBeVisible();
});
