import { screen } from "@testing-library/react-native";
import { Appearance, Linking } from "react-native";

import { COLORS } from "@/config/theme";
import { buildBusiness, buildFreeBusiness, buildJob, buildStaffMember } from "@/test/factories";
import { buildStaffUser, pressButton, pressControl, renderApp } from "@/test/renderApp";

async function chooseTheme(name) {
  await pressButton(/^Theme/);
  await pressControl("radio", name);
}

test.each([
  [/^Lindner Elektro/, "/business-profile"],
  [/^Jobs/, "/jobs"],
  [/^Staff/, "/staff"],
  [/^Notifications/, "/notifications"],
  [/^Sync/, "/sync"],
  ["Subscription", "/subscription"],
  ["Change password", "/change-password"],
  ["Delete account", "/delete-account"],
])("the row %s opens %s", async (rowName, expectedPathname) => {
  await renderApp("/more");

  await pressButton(rowName);

  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  [/Free plan/, "/paywall", buildFreeBusiness()],
  [/Trial · 5 days left/, "/subscription", buildBusiness({ trialEndsAt: "2027-03-20T09:00:00Z" })],
])("the banner %s opens %s", async (bannerName, expectedPathname, business) => {
  await renderApp("/more", { business });

  await pressButton(bannerName);

  expect(screen).toHavePathname(expectedPathname);
});

test("counts only the open jobs", async () => {
  await renderApp("/more", { jobs: ["planned", "active", "done", "cancelled"].map((status) => buildJob({ status })) });

  expect(screen.getByText("2 open")).toBeOnTheScreen();
});

test("shows the installed version", async () => {
  await renderApp("/more");

  expect(screen.getByText(/Crewslate version 1\.0\.0/)).toBeOnTheScreen();
});

test("the chosen theme outlasts a restart", async () => {
  const { adapters } = await renderApp("/more");
  await chooseTheme("Dark");
  screen.unmount();

  await renderApp("/more", { adapters });

  expect(screen.getByRole("heading", { name: "More" })).toHaveStyle({ color: COLORS.dark.text });
});

test.each([
  ["Dark", "dark"],
  [/^System/, "unspecified"],
])("the theme %s sets the native colour scheme to %s", async (themeName, expectedScheme) => {
  jest.spyOn(Appearance, "setColorScheme");
  await renderApp("/more");
  await chooseTheme("Light");

  await chooseTheme(themeName);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("rating opens the store page", async () => {
  const { adapters } = await renderApp("/more");
  adapters.storeReview.getStoreUrl.mockReturnValue("https://store.example/crewslate");

  await pressButton("Rate Crewslate");

  expect(Linking.openURL).toHaveBeenLastCalledWith("https://store.example/crewslate");
});

test("without a store page, rating requests the system's prompt", async () => {
  const { adapters } = await renderApp("/more");

  await pressButton("Rate Crewslate");

  expect(adapters.storeReview.requestReview).toHaveBeenCalledTimes(1);
});

describe("a staff member's account sheet", () => {
  async function openAccountSheet() {
    const member = buildStaffMember();
    await renderApp("/my-jobs", { user: buildStaffUser(member), staff: [member] });
    await pressButton("Account");
  }

  test.each([
    [/^Notifications/, "/notifications"],
    [/^Sync/, "/sync"],
    ["Change password", "/change-password"],
    ["Sign out", "/sign-in"],
  ])("the row %s leads to %s", async (rowName, expectedPathname) => {
    await openAccountSheet();

    await pressButton(rowName);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("changes the theme", async () => {
    await openAccountSheet();

    await chooseTheme("Dark");

    expect(screen.getByRole("heading", { name: "My Jobs" })).toHaveStyle({ color: COLORS.dark.text });
  });
});
