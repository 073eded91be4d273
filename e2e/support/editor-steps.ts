import { DEFAULT_CENTRE } from '@ferngate/backend/test/support/fixtures';
import type { Point } from '@ferngate/domain/projection';
import { expect, type Locator, type Page } from '@playwright/test';
import { clickButton } from './member-steps';
import { setPosition, signIn } from './page-helpers';

/** Screen points in the editor's map, clockwise from the north-west. */
export const CORNERS = [
  { x: 120, y: 300 },
  { x: 260, y: 280 },
  { x: 280, y: 440 },
  { x: 110, y: 460 },
];
export const MAP_MIDDLE = { x: 195, y: 380 };

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getAlert(page: Page, text: string) {
  return page.getByRole('alert').filter({ hasText: text });
}

export function getEditorMap(page: Page) {
  return page.getByRole('group', { name: 'Map', exact: true });
}

export function getFrame(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { width, height, centre: { x: x + width / 2, y: y + height / 2 } };
  });
}

export async function getCentre(locator: Locator) {
  return (await getFrame(locator)).centre;
}

export async function tapMap(page: Page, ...points: Point[]) {
  // The scale appears once the map has been laid out and takes touches.
  await expect(getEditorMap(page).getByText(/^\d+ k?m$/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const { x, y } of points) await page.touchscreen.tap(x, y);
}

/** Leaves the mouse button down. */
export async function pressAndDrag(page: Page, start: Point, offset: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 20 });
}

export async function dragHandle(page: Page, name: string, offset: Point) {
  await pressAndDrag(page, await getCentre(getButton(page, name)), offset);
  await page.mouse.up();
}

export async function openAreaEditor(page: Page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await clickButton(page, 'Add an area');
}

export async function startNewArea(page: Page, member: { token: string }) {
  await setPosition(page, DEFAULT_CENTRE);
  await signIn(page, member);
  await page.goto('/');
  await openAreaEditor(page);
}

export async function openAreaAs(page: Page, member: { token: string }, area: { id: string }) {
  await signIn(page, member);
  await page.goto(`/area/${area.id}`);
}

export async function chooseAreaAction(page: Page, action: 'Edit' | 'Delete') {
  await clickButton(page, 'More actions');
  await clickButton(page, action);
}

/** Goes through the three steps of a new area, and stops before saving. */
export async function fillNewArea(page: Page, name: string) {
  await tapMap(page, ...CORNERS);
  await expect(page.getByText(/^4 corners · [\d.]+ ha$/)).toBeVisible();
  await clickButton(page, 'Next: entrances');
  await tapMap(page, MAP_MIDDLE);
  await page.getByLabel('Kind').selectOption('Parking');
  await page.getByLabel('Label (optional)').fill('Mill car park');
  await clickButton(page, 'Done');
  await clickButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('radio', { name: 'Forest' }).click();
}
