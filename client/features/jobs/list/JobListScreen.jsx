import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { usePlanLimit } from "@/store/plan";
import { useRecords } from "@/store/records";

import { JobDirectory } from "./JobDirectory";

export function JobListScreen() {
  const hasJobs = useRecords("jobs").length > 0;
  const { openCreateForm } = usePlanLimit("jobs");
  const addJob = () => openCreateForm("/jobs/new");
  const header = (
    <StackHeader title="Jobs">
      <IconButton variant="primary" icon="add" label="New job" onPress={addJob} />
    </StackHeader>
  );

  return <Screen header={header}>{hasJobs ? <JobDirectory /> : <FirstUse onAddJob={addJob} />}</Screen>;
}

function FirstUse({ onAddJob }) {
  return (
    <ScrollContent isRefreshable>
      <SyncNotice />
      <EmptyState
        icon="construct-outline"
        title="No jobs yet"
        message="A job keeps its appointments, hours and materials together, ready for the invoice."
      >
        <Button label="Add job" icon="add" onPress={onAddJob} />
      </EmptyState>
    </ScrollContent>
  );
}
