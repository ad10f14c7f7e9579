import { getBackoffDelay } from "./backoff";

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 0, 500],
  [1, 1, 1000],
  [4, 1, 8000],
  [2000, 0, 30_000],
  [2000, 1, 60_000],
])("after %i failures with jitter %i, waits %i ms", (failureCount, jitter, expectedDelayMs) => {
  jest.spyOn(Math, "random").mockReturnValue(jitter);

  expect(getBackoffDelay(failureCount)).toBe(expectedDelayMs);
});
