import { readFile } from "node:fs/promises";
import { extractText } from "unpdf";

import { buildDocumentHtml } from "@/domain/pdf";
import { createFormatter } from "@/utils/format";

import { LOGO_DATA_URI } from "./documents";

const CJK_FONT_PATH = require.resolve("@fontsource/kosugi/files/kosugi-japanese-400-normal.woff2");

export async function loadDocument(page, document, { isWatermarked = true } = {}) {
  const formatter = createFormatter("en-GB");
  const html = buildDocumentHtml({ document, logoDataUri: LOGO_DATA_URI, isWatermarked, formatter });
  if (/\p{Script=Han}/u.test(html)) {
    await page.evaluate(addCjkFont, await readFile(CJK_FONT_PATH, "base64"));
  }
  await page.setContent(html);
}

/** Runs in the browser. Every phone has a CJK font, but a test machine may have none. */
async function addCjkFont(fontBase64) {
  const fontBytes = Uint8Array.from(atob(fontBase64), (character) => character.charCodeAt(0));
  // The PDF's style sheet names this family.
  const fontFace = new FontFace("Roboto", fontBytes, { unicodeRange: "U+4E00-9FFF" });
  globalThis.document.fonts.add(await fontFace.load());
}

/** Prints `document` to a PDF and returns the text of each of its pages, with whitespace collapsed. */
export async function printPageTexts(page, document, options) {
  await loadDocument(page, document, options);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.map((text) => text.replace(/\s+/g, " "));
}
