import { fillFields, getButton, getText, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";
import { createCustomerJob, createStaffAccount } from "../support/records";

// A Tuesday that is never today.
const CALENDAR_URL = "/calendar?date=2083-03-16";

test("acceptance check 7: a new appointment is unread until it is opened", async ({ page, secondPage, owner }) => {
  await createCustomerJob(owner, { title: "Stairwell lighting" });
  await signInUser(secondPage, await createStaffAccount(owner), CALENDAR_URL);
  await signInUser(page, owner, CALENDAR_URL);
  await getButton(page, "New appointment").click();
  await getButton(page, "Job: Choose a job").click();
  await getButton(page, /^Stairwell lighting/).click();
  await page.getByRole("checkbox", { name: "Anna Becker" }).click();
  await getButton(page, "Save appointment").click();
  const staffRow = getButton(secondPage, /^08:00.*Stairwell lighting/);
  await expect(getText(staffRow, "New")).toBeVisible();

  await staffRow.click();
  await getButton(secondPage, "Back").click();

  await expect(staffRow).not.toContainText("New");
  await expect.poll(async () => (await owner.get("/appointments")).items[0].unreadBy).toEqual([owner.session.user.id]);
});

test("acceptance check 9: the project filter shows only that job's appointments", async ({ page, owner }) => {
  const lighting = await createCustomerJob(owner, { title: "Stairwell lighting" });
  const oven = await createCustomerJob(owner, { title: "Oven circuit fault" });
  await owner.post("/appointments", { jobId: lighting.id, start: "2083-03-16T07:00:00Z", durationMin: 60 });
  await owner.post("/appointments", { jobId: oven.id, start: "2083-03-16T12:00:00Z", durationMin: 60 });
  await owner.post("/appointments", { jobId: oven.id, start: "2083-03-22T12:00:00Z", durationMin: 60 });
  await signInUser(page, owner, CALENDAR_URL);

  await getButton(page, "Project filter: All projects").click();
  await getButton(page.getByRole("dialog"), /^Stairwell lighting/).click();

  await expect(getButton(page, /^\d\d:\d\d/)).toHaveText([/Stairwell lighting/]);
  await expect(page.getByRole("radio", { name: "appointment" })).toHaveAccessibleName(
    "Tuesday 16 March, 1 appointment, 1 new",
  );
});

test("a swipe to the left opens the next month", async ({ page, owner }) => {
  await signInUser(page, owner, CALENDAR_URL);
  const getDay = (name) => page.getByRole("radio", { name });

  await getDay("Saturday 20 March").dragTo(getDay("Monday 15 March"), { steps: 10 });

  await expect(page.getByRole("heading", { name: "April 2083" })).toBeVisible();
});

test("a first appointment creates its job and customer on the way", async ({ page, owner }) => {
  await signInUser(page, owner, CALENDAR_URL);
  await getButton(page, "New appointment").click();
  await getButton(page, "Job: Choose a job").click();
  await getButton(page, "New job").click();
  await getButton(page, /^Customer: /).click();
  await getButton(page, "New customer").click();
  await fillFields(page, { Name: "Birgit Müller" });
  await getButton(page, "Save customer").click();
  await fillFields(page, { Title: "Stairwell lighting" });
  await getButton(page, "Save job").click();
  await expect(getButton(page, "Job: Stairwell lighting · Birgit Müller")).toBeVisible();

  await getButton(page, "Save appointment").click();

  await expect(getText(page, "Tuesday 16 March · 1 appointment")).toBeVisible();
});
