import { expect, test } from "@playwright/test";

import { buildInvoice, EXTREME_DOCUMENTS, TYPICAL_DOCUMENTS } from "./documents";
import { loadDocument } from "./printing";

// A4 in CSS pixels, as each platform's print engine lays it out.
const PAPER_SIZES = { iOS: { width: 744, height: 1052 }, Android: { width: 794, height: 1123 } };
const MIN_BOTTOM_MARGIN = 48;

// Mobile emulation applies the viewport meta tag, which printing ignores.
test.use({ isMobile: false });

function getPageRectangles(page) {
  return page.getByRole("region").evaluateAll((pages) => pages.map((item) => item.getBoundingClientRect().toJSON()));
}

/** Returns the text of each element whose content is wider than the element. */
function findOverflowingTexts(page) {
  return page
    .locator(".content, .row, .text, td, footer")
    .evaluateAll((items) => items.filter((item) => item.scrollWidth > item.clientWidth).map((item) => item.innerText));
}

for (const [platform, paperSize] of Object.entries(PAPER_SIZES)) {
  for (const { name, document } of [...TYPICAL_DOCUMENTS, ...EXTREME_DOCUMENTS]) {
    test(`a document with ${name} fits the ${platform} page size`, async ({ page }) => {
      await page.setViewportSize(paperSize);
      await page.emulateMedia({ media: "print" });

      await loadDocument(page, document);

      const pageHeights = (await getPageRectangles(page)).map((rectangle) => rectangle.height);
      expect(Math.max(...pageHeights)).toBeLessThanOrEqual(paperSize.height - MIN_BOTTOM_MARGIN);
      expect(await findOverflowingTexts(page)).toEqual([]);
    });
  }
}

test("the preview shows full A4 sheets with a gap", async ({ page }) => {
  await loadDocument(page, buildInvoice(28));

  expect(await getPageRectangles(page)).toMatchObject([
    { top: 0, width: 794, height: 1123 },
    { top: 1147, width: 794, height: 1123 },
  ]);
});

test("the preview shows white sheets on a transparent background", async ({ page }) => {
  await loadDocument(page, buildInvoice(1));

  await expect(page.getByRole("region")).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await expect(page.locator("body")).toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
});

test("the content security policy lets the logo load", async ({ page }) => {
  await loadDocument(page, buildInvoice(1));

  await expect(page.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});
