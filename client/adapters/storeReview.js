import * as StoreReview from "expo-store-review";

export const storeReview = {
  /** The system decides whether a prompt appears, and does not report it. */
  async requestReview() {
    if (await StoreReview.isAvailableAsync()) {
      await StoreReview.requestReview();
    }
  },

  /** Null until app.json has `ios.appStoreUrl` or `android.playStoreUrl`. */
  getStoreUrl() {
    return StoreReview.storeUrl();
  },
};
