import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import {
  DOCUMENT_KINDS,
  getPendingNumberLabel,
  getDocumentStatusBadge,
  isUnpaid,
} from "@/domain/documents/documentStatus";
import { useToday } from "@/store/clock";
import { joinDetails } from "@/utils/text";

import { Badge } from "../Badge";
import { IconTile } from "../IconTile";
import { ListRow } from "../lists/ListRow";
import { UnsyncedMark } from "../sync/UnsyncedMark";
import { Text } from "../Text";

/**
 * Shows the number and the dates unless `title` and `subtitle` replace them.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function DocumentRow({ document, title, subtitle }) {
  const { formatMoney, formatDate } = useFormatter();
  const { icon, tone } = DOCUMENT_KINDS[document.kind];
  const dueText = isUnpaid(document) && document.dueAt && `due ${formatDate(document.dueAt, "day")}`;
  const summary = (
    <>
      <Text weight="semibold" className={document.status === "void" ? "line-through" : ""}>
        {formatMoney(document.grossTotal, document.currency)}
      </Text>
      <Badge {...getDocumentStatusBadge(document, useToday())} />
    </>
  );

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title ?? document.number ?? getPendingNumberLabel(document.kind)}
      titleAccessory={<UnsyncedMark recordId={document.id} />}
      subtitle={subtitle ?? joinDetails(formatDate(document.issuedAt, "day"), dueText)}
      summary={summary}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
