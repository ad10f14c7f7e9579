import { fillFields, getButton, getText, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { chooseLogo, completeBusinessProfile, LOGO_PATH } from "../support/documents";
import { expect, test } from "../support/fixtures";

test("business profile", async ({ page, context, owner }) => {
  await completeBusinessProfile(owner);
  await signInUser(page, owner, "/business-profile");
  await chooseLogo(page, LOGO_PATH);
  await expect(page.getByAltText("Your logo")).toBeVisible();
  await captureScreen(page, "business-profile");

  await getButton(page, /^Currency/).click();
  await page.getByRole("radio", { name: /Swiss franc/ }).click();
  await getText(page, "Prices").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "business-profile-prices");

  await captureSheet(page, /^Time zone/, "business-time-zone-sheet");

  await getButton(page, /^Next invoice/).click();
  await fillFields(page, { "Next number": "120" });
  await captureScreen(page, "business-number-sheet");

  await getButton(page, "Save number").click();
  await expect(getText(page, /^INV-\d{4}-120$/)).toBeVisible();
  await context.setOffline(true);
  await getText(page, "Numbering").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "business-profile-offline");
});
