import { extractText } from "unpdf";

import { buildDocumentHtml } from "@/domain/pdf";
import { createFormatter } from "@/utils/format";

import { LOGO_DATA_URI } from "./documents";

export async function loadDocument(page, document, { isWatermarked = true } = {}) {
  const formatter = createFormatter("en-GB");
  await page.setContent(buildDocumentHtml({ document, logoDataUri: LOGO_DATA_URI, isWatermarked, formatter }));
}

/** Prints `document` to a PDF and returns the text of each of its pages, with whitespace collapsed. */
export async function printPageTexts(page, document, options) {
  await loadDocument(page, document, options);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.map((text) => text.replace(/\s+/g, " "));
}
