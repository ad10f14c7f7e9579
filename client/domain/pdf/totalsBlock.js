import { calculateTotals } from "../documents/totals";
import { buildTextBlocks, joinBlocks } from "./blocks";
import { SIZES } from "./styles";
import { isDocumentClosed, LABELS_BY_KIND } from "./wording";

function listBreakdownRows({ showMargin, marginPct, vatPct }, { subtotal, total, vatAmount }, formatter) {
  const rows = [];
  if (showMargin && marginPct > 0) {
    rows.push(["Subtotal", subtotal], [`Margin ${formatter.formatNumber(marginPct)}%`, total - subtotal]);
  }
  if (vatPct > 0) {
    rows.push(["Total before VAT", total], [`VAT ${formatter.formatNumber(vatPct)}%`, vatAmount]);
  }
  return rows;
}

/**
 * Recalculates the totals, because those stored on a document are stale while an edit awaits the server.
 *
 * @param {import("@/api/schema").components["schemas"]["DocumentResponse"]} document
 * @param {import("@/utils/format").Formatter} formatter
 * @returns {import("./pagination").Block}
 */
export function buildTotalsBlock(document, formatter) {
  function renderCells([label, cents], labelStyle, amountStyle) {
    const amount = formatter.formatMoney(cents, document.currency);
    return joinBlocks([...buildTextBlocks(label, labelStyle), ...buildTextBlocks(amount, amountStyle)]).html;
  }

  const totals = calculateTotals(document);
  const breakdownRows = listBreakdownRows(document, totals, formatter);
  const grossTotalRow = [
    isDocumentClosed(document) ? "Total" : LABELS_BY_KIND[document.kind].grossTotal,
    totals.grossTotal,
  ];
  return {
    html: `<div class="totals">
      ${breakdownRows.map((row) => `<div class="row">${renderCells(row, "secondary", "body")}</div>`).join("")}
      <div class="row gross-total">${renderCells(grossTotalRow, "heading", "heading")}</div>
    </div>`,
    height: 2 * SIZES.totalsGap + breakdownRows.length * SIZES.totalsRow + SIZES.grossTotalRow,
  };
}
