/** Pages are filled here, because WebKit repeats neither table headers nor fixed elements when it prints. */

/**
 * @typedef {object} Block Content that a page break never splits.
 * @property {string} html
 * @property {number} height CSS pixels.
 * @property {number} [reservedHeight] Height that must remain below the block, to keep it with the next content.
 */

/**
 * @typedef {object} Section Blocks in a frame, such as a table with its header, that repeats on each of their pages.
 * @property {Block[]} blocks
 * @property {number} frameHeight The height that `renderFrame` adds.
 * @property {(blocksHtml: string) => string} renderFrame
 */

/**
 * @param {Section[]} sections
 * @param {number} pageHeight
 * @returns {string[]} The HTML content of each page.
 */
export function paginateSections(sections, pageHeight) {
  /** @type {Map<Section, string>[]} */
  const pages = [];
  let remainingHeight = 0;
  for (const section of sections) {
    for (const { html, height, reservedHeight = 0 } of section.blocks) {
      remainingHeight -= height + (pages.at(-1)?.has(section) ? 0 : section.frameHeight);
      if (remainingHeight < reservedHeight) {
        pages.push(new Map());
        remainingHeight = pageHeight - section.frameHeight - height;
      }
      const page = pages.at(-1);
      page.set(section, (page.get(section) ?? "") + html);
    }
  }
  return pages.map((page) => [...page].map(([section, html]) => section.renderFrame(html)).join(""));
}
