/** The table of lines, which ends with the totals. */

import clamp from "lodash/clamp";
import sum from "lodash/sum";

import { buildRowBlocks, buildTextBlocks, joinBlocks } from "./blocks";
import { buildPrintedLines } from "./printedLines";
import { CONTENT_HEIGHT, CONTENT_WIDTH, SIZES, TEXT_STYLES } from "./styles";
import { estimateTextWidth } from "./textWrapping";
import { buildTotalsBlock } from "./totalsBlock";

// The description takes the width that these columns leave.
const NUMERIC_COLUMNS = [
  { field: "quantity", label: "Quantity", maxWidth: 110 },
  { field: "unitPrice", label: "Unit price", maxWidth: 160 },
  { field: "amount", label: "Amount", maxWidth: 160 },
];
const MIN_COLUMN_WIDTH = 72;

function formatLine({ description, quantity, unit, unitPrice, amount }, currency, formatter) {
  return {
    description,
    quantity: [formatter.formatNumber(quantity), unit].filter(Boolean).join(" "),
    unitPrice: formatter.formatUnitPrice(unitPrice, currency),
    amount: formatter.formatMoney(amount, currency),
  };
}

function measureNumericColumns(rows) {
  return NUMERIC_COLUMNS.map((column) => {
    const textWidth = Math.max(...rows.map((row) => estimateTextWidth(row[column.field], TEXT_STYLES.body)));
    return { ...column, width: clamp(Math.floor(textWidth) + 1, MIN_COLUMN_WIDTH, column.maxWidth) };
  });
}

function renderHeader(numericColumns) {
  const numericCells = numericColumns.map(
    ({ label, width }) => `<th style="width: ${width + SIZES.columnGap}px"><div class="label">${label}</div></th>`,
  );
  return `<thead><tr><th><div class="label">Description</div></th>${numericCells.join("")}</tr></thead>`;
}

function renderRow(cellsHtml) {
  return `<tr class="line">${cellsHtml.map((html) => `<td>${html}</td>`).join("")}</tr>`;
}

function renderTotalsRow(cellsHtml) {
  return `<tr><td colspan="4"><div class="row">${cellsHtml.join("")}</div></td></tr>`;
}

function buildLineBlocks(rows, numericColumns) {
  const descriptionWidth = CONTENT_WIDTH - sum(numericColumns.map(({ width }) => width + SIZES.columnGap));
  const columns = [{ field: "description", width: descriptionWidth }, ...numericColumns];
  return rows.flatMap((row) => {
    const cells = columns.map(({ field, width }) => buildTextBlocks(row[field], "body", width));
    return buildRowBlocks(cells, renderRow, 2 * SIZES.cellPadding + SIZES.border);
  });
}

/**
 * @param {object} options
 * @param {import("@/api/schema").components["schemas"]["DocumentResponse"]} options.document
 * @param {import("@/utils/format").Formatter} options.formatter
 * @param {import("./pagination").Block[]} options.sideBlocks The content beside the totals.
 * @param {number} options.closingHeight The height of everything below the table.
 * @returns {import("./pagination").Section}
 */
export function buildTableSection({ document, formatter, sideBlocks, closingHeight }) {
  const rows = buildPrintedLines(document).map((line) => formatLine(line, document.currency, formatter));
  const numericColumns = measureNumericColumns(rows);
  const lineBlocks = buildLineBlocks(rows, numericColumns);
  const totalsBlocks = buildRowBlocks([sideBlocks, [buildTotalsBlock(document, formatter)]], renderTotalsRow);

  // The totals share a page with the last line, and with the closing sections unless that could waste half a page.
  const lastBlock = joinBlocks([...lineBlocks.slice(-1), ...totalsBlocks]);
  const reservedHeight = lastBlock.height + closingHeight < CONTENT_HEIGHT / 2 ? closingHeight : 0;

  return {
    blocks: [...lineBlocks.slice(0, -1), { ...lastBlock, reservedHeight }],
    frameHeight: SIZES.tableHeader,
    renderFrame: (rowsHtml) => `<table>${renderHeader(numericColumns)}<tbody>${rowsHtml}</tbody></table>`,
  };
}
