import deburr from "lodash/deburr";

// Letters that neither Unicode nor lodash's `deburr` reduces to a base letter.
const LETTER_REPLACEMENTS = { ς: "σ", ə: "e" };
// The optional low surrogate keeps a pair together, as the slower `u` flag would.
const UNFOLDED_CHARACTER = /[^a-z0-9 ][\udc00-\udfff]?/g;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const NON_BASE_CHARACTERS = /[^\p{Ll}\p{Lo}\p{Mc}\p{N}]/gu;
const UMLAUT_DIGRAPH = /[aou]e+/g;
// An apostrophe, or punctuation between digits, is inside a word: "O'Brien", "2027-041".
const INNER_PUNCTUATION = /['’‘`´]|(\d)[-./,]+(?=\d)/g;
const WORD_SEPARATOR = /[^\p{L}\p{M}\p{N}]+/u;

const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!WORD_CHARACTER.test(character)) {
    return character.trim() ? "" : " ";
  }
  const baseLetters = character.normalize("NFKD").toLowerCase().replace(NON_BASE_CHARACTERS, "");
  return LETTER_REPLACEMENTS[baseLetters] ?? deburr(baseLetters);
}

// lodash's `memoize` costs several calls per lookup, which would dominate indexing on Hermes.
function getFoldedCharacter(character) {
  let foldedCharacter = foldedCharacters.get(character);
  if (foldedCharacter === undefined) {
    foldedCharacter = foldCharacter(character);
    foldedCharacters.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/** Lower case without accents or punctuation: "Inès Köhler-Weiß" becomes "ines kohlerweiss". */
export function foldText(text) {
  return text.toLowerCase().replace(UNFOLDED_CHARACTER, getFoldedCharacter);
}

/** The folded words of `text`. */
export function splitWords(text) {
  return text.replace(INNER_PUNCTUATION, "$1").split(WORD_SEPARATOR).map(foldText).filter(Boolean);
}

/** Reduces "ae", "oe" and "ue" to the letter that "ä", "ö" and "ü" fold to. */
export function collapseDigraphs(foldedText) {
  return foldedText.replace(UMLAUT_DIGRAPH, (digraph) => digraph[0]);
}

/**
 * The string in which collapsed query words are looked up. A query word can start at the "e" of a digraph, so each
 * such suffix is appended: "Samuel" becomes "samul el".
 */
export function buildSearchText(text) {
  const foldedText = foldText(text);
  let suffixes = "";
  const collapsedText = foldedText.replace(UMLAUT_DIGRAPH, (digraph, offset) => {
    const [suffix] = foldedText.slice(offset + 1).split(" ", 1);
    suffixes += ` ${collapseDigraphs(suffix)}`;
    return digraph[0];
  });
  return collapsedText + suffixes;
}

/** Finds `foldedWord`, with any spelling of its umlauts, in folded text whose digraphs are not collapsed. */
export function buildWordPattern(foldedWord) {
  return new RegExp(foldedWord.replace(/([aou])(?:e+|(?!$))/g, "$1e*"), "g");
}
