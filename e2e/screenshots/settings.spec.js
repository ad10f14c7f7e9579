import { logInDemoOwner, registerAccount } from "../support/account";
import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("More and the theme", async ({ page }) => {
  await signInUser(page, await logInDemoOwner(), "/more");
  await expect(getText(page, "Up to date")).toBeVisible();
  await captureScreen(page, "settings-more");

  await getText(page, /Crewslate version/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-more-end");

  await getButton(page, /^Theme/).click();
  await captureScreen(page, "settings-theme");
});

test("account sheet and sign-out, with a long name", async ({ page, context }) => {
  await signInUser(page, await registerAccount("Wohnungsbaugenossenschaft Friedrichshain-Kreuzberg Nord e. G."));
  await expect(getButton(page, "Add customer")).toBeVisible();
  await captureSheet(page, "Account", "settings-account-sheet");
  await context.setOffline(true);
  await getButton(page, "Add customer").click();
  await fillFields(page, { Name: "Birgit Müller" });
  await getButton(page, "Save customer").click();
  await getButton(page, "Back").click();
  await openTab(page, "More");
  await captureScreen(page, "settings-more-free-offline");

  await getButton(page, "Sign out").click();
  await captureScreen(page, "settings-sign-out");
});
