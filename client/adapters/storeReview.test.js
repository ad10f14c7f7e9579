import * as StoreReview from "expo-store-review";

import { storeReview } from "./storeReview";

jest.mock("expo-store-review", () => ({
  storeUrl: jest.fn(),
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

test("returns the store URL", () => {
  StoreReview.storeUrl.mockReturnValue("https://store.example/crewslate");

  expect(storeReview.getStoreUrl()).toBe("https://store.example/crewslate");
});
