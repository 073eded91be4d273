/** Text lengths, in Unicode code points after trimming. */
export const TEXT_LIMITS = {
  areaName: { min: 3, max: 80 },
  areaDescription: { min: 0, max: 2000 },
  entranceLabel: { min: 0, max: 60 },
  comment: { min: 1, max: 1000 },
  favouriteNote: { min: 0, max: 200 },
  reportNote: { min: 0, max: 500 },
  displayName: { min: 2, max: 40 },
  password: { min: 12, max: 128 },
  query: { min: 0, max: 100 },
} as const;

export const SEARCH_RADIUS_KM = { min: 1, max: 100, default: 25 } as const;
export const OUTLINE_VERTEX_COUNT = { min: 3, max: 200 } as const;
export const CIRCLE_RADIUS_M = { min: 50, max: 20_000 } as const;
export const AREA_SIZE_M2 = { min: 100, max: 500_000_000 } as const;

export const CIRCLE_VERTEX_COUNT = 64;
export const SKETCH_VERTEX_COUNT = 32;
export const MAX_RESPONSE_VERTEX_COUNT = 2000;
export const MAX_ENTRANCE_DISTANCE_M = 500;
export const DUPLICATE_ENTRANCE_DISTANCE_M = 10;

export const PAGE_SIZE = 20;
export const MAX_SEARCH_PAGE = 50;
export const MAX_VIEWPORT_FEATURES = 300;
export const MAX_PLACE_RESULTS = 10;
export const TRIP_PACK_SIZE = 500;

export const MAX_BODY_BYTES = 256_000;
export const MAX_MEMBER_ENTRANCES_PER_AREA = 50;
export const MAX_FAVOURITES = 1000;
export const AUTO_HIDE_REPORT_COUNT = 3;

export const SIGN_IN_LINK_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_LENGTH = 8;
export const MAX_WRONG_CODES = 5;
export const SESSION_IDLE_DAYS = 30;

export interface RateLimit {
  max: number;
  windowSeconds: number;
  message: string;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Every window is a rolling one. */
export const RATE_LIMITS = {
  comments: { max: 10, windowSeconds: HOUR_SECONDS, message: 'Slow down, try again later' },
  newAreas: {
    max: 100,
    windowSeconds: DAY_SECONDS,
    message: 'You can add 100 areas a day. Try again tomorrow',
  },
  newEntrances: {
    max: 300,
    windowSeconds: DAY_SECONDS,
    message: 'You can add 300 entrances a day. Try again tomorrow',
  },
  reports: {
    max: 30,
    windowSeconds: HOUR_SECONDS,
    message: 'You can send 30 reports an hour. Try again later',
  },
  signInMailsPerEmail: {
    max: 5,
    windowSeconds: 10 * MINUTE_SECONDS,
    message: 'We send 5 e-mails to one address in 10 minutes. Use the latest, or try again later',
  },
  signInMailsPerIp: {
    max: 200,
    windowSeconds: HOUR_SECONDS,
    message: 'We send 200 sign-in e-mails an hour for one network. Try again later',
  },
  wrongPasswords: {
    max: 10,
    windowSeconds: 15 * MINUTE_SECONDS,
    message: '10 wrong passwords in 15 minutes. Try again later, or sign in with an e-mail link',
  },
  failedSignIns: {
    max: 200,
    windowSeconds: HOUR_SECONDS,
    message: '200 failed sign-ins from this network in an hour. Try again later',
  },
  tripPacks: {
    max: 60,
    windowSeconds: HOUR_SECONDS,
    message: 'You can save 60 trips an hour. Try again later',
  },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
