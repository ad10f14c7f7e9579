export { describeMatch } from "./describeMatch";
export { filterByQuery } from "./filterByQuery";
export { searchCustomers } from "./searchCustomers";
export { buildSearchIndex, getSectionLetter, prepareSearchIndex, updateSearchIndex } from "./searchIndex";
