import { expect, test } from 'vitest';
import {
  applyCommentChanges,
  applyFavouriteChanges,
  applyRatingChange,
} from '@/services/outbox/apply-changes';
import { createFakeApi } from '../../fake-api/app';
import { addArea, identifyArea } from './support/phone';
import { buildComment, buildFavourite, buildRating } from './support/scenario';

const server = createFakeApi();
const wood = addArea(server, 'Castle Beechwood');
const ponds = addArea(server, 'Heron Ponds');
const { user } = server.addMember();

test('a pending rating replaces the member’s former one in the average', () => {
  const area = { ...wood, myRating: 4, ratingHistogram: [0, 0, 0, 1, 1] };

  expect(applyRatingChange(area, buildRating(wood, 2))).toMatchObject({
    myRating: 2,
    ratingAvg: 3.5,
    ratingCount: 2,
  });
});

test('removing the only rating leaves the area unrated', () => {
  const area = applyRatingChange(wood, buildRating(wood, 4));

  expect(applyRatingChange(area, { kind: 'deleteRating', ...identifyArea(wood) })).toMatchObject({
    ratingAvg: 0,
    ratingCount: 0,
  });
});

test('a pending comment that the server already has is shown once', () => {
  const change = buildComment(wood, 'Muddy');
  const stored = applyCommentChanges([], [change], user);

  expect(applyCommentChanges(stored, [change], user)).toMatchObject([
    { text: 'Muddy', isPending: false },
  ]);
});

test('a pending move keeps the favourite’s note', () => {
  const changes = [
    buildFavourite(wood),
    buildFavourite(ponds, { note: 'Binoculars' }),
    buildFavourite(ponds, { after: null }),
  ];

  expect(applyFavouriteChanges([], changes)).toMatchObject([
    { areaId: ponds.id, note: 'Binoculars' },
    { areaId: wood.id },
  ]);
});

test('a pending rating shows on the area’s favourite', () => {
  const expectedSummary = { ratingAvg: 4, ratingCount: 1 };
  const changes = [buildFavourite(wood), { ...buildRating(wood, 4), expectedSummary }];

  expect(applyFavouriteChanges([], changes)).toMatchObject([{ area: expectedSummary }]);
});
