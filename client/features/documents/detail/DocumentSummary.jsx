import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/lists/ListRow";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { UnsyncedMark } from "@/components/sync/UnsyncedMark";
import { DOCUMENT_STATUSES } from "@/domain/documents/documentStatus";
import { useRecord } from "@/store/records";
import { joinDetails } from "@/utils/text";

/**
 * The job and the customer that a document is for, and the notices about it.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function DocumentSummary({ document }) {
  const { id, kind, status, jobId, customerId, jobTitle, recipient, dueAt } = document;
  const { formatDate } = useFormatter();
  const job = useRecord("jobs", jobId);
  const customer = useRecord("customers", customerId);
  const isDraftInvoice = status === "draft" && kind === "invoice";
  const dueText = isDraftInvoice && dueAt && `due ${formatDate(dueAt, "day")}`;
  const deletionText = customer ? "job deleted" : "customer deleted";

  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={recipient.name} />}
          title={jobTitle}
          titleAccessory={<UnsyncedMark recordId={id} />}
          subtitle={joinDetails(recipient.name, job ? dueText : deletionText)}
          subtitleLineCount={2}
          summary={status === "draft" && <Badge {...DOCUMENT_STATUSES.draft} />}
          onPress={job && (() => router.push(`/jobs/${jobId}`))}
        />
      </Card>
      <SyncNotice />
      {isDraftInvoice && customer && !customer.address && (
        <Banner
          icon="location-outline"
          message="This customer has no address."
          actionLabel="Add"
          onPress={() => router.push(`/customers/${customerId}/edit`)}
        />
      )}
    </>
  );
}
