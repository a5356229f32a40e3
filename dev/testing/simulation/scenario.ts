import fc from 'fast-check';

const REQUEST_FAULTS = [
  'none',
  'lostRequest',
  'lateRequest',
  'lostResponse',
  'lateResponse',
  401,
  429,
  503,
] as const;

export type RequestFault = (typeof REQUEST_FAULTS)[number];

export type UserAction =
  | { type: 'startTest'; questionCount: number }
  | { type: 'answer'; correct: boolean }
  | { type: 'setFavourite'; questionIndex: number; favourite: boolean }
  | { type: 'reset'; keepFavourites: boolean };

export type Action =
  | UserAction
  | { type: 'switchAccount'; accountIndex: 0 | 1 }
  | { type: 'enterForeground' }
  | { type: 'setOffline'; isOffline: boolean }
  | { type: 'queueRequestFaults'; faults: RequestFault[] }
  | { type: 'expireTokens'; includesRefreshTokens: boolean }
  | { type: 'crashAfterWrites'; writeCount: number }
  | { type: 'failWrite'; writeCount: number }
  | { type: 'restart' }
  | { type: 'reinstall'; keepsKeychain: boolean }
  | { type: 'shiftClock'; hourCount: number };

export interface Step {
  deviceIndex: 0 | 1;
  action: Action;
  /** The time until the next step, which may start while this one is in flight. */
  elapsedMs: number;
}

export interface Scenario {
  seed: number;
  storageLatencyMs: number;
  steps: Step[];
}

const indexArbitrary = fc.constantFrom(0 as const, 1 as const);
const writeCountArbitrary = fc.integer({ min: 1, max: 12 });

function buildWeightedAction(
  weight: number,
  type: Action['type'],
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  return {
    weight,
    arbitrary: fc.record({
      type: fc.constant(type),
      ...fields,
    }) as fc.Arbitrary<Action>,
  };
}

const actionArbitrary = fc.oneof(
  buildWeightedAction(4, 'startTest', {
    questionCount: fc.integer({ min: 1, max: 6 }),
  }),
  buildWeightedAction(30, 'answer', { correct: fc.boolean() }),
  buildWeightedAction(6, 'setFavourite', {
    questionIndex: fc.nat(2),
    favourite: fc.boolean(),
  }),
  buildWeightedAction(1, 'reset', { keepFavourites: fc.boolean() }),
  buildWeightedAction(3, 'switchAccount', { accountIndex: indexArbitrary }),
  buildWeightedAction(4, 'enterForeground'),
  buildWeightedAction(4, 'setOffline', { isOffline: fc.boolean() }),
  buildWeightedAction(8, 'queueRequestFaults', {
    faults: fc.array(fc.constantFrom(...REQUEST_FAULTS), { maxLength: 6 }),
  }),
  buildWeightedAction(2, 'expireTokens', {
    includesRefreshTokens: fc.boolean(),
  }),
  buildWeightedAction(4, 'crashAfterWrites', {
    writeCount: writeCountArbitrary,
  }),
  buildWeightedAction(2, 'failWrite', { writeCount: writeCountArbitrary }),
  buildWeightedAction(1, 'restart'),
  buildWeightedAction(1, 'reinstall', { keepsKeychain: fc.boolean() }),
  buildWeightedAction(1, 'shiftClock', {
    hourCount: fc.integer({ min: -48, max: 48 }),
  }),
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  seed: fc.noShrink(fc.nat()),
  storageLatencyMs: fc.constantFrom(0, 4),
  steps: fc.array(
    fc.record({
      deviceIndex: indexArbitrary,
      action: actionArbitrary,
      elapsedMs: fc.constantFrom(100, 0, 5, 2000, 20_000),
    }),
    { maxLength: 120, size: 'max' },
  ),
});
