import { logInAccount } from "../support/account";
import { fillFields, getButton, getText, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";
import { startTrial } from "../support/plans";
import { createStaffAccount } from "../support/records";

const NEW_PASSWORD = "battery staple";

/** A reset mail is sent after the response, so the first attempt may find none. */
async function readMailedCode(owner, recipient) {
  let message;
  await expect(async () => {
    message = await owner.get(`/dev/mail/latest?recipient=${encodeURIComponent(recipient)}`);
  }).toPass();
  return message.body.match(/^Code: (.+)$/m)[1];
}

test("an owner resets a forgotten password with the mailed code", async ({ page, owner }) => {
  await page.goto("/");
  await getButton(page, "Forgot password?").click();
  await fillFields(page, { "Your e-mail": owner.email });
  await getButton(page, "Send code").click();

  await fillFields(page, { Code: await readMailedCode(owner, owner.email), "New password": NEW_PASSWORD });
  await getButton(page, "Set password and sign in").click();

  await expect(getText(page, "Add your first customer")).toBeVisible();
});

test("a staff member joins with an invitation code", async ({ page, owner }) => {
  const email = `anna.${crypto.randomUUID()}@example.com`;
  await startTrial(owner);
  const member = await createStaffAccount(owner, { email });
  await owner.post(`/staff/${member.id}/invitations`);
  await page.goto("/");

  await getButton(page, "Invited? Enter a code").click();
  await fillFields(page, {
    Code: await readMailedCode(owner, email),
    "E-mail or staff login": member.loginEmail,
    "New password": NEW_PASSWORD,
  });
  await getButton(page, "Set password and sign in").click();

  await expect(page.getByRole("tab", { name: "My Jobs" })).toBeVisible();
});

test("a password change keeps this device syncing and signs the other out", async ({ page, secondPage, owner }) => {
  await signInUser(secondPage, owner, "/customers/new");
  await fillFields(secondPage, { Name: "Unsaved" });
  await signInUser(page, owner, "/change-password");

  await fillFields(page, { "Current password": owner.password, "New password": NEW_PASSWORD });
  await getButton(page, "Save password").click();

  await expect(getText(secondPage, /^You were signed out/)).toBeVisible();
  await (await logInAccount(owner.email, NEW_PASSWORD)).post("/customers", { name: "Birgit Müller" });
  await expect(getText(page, "Send your first invoice")).toBeVisible();
});

test("deleting the account removes it from the server and the device", async ({ page, owner }) => {
  await owner.post("/customers", { name: "Birgit Müller" });
  await signInUser(page, owner, "/delete-account");

  await fillFields(page, { Password: owner.password });
  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete everything").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .not.toContain(owner.session.user.id);
  await expect(logInAccount(owner.email, owner.password)).rejects.toThrow("invalid_credentials");
});
