import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import {
  countStatuses,
  postComment,
  postReport,
  runConcurrently,
  toAreaTarget,
} from './support/actions';
import { insertArea } from './support/fixtures';
import { findWrongRatingTotals } from './support/invariants';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

/** A member with one of everything. Another member has rated their area 5. */
async function createActiveMember() {
  const member = await server.createMember();
  const area = await insertArea(db, { authorId: member.id, stars: [5] });
  await member.put(`/areas/${area.id}/rating`, { stars: 1 });
  await member.put('/favourites', { areaId: area.id, note: 'Private note' });
  await member.put(`/blocks/${(await server.createMember()).id}`);
  await postComment(member, area.id, 'My comment');
  await postReport(member, toAreaTarget(area), 'wrong');
  return { member, area };
}

/** Lists the tables, of any schema, in which some row contains `text`. */
async function findTablesContaining(text) {
  const { rows } = await db.execute(sql`
    select tablename from pg_tables
    where case when schemaname in ('pg_catalog', 'information_schema') or tablename = 'spatial_ref_sys' then false
      else strpos(query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, ${text}) > 0 end
  `);
  return rows.map(({ tablename }) => tablename);
}

test('a new name shows on the member’s comments', async () => {
  const { member, area } = await createActiveMember();
  await member.patch('/account', { displayName: '  Renamed ' });
  expect((await visitor.get(`/areas/${area.id}/comments`)).body.items).toMatchObject([
    { authorName: 'Renamed' },
  ]);
});

test('a member cannot change their own role', async () => {
  const member = await server.createMember();
  expect(
    (await member.patch('/account', { displayName: 'Renamed', role: 'moderator' })).body.role
  ).toBe('member');
});

test('the account lists its areas and its comments', async () => {
  const { member, area } = await createActiveMember();
  expect((await member.get('/account/areas')).body.items).toMatchObject([
    { id: area.id, centroid: area.centroid },
  ]);
  expect((await member.get('/account/comments')).body.items).toMatchObject([
    { text: 'My comment', areaName: area.name },
  ]);
});

test('the export holds every kind of data about the member', async () => {
  const { member, area } = await createActiveMember();
  expect((await member.get('/account/export')).body).toMatchObject({
    user: { email: member.email },
    areas: [{ id: area.id }],
    entrances: [{ areaId: area.id }],
    ratings: [{ stars: 1 }],
    comments: [{ text: 'My comment' }],
    favourites: [{ note: 'Private note' }],
    reports: [{ reason: 'wrong' }],
    blocks: [{ userId: expect.any(String) }],
    sessions: [{ lastUsedAt: expect.any(String) }],
  });
});

describe('deleting an account', () => {
  test('keeps its areas with no author, and recomputes averages', async () => {
    const { member, area } = await createActiveMember();
    await member.delete('/account');
    expect((await visitor.get(`/areas/${area.id}`)).body).toMatchObject({
      authorId: null,
      ratingAvg: 5,
      ratingCount: 1,
    });
  });

  test('anonymises its comments', async () => {
    const { member, area } = await createActiveMember();
    await member.delete('/account');
    expect((await visitor.get(`/areas/${area.id}/comments`)).body.items).toMatchObject([
      { userId: null, authorName: 'Former member', text: 'My comment' },
    ]);
  });

  test('deletes its comments on request', async () => {
    const { member, area } = await createActiveMember();
    await member.delete('/account?deleteComments=true');
    expect((await visitor.get(`/areas/${area.id}/comments`)).body.items).toEqual([]);
  });

  test('erases the address and the name from every table', async () => {
    const { member } = await createActiveMember();
    await visitor.post('/auth/link', { email: member.email });
    await server.mail.waitForMail(member.email);
    expect(await findTablesContaining(member.email)).toContain('sign_in_links');

    await member.delete('/account');
    expect(await findTablesContaining(member.email)).toEqual([]);
    expect(await findTablesContaining(member.displayName)).toEqual([]);
  });

  test('leaves nothing behind of writes that run at the same moment', async () => {
    const member = await server.createMember();
    const areas = await runConcurrently(8, () => insertArea(db, { stars: [4] }));
    const writeToArea = ({ id }) => [
      member.put(`/areas/${id}/rating`, { stars: 1 }),
      member.put('/favourites', { areaId: id }),
      postComment(member, id),
    ];
    const responses = await Promise.all([
      ...areas.slice(0, 4).flatMap(writeToArea),
      member.delete('/account'),
      ...areas.slice(4).flatMap(writeToArea),
    ]);

    expect(countStatuses(responses)).not.toHaveProperty('500');
    expect(await findTablesContaining(member.id)).toEqual(['users']);
    expect(await findWrongRatingTotals(db)).toEqual([]);
  });
});

describe('secrets', () => {
  async function signInByMail(email) {
    await visitor.post('/auth/link', { email });
    const { token } = await server.mail.waitForMail(email);
    await visitor.get(`/sign-in?token=${token}`);
    const { body } = await visitor.post('/auth/redeem', { token, displayName: 'New Member' });
    return { linkToken: token, sessionToken: body.token };
  }

  test('the database holds no session token, link token or code', async () => {
    const email = 'stored@example.org';
    const { sessionToken } = await signInByMail(email);
    await visitor.post('/auth/link', { email });
    const { token, code } = await server.mail.waitForMail(email);
    for (const secret of [sessionToken, token, code])
      expect(await findTablesContaining(secret)).toEqual([]);
  });

  test('the log holds no token, address or search position', async () => {
    const email = 'logged@example.org';
    const { linkToken, sessionToken } = await signInByMail(email);
    await visitor.get('/areas?centre=47.123456,9.654321');

    const log = server.logLines.join('');
    expect(log).toContain('"route":"/areas"');
    for (const secret of [linkToken, sessionToken, email, '47.123456'])
      expect(log).not.toContain(secret);
  });

  test('the log holds no parameter of a query that failed', async () => {
    const email = 'failing@example.org';
    await db.execute(
      sql`alter table sign_in_requests add constraint test_failure check (email not like 'failing%')`
    );
    await visitor.post('/auth/link', { email });

    const log = server.logLines.join('');
    expect(log).toContain('test_failure');
    expect(log).not.toContain(email);
  });
});
