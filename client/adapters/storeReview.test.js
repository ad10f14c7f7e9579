import * as StoreReview from "expo-store-review";

import { storeReview } from "./storeReview";

jest.mock("expo-store-review", () => ({
  ...jest.requireActual("expo-store-review"),
  isAvailableAsync: jest.fn(),
  requestReview: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])("with isAvailable=%j, requests %d review prompts", async (isAvailable, expectedCount) => {
  StoreReview.isAvailableAsync.mockResolvedValue(isAvailable);

  await storeReview.requestReview();

  expect(StoreReview.requestReview).toHaveBeenCalledTimes(expectedCount);
});

test("has no store URL while the config names none", () => {
  expect(storeReview.getStoreUrl()).toBeNull();
});
