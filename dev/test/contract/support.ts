import { randomUUID } from 'node:crypto';
import { upsertPlaces } from '@ferngate/backend/services/place-writes';
import { createSquare } from '@ferngate/backend/test/support/fixtures';
import { createHttpClient, type HttpClient } from '@ferngate/backend/test/support/http-client';
import { startTestServer, type TestMember } from '@ferngate/backend/test/support/server';
import type { PlaceRecord } from '@ferngate/domain/places';
import type { User } from '@ferngate/domain/schemas/account';
import { areaSchema, type Area } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { expect, test, type TestAPI } from 'vitest';
import type { z } from 'zod';
import { createFakeApi } from '../../fake-api/app';
import { serveApp } from '../../serve';

const PORTLAND = { name: 'Portland', alternateNames: [], country: 'United States' };
const PLACES: PlaceRecord[] = [
  { ...PORTLAND, sourceId: '1', region: 'Maine', population: 66_000, lat: 43.66, lon: -70.26 },
  { ...PORTLAND, sourceId: '2', region: 'Oregon', population: 632_000, lat: 45.52, lon: -122.68 },
];

/** What the contract tests need of an implementation. All else goes through its HTTP routes. */
export interface ApiUnderTest {
  url: string;
  visitor: HttpClient;
  createMember: (fields?: Partial<Pick<User, 'role' | 'displayName'>>) => Promise<TestMember>;
  readSignInMail: (email: string) => Promise<{ token: string; code: string } | undefined>;
  close: () => Promise<void>;
}

/** New for each test. `author` added `area`, a 200 m square with a gate at its centre. */
export interface ContractContext {
  api: ApiUnderTest;
  author: TestMember;
  member: TestMember;
  moderator: TestMember;
  area: Area;
}

export const it = test as TestAPI<ContractContext>;

export async function startRealApi(): Promise<ApiUnderTest> {
  const server = await startTestServer();
  await upsertPlaces(server.db, 'test', PLACES);
  return { ...server, readSignInMail: server.mail.waitForMail };
}

export async function startInMemoryApi(): Promise<ApiUnderTest> {
  const latestMails = new Map<string, { token: string; code: string }>();
  const fakeApi = createFakeApi({
    places: PLACES,
    onSignInMail: (mail) => latestMails.set(mail.email, mail),
  });
  const { url, close } = await serveApp(fakeApi.app);
  return {
    url,
    close,
    visitor: createHttpClient(url),
    readSignInMail: async (email) => latestMails.get(email),
    createMember: async (fields) => {
      const { user, token } = fakeApi.addMember(fields);
      return { ...user, token, ...createHttpClient(url, token) };
    },
  };
}

/** Checks the status, and that the body has the schema's fields and no others. Returns the body. */
export function expectBody<Body>(
  response: { status: number; body: unknown },
  schema: z.ZodType<Body>,
  status = 200
) {
  expect(response.status, JSON.stringify(response.body)).toBe(status);
  const body = schema.parse(response.body);
  expect(response.body).toEqual(body);
  return body;
}

export function expectError(
  response: { status: number; body: unknown },
  status: number,
  code: string
) {
  expect({ status: response.status, body: response.body }).toMatchObject({
    status,
    body: { code, message: expect.any(String) },
  });
}

let centreCount = 0;

/** Each centre is over 100 km from all others, so no test finds another's areas. */
export function allocateCentre(): LatLon {
  centreCount += 1;
  return { lat: Math.floor(centreCount / 100), lon: centreCount % 100 };
}

export function buildEntrance(position: LatLon, kind = 'gate') {
  return { id: randomUUID(), lat: position.lat, lon: position.lon, label: 'Main', kind };
}

export function buildAreaBody(centre = allocateCentre()) {
  return {
    name: 'Alder Wood',
    type: 'forest',
    geometry: createSquare(centre),
    entrances: [buildEntrance(centre)],
  };
}

export async function postArea(author: HttpClient, centre = allocateCentre(), fields: object = {}) {
  const body = { ...buildAreaBody(centre), allowDuplicate: true, ...fields };
  return expectBody(await author.post(`/areas/${randomUUID()}`, body), areaSchema, 201);
}

export async function searchNames(client: HttpClient, { lat, lon }: LatLon, parameters = '') {
  const { body } = await client.get(`/areas?centre=${lat},${lon}&${parameters}`);
  return body.items.map((card: { name: string }) => card.name);
}
