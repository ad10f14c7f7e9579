import { signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";
import { createCustomerJob } from "../support/records";

const DAY_MS = 24 * 60 * 60 * 1000;

test("the free plan's fourth reminder of a day waits until the next", async ({ page, owner }) => {
  const now = Date.now();
  const [date, nextDate] = [3, 4].map((dayCount) => new Date(now + dayCount * DAY_MS).toISOString().slice(0, 10));
  const job = await createCustomerJob(owner, { title: "Stairwell lighting" });
  for (const time of ["09:00", "10:00", "11:00", "12:00"]) {
    await owner.post("/appointments", { jobId: job.id, start: `${date}T${time}:00Z`, durationMin: 30 });
  }
  await signInUser(page, owner, "/notifications");

  await page.getByRole("switch", { name: "Reminders" }).click();

  async function listReminderTimes() {
    const notifications = await page.evaluate(() => globalThis.crewslateDev.push.listScheduled());
    return notifications.filter(({ id }) => id.startsWith("reminder:")).map(({ at }) => at);
  }
  await expect
    .poll(listReminderTimes)
    .toEqual([
      `${date}T08:00:00.000Z`,
      `${date}T09:00:00.000Z`,
      `${date}T10:00:00.000Z`,
      expect.stringContaining(nextDate),
    ]);
});
