import { useLocalSearchParams } from "expo-router";

import { useRetainedRecord } from "@/components/forms/openFormSheets";

import { DocumentNotFound } from "../DocumentNotFound";
import { useDocument } from "../useDocument";
import { DraftEditor } from "./DraftEditor";
import { FrozenDocument } from "./FrozenDocument";

export function DocumentScreen() {
  const currentDocument = useDocument(useLocalSearchParams().id);
  const document = useRetainedRecord(currentDocument, currentDocument?.status === "draft");

  if (!document) {
    return <DocumentNotFound />;
  }
  return document.status === "draft" ? <DraftEditor document={document} /> : <FrozenDocument document={document} />;
}
