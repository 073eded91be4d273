import {
  generateAreas,
  SAMPLE_CREDIT,
  SAMPLE_MEMBERS,
  type SampleOptions,
} from '../sample/generate';
import { addArea, recountRatings } from './areas';
import { addMember } from './members';
import type { FakeState } from './state';

/** Loads the areas that `seedAreas` would write to a database. */
export function loadSample(state: FakeState, options: SampleOptions): void {
  for (const member of SAMPLE_MEMBERS) addMember(state, member);

  for (const { ring, reviews, ...fields } of generateAreas(options)) {
    const area = addArea(state, {
      ...fields,
      geometry: { type: 'Polygon', coordinates: [ring] },
      credit: SAMPLE_CREDIT,
    });
    for (const { userId, stars, comment, createdAt } of reviews) {
      state.members.get(userId)?.ratings.set(area.id, { stars, updatedAt: new Date(createdAt) });
      if (!comment) continue;
      state.comments.set(comment.id, {
        ...comment,
        areaId: area.id,
        userId,
        status: 'visible',
        autoHidden: false,
        createdAt,
        editedAt: null,
      });
    }
    if (reviews.length > 0) recountRatings(state, area);
  }
}
