/** The PDF's dimensions in CSS pixels, shared by its style sheet and its pagination. */

import { COLORS } from "@/config/theme";

/** @typedef {{ fontSize: number, lineHeight: number, isBold?: boolean, color?: string }} TextStyle */

const colors = COLORS.light;

export const PREVIEW_PAGE = { width: 794, height: 1123 };
// WebKit lays A4 out smaller than Chromium does, so content is fitted to its size.
const IOS_PAGE = { width: 744, height: 1052 };
const PAGE_PADDING = 56;

export const CONTENT_WIDTH = IOS_PAGE.width - 2 * PAGE_PADDING;
// The last tenth of the page holds only the continuation notice and the footer.
export const CONTENT_HEIGHT = Math.floor(IOS_PAGE.height * 0.9) - PAGE_PADDING;

export const SIZES = {
  sectionGap: 26,
  paragraphGap: 13,
  columnGap: 20,
  logoRow: 60,
  tableHeader: 28,
  cellPadding: 6,
  border: 1,
  totalsGap: 10,
  totalsRow: 24,
  grossTotalRow: 42,
  panelPadding: 14,
};

/** @satisfies {Record<string, TextStyle>} */
export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 34, isBold: true },
  heading: { fontSize: 18, lineHeight: 24, isBold: true },
  subtitle: { fontSize: 15, lineHeight: 22, color: colors.textSecondary },
  body: { fontSize: 13, lineHeight: 19 },
  strong: { fontSize: 13, lineHeight: 19, isBold: true },
  secondary: { fontSize: 13, lineHeight: 19, color: colors.textSecondary },
  caption: { fontSize: 12, lineHeight: 18, color: colors.textSecondary },
  label: { fontSize: 11.5, lineHeight: 19, isBold: true, color: colors.textMuted },
};

function renderTextRule([name, { fontSize, lineHeight, isBold, color = colors.text }]) {
  return `.${name} { height: ${lineHeight}px; line-height: ${lineHeight}px; font-size: ${fontSize}px;
  font-weight: ${isBold ? 700 : 400}; color: ${color}; }`;
}

// A printed page takes its height from its width and ends 14 mm above the paper's edge. A height in millimetres
// would overflow on iOS, and one in pixels would leave the footer too high on Android.
export const STYLE_SHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: -apple-system, Roboto, "Segoe UI", Arial, sans-serif; color: ${colors.text}; }

.page { position: relative; display: flex; flex-direction: column; aspect-ratio: 210 / 283;
  padding: ${PAGE_PADDING}px ${PAGE_PADDING}px 0; }
.page + .page { break-before: page; }
.content { display: flex; flex: 1 0 auto; flex-direction: column; }
footer { display: flex; align-items: center; gap: 8px; height: 22px; margin-top: 6px; font-size: 11px;
  color: ${colors.textMuted}; }
.continuation { padding-top: 8px; font-size: 11px; line-height: 16px; text-align: right; color: ${colors.textMuted}; }
.page-number { margin-left: auto; }
.watermark { position: absolute; top: 46%; left: 0; width: 100%; transform: rotate(-42deg) scale(1.2);
  font-size: 80px; font-weight: 700; text-align: center; white-space: nowrap; opacity: 0.09; pointer-events: none; }

.text { white-space: pre; }
${Object.entries(TEXT_STYLES).map(renderTextRule).join("\n")}
.row { display: flex; justify-content: space-between; }
.align-right { text-align: right; }

.opening { padding-bottom: ${SIZES.sectionGap}px; }
.logo { display: block; width: 220px; height: ${SIZES.logoRow}px; padding-bottom: 10px; object-fit: contain;
  object-position: left; }
.date .strong { min-width: 104px; }
.date { display: flex; justify-content: flex-end; }
.title-row { display: flex; align-items: center; gap: 14px; font-size: 14px; }
.badge { padding: 0.2em 0.7em; border: 1px solid; border-radius: 0.4em; font-weight: 700; }
.badge.draft { color: ${colors.textSecondary}; background: ${colors.surfaceVariant}; }
.badge.paid { color: ${colors.success}; background: ${colors.successContainer}; }
.badge.void { color: ${colors.paper}; background: ${colors.danger}; border-color: ${colors.danger}; }
.status-void .gross-total :last-child { color: ${colors.danger}; text-decoration: line-through; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { text-align: left; vertical-align: top; }
th + th, td + td, .totals { text-align: right; font-variant-numeric: tabular-nums; }
th { height: ${SIZES.tableHeader}px; border-bottom: 2px solid ${colors.text}; }
.line td { padding: ${SIZES.cellPadding}px 0; border-bottom: ${SIZES.border}px solid ${colors.border}; }
.totals { width: fit-content; min-width: 300px; margin-left: auto; padding-top: ${SIZES.totalsGap}px; }
.totals .row { align-items: center; gap: ${SIZES.columnGap}px; height: ${SIZES.totalsRow}px; }
.totals .gross-total { height: ${SIZES.grossTotalRow}px; }
.row + .gross-total { margin-top: ${SIZES.totalsGap}px; border-top: 2px solid ${colors.text}; }

.note, .payment { padding-top: ${SIZES.paragraphGap}px; }
.payment:not(:first-child) { margin: auto 0 12px; }
.panel { padding: ${SIZES.panelPadding}px; border-radius: 8px; background: ${colors.surfaceVariant}; }

@media screen {
  html, body { background: transparent; }
  .page { width: ${PREVIEW_PAGE.width}px; height: ${PREVIEW_PAGE.height}px; margin: 0 auto; padding-bottom: 14mm;
    background: ${colors.paper}; }
  .page + .page { margin-top: 24px; }
}
`;
