import { logInDemoOwner } from "../support/account";
import { fillFields, getButton, getText, signInUser } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("sign in and register", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await captureScreen(page, "accounts-sign-in");

  await getButton(page, "Set up your business").click();
  await captureScreen(page, "accounts-register");
});

test("reset and invitation codes", async ({ page, owner }) => {
  await page.goto("/");
  await getButton(page, "Invited? Enter a code").click();
  await captureScreen(page, "accounts-enter-code");

  await getButton(page, "Close").click();
  await getButton(page, "Forgot password?").click();
  await captureScreen(page, "accounts-forgot-password");

  await fillFields(page, { "Your e-mail": owner.email });
  await getButton(page, "Send code").click();
  await fillFields(page, { Code: "123 456 789", "New password": "battery staple" });
  await getButton(page, "Set password and sign in").click();
  await expect(getText(page, /That code didn't work/)).toBeVisible();
  await captureScreen(page, "accounts-wrong-code");
});

test("password change and account deletion", async ({ page, context }) => {
  await signInUser(page, await logInDemoOwner(), "/more");
  await getButton(page, "Change password").click();
  await context.setOffline(true);
  await captureScreen(page, "accounts-change-password-offline");

  await context.setOffline(false);
  await getButton(page, "Close").click();
  await getButton(page, "Delete account").click();
  await captureScreen(page, "accounts-delete");

  await fillFields(page, { Password: "not the password" });
  await getButton(page, "Delete my account").click();
  await captureScreen(page, "accounts-delete-confirmation");
});
