import { string } from "yup";

import { getRecords } from "./records";

/** The id of a record of `collection` that still exists. Another device can delete it while a form is open. */
export function buildRecordIdSchema(collection, message) {
  return string()
    .nullable()
    .test("exists", message, (recordId) => getRecords()[collection].has(recordId));
}
