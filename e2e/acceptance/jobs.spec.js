import { fillFields, getButton, getText, openTab, signInUser } from "../support/app";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";
import { dropNextResponse } from "../support/network";
import { createAssignedJob } from "../support/records";

async function openMyJobs(page, owner) {
  const { job, member } = await createAssignedJob(owner);
  await signInUser(page, member);
  await openTab(page, "My Jobs");
  await expect(getText(page, "Stairwell lighting")).toBeVisible();
  return { job, member };
}

test("hours logged offline arrive exactly once, even if a response is lost", async ({ page, context, owner }) => {
  const { job, member } = await openMyJobs(page, owner);
  await context.setOffline(true);
  await getButton(page, "Log hours").click();
  await getButton(page, "Increase hours").click();
  await getButton(page, "Save hours").click();
  await expect(page.getByRole("img", { name: "Not synced yet" })).toBeVisible();
  await dropNextResponse(page, "/time-entries");
  const retryResponse = page.waitForResponse(`${API_URL}/time-entries`);

  await context.setOffline(false);
  await retryResponse;

  expect((await owner.get("/time-entries")).items).toMatchObject([{ jobId: job.id, staffId: member.id, hours: 1.25 }]);
});

test("unassignment removes the job and its customer from the staff member's device", async ({ page, owner }) => {
  const { job } = await openMyJobs(page, owner);
  const readStorage = () => page.evaluate(() => JSON.stringify(globalThis.localStorage));
  await expect.poll(readStorage).toContain("Stairwell lighting");

  await owner.patch(`/jobs/${job.id}`, { plannedHours: [] });

  await expect(getText(page, "No open jobs")).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Stairwell lighting|Birgit Müller/);
});

test("an owner with no staff plans a job for a new customer and logs hours", async ({ page, owner }) => {
  await signInUser(page, owner, "/jobs/new");
  await fillFields(page, { Title: "Socket repair" });
  await getButton(page, /^Customer:/).click();
  await getButton(page, "New customer").click();
  await fillFields(page, { Name: "Ben Okafor", Address: "Weserstraße 5, Berlin" });
  await getButton(page, "Save customer").click();
  await getButton(page, "Plan hours").click();
  await fillFields(page, { "Planned hours": "6" });
  await getButton(page, "Save planned hours").click();
  await getButton(page, "Save job").click();

  await getButton(page, "Log hours").click();
  await fillFields(page, { "Your hourly rate": "50", Hours: "2,5" });
  await getButton(page, "Save hours").click();

  await expect(getButton(page, "Hours: 2.5 of 6")).toBeVisible();
  await expect(getButton(page, "Cost so far: €125")).toBeVisible();
  await expect
    .poll(() => owner.get("/time-entries"))
    .toMatchObject({ items: [{ staffId: null, hours: 2.5, hourlyCost: 5000 }] });
});
