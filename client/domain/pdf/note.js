import { buildTextBlocks, joinBlocks } from "./blocks";
import { SIZES, TEXT_STYLES } from "./styles";

// The width that the widest totals leave.
const SIDE_NOTE_WIDTH = 280;
const MAX_SIDE_NOTE_LINE_COUNT = 7;
const FRAME_HEIGHT = SIZES.paragraphGap + TEXT_STYLES.label.lineHeight;

function renderFrame(html) {
  return `<div class="note"><h2 class="label">Note</h2>${html}</div>`;
}

/**
 * A short note uses the space beside the totals, so that more documents fit on one page. A long one follows them.
 *
 * @param {string | null} note
 * @returns {{ sideBlocks: import("./pagination").Block[], sections: import("./pagination").Section[] }}
 */
export function buildNoteLayout(note) {
  const lineBlocks = buildTextBlocks(note, "body", SIDE_NOTE_WIDTH);
  if (lineBlocks.length > MAX_SIDE_NOTE_LINE_COUNT) {
    const section = { blocks: buildTextBlocks(note, "body"), frameHeight: FRAME_HEIGHT, renderFrame };
    return { sideBlocks: [], sections: [section] };
  }
  const { html, height } = joinBlocks(lineBlocks);
  return { sideBlocks: html ? [{ html: renderFrame(html), height: height + FRAME_HEIGHT }] : [], sections: [] };
}
