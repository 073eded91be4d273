import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { defineAccountTests } from './accounts';
import { defineAreaTests } from './areas';
import { defineCommunityTests } from './community';
import { defineFavouriteTests } from './favourites';
import { defineMergeTests } from './merges';
import { defineModerationTests } from './moderation';
import { defineSearchTests } from './search';
import {
  postArea,
  startInMemoryApi,
  startRealApi,
  type ApiUnderTest,
  type ContractContext,
} from './support';

// The in-memory API runs first, so that it cannot depend on globals that the real server installs.
describe.each([
  ['the in-memory API', startInMemoryApi],
  ['the real server', startRealApi],
])('%s', (_, startApi) => {
  let api: ApiUnderTest;

  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.close());

  beforeEach<ContractContext>(async (context) => {
    context.api = api;
    context.author = await api.createMember({ displayName: 'Author' });
    context.member = await api.createMember({ displayName: 'Member' });
    context.moderator = await api.createMember({ displayName: 'Moderator', role: 'moderator' });
    context.area = await postArea(context.author);
  });

  describe('accounts', defineAccountTests);
  describe('search', defineSearchTests);
  describe('areas and entrances', defineAreaTests);
  describe('ratings and comments', defineCommunityTests);
  describe('favourites', defineFavouriteTests);
  describe('moderation', defineModerationTests);
  describe('merges', defineMergeTests);
});
