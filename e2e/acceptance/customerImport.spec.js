import { registerAccount } from "../support/account";
import { fillFields, getButton, getText, signInUser } from "../support/app";
import { buildTextFile, chooseImportFile, getFixturePath } from "../support/customerImport";
import { expect, test } from "../support/fixtures";
import { dropNextResponse } from "../support/network";
import { startTrial } from "../support/plans";

const listCustomers = async (owner) => (await owner.get("/customers")).items;

test("600 customers from a file are searchable", async ({ page, owner }) => {
  await startTrial(owner);
  const lines = Array.from({ length: 600 }, (_, index) => `Customer ${index};030 2312${5000 + index}`);
  await signInUser(page, owner, "/customers");
  await getButton(page, "Import customers").click();
  await chooseImportFile(page, buildTextFile("customers.csv", ["NAME;Telefon", ...lines]));
  await getButton(page, "Import 600 customers").click();
  await getButton(page, "Show customers").click();

  await fillFields(page, { "Search customers": "23125599" });

  await expect(getText(page, "Customer 599")).toBeVisible();
});

test("a retry after a lost response adds no customer twice", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers/import");
  await dropNextResponse(page, "/customers/import");
  await chooseImportFile(page, getFixturePath("plain.csv"));
  await getButton(page, "Import 3 customers").click();
  await expect(getText(page, /The connection dropped/)).toBeVisible();

  await getButton(page, "Import 3 customers").click();

  await expect(getText(page, "3 customers imported")).toBeVisible();
  expect(await listCustomers(owner)).toHaveLength(3);
});

test("a file that was already imported has nothing to import", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers/import");
  await chooseImportFile(page, getFixturePath("plain.csv"));
  await getButton(page, "Import 3 customers").click();
  await getButton(page, "Import more").click();

  await chooseImportFile(page, getFixturePath("plain.csv"));

  await expect(getButton(page, "Nothing to import")).toBeDisabled();
});

test("a file with unknown headers is imported with the owner's mapping", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers/import");
  await chooseImportFile(page, buildTextFile("list.csv", ["Who,Phone", "Petra Lind,030 23125001"]));
  await getButton(page, /^Who/).click();
  await page.getByRole("radio", { name: "Name", exact: true }).click();
  await getButton(page, "Continue").click();

  await getButton(page, "Import 1 customer").click();

  await expect.poll(() => listCustomers(owner)).toMatchObject([{ name: "Petra Lind", phone: "030 23125001" }]);
});

test("a phone contact is imported with its further number", async ({ page, owner }) => {
  await signInUser(page, owner, "/customers/import");
  await getButton(page, /This phone's contacts/).click();
  await fillFields(page, { "Search contacts": "brandt" });
  await page.getByRole("checkbox", { name: "Helga Brandt" }).click();
  await getButton(page, "Continue with 1 contact").click();

  await getButton(page, "Import 1 customer").click();

  await expect
    .poll(() => listCustomers(owner))
    .toMatchObject([{ name: "Helga Brandt", contacts: [{ label: "Work", phone: "+49 30 23125011" }] }]);
});

test("an exported CSV gives another business equal customers", async ({ page, secondPage, owner }) => {
  const customer = {
    name: "Inès Köhler-Weiß",
    phone: "+49 171 3920011",
    notes: "=1+1",
    tags: ["Roth, Weber"],
    sites: [{ label: "Yard", address: "Ulmenweg 14\n04109 Leipzig", accessNote: "0815" }],
  };
  const otherOwner = await registerAccount();
  await owner.post("/customers", customer);
  await signInUser(page, owner, "/customers");
  await signInUser(secondPage, otherOwner, "/customers/import");
  await getButton(page, "Manage customers").click();
  const download = page.waitForEvent("download");
  await getButton(page, /^Export as CSV/).click();

  await chooseImportFile(secondPage, await (await download).path());
  await getButton(secondPage, "Import 1 customer").click();

  await expect.poll(() => listCustomers(otherOwner)).toMatchObject([customer]);
});
