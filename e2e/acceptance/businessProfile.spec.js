import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { completeBusinessProfile, createDraft, getPreview, chooseLogo, LOGO_PATH } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { createCustomerJob } from "../support/records";

test("an uploaded logo is printed on a PDF that is generated offline", async ({ page, context, owner }) => {
  await completeBusinessProfile(owner);
  await createDraft(owner, await createCustomerJob(owner));
  await signInUser(page, owner, "/business-profile");
  await chooseLogo(page, LOGO_PATH);
  await expect(page.getByAltText("Your logo")).toBeVisible();

  await context.setOffline(true);
  await getButton(page, "Close").click();
  await openTab(page, "Documents");
  await getButton(page, /INV-2099-001/).click();
  await getButton(page, "Generate PDF").click();

  await expect(getPreview(page).locator("img")).toHaveAttribute("src", /^data:image\/png;base64,iVBOR/);
});

test("a logo that is not an image is refused", async ({ page, owner }) => {
  await signInUser(page, owner, "/business-profile");

  await chooseLogo(page, { name: "logo.png", mimeType: "image/png", buffer: Buffer.from("plain text") });

  await expect(getText(page, "That file isn't a picture we can read. Choose a PNG or JPEG.")).toBeVisible();
});

test("the next invoice continues from a raised number", async ({ page, owner }) => {
  const job = await createCustomerJob(owner);
  await signInUser(page, owner, "/business-profile");
  await getButton(page, /^Next invoice/).click();
  await fillFields(page, { "Next number": "120" });
  await getButton(page, "Save number").click();
  await expect(getText(page, /^INV-\d{4}-120$/)).toBeVisible();

  await page.goto(`/documents/new?jobId=${job.id}&kind=invoice`);

  await expect(page.getByRole("heading", { name: /^Invoice INV-\d{4}-120$/ })).toBeVisible();
});
