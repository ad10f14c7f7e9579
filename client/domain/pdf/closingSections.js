/** Everything below the totals: the note and the payment details. */

import { buildRowBlocks, buildTextBlocks } from "./blocks";
import { CONTENT_WIDTH, SIZES, TEXT_STYLES } from "./styles";
import { isClosed, LABELS_BY_KIND } from "./wording";

const PANEL_TEXT_WIDTH = CONTENT_WIDTH - 2 * SIZES.panelPadding;

function buildNoteSection({ note }) {
  return {
    blocks: buildTextBlocks(note, "body"),
    frameHeight: SIZES.paragraphGap + TEXT_STYLES.label.lineHeight,
    renderFrame: (html) => `<div class="note"><h2 class="label">Note</h2>${html}</div>`,
  };
}

function buildPaymentSection({ kind, number, issuer }) {
  const textBlocks = [issuer.paymentDetails, number && `Payment reference: ${number}`].flatMap((text) =>
    buildTextBlocks(text, "body", PANEL_TEXT_WIDTH),
  );
  const headingHtml = `<h2 class="strong">${LABELS_BY_KIND[kind].payment}</h2>`;
  return {
    // As a row of one cell, the bank details stay on one page.
    blocks: buildRowBlocks([textBlocks], ([html]) => html),
    frameHeight: SIZES.paragraphGap + 2 * SIZES.panelPadding + TEXT_STYLES.strong.lineHeight,
    renderFrame: (html) => `<div class="payment"><div class="panel">${headingHtml}${html}</div></div>`,
  };
}

/**
 * @param {import("@/api/schema").components["schemas"]["DocumentResponse"]} document
 * @returns {import("./pagination").Section[]}
 */
export function buildClosingSections(document) {
  const sections = [];
  if (document.note) {
    sections.push(buildNoteSection(document));
  }
  if (document.issuer.paymentDetails && !isClosed(document)) {
    sections.push(buildPaymentSection(document));
  }
  return sections;
}
