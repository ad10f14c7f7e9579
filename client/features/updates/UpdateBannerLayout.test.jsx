import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeAdapters } from "@/test/fakeAdapters";
import { pressButton, renderApp } from "@/test/renderApp";

const createOutdatedAdapters = () => ({ ...createFakeAdapters(), appVersion: "0.9.0" });

test("shows no banner at the minimum version", async () => {
  await renderApp("/sync");

  expect(screen.queryByText(/out of date/)).toBeNull();
});

test("shows the banner below the minimum version", async () => {
  await renderApp("/sync", { adapters: createOutdatedAdapters() });

  expect(screen.getByText("Crewslate is out of date. Please update.")).toBeVisible();
});

test("shows the banner while signed out", async () => {
  await renderApp("/", { user: null, adapters: createOutdatedAdapters() });

  expect(screen.getByText("Crewslate is out of date. Please update.")).toBeVisible();
});

test("opens the store page if the app has one", async () => {
  const adapters = createOutdatedAdapters();
  adapters.storeReview.getStoreUrl.mockReturnValue("https://store.example/crewslate");
  Linking.openURL.mockResolvedValueOnce(true);
  await renderApp("/sync", { adapters });

  await pressButton(/out of date/);

  expect(Linking.openURL).toHaveBeenLastCalledWith("https://store.example/crewslate");
});
