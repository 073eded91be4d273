import { randomUUID } from 'node:crypto';
import { postComment, postReport, toAreaTarget } from '@ferngate/backend/test/support/actions';
import { createHttpClient } from '@ferngate/backend/test/support/http-client';
import { sessionSchema, userSchema } from '@ferngate/domain/schemas/account';
import { accountExportSchema } from '@ferngate/domain/schemas/account-export';
import { areaSummarySchema } from '@ferngate/domain/schemas/area';
import { commentWithAreaSchema } from '@ferngate/domain/schemas/comment';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import { expect } from 'vitest';
import { expectBody, expectError, it, type ApiUnderTest } from './support';

const PASSWORD = 'seven quiet herons';

async function requestMail(api: ApiUnderTest, email: string) {
  expect((await api.visitor.post('/auth/link', { email })).status).toBe(202);
  return { ...(await api.readSignInMail(email)) };
}

async function signInByLink(api: ApiUnderTest, email: string) {
  const { token } = await requestMail(api, email);
  return createHttpClient(api.url, (await api.visitor.post('/auth/redeem', { token })).body.token);
}

export function defineAccountTests() {
  it('asks a new address for a name, and keeps its link usable', async ({ api }) => {
    const email = `${randomUUID()}@example.org`;
    const { token } = await requestMail(api, email);
    expectError(await api.visitor.post('/auth/redeem', { token }), 422, 'name_required');

    const response = await api.visitor.post('/auth/redeem', { token, displayName: 'Newcomer' });
    expect(expectBody(response, sessionSchema).user).toMatchObject({
      email,
      displayName: 'Newcomer',
    });
  });

  it('accepts a code once', async ({ api, member: { email } }) => {
    const { code } = await requestMail(api, email);
    expectBody(
      await api.visitor.post('/auth/redeem', { email: email.toUpperCase(), code }),
      sessionSchema
    );
    expectError(await api.visitor.post('/auth/redeem', { email, code }), 401, 'unauthorized');
  });

  it('ends a code after five wrong ones, but not its link', async ({ api, member: { email } }) => {
    const { token, code } = await requestMail(api, email);
    for (let attempt = 0; attempt < 5; attempt++)
      await api.visitor.post('/auth/redeem', { email, code: '1' });

    expectError(await api.visitor.post('/auth/redeem', { email, code }), 401, 'unauthorized');
    expectBody(await api.visitor.post('/auth/redeem', { token }), sessionSchema);
  });

  it('signs in with the password that was set, and no other', async ({
    api,
    member: { email },
  }) => {
    const device = await signInByLink(api, email);
    await device.put('/account/password', { password: PASSWORD });

    const response = await api.visitor.post('/auth/password', { email, password: PASSWORD });
    expect(expectBody(response, sessionSchema).user.hasPassword).toBe(true);
    expectError(
      await api.visitor.post('/auth/password', { email, password: 'other' }),
      401,
      'unauthorized'
    );
  });

  it('signs the other devices out when the password is set', async ({ api, member }) => {
    const device = await signInByLink(api, member.email);
    await device.put('/account/password', { password: PASSWORD });

    expectBody(await device.get('/account'), userSchema);
    expectError(await member.get('/account'), 401, 'unauthorized');
  });

  it('needs the current password after a password sign-in', async ({ api, member: { email } }) => {
    await (await signInByLink(api, email)).put('/account/password', { password: PASSWORD });
    const session = (await api.visitor.post('/auth/password', { email, password: PASSWORD })).body;
    const changePassword = (currentPassword?: string) =>
      createHttpClient(api.url, session.token).put('/account/password', {
        password: `${PASSWORD}!`,
        currentPassword,
      });

    expectError(await changePassword(), 403, 'reauthentication_required');
    expectError(await changePassword('other'), 403, 'wrong_password');
    expect((await changePassword(PASSWORD)).status).toBe(204);
  });

  it('refuses a signed-out token, even on a public route', async ({ member, area }) => {
    expect((await member.post('/auth/signout')).status).toBe(204);
    expectError(await member.get(`/areas/${area.id}`), 401, 'unauthorized');
  });

  it('changes the display name', async ({ member }) => {
    const response = await member.patch('/account', { displayName: ' Renamed ' });
    expect(expectBody(response, userSchema).displayName).toBe('Renamed');
  });

  it('lists the member’s own areas', async ({ author, area }) => {
    const page = expectBody(
      await author.get('/account/areas'),
      createPageSchema(areaSummarySchema)
    );
    expect(page.items).toMatchObject([{ id: area.id }]);
  });

  it('lists the member’s own comments with their areas', async ({ member, area }) => {
    await postComment(member, area.id, 'Mine');
    const page = expectBody(
      await member.get('/account/comments'),
      createPageSchema(commentWithAreaSchema)
    );
    expect(page.items).toMatchObject([{ text: 'Mine', areaName: area.name }]);
  });

  it('exports everything held about the member', async ({ author, member, area }) => {
    await author.put(`/areas/${area.id}/rating`, { stars: 4 });
    await author.put('/favourites', { areaId: area.id, note: 'In May' });
    await author.put(`/blocks/${member.id}`);
    await postComment(author, area.id, 'Mine');
    await postReport(author, toAreaTarget(area), 'wrong');

    expect(expectBody(await author.get('/account/export'), accountExportSchema)).toMatchObject({
      areas: [{ id: area.id }],
      entrances: area.entrances,
      ratings: [{ stars: 4 }],
      favourites: [{ note: 'In May' }],
      blocks: [{ userId: member.id }],
      comments: [{ text: 'Mine' }],
      reports: [{ reason: 'wrong' }],
    });
  });

  it('keeps a deleted member’s area and comment anonymously, but not their rating', async ({
    author,
    member,
    area,
  }) => {
    await author.put(`/areas/${area.id}/rating`, { stars: 4 });
    await postComment(author, area.id);
    await author.delete('/account');

    expect((await member.get(`/areas/${area.id}`)).body).toMatchObject({
      authorId: null,
      ratingCount: 0,
      entrances: [{ authorId: null }],
    });
    expect((await member.get(`/areas/${area.id}/comments`)).body.items).toMatchObject([
      { userId: null, authorName: 'Former member' },
    ]);
  });

  it('deletes the comments with the account on request', async ({ author, member, area }) => {
    await postComment(author, area.id);
    await author.delete('/account?deleteComments=true');
    expect((await member.get(`/areas/${area.id}/comments`)).body.items).toEqual([]);
  });
}
