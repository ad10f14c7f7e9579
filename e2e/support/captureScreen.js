import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import path from "node:path";

import { getButton } from "./app";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Saves the current state in light and dark at both widths, and checks its accessibility in both themes. */
export async function captureScreen(page, name) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      // On resize, the browser may scroll the whole page to a focused input.
      await page.evaluate(() => globalThis.scrollTo(0, 0));
      await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}-${colorScheme}.png`));
    }
    expect.soft(await listSeriousViolations(page), `accessibility of ${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Layout and animations have finished once two screenshots in a row are equal. */
async function saveStableScreenshot(page, outputPath) {
  let previousImage = Buffer.alloc(0);
  async function checkStability() {
    const image = await page.screenshot({ path: outputPath, animations: "disabled" });
    const isStable = image.equals(previousImage);
    previousImage = image;
    return isStable;
  }
  await expect.poll(checkStability, { intervals: [100] }).toBe(true);
}

async function listSeriousViolations(page) {
  // These rules concern a web page and its keyboard, which the phone app does not have.
  const webOnlyRules = ["document-title", "scrollable-region-focusable", "aria-hidden-focus"];
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude("iframe")
    .disableRules(webOnlyRules)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

export async function captureSheet(page, buttonName, screenshotName) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, screenshotName);
  await getButton(page, /^(Close sheet|Not now)$/).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
