import { getButton } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("sign in and register", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await captureScreen(page, "accounts-sign-in");

  await getButton(page, "Set up your business").click();
  await captureScreen(page, "accounts-register");
});
