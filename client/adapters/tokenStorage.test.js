import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => {
  const secureStore = jest.requireActual("expo-secure-store");
  const valuesByKey = new Map();
  return {
    ...secureStore,
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    async setItemAsync(key, value, options) {
      // The real function validates `key` and `value`.
      await secureStore.setItemAsync(key, value, options);
      valuesByKey.set(key, value);
    },
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

test("stores only the tokens of a sign-in response", async () => {
  await tokenStorage.writeTokens({ accessToken: "access", refreshToken: "refresh", user: { id: "1" } });

  expect(await tokenStorage.readTokens()).toEqual({ accessToken: "access", refreshToken: "refresh" });
});

test("reads null after the tokens are cleared", async () => {
  await tokenStorage.writeTokens({ accessToken: "access", refreshToken: "refresh" });

  await tokenStorage.clearTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});
