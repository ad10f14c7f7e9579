import { getButton, signInUser } from "../support/app";
import { expect, test } from "../support/fixtures";

/** Opens the customer form, submits it empty, and returns the element around the name's error. */
async function showFieldError(page, owner) {
  await signInUser(page, owner, "/customers/new");
  await getButton(page, "Save customer").click();
  return page.getByRole("alert").locator("..");
}

test("a field's error fades in", async ({ page, owner }) => {
  await expect(await showFieldError(page, owner)).toHaveCSS("animation-duration", "0.2s");
});

test("a field's error appears at once with reduced motion", async ({ page, owner }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });

  await expect(await showFieldError(page, owner)).toHaveCSS("animation-duration", "0s");
});
