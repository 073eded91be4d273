import { expect, type Page } from '@playwright/test';

export function getCards(page: Page) {
  return page.getByTestId('area-card');
}

/** Picks the first place that Place Search, which must be open, finds for `name`. */
export async function pickPlace(page: Page, name: string) {
  await page.getByRole('searchbox', { name: 'Town or coordinates' }).fill(name);
  await page.getByRole('button', { name }).first().click();
}

/** Presses the slider at `fraction` of its range. */
export async function setSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: width * fraction, y: 22 } });
}

/** Navigates to the first entrance that matches `name`, and returns the URL that the app opens. */
export async function navigateToEntrance(page: Page, name: string | RegExp) {
  const urls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', (url: string) => urls.push(url));
  await page.evaluate('void (window.open = window.recordOpenedUrl)');
  await page.getByRole('button', { name: 'Navigate' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
  await expect.poll(() => urls).toHaveLength(1);
  return new URL(String(urls[0]));
}
