import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { expect, type Page } from '@playwright/test';

/** Sets a key of the app's localStorage when it next loads, and not again on later loads. */
async function presetLocalStorage(page: Page, key: string, value: string) {
  const marker = `e2e-preset:${crypto.randomUUID()}`;
  await page.addInitScript(
    ([key, value, marker]) => {
      // A blank page and Chromium's error page have no storage.
      if (location.protocol !== 'http:' || sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'done');
      localStorage.setItem(key, value);
    },
    [key, value, marker] as const
  );
}

/** The app starts signed in at the next `page.goto` or `page.reload`. */
export function signIn(page: Page, member: { token: string }) {
  return presetLocalStorage(page, 'ferngate-dev:token', member.token);
}

/** The dev entry hands in no map from the next load on, as the release entry does. */
export function omitMap(page: Page) {
  return presetLocalStorage(page, 'ferngate-dev:no-map', 'true');
}

/** Grants the location permission and sets the position. Without this call, location is denied. */
export async function setPosition(page: Page, { lat, lon }: LatLon) {
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
  await page.context().grantPermissions(['geolocation']);
}

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
  );
  expect(findings).toEqual([]);
}

/** Saves NAME-light.png and NAME-dark.png in E2E_SCREENSHOT_DIRECTORY, if that is set. */
export async function saveScreenshots(page: Page, name: string) {
  const directory = process.env.E2E_SCREENSHOT_DIRECTORY;
  if (!directory) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Reanimated's transitions emit no event that the page could wait for.
    await page.waitForTimeout(400);
    await page.screenshot({ path: join(directory, `${name}-${colorScheme}.png`) });
  }
}
