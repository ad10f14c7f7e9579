import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";

export function pickChangedValues(values, previousValues) {
  return pickBy(values, (value, name) => !isEqual(value, previousValues[name]));
}

export function listOptions(optionsByValue) {
  return Object.entries(optionsByValue).map(([value, option]) => ({ ...option, value }));
}
