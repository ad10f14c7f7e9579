/** Line breaking without a layout engine. Widths are overestimated, so that a line fits in any system font. */

import memoize from "lodash/memoize";
import sumBy from "lodash/sumBy";

/** @typedef {import("./styles").TextStyle} TextStyle */

// Widths in em. The first matching pattern applies.
const GLYPH_WIDTHS = [
  [/[ \u00a0\u202fijlI.,:;'!|]/, 0.32],
  [/[frt()/]/, 0.4],
  [/[mwMW@%æœÆŒжмфшщыюЖМФШЩЫЮ]/, 1.02],
  [/[a-z-]/, 0.6],
  [/[\d\p{Ll}€£$+]/u, 0.65],
  [/[\p{Lu}&]/u, 0.79],
  [/[\p{Extended_Pictographic}‰]/u, 1.45],
  // Multi-em dashes, cuneiform and Arabic phrase ligatures.
  [/[‱⸺⸻\u{12000}-\u{1254f}]/u, 4.7],
  [/\ufdfd/, 11],
];
// CJK and every other script.
const DEFAULT_GLYPH_WIDTH = 1.05;
const BOLD_WIDTH_FACTOR = 1.08;

// Approximates grapheme clusters, because Hermes has no Intl.Segmenter: a flag, or a character with its combining
// marks, skin tone and joined emoji.
const GLYPH_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d\p{Extended_Pictographic})*/gu;
const BREAKING_SPACE_PATTERN = /[^\S\u00a0\u202f]+/;

const getGlyphWidth = memoize((glyph) => {
  const [baseCharacter] = glyph.normalize("NFD");
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? DEFAULT_GLYPH_WIDTH;
});

function splitGlyphs(text) {
  return text.match(GLYPH_PATTERN) ?? [];
}

/**
 * @param {string} text
 * @param {TextStyle} style
 * @returns {number} CSS pixels.
 */
export function estimateTextWidth(text, { fontSize, isBold }) {
  return sumBy(splitGlyphs(text), getGlyphWidth) * fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

function wrapParagraph(paragraph, style, maxWidth) {
  const tokens = paragraph
    .split(BREAKING_SPACE_PATTERN)
    .flatMap((word) => (estimateTextWidth(word, style) > maxWidth ? [...splitGlyphs(word), " "] : [word, " "]));
  const lines = [{ text: "", width: 0 }];
  for (const token of tokens) {
    const line = lines.at(-1);
    const width = estimateTextWidth(token, style);
    if (token !== " " && line.text && line.width + width > maxWidth) {
      lines.push({ text: token, width });
    } else {
      line.text += token;
      line.width += width;
    }
  }
  return lines.map((line) => line.text.trimEnd());
}

/**
 * Breaks `text` at its newlines, at spaces, and inside a word that is wider than `maxWidth`.
 * Consecutive blank lines become one, so that they cannot fill a page.
 *
 * @param {string} text
 * @param {TextStyle} style
 * @param {number} maxWidth CSS pixels.
 * @returns {string[]}
 */
export function wrapText(text, style, maxWidth) {
  return text
    .split("\n")
    .map((paragraph) => paragraph.trim())
    .filter((paragraph, index, paragraphs) => paragraph || paragraphs[index - 1])
    .flatMap((paragraph) => wrapParagraph(paragraph, style, maxWidth));
}
