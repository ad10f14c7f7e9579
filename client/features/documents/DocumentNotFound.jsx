import { RecordNotFound } from "@/components/records/RecordNotFound";

export function DocumentNotFound() {
  return (
    <RecordNotFound title="This document was deleted" message="A quote is also deleted with its job or customer." />
  );
}
