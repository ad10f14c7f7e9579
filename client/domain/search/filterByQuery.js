import { buildSearchText, collapseDigraphs, splitWords } from "./normalization";

const textsByItem = new WeakMap();
const textsByList = new WeakMap();

/** `sourceText` is compared because it can include other records, such as the name of a job's customer. */
function getSearchText(item, sourceText) {
  let texts = textsByItem.get(item);
  if (texts?.sourceText !== sourceText) {
    texts = { sourceText, searchText: buildSearchText(sourceText) };
    textsByItem.set(item, texts);
  }
  return texts.searchText;
}

function listSearchTexts(items, getText) {
  let texts = textsByList.get(items);
  if (texts?.getText !== getText) {
    texts = { getText, searchTexts: items.map((item) => getSearchText(item, getText(item))) };
    textsByList.set(items, texts);
  }
  return texts.searchTexts;
}

/**
 * The `items` whose text contains every word of `query`, in their given order. `getText` must be pure: it is not
 * called again while both it and `items` keep their identity.
 *
 * @template {object} Item
 * @param {Item[]} items
 * @param {string} query
 * @param {(item: Item) => string} getText
 * @returns {Item[]}
 */
export function filterByQuery(items, query, getText) {
  const words = splitWords(query).map(collapseDigraphs);
  if (words.length === 0) {
    return items;
  }
  const searchTexts = listSearchTexts(items, getText);
  return items.filter((item, index) => words.every((word) => searchTexts[index].includes(word)));
}
