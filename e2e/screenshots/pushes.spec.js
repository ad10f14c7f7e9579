import { logInDemoOwner, logInDemoStaffMember } from "../support/account";
import { getButton, getText, signInUser } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const toggleReminders = (page) => page.getByRole("switch", { name: "Reminders" }).click();

for (const [role, logInUser] of Object.entries({ owner: logInDemoOwner, staff: logInDemoStaffMember })) {
  test(`notification settings of the ${role} role`, async ({ page }) => {
    await signInUser(page, await logInUser(), "/notifications");
    await toggleReminders(page);
    await expect(getText(page, "Next reminders")).toBeVisible();
    await captureScreen(page, `notifications-${role}`);
  });
}

test("permission prompt of staff", async ({ page }) => {
  await signInUser(page, await logInDemoStaffMember());
  await expect(getButton(page, "Turn on reminders")).toBeVisible();
  await captureScreen(page, "reminder-prompt");
});

test("reminder hint", async ({ page, owner }) => {
  await signInUser(page, owner, "/appointments/new?date=2099-03-16");
  await expect(getButton(page, "Turn on reminders")).toBeVisible();
  await captureScreen(page, "reminder-hint");
});

test("notification settings without permission", async ({ page, owner }) => {
  await signInUser(page, owner, "/notifications");
  await expect(getText(page, "Upgrade")).toBeVisible();
  await captureScreen(page, "notifications-free");

  await page.evaluate(() => globalThis.crewslateDev.push.setPromptResult("denied"));
  await toggleReminders(page);
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await captureScreen(page, "notifications-blocked");
});
