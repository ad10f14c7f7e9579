import { fillFields, getButton, getField, getText, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";
import { grantProPlan, startTrial } from "../support/plans";
import { createStaffAccount } from "../support/records";

const AMOUNTS = { "Hourly cost": "25", "Hourly rate": "40" };

test("acceptance check 5: a second staff member on the free plan opens the Paywall", async ({ page, owner }) => {
  await createStaffAccount(owner);
  await signInUser(page, owner, "/staff");
  await expect(getText(page, "The free plan has no room for more staff.")).toBeVisible();

  await getButton(page, "New staff member").click();

  await expect(page).toHaveURL(/\/paywall\?limit=staff/);
});

test("acceptance check 6: a new login and its password open the staff tabs", async ({ page, secondPage, owner }) => {
  await grantProPlan(owner);
  await signInUser(page, owner, "/staff");
  await getButton(page, "New staff member").click();
  await fillFields(page, { Name: "Anna Becker", "Login name": "anna.b", ...AMOUNTS });
  await getButton(page, "Save staff member").click();
  await expect(getButton(page, "Copy login: anna.b@staff.crewslate.example")).toBeVisible();
  const passwordLabel = await getButton(page, /^Copy password: /).getAttribute("aria-label");

  await signInUser(secondPage, { email: "anna.b@staff.crewslate.example", password: passwordLabel.split(": ")[1] });

  await expect(secondPage.getByRole("tab")).toHaveText([/Calendar$/, /My Jobs$/]);
});

test("a login that another business uses is refused, and the form keeps its values", async ({ page, owner }) => {
  await signInUser(page, owner, "/staff/new");
  await fillFields(page, { Name: "Anna Becker", ...AMOUNTS });

  await getButton(page, "Save staff member").click();

  await expect(getText(page, /^Login already taken/)).toBeVisible();
  await expect(getField(page, "Login name")).toHaveValue("anna.becker");
});

test("deactivation signs the member out on their phone", async ({ page, secondPage, owner }) => {
  const member = await createStaffAccount(owner);
  await signInUser(secondPage, member);
  await signInUser(page, owner, `/staff/${member.id}`);

  await getButton(page, "More actions").click();
  await getButton(page, /^Deactivate/).click();
  await getButton(page.getByRole("alertdialog"), "Deactivate").click();

  await expect(getButton(secondPage, "Sign in")).toBeVisible();
});

test("an invitation goes to the address that was just entered", async ({ page, owner }) => {
  await startTrial(owner);
  const member = await createStaffAccount(owner);
  await signInUser(page, owner, `/staff/${member.id}`);
  await getButton(page, /^Invite/).click();
  await fillFields(page, { "Personal e-mail": "anna@example.com" });

  await getButton(page, "Send invitation").click();

  await expect(getText(page, "Invitation sent to anna@example.com")).toBeVisible();
});
