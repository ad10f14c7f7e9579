/** What a user does in the app. Role queries skip the screens that lie below the current one in the stack. */

import { expect } from "@playwright/test";

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}

/** Signs in through the form, then opens `url` if there is one. */
export async function signInUser(page, { email, password }, url) {
  await page.goto("/sign-in");
  await fillFields(page, { "E-mail or staff login": email, Password: password });
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("tab", { name: "Calendar" })).toBeVisible();
  if (url) {
    await page.goto(url);
  }
}

export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}
