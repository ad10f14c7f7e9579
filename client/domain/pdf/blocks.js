/** HTML fragments of known height. Lines are broken here and not by the browser, so no height depends on a font. */

import chunk from "lodash/chunk";
import escape from "lodash/escape";
import sumBy from "lodash/sumBy";
import zip from "lodash/zip";

import { CONTENT_WIDTH, TEXT_STYLES } from "./styles";
import { wrapText } from "./textWrapping";

/** @typedef {import("./pagination").Block} Block */

// A row of this many lines fits on one page together with the table header and the totals.
const MAX_ROW_LINE_COUNT = 32;

/**
 * @param {string | null | undefined} text Plain text, which is escaped.
 * @param {keyof typeof TEXT_STYLES} styleName
 * @returns {Block[]} One block per line, and none for absent `text`.
 */
export function buildTextBlocks(text, styleName, maxWidth = CONTENT_WIDTH) {
  const style = TEXT_STYLES[styleName];
  return wrapText(text ?? "", style, maxWidth).map((line) => ({
    html: `<div class="text ${styleName}">${escape(line)}</div>`,
    height: style.lineHeight,
  }));
}

/**
 * @param {Block[]} blocks
 * @returns {Block}
 */
export function joinBlocks(blocks) {
  return { html: blocks.map((block) => block.html).join(""), height: sumBy(blocks, "height") };
}

/**
 * Sets `columns` side by side in one block. Only columns that could exceed a page continue in further blocks.
 *
 * @param {Block[][]} columns
 * @param {(cellsHtml: string[]) => string} renderRow
 * @param {number} frameHeight The height that `renderRow` adds.
 * @returns {Block[]}
 */
export function buildRowBlocks(columns, renderRow, frameHeight = 0) {
  return zip(...columns.map((column) => chunk(column, MAX_ROW_LINE_COUNT))).map((row) => {
    const cells = row.map((blocks) => joinBlocks(blocks ?? []));
    return {
      html: renderRow(cells.map((cell) => cell.html)),
      height: Math.max(...cells.map((cell) => cell.height)) + frameHeight,
    };
  });
}
