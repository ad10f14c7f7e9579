import { logInDemoOwner, logInDemoStaffMember } from "../support/account";
import { fillFields, getButton, getText, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { startTrial } from "../support/plans";
import { createCustomerJob, createStaffAccount } from "../support/records";

const LONG_NAME = "Maximiliane Alexandra von Hohenzollern-Sigmaringen-Liebstein";
const LONG_TITLE = "Replace the main distribution board and all stairwell lights";

test("owner's calendar", async ({ page }) => {
  await signInUser(page, await logInDemoOwner(), "/calendar");
  await expect(getButton(page, /^08:30/)).toBeVisible();
  await captureScreen(page, "calendar-month");

  await captureSheet(page, /new appointments/, "calendar-unread-sheet");

  await getButton(page, /^Project filter/).click();
  await captureScreen(page, "calendar-filter-sheet");
  await getButton(page.getByRole("dialog"), /^Stairwell lighting/)
    .first()
    .click();
  await captureScreen(page, "calendar-filtered");
});

test("staff member's calendar", async ({ page, context }) => {
  await signInUser(page, await logInDemoStaffMember(), "/calendar");
  await expect(getButton(page, /^08:30/)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, "calendar-staff-offline");
});

test("appointment form", async ({ page }) => {
  await signInUser(page, await logInDemoOwner(), "/appointments/new");
  await getButton(page, "Job: Choose a job").click();
  await getButton(page, /^Garden lighting/)
    .first()
    .click();
  await getButton(page, /^Start: /).click();
  await page.getByRole("textbox", { name: "Start" }).fill("13:00");
  await captureScreen(page, "calendar-time-sheet");

  await getButton(page, "Done").click();
  await captureScreen(page, "calendar-form");
});

test("first appointment", async ({ page, owner }) => {
  await signInUser(page, owner, "/calendar");
  await expect(getText(page, "Nothing planned")).toBeVisible();
  await captureScreen(page, "calendar-first-use");

  await getButton(page, "Add appointment").click();
  await page.getByRole("radio", { name: "Other" }).click();
  await fillFields(page, { Hours: "0" });
  await getButton(page, "Save appointment").click();
  await captureScreen(page, "calendar-form-errors");

  await getButton(page, "Job: Choose a job").click();
  await captureScreen(page, "calendar-job-sheet-empty");
});

test("appointment detail", async ({ page, secondPage, owner }) => {
  await startTrial(owner);
  const members = [await createStaffAccount(owner), await createStaffAccount(owner, { name: LONG_NAME })];
  const job = await createCustomerJob(owner, { title: LONG_TITLE }, { name: LONG_NAME });
  await owner.patch(`/customers/${job.customerId}`, { phone: "+49 171 3920045" });
  await owner.patch(`/jobs/${job.id}`, {
    site: { address: "Lindenstraße 14, 10969 Berlin", accessNote: "Key safe by the bins, code 4711" },
  });
  const { id } = await owner.post("/appointments", {
    jobId: job.id,
    staffIds: members.map((member) => member.id),
    start: new Date(),
    durationMin: 90,
  });

  await signInUser(secondPage, members[0], `/appointments/${id}`);
  await expect(getButton(secondPage, "I've arrived")).toBeVisible();
  await captureScreen(secondPage, "calendar-detail-staff");
  await getButton(secondPage, "I've arrived").click();

  await signInUser(page, owner, "/calendar");
  await expect(getText(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, "calendar-long-names");

  await getText(page, LONG_TITLE).click();
  await captureScreen(page, "calendar-detail-owner");

  await getButton(page, "Edit appointment").click();
  await captureScreen(page, "calendar-form-long-names");
  await getButton(page, "Close").click();

  await getButton(page, "Delete appointment").click();
  await captureScreen(page, "calendar-delete-dialog");
  await getButton(page, "Delete").click();

  await expect(getText(secondPage, "No longer in your calendar")).toBeVisible();
  await captureScreen(secondPage, "calendar-detail-removed");
});
