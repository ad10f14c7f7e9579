/** The PDF of a quote or invoice. One self-contained HTML page is both printed and shown as the preview. */

import escape from "lodash/escape";
import sumBy from "lodash/sumBy";

import { joinDetails } from "@/utils/text";

import { buildNoteLayout } from "./note";
import { buildOpeningSections } from "./openingSections";
import { paginateSections } from "./pagination";
import { buildPaymentSections } from "./paymentSections";
import { CONTENT_HEIGHT, PREVIEW_PAGE, STYLE_SHEET, TEXT_STYLES } from "./styles";
import { buildTableSection } from "./tableSection";
import { estimateTextWidth } from "./textWrapping";
import { getDocumentTitle, LABELS_BY_KIND, renderStatusBadge } from "./wording";

/** @typedef {import("@/api/schema").components["schemas"]["DocumentResponse"]} Document */

const MAX_FOOTER_NAME_WIDTH = 280;

/** Identifies a page that is separated from the first. The footer has one line, so it omits a long issuer name. */
function renderFooterLabel(document) {
  const { name } = document.issuer;
  const hasShortName = estimateTextWidth(name, TEXT_STYLES.caption) <= MAX_FOOTER_NAME_WIDTH;
  return `<span>${escape(joinDetails(hasShortName && name, getDocumentTitle(document)))}</span>${renderStatusBadge(document)}`;
}

function renderPage({ document, contentHtml, pageNumber, pageCount, isWatermarked }) {
  const pageLabel = `Page ${pageNumber} of ${pageCount}`;
  const continuationHtml = `<p class="continuation">Continued on page ${pageNumber + 1}</p>`;
  return `<section class="page" aria-label="${pageLabel}">
    <div class="content">${contentHtml}${pageNumber < pageCount ? continuationHtml : ""}</div>
    <footer>${renderFooterLabel(document)}<span class="page-number">${pageLabel}</span></footer>
    ${isWatermarked ? '<div class="watermark">FREE VERSION</div>' : ""}
  </section>`;
}

/**
 * The caller prints the result on A4 without margins.
 *
 * @param {object} options
 * @param {Document} options.document Its `number` is null until the server has stored it.
 * @param {string | null} [options.logoDataUri]
 * @param {boolean} options.isWatermarked
 * @param {import("@/utils/format").Formatter} options.formatter
 */
export function buildDocumentHtml({ document, logoDataUri, isWatermarked, formatter }) {
  const noteLayout = buildNoteLayout(document.note);
  const closingSections = [...noteLayout.sections, ...buildPaymentSections(document)];
  const closingHeight = sumBy(closingSections, (section) => section.frameHeight + sumBy(section.blocks, "height"));
  const sections = [
    ...buildOpeningSections(document, logoDataUri, formatter),
    buildTableSection({ document, formatter, sideBlocks: noteLayout.sideBlocks, closingHeight }),
    ...closingSections,
  ];
  const pages = paginateSections(sections, CONTENT_HEIGHT);
  const pagesHtml = pages.map((contentHtml, index) =>
    renderPage({ document, contentHtml, pageNumber: index + 1, pageCount: pages.length, isWatermarked }),
  );

  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=${PREVIEW_PAGE.width}">
  <meta name="format-detection" content="telephone=no">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${escape(getDocumentTitle(document))}</title>
  <style>${STYLE_SHEET}</style>
</head>
<body class="status-${escape(document.status)}">${pagesHtml.join("")}</body>
</html>`;
}

/**
 * "INV-2027-001.pdf", or "Invoice-draft.pdf" while `number` is null.
 *
 * @param {Document} document
 */
export function getPdfFileName({ kind, number }) {
  const baseName = number ?? `${LABELS_BY_KIND[kind].kind}-draft`;
  return `${baseName.replace(/[^\w-]/g, "_")}.pdf`;
}
