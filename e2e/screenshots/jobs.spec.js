import { logInDemoOwner, logInDemoStaffMember } from "../support/account";
import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createAssignedJob } from "../support/records";

const LONG_NAME = "Wohnungsbaugenossenschaft Friedrichshain-Kreuzberg Nord e.G.";
const LONG_TITLE = "Rewiring of the basement, all stairwells and the roof garden";

function scrollToHeading(page, name) {
  return page.getByRole("heading", { name, exact: true }).evaluate((element) => element.scrollIntoView());
}

async function openDemoJob(page) {
  const owner = await logInDemoOwner();
  await signInUser(page, owner, "/jobs");
  await fillFields(page, { "Search jobs": "stairwell lighting birgit" });
  await getButton(page, /^Stairwell lighting .*Birgit Müller$/).click();
  await expect(getButton(page, "Edit job")).toBeVisible();
}

test("job list", async ({ page }) => {
  await signInUser(page, await logInDemoOwner(), "/jobs");
  await expect(page.getByRole("heading", { name: "Active" })).toBeVisible();
  await captureScreen(page, "jobs-list");

  await fillFields(page, { "Search jobs": "zeppelin" });
  await captureScreen(page, "jobs-list-no-matches");
});

test("job detail", async ({ page, context }) => {
  await openDemoJob(page);
  await captureScreen(page, "jobs-detail");
  await captureSheet(page, "Status: Active", "jobs-status-sheet");
  await captureSheet(page, /^Cost so far/, "jobs-cost-sheet");
  await captureSheet(page, "Log hours", "jobs-log-hours-owner");

  // Offline, the stored price does not reach the shared demo business.
  await context.setOffline(true);
  await captureSheet(page, "Suggest price", "jobs-price");
  await scrollToHeading(page, "Appointments");
  await captureScreen(page, "jobs-detail-records");

  await getButton(page, "More actions").click();
  await getButton(page, "Delete job").click();
  await captureScreen(page, "jobs-delete-dialog");
});

test("job form", async ({ page }) => {
  await openDemoJob(page);
  await getButton(page, "Edit job").click();
  await captureScreen(page, "jobs-form");
  await captureSheet(page, /^Customer:/, "jobs-customer-picker");
  await captureSheet(page, "Plan hours", "jobs-planned-hours-sheet");

  await scrollToHeading(page, "Planned hours");
  await captureScreen(page, "jobs-form-lines");
});

test("first job", async ({ page, owner }) => {
  await owner.post("/customers", { name: "Ben Okafor" });
  await signInUser(page, owner, "/jobs");
  await expect(getText(page, "No jobs yet")).toBeVisible();
  await captureScreen(page, "jobs-first-use");

  await getButton(page, "Add job").click();
  await getButton(page, "Save job").click();
  await captureScreen(page, "jobs-form-errors");

  await fillFields(page, { Title: "Clear the garage" });
  await getButton(page, /^Customer:/).click();
  await getButton(page, "Ben Okafor").click();
  await page.getByRole("radio", { name: "Other" }).click();
  await getButton(page, "Save job").click();
  await expect(getButton(page, "Edit job")).toBeVisible();
  await captureScreen(page, "jobs-detail-new");

  await getButton(page, "Suggest price").click();
  await fillFields(page, { "Planned hours": "6" });
  await captureScreen(page, "jobs-price-hours");

  await getButton(page, "Continue").click();
  await fillFields(page, { "Your hourly rate": "45" });
  await captureScreen(page, "jobs-price-rate");

  await getButton(page, "Show price").click();
  await expect(page.getByText(/^No market data/)).toBeVisible();
  await captureScreen(page, "jobs-price-no-market-data");
});

test("a planned job with logged hours", async ({ page, owner }) => {
  const { job, member } = await createAssignedJob(owner);
  await owner.post("/time-entries", { jobId: job.id, staffId: member.id, date: "2027-01-08", hours: 3 });
  await signInUser(page, owner, `/jobs/${job.id}`);
  await expect(getButton(page, /Mark as active/)).toBeVisible();
  await captureScreen(page, "jobs-detail-started");
});

test("long names and large amounts", async ({ page, owner }) => {
  const { job } = await createAssignedJob(owner, {
    customer: { name: LONG_NAME },
    member: { name: LONG_NAME, hourlyRate: 15_432_099 },
    job: { title: LONG_TITLE, status: "done", materialLines: [{ name: LONG_TITLE, qty: 1, unitPrice: 123_456_789 }] },
  });
  await signInUser(page, owner, `/jobs/${job.id}`);
  await expect(getButton(page, "Create invoice")).toBeVisible();
  await captureScreen(page, "jobs-detail-long");
  await captureSheet(page, "Suggest price", "jobs-price-long");
});

test("my jobs", async ({ page }) => {
  await signInUser(page, await logInDemoStaffMember());
  await openTab(page, "My Jobs");
  await expect(getButton(page, "Log hours")).toBeVisible();
  await captureScreen(page, "jobs-my-jobs");
  await captureSheet(page, "Log hours", "jobs-log-hours");

  await getButton(page, /^Stairwell lighting.*Active/).click();
  await captureScreen(page, "jobs-detail-staff");
});

test("a staff member's day", async ({ page, owner }) => {
  const { job, member } = await createAssignedJob(owner);
  const start = new Date().toISOString();
  const appointment = await owner.post("/appointments", {
    jobId: job.id,
    staffIds: [member.id],
    start,
    durationMin: 240,
  });
  await signInUser(page, member);
  await openTab(page, "My Jobs");
  await expect(getButton(page, "I've arrived")).toBeVisible();
  await captureScreen(page, "jobs-my-jobs-arrival-due");

  await getButton(page, "I've arrived").click();
  await captureScreen(page, "jobs-my-jobs-arrived");

  await getButton(page, "Log hours").click();
  await getButton(page, "Save hours").click();
  await owner.delete(`/appointments/${appointment.id}`);
  await owner.patch(`/jobs/${job.id}`, { plannedHours: [] });
  await expect(getText(page, "No open jobs")).toBeVisible();
  await captureScreen(page, "jobs-my-jobs-unassigned");

  await getButton(page, /^Job no longer assigned/).click();
  await fillFields(page, { Hours: "3.1" });
  await getButton(page, "Save hours").click();
  await captureScreen(page, "jobs-correct-hours-error");
});
