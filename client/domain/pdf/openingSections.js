/** Everything above the lines: letterhead, recipient, dates and title. */

import escape from "lodash/escape";

import { buildRowBlocks, buildTextBlocks, joinBlocks } from "./blocks";
import { CONTENT_WIDTH, SIZES, TEXT_STYLES } from "./styles";
import { getDocumentTitle, LABELS_BY_KIND, renderStatusBadge } from "./wording";

const LETTERHEAD_COLUMN_WIDTH = (CONTENT_WIDTH - SIZES.columnGap) / 2;
const RECIPIENT_WIDTH = 400;

function renderColumns([leftHtml, rightHtml]) {
  return `<div class="row"><div>${leftHtml}</div><div class="align-right">${rightHtml}</div></div>`;
}

function buildLetterheadBlocks({ name, address, email, phone, taxId }, logoDataUri) {
  const logoBlocks = logoDataUri
    ? [{ html: `<img class="logo" alt="" src="${escape(logoDataUri)}">`, height: SIZES.logoRow }]
    : [];
  const nameBlocks = buildTextBlocks(name, "heading", LETTERHEAD_COLUMN_WIDTH);
  const contactBlocks = [address, phone, email, taxId && `Tax ID ${taxId}`].flatMap((text) =>
    buildTextBlocks(text, "caption", LETTERHEAD_COLUMN_WIDTH),
  );
  return buildRowBlocks([[...logoBlocks, ...nameBlocks], contactBlocks], renderColumns);
}

function buildRecipientBlocks({ kind, recipient: { name, company, address, vatId } }) {
  const addressee = company || name;
  const details = [name === addressee ? null : name, address, vatId && `VAT ID ${vatId}`];
  return [
    ...buildTextBlocks(LABELS_BY_KIND[kind].recipient, "label"),
    ...buildTextBlocks(addressee, "strong", RECIPIENT_WIDTH),
    ...details.flatMap((text) => buildTextBlocks(text, "body", RECIPIENT_WIDTH)),
  ];
}

function buildDateBlocks(document, formatter) {
  const labels = { ...LABELS_BY_KIND[document.kind], paidAt: "Paid on" };
  return ["issuedAt", "serviceDate", "dueAt", "paidAt"]
    .filter((field) => document[field])
    .map((field) => {
      const { html } = joinBlocks([
        ...buildTextBlocks(labels[field], "secondary"),
        ...buildTextBlocks(formatter.formatDate(document[field]), "strong"),
      ]);
      return { html: `<div class="date">${html}</div>`, height: TEXT_STYLES.strong.lineHeight };
    });
}

function buildTitleBlocks(document) {
  const titleHtml = `<h1 class="text title">${escape(getDocumentTitle(document))}</h1>${renderStatusBadge(document)}`;
  return [
    { html: `<div class="title-row">${titleHtml}</div>`, height: TEXT_STYLES.title.lineHeight },
    ...buildTextBlocks(document.jobTitle, "subtitle"),
  ];
}

/**
 * @param {import("@/api/schema").components["schemas"]["DocumentResponse"]} document
 * @param {string | null | undefined} logoDataUri
 * @param {import("@/utils/format").Formatter} formatter
 * @returns {import("./pagination").Section[]}
 */
export function buildOpeningSections(document, logoDataUri, formatter) {
  return [
    buildLetterheadBlocks(document.issuer, logoDataUri),
    buildRowBlocks([buildRecipientBlocks(document), buildDateBlocks(document, formatter)], renderColumns),
    buildTitleBlocks(document),
  ].map((blocks) => ({
    blocks,
    frameHeight: SIZES.sectionGap,
    renderFrame: (html) => `<div class="opening">${html}</div>`,
  }));
}
