import fc from 'fast-check';
import { SECOND_MS } from './clock';
import type { NetworkFault } from './network';

export const AREA_COUNT = 3;

// Skewed, so that changes to one area often follow each other on one phone.
const phoneIndex = fc.constantFrom(0, 0, 1);
const areaIndex = fc.oneof(fc.constant(0), fc.nat(AREA_COUNT - 1));

const networkFault = fc.constantFrom<NetworkFault>(
  'lost-response',
  'hang',
  { requestDelayMs: 8 * SECOND_MS },
  { responseDelayMs: 8 * SECOND_MS },
  { responseDelayMs: 20 * SECOND_MS }
);

const changeStep = fc.record({
  type: fc.constant('change'),
  phoneIndex,
  kind: fc.constantFrom(
    'setRating',
    'deleteRating',
    'createComment',
    'updateComment',
    'deleteComment',
    'saveFavourite',
    'deleteFavourite'
  ),
  areaIndex,
  stars: fc.integer({ min: 1, max: 5 }),
  neighbourIndex: fc.option(areaIndex, { freq: 2 }),
  /** Hits the phone's next write, which may be a replay. */
  fault: fc.option(networkFault, { freq: 2 }),
});

const step = fc.oneof(
  { weight: 12, arbitrary: changeStep },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('setConnected'),
      phoneIndex,
      isConnected: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('serverFault'),
      kind: fc.constantFrom(429, 503),
      count: fc.integer({ min: 1, max: 3 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('kill'), phoneIndex }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('wait'), seconds: fc.constantFrom(1, 6, 30) }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('revokeToken'), phoneIndex }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('signIn'),
      phoneIndex,
      userIndex: fc.nat(1),
      signsOutFirst: fc.boolean(),
    }),
  }
);

/** What two members do on two phones, and what goes wrong meanwhile. */
export const historyArbitrary = fc.array(step, { maxLength: 50, size: 'max' });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof step>;
export type ChangeStep = ValueOf<typeof changeStep>;
