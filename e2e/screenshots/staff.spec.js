import { logInDemoOwner } from "../support/account";
import { fillFields, getButton, getText, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("staff list and detail", async ({ page }) => {
  await signInUser(page, await logInDemoOwner(), "/staff");
  await expect(getText(page, "Anna Becker")).toBeVisible();
  await captureScreen(page, "staff-list");

  await getText(page, "Anna Becker").click();
  await captureScreen(page, "staff-detail");

  await captureSheet(page, "How the score works", "staff-score-sheet");

  await captureSheet(page, /^Invite/, "staff-invitation-sheet");

  await getButton(page, "Edit staff member").click();
  await captureScreen(page, "staff-edit-form");
});

test("first staff member on the free plan", async ({ page, context, owner }) => {
  await signInUser(page, owner, "/staff");
  await expect(getText(page, "No staff yet")).toBeVisible();
  await captureScreen(page, "staff-first-use");

  await getButton(page, "Add staff member").click();
  await context.setOffline(true);
  await getButton(page, "Save staff member").click();
  await captureScreen(page, "staff-form-errors-offline");
  await context.setOffline(false);

  await fillFields(page, {
    Name: "Maximiliane Alexandra von Hohenzollern-Sigmaringen-Liebstein",
    "Hourly cost": "25",
    "Hourly rate": "1234567.89",
  });
  await page.getByRole("checkbox", { name: "Repair" }).click();
  await captureScreen(page, "staff-form");

  await getButton(page, "Save staff member").click();
  await expect(getButton(page, "Copy both")).toBeVisible();
  await captureScreen(page, "staff-password-sheet");

  await getButton(page, "Done").click();
  await captureScreen(page, "staff-list-limit");

  await getButton(page, /^Maximiliane/).click();
  await captureScreen(page, "staff-detail-free-plan");

  await getButton(page, "More actions").click();
  await getButton(page, /^Deactivate/).click();
  await captureScreen(page, "staff-deactivate-dialog");

  await getButton(page.getByRole("alertdialog"), "Deactivate").click();
  await captureScreen(page, "staff-deactivated");
});
