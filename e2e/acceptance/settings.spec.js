import { logInDemoOwner } from "../support/account";
import { getButton, openTab, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";

const DARK_BACKGROUND = "rgb(2, 6, 23)";
const DARK_TEXT = "rgb(248, 250, 252)";

/** Runs in the browser. */
function findBackgroundColor(element) {
  let ancestor = element;
  while (getComputedStyle(ancestor).backgroundColor === "rgba(0, 0, 0, 0)") {
    ancestor = ancestor.parentElement;
  }
  return getComputedStyle(ancestor).backgroundColor;
}

async function expectDarkScreen(page, title) {
  const heading = page.getByRole("heading", { name: title, exact: true });
  await expect(heading).toHaveCSS("color", DARK_TEXT);
  expect(await heading.evaluate(findBackgroundColor)).toBe(DARK_BACKGROUND);
}

test("acceptance check 12: the tabs, a form and the sign-in screen use the chosen dark theme", async ({ page }) => {
  await signInUser(page, await logInDemoOwner());
  await openTab(page, "More");

  await getButton(page, /^Theme/).click();
  await page.getByRole("radio", { name: "Dark" }).click();

  for (const title of ["Dashboard", "Calendar", "Customers", "Documents", "More"]) {
    await openTab(page, title);
    await expectDarkScreen(page, title);
  }
  await getButton(page, "Change password").click();
  await expectDarkScreen(page, "Change password");
  await page.goto("/more");
  await getButton(page, "Sign out").click();
  await expectDarkScreen(page, "Crewslate");
});
