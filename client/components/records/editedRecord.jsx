import { useState } from "react";

import { useRecord } from "@/store/records";

import { Banner } from "../Banner";

/** Returns the record as it was when the form opened, so that a deletion elsewhere does not remove typed text. */
export function useEditedRecord(collection, recordId) {
  const currentRecord = useRecord(collection, recordId);
  const [record] = useState(currentRecord);
  return { record, isDeleted: !currentRecord };
}

export function DeletedRecordBanner() {
  return (
    <Banner
      tone="danger"
      icon="trash-outline"
      message="This was just deleted on another device, so changes can't sync."
    />
  );
}
