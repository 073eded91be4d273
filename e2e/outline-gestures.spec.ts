import {
  CORNERS,
  dragHandle,
  getAlert,
  getButton,
  getCentre,
  pressAndDrag,
  startNewArea,
  tapMap,
} from './support/editor-steps';
import { clickButton } from './support/member-steps';
import { expect, test } from './support/test';

const [northWest, northEast, southEast, southWest] = CORNERS;
const VALID_SUMMARY = /^4 corners · [\d.]+ ha$/;
const UNTANGLING_OFFSET = { x: -100, y: -220 };

test.beforeEach(async ({ page, createMember }) => startNewArea(page, await createMember()));

test('the size shows while a corner is still being dragged', async ({ page }) => {
  await tapMap(page, northWest, southEast, northEast, southWest);

  await pressAndDrag(page, await getCentre(getButton(page, 'Corner 2')), UNTANGLING_OFFSET);

  await expect(page.getByText(VALID_SUMMARY)).toBeVisible();
});

test('Undo restores a dragged corner', async ({ page }) => {
  await tapMap(page, northWest, southEast, northEast, southWest);
  await dragHandle(page, 'Corner 2', UNTANGLING_OFFSET);
  await expect(page.getByText(VALID_SUMMARY)).toBeVisible();

  await clickButton(page, 'Undo');

  await expect(getAlert(page, 'Outline crosses itself')).toBeVisible();
});

test('taps that arrive together each add a corner, and select none', async ({ page }) => {
  await tapMap(page, northWest);
  const session = await page.context().newCDPSession(page);

  await Promise.all(
    [northEast, southEast].flatMap((point) => [
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    ])
  );
  await tapMap(page, southWest);

  await expect(page.getByText(VALID_SUMMARY)).toBeVisible();
});

test('a press on the rim of a disabled map button adds no corner', async ({ page }) => {
  await tapMap(page);
  const { x, y } = await getCentre(getButton(page, 'Undo'));

  await page.mouse.click(x - 16, y);
  await tapMap(page, northWest);

  await expect(page.getByText('1 corner', { exact: true })).toBeVisible();
});

test('a keyboard selects a corner', async ({ page }) => {
  await tapMap(page, northWest);

  await getButton(page, 'Corner 1').press('Enter');

  await expect(page.getByText('Corner 1 of 1')).toBeVisible();
});

test('doubled text on a small phone clips no map button', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.addStyleTag({ content: '[dir="auto"][class*="text-"] { zoom: 2 }' });

  await expect(getButton(page, 'Zoom in')).toBeInViewport({ ratio: 1 });
});
