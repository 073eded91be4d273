import type { AreaType } from '@ferngate/domain/schemas/area';
import type { Random } from './random';
import {
  COMMENT_TEXTS,
  COMMON_NAME_WORDS,
  DESCRIPTION_DETAILS,
  NAME_QUALIFIERS,
  PLACE_NAME_ENDINGS,
  PLACE_NAME_STEMS,
  RARE_NAME_WORDS,
  TYPE_DESCRIPTIONS,
  TYPE_NOUNS,
} from './words';

function generateNameWord(random: Random): string {
  if (random.nextBoolean(0.004)) return random.pickItem(RARE_NAME_WORDS);
  if (random.nextBoolean(0.3)) return random.pickItem(COMMON_NAME_WORDS);
  return random.pickItem(PLACE_NAME_STEMS) + random.pickItem(PLACE_NAME_ENDINGS);
}

export function generateName(random: Random, type: AreaType): string {
  const name = `${generateNameWord(random)} ${random.pickItem(TYPE_NOUNS[type])}`;
  return random.nextBoolean(0.2) ? `${random.pickItem(NAME_QUALIFIERS)} ${name}` : name;
}

export function generateDescription(random: Random, type: AreaType): string {
  if (random.nextBoolean(0.2)) return '';
  return `${random.pickItem(TYPE_DESCRIPTIONS[type])} ${random.pickItem(DESCRIPTION_DETAILS)}`;
}

export function generateCommentText(random: Random, stars: number): string {
  if (stars >= 4) return random.pickItem(COMMENT_TEXTS.positive);
  return random.pickItem(stars === 3 ? COMMENT_TEXTS.neutral : COMMENT_TEXTS.negative);
}
