import { getButton, getText, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";
import { createAssignedJob } from "../support/records";

async function tapCenter(page, locator) {
  await expect(locator).toBeInViewport({ ratio: 1 });
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** Taps `firstButton`, and 300 ms later on the page's clock the position of `secondButton`, which has appeared meanwhile. */
async function doubleTap(page, firstButton, secondButton) {
  await firstButton.click({ trial: true });
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapCenter(page, firstButton);
  await expect(secondButton).toBeAttached();
  await page.clock.runFor(300);
  await tapCenter(page, secondButton);
  await page.clock.runFor(1000);
}

test.beforeEach(({ page }) => page.clock.install());

test("the second tap does not save the sheet that the first one opens", async ({ page, owner }) => {
  const { job, member } = await createAssignedJob(owner);
  await signInUser(page, member, `/jobs/${job.id}`);

  await doubleTap(page, getButton(page, "Log hours"), getButton(page, "Save hours"));

  await expect(getButton(page, "Save hours")).toBeInViewport();
});

test("the second tap does not answer the dialog that the first one opens", async ({ page, owner }) => {
  const { member } = await createAssignedJob(owner);
  await signInUser(page, owner, `/staff/${member.id}`);
  const dialog = page.getByRole("alertdialog");

  await doubleTap(page, getButton(page, /^New password/), dialog.getByRole("button").first());

  await expect(dialog).toBeVisible();
});

test("the second tap does not run the job's next step", async ({ page, owner }) => {
  const { job } = await createAssignedJob(owner);
  await owner.post("/time-entries", { jobId: job.id, date: "2027-01-08", hours: 3 });
  await signInUser(page, owner, `/jobs/${job.id}`);

  await doubleTap(page, getButton(page, "Mark as done"), getButton(page, "Create invoice"));

  await expect(getText(page, "Cost so far")).toBeVisible();
});
