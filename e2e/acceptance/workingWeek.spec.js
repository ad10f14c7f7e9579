/** From registration to a paid invoice, only through the screens: no URL after the first, and no API set-up. */

import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { fillFields, getButton, getField, getText, openTab } from "../support/app";
import { buildTextFile, chooseImportFile } from "../support/customerImport";
import { expect, test } from "../support/fixtures";

// One customer more than the free plan allows.
const CUSTOMER_FILE = buildTextFile("customers.csv", [
  "Name;Phone;Address",
  "Amira Albers;030 23125001;Ulmenweg 3",
  "Ben Okafor;030 23125002;Weserstraße 5",
  "Birgit Müller;030 23125003;Lindenstraße 14",
  "Chloé Dubois;030 23125004;Am Kanal 8",
]);

/** At local noon the date cannot change during the test, and an appointment's default start allows an arrival. */
function getNoonTimeZone() {
  // The sign of an Etc/GMT zone is the inverse of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

async function pressButtons(page, names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

/** Returns the HTML that a phone would print, which the browser's fake share sheet downloads. */
async function shareAndMarkSent(page) {
  const download = page.waitForEvent("download");
  await pressButtons(page, ["Share PDF", "Mark as sent"]);
  return readFile(await (await download).path(), "utf8");
}

test.use({ timezoneId: getNoonTimeZone() });

test("a working week leads from an empty account to a paid invoice", async ({ page, secondPage: staffPage }) => {
  test.slow();
  const loginSuffix = randomUUID().slice(0, 8);

  await test.step("the owner registers", async () => {
    await page.goto("/");
    await getButton(page, "Set up your business").click();
    await fillFields(page, {
      "Business name": "Lindner Elektro",
      "Your e-mail": `owner-${loginSuffix}@example.com`,
      Password: "correct horse",
    });
    await getButton(page, "Create account").click();

    await expect(getText(page, "Add your first customer")).toBeVisible();
  });

  await test.step("the owner starts the trial to import four customers", async () => {
    await getButton(page, "Import from contacts or a file").click();
    await chooseImportFile(page, CUSTOMER_FILE);
    await pressButtons(page, ["Upgrade to import 4", "Start 7-day free trial"]);
    await getText(page, "Pay").click();
    await getButton(page, "Show customers").click();

    await expect(getText(page, "Chloé Dubois")).toBeVisible();
  });

  await test.step("the owner adds a staff member, who signs in", async () => {
    await openTab(page, "Dashboard");
    await getButton(page, /^Add a staff member/).click();
    await fillFields(page, {
      Name: "Anna Becker",
      "Login name": `anna.${loginSuffix}`,
      "Hourly cost": "25",
      "Hourly rate": "50",
    });
    await getButton(page, "Save staff member").click();
    const readCredential = async (name) => (await getButton(page, name).getAttribute("aria-label")).split(": ")[1];

    await staffPage.goto("/");
    await fillFields(staffPage, {
      "E-mail or staff login": await readCredential(/^Copy login: /),
      Password: await readCredential(/^Copy password: /),
    });
    await getButton(staffPage, "Sign in").click();
    await openTab(staffPage, "My Jobs");
    await getButton(page, "Done").click();

    await expect(getText(staffPage, "No open jobs")).toBeVisible();
  });

  await test.step("the owner creates a job with 8 hours and €100 of materials", async () => {
    await getButton(page, "New job").click();
    await fillFields(page, { Title: "Stairwell lighting" });
    await pressButtons(page, [/^Customer:/, /^Birgit Müller/, "Plan hours"]);
    await page.getByRole("radio", { name: "Anna Becker" }).click();
    await fillFields(page, { "Planned hours": "8" });
    await pressButtons(page, ["Save planned hours", "Add material"]);
    await fillFields(page, { "Material name": "LED fitting", Quantity: "4", "Unit price": "25" });
    await pressButtons(page, ["Save material", "Save job"]);

    await expect(getButton(page, "Hours: 0 of 8")).toBeVisible();
  });

  await test.step("the owner sends a quote with a 20% margin, and it is accepted", async () => {
    await pressButtons(page, ["Create quote", "Edit margin: 0%"]);
    await fillFields(page, { Margin: "20" });
    await pressButtons(page, ["Save margin", "Generate PDF"]);
    await fillFields(page, {
      "Business address": "Werkstraße 9, 10999 Berlin",
      "VAT rate": "19",
      "Payment details": "Bank transfer to DE00 0000 0000 0000 0000 00",
    });
    await getButton(page, "Save and continue").click();
    expect(await shareAndMarkSent(page)).toContain("€714.00");
    await pressButtons(page, ["Mark accepted", "Mark as accepted"]);

    await expect(getText(page, "Accepted")).toBeVisible();
  });

  await test.step("the owner plans an appointment for the planned staff member", async () => {
    await pressButtons(page, ["Back", "Plan appointment", "Save appointment"]);

    await expect(getButton(staffPage, "I've arrived")).toBeVisible();
  });

  await test.step("the staff member arrives and logs 7.5 hours offline", async () => {
    await staffPage.context().setOffline(true);
    await pressButtons(staffPage, ["I've arrived", "Log hours"]);
    await expect(getField(staffPage, "Hours")).toHaveValue("8");
    await fillFields(staffPage, { Hours: "7.5" });
    await getButton(staffPage, "Save hours").click();

    await expect(staffPage.getByRole("img", { name: "Not synced yet" })).toBeVisible();
  });

  await test.step("the hours and the arrival reach the owner after reconnecting", async () => {
    await staffPage.context().setOffline(false);

    await expect(getButton(page, "Hours: 7.5 of 8")).toBeVisible();
    await getButton(page, /^Today \d\d:\d\d/).click();
    await expect(getText(page, /^Arrived/)).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("the owner marks the job as done and invoices the quote", async () => {
    await getButton(page, /^Status: /).click();
    await page.getByRole("radio", { name: "Done" }).click();
    await expect(getButton(page, "Status: Done")).toBeVisible();
    await pressButtons(page, ["Create invoice", /^Accepted quote/, "Generate PDF"]);

    const html = await shareAndMarkSent(page);

    expect(html).toMatch(/Invoice INV-\d{4}-001/);
    expect(html).toContain("Lindenstraße 14");
    expect(html).toContain("€714.00");
    expect(html).toContain("Bank transfer to DE00");
  });

  await test.step("the owner marks the invoice as paid", async () => {
    await pressButtons(page, ["Mark as paid", /^Today/]);

    await expect(getText(page, /^Paid on /)).toBeVisible();
  });

  // The revenue is (8 h × €50 + €100) × 1.2 = €600, and the cost is 7.5 h × €25 + €100 = €287.50.
  await test.step("the dashboard shows the revenue and the profit", async () => {
    await pressButtons(page, ["Back", "Back"]);

    await expect(getButton(page, /^Revenue in .* €600 /)).toBeVisible();
    await expect(getButton(page, "Booked today: 1")).toBeVisible();
    await expect(getButton(page, "Open quotes: €0")).toBeVisible();
    await expect(getButton(page, "Overdue: €0")).toBeVisible();
    await expect(getButton(page, "Anna Becker, €313")).toBeVisible();
    await getButton(page, "Stairwell lighting, 52% · €313").click();
    await expect(page.getByRole("group", { name: "Profit: €312.50" })).toBeVisible();
  });
});
