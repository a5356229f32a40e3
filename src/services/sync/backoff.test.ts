import { computeRetryDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

it.each([
  [1, 500, 1000],
  [2, 1000, 2000],
  [5, 8000, 16_000],
  [5000, 30_000, 60_000],
])(
  'after %d failures waits from %d to %d ms',
  (failureCount, minDelayMs, maxDelayMs) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

    expect([
      computeRetryDelayMs(failureCount),
      computeRetryDelayMs(failureCount),
    ]).toEqual([minDelayMs, maxDelayMs]);
  },
);
