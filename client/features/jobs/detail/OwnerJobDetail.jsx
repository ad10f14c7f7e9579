import { router } from "expo-router";
import omit from "lodash/omit";
import { View } from "react-native";

import { ActionTile } from "@/components/ActionTile";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { MaterialLines } from "@/components/fields/MaterialLines";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useScrolledTitle } from "@/components/layout/useScrolledTitle";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { getNextActionName } from "@/domain/jobs/jobProgress";
import { useBusiness } from "@/store/records";
import { useJobUpdate } from "@/store/useJobUpdate";

import { NewTimeEntrySheet } from "../hours/NewTimeEntrySheet";
import { PlannedHoursLines } from "../hours/PlannedHoursLines";
import { PriceSuggestionSheets } from "../pricing/PriceSuggestionSheets";
import { buildJobActions } from "./jobActions";
import { JobContactCard } from "./JobContactCard";
import { JobDescription } from "./JobDescription";
import { JobFigures } from "./JobFigures";
import { JobHeading } from "./JobHeading";
import { JobMenu } from "./JobMenu";
import { JobRecordList } from "./JobRecordList";
import { useJobRecords } from "./useJobRecords";

/** @param {{ job: import("@/domain/jobs/jobs").Job }} props */
export function OwnerJobDetail({ job }) {
  const { currency } = useBusiness();
  const records = useJobRecords(job.id);
  const { headerTitle, handleScroll } = useScrolledTitle(job.title);
  const updateJob = useJobUpdate(job.id);
  const hoursSheet = useSheet();
  const priceSheet = useSheet();

  const changeStatus = (status) => runWithFeedback(() => updateJob({ status }), `Job marked as ${status}`);
  const allActions = buildJobActions(job, records.documents, {
    onChangeStatus: changeStatus,
    onLogHours: hoursSheet.openSheet,
    onSuggestPrice: priceSheet.openSheet,
  });
  const primaryActionName = getNextActionName(job, records);
  // Each action appears once: the primary one in the footer, the others beside the records that they concern.
  const actions = omit(allActions, primaryActionName);

  const header = (
    <StackHeader title={headerTitle ?? "Job"}>
      <IconButton icon="create-outline" label="Edit job" onPress={() => router.push(`/jobs/${job.id}/edit`)} />
      <JobMenu job={job} hasInvoices={records.documents.some(({ kind }) => kind === "invoice")} />
    </StackHeader>
  );
  const listHeader = (
    <>
      <JobHeading job={job} onChangeStatus={changeStatus} />
      {/* Not automatic: queued with offline hours, it could overwrite a status that another device has set. */}
      {job.status === "planned" && records.timeEntries.length > 0 && (
        <Banner
          icon="play-outline"
          message="Work has started."
          actionLabel="Mark as active"
          onPress={allActions.startJob.onPress}
        />
      )}
      <JobContactCard job={job} onOpenCustomer={() => router.push(`/customers/${job.customerId}`)} />
      <JobFigures job={job} timeEntries={records.timeEntries} />
      <View className="flex-row gap-2">
        {[actions.suggestPrice, actions.createQuote, actions.createInvoice].filter(Boolean).map((action) => (
          <ActionTile key={action.label} {...action} />
        ))}
      </View>
      <JobDescription job={job} />
    </>
  );
  const listFooter = (
    <>
      <PlannedHoursLines lines={job.plannedHours} onChange={(plannedHours) => updateJob({ plannedHours })} />
      <MaterialLines
        lines={job.materialLines}
        currency={currency}
        onChange={(materialLines) => updateJob({ materialLines })}
      />
    </>
  );

  return (
    <Screen header={header} footer={<Button {...allActions[primaryActionName]} />} footerKey={primaryActionName}>
      <JobRecordList
        records={records}
        actions={actions}
        header={listHeader}
        footer={listFooter}
        onScroll={handleScroll}
      />
      <NewTimeEntrySheet {...hoursSheet.sheetProps} jobId={job.id} />
      <PriceSuggestionSheets {...priceSheet.sheetProps} job={job} />
    </Screen>
  );
}
