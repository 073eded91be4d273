import { createCircleOutline } from '@ferngate/domain/geometry';
import { afterAll, expect, test } from 'vitest';
import { insertArea } from '../support/fixtures';
import { startTestServer } from '../support/server';
import { insertGridAreas } from './support/grid-areas';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

test('the 301st area turns the outlines into clusters', async () => {
  const origin = { lat: 10, lon: 10 };
  await insertGridAreas(db, { origin, count: 300, stepDegrees: 0.01 });
  const before = (await visitor.get('/areas?bbox=0,0,40,40')).body;
  await insertArea(db, { centre: origin });
  const after = (await visitor.get('/areas?bbox=0,0,40,40')).body;

  expect([before.areas.length, before.clusters]).toEqual([300, []]);
  expect(after).toMatchObject({ areas: [], clusters: [{ count: 301 }] });
});

test('an outline has fewer vertices in a wider viewport, and stays a ring', async () => {
  const centre = { lat: -20, lon: -20 };
  await insertArea(db, { centre, geometry: createCircleOutline({ ...centre, radiusM: 2000 }) });
  const getRing = async (bbox: string) =>
    (await visitor.get(`/areas?bbox=${bbox}`)).body.areas[0].geometry.coordinates[0];

  expect(await getRing('-20.005,-20.005,-19.995,-19.995')).toHaveLength(65);
  expect(await getRing('-80,-80,-1,-1')).toHaveLength(4);
});

test('300 jagged outlines that fill the viewport stay under 150 kB compressed', async () => {
  const origin = { lat: 50, lon: 100 };
  await insertGridAreas(db, {
    origin,
    count: 300,
    stepDegrees: 0.01,
    radiusDegrees: 0.08,
    vertexCount: 200,
  });
  const { body, headers } = await visitor.get('/areas?bbox=99.9,49.9,100.3,50.3');

  expect([body.areas.length, headers.get('Content-Encoding')]).toEqual([300, 'gzip']);
  expect(Number(headers.get('Content-Length') ?? Infinity)).toBeLessThan(150_000);
});
