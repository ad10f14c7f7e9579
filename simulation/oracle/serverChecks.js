import pick from "lodash/pick";
import uniq from "lodash/uniq";

import { isUniqueText } from "../random";

/** The server holds exactly the result of applying each accepted mutation once. */
export function checkServerState({ businesses, staff, ...writableCollections }, model) {
  const records = Object.values(writableCollections).flatMap(Object.values);

  checkRecordsMatchModel(records, model);
  checkNothingDuplicated(records);
  const futureRecords = records.filter(({ updatedAt }) => Date.parse(updatedAt) > Date.now());
  expect({ futureRecords }).toEqual({ futureRecords: [] });
  const failedExchanges = model.exchanges.filter(({ status }) => status === 422 || status >= 500);
  expect({ failedExchanges }).toEqual({ failedExchanges: [] });
}

function checkRecordsMatchModel(records, { rows }) {
  const serverEntries = records.map((record) => [
    record.id,
    pick(record, Object.keys(rows.get(record.id)?.fields ?? {})),
  ]);
  const expectedEntries = [...rows].filter(([, row]) => !row.deletedWithId).map(([id, row]) => [id, row.fields]);

  expect(Object.fromEntries(serverEntries)).toEqual(Object.fromEntries(expectedEntries));
}

function checkNothingDuplicated(records) {
  const texts = records.flatMap(({ name, title, text, note }) => [name, title, text, note]).filter(isUniqueText);
  const documentNumbers = records.flatMap(({ number }) => number ?? []);

  expect(texts).toEqual(uniq(texts));
  expect(documentNumbers).toEqual(uniq(documentNumbers));
}
