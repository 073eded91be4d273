import { runTransaction } from '@ferngate/backend/db/client';
import { upsertPlaces } from '@ferngate/backend/services/place-writes';
import {
  DEFAULT_CENTRE,
  insertComment,
  type AreaFixture,
} from '@ferngate/backend/test/support/fixtures';
import { createPolygon, movePoint, toPosition } from '@ferngate/domain/geometry';
import { API_ORIGIN, expect, expectNoAxeViolations, saveScreenshots, test } from './support/test';

const VERTICES = [520, 480, 700, 820, 640, 600, 680, 560, 720, 860, 760, 600].map(
  (distanceM, index) => movePoint(DEFAULT_CENTRE, distanceM, index * 30)
);
const BEECHWOOD: AreaFixture = {
  name: 'Castle Beechwood',
  description: 'Old beeches on the slope above town, with a level loop path and two viewpoints.',
  geometry: createPolygon(VERTICES.map(toPosition)),
  facts: ['dogs', 'toilets'],
  stars: [5, 5, 4],
  entrances: [
    { ...VERTICES[0], label: 'North gate' },
    { lat: 47.14, lon: 9.531, label: '', kind: 'parking' },
    { ...VERTICES[8], label: 'Castle Road', kind: 'transit' },
  ],
};

test.use({ baseURL: API_ORIGIN });

for (const width of [320, 1280]) {
  test.describe(`at ${width} px without JavaScript`, () => {
    test.use({ viewport: { width, height: 800 }, javaScriptEnabled: false });

    test('a visitor goes from the home page to an entrance’s link', async ({
      page,
      db,
      createArea,
    }) => {
      const vaduz = {
        ...DEFAULT_CENTRE,
        sourceId: '1',
        name: 'Vaduz',
        alternateNames: [],
        region: null,
        country: 'Liechtenstein',
        population: 5000,
      };
      await runTransaction(db, (tx) => upsertPlaces(tx, 'test', [vaduz]));
      await createArea(BEECHWOOD);

      await page.goto('/');
      await page.getByLabel('Place').fill('Vaduz');
      await page.getByText('Filters', { exact: true }).click();
      await page.getByRole('checkbox', { name: 'Parking' }).check();
      await page.getByRole('button', { name: 'Search' }).click();
      await expect(page.getByRole('heading', { name: 'Within 25 km of Vaduz' })).toBeVisible();
      await page.getByRole('link', { name: 'Castle Beechwood' }).click();

      await expect(page.getByRole('link', { name: 'Navigate to Parking' })).toHaveAttribute(
        'href',
        /=47\.1400000,9\.5310000$/
      );
    });
  });
}

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 390],
] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page, db, createArea }) => {
    const area = await createArea(BEECHWOOD);
    await createArea({
      name: 'High Pasture',
      type: 'meadow',
      centre: movePoint(DEFAULT_CENTRE, 2000, 40),
    });
    await insertComment(db, { areaId: area.id });
    await page.setViewportSize({ width, height: 900 });

    const paths = {
      home: '/',
      explore: '/explore?place=47.14,9.5&types=forest,meadow',
      area: `/area/${area.id}`,
      'sign-in': '/sign-in?token=abc',
      'delete-account': '/delete-account',
      privacy: '/privacy',
      terms: '/terms',
      'not-found': '/missing',
    };
    for (const [name, path] of Object.entries(paths)) {
      await page.emulateMedia({ colorScheme });
      await page.goto(path);
      await expectNoAxeViolations(page);
      await saveScreenshots(page, `site-${name}-${width}`);
    }
  });
}

test('an area page asks nothing of another host', async ({ page, createArea }) => {
  const area = await createArea(BEECHWOOD);
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(`/area/${area.id}`);
  await page.evaluate(() => document.fonts.ready);

  expect([...origins]).toEqual([API_ORIGIN]);
});

test('long unbroken text does not widen an area page', async ({ page, createArea }) => {
  const area = await createArea({
    name: 'W'.repeat(80),
    description: 'W'.repeat(500),
    entrances: [{ label: 'W'.repeat(60) }],
  });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(`/area/${area.id}`);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('an entrance’s coordinates stay on one line at 320 px', async ({ page, createArea }) => {
  const area = await createArea(BEECHWOOD);
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(`/area/${area.id}`);

  const coordinates = page.getByText('47.14000, 9.53100');
  const lineHeight = await coordinates.evaluate((element) => getComputedStyle(element).lineHeight);
  await expect(coordinates).toHaveCSS('height', lineHeight);
});

for (const entranceCount of [16, 50]) {
  test(`an area with the longest description and ${entranceCount} entrances prints on one sheet`, async ({
    page,
    createArea,
  }) => {
    const entrances = Array.from({ length: entranceCount }, (_, index) =>
      movePoint(DEFAULT_CENTRE, 600, index * 23)
    );
    const area = await createArea({
      ...BEECHWOOD,
      description: 'A level loop path.\n'.repeat(105).trim(),
      entrances,
    });
    await page.goto(`/area/${area.id}`);

    const pdf = await page.pdf({ format: 'Letter' });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a member deletes their account with a mailed code', async ({
    page,
    mail,
    createMember,
  }) => {
    const member = await createMember();

    await page.goto('/delete-account');
    await page.getByLabel('E-mail address').fill(member.email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    const { text } = await mail.waitForMail(member.email);
    await page.getByLabel('8-digit code').fill(String(/\d{8}/.exec(text)?.[0]));
    await page.getByRole('button', { name: 'Delete my account' }).click();

    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
    expect((await member.get('/account')).status).toBe(401);
  });
});
