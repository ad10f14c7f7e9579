import { buildRowBlocks, buildTextBlocks } from "./blocks";
import { CONTENT_WIDTH, SIZES, TEXT_STYLES } from "./styles";
import { isDocumentClosed, LABELS_BY_KIND } from "./wording";

const PANEL_TEXT_WIDTH = CONTENT_WIDTH - 2 * SIZES.panelPadding;

/**
 * @param {import("@/api/schema").components["schemas"]["DocumentResponse"]} document
 * @returns {import("./pagination").Section[]} Empty for a closed document, or an issuer without `paymentDetails`.
 */
export function buildPaymentSections(document) {
  const { kind, number, issuer } = document;
  if (!issuer.paymentDetails || isDocumentClosed(document)) {
    return [];
  }
  const textBlocks = [issuer.paymentDetails, number && `Payment reference: ${number}`].flatMap((text) =>
    buildTextBlocks(text, "body", PANEL_TEXT_WIDTH),
  );
  const headingHtml = `<h2 class="strong">${LABELS_BY_KIND[kind].payment}</h2>`;
  const section = {
    // As a row of one cell, the bank details stay on one page.
    blocks: buildRowBlocks([textBlocks], ([html]) => html),
    frameHeight: SIZES.paragraphGap + 2 * SIZES.panelPadding + TEXT_STYLES.strong.lineHeight,
    renderFrame: (html) => `<div class="payment"><div class="panel">${headingHtml}${html}</div></div>`,
  };
  return [section];
}
