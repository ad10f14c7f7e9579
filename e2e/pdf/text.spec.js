import { expect, test } from "@playwright/test";

import { buildInvoice, EXTREME_DOCUMENTS, TYPICAL_DOCUMENTS } from "./documents";
import { printPageTexts } from "./printing";

const TABLE_HEADER = "Description Quantity Unit price Amount";

// Text extraction guesses at spaces, and may return a compatibility form of a character.
const normalizeText = (text) => text.normalize("NFKC").replace(/\s/g, "");

for (const { name, document, pageCount } of TYPICAL_DOCUMENTS) {
  test.describe(`PDF of ${name}`, () => {
    test("numbers its pages", async ({ page }) => {
      const pageTexts = await printPageTexts(page, document);

      expect(pageTexts.map((text) => text.match(/Page \d+ of \d+/)?.[0])).toEqual(
        Array.from({ length: pageCount }, (_item, index) => `Page ${index + 1} of ${pageCount}`),
      );
    });

    for (const expected of [TABLE_HEADER, "FREE VERSION"]) {
      test(`has "${expected}" on each page`, async ({ page }) => {
        expect(await printPageTexts(page, document)).toEqual(Array(pageCount).fill(expect.stringContaining(expected)));
      });
    }

    test("has the totals once, on the last page", async ({ page }) => {
      const pageTexts = await printPageTexts(page, document);

      expect(pageTexts.map((text) => text.split("Amount due").length - 1)).toEqual([
        ...Array(pageCount - 1).fill(0),
        1,
      ]);
    });

    test("has every line whole on one page", async ({ page }) => {
      const descriptions = [document.labourLines[0].description, ...document.materialLines.map((line) => line.name)];

      const pageTexts = await printPageTexts(page, document);

      const rowPattern = / (.+?) [\d.]+ (?:\w+ )?€[\d.,]+ €[\d.,]+/g;
      const rows = pageTexts.flatMap((text) => [...text.split(TABLE_HEADER)[1].matchAll(rowPattern)]);
      expect(rows.map(([, description]) => description)).toEqual(descriptions);
    });
  });
}

for (const { name, document } of EXTREME_DOCUMENTS) {
  test(`PDF with ${name} has exactly the pages and text of its preview`, async ({ page }) => {
    const pageTexts = await printPageTexts(page, document);

    const previewTexts = await page.getByRole("region").allTextContents();
    expect(pageTexts.map(normalizeText)).toEqual(previewTexts.map(normalizeText));
  });
}

test("prints every character of an unbroken 10,000-character note", async ({ page }) => {
  const pageTexts = await printPageTexts(page, buildInvoice(1, { note: "Z".repeat(10_000) }));

  expect(pageTexts.join("").match(/Z/g)).toHaveLength(10_000);
});

test("prints HTML in a name as text", async ({ page }) => {
  const name = '<b>Roth</b> &amp; "Söhne" <!--';

  const [pageText] = await printPageTexts(page, buildInvoice(1, { recipient: { name } }));

  expect(pageText).toContain(`Bill to ${name}`);
});

test("prints no watermark on a paid plan", async ({ page }) => {
  const pageTexts = await printPageTexts(page, buildInvoice(28), { isWatermarked: false });

  expect(pageTexts).toEqual(Array(2).fill(expect.not.stringContaining("FREE VERSION")));
});

for (const [badge, overrides] of Object.entries({ DRAFT: { number: null }, VOID: { status: "void" } })) {
  test(`prints ${badge} on each page`, async ({ page }) => {
    const pageTexts = await printPageTexts(page, buildInvoice(28, overrides));

    expect(pageTexts).toEqual(Array(2).fill(expect.stringContaining(badge)));
  });
}
