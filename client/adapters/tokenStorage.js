import * as SecureStore from "expo-secure-store";

// One key makes a write atomic. Both tokens together are far below the keychain's limit of about 2 KB.
const TOKENS_KEY = "crewslate.tokens";

export const tokenStorage = {
  /** @returns {Promise<{ accessToken: string, refreshToken: string } | null>} */
  async readTokens() {
    return JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY));
  },

  writeTokens({ accessToken, refreshToken }) {
    return SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }), {
      // A sync may still be running when the screen locks, and a backup must not copy the session to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  clearTokens() {
    return SecureStore.deleteItemAsync(TOKENS_KEY);
  },
};
