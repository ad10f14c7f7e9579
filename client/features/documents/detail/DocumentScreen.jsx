import { useLocalSearchParams } from "expo-router";

import { DocumentNotFound } from "../DocumentNotFound";
import { useDocument } from "../useDocument";
import { DraftEditor } from "./DraftEditor";
import { FrozenDocument } from "./FrozenDocument";

export function DocumentScreen() {
  const document = useDocument(useLocalSearchParams().id);

  if (!document) {
    return <DocumentNotFound />;
  }
  return document.status === "draft" ? <DraftEditor document={document} /> : <FrozenDocument document={document} />;
}
