import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { JobPickerSheet } from "@/components/records/JobPickerSheet";

/** Adds the missing `jobId` to the URL. */
export function JobChoice({ kind }) {
  const [isPickerOpen, setIsPickerOpen] = useState(true);

  return (
    <Screen header={<StackHeader title={`New ${kind}`} />}>
      <ScrollContent>
        <EmptyState icon="construct-outline" title="Which job is it for?" message="Its hours and materials come along.">
          <Button label="Choose a job" onPress={() => setIsPickerOpen(true)} />
        </EmptyState>
      </ScrollContent>
      <JobPickerSheet
        title={`Job for this ${kind}`}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(job) => router.setParams({ jobId: job.id })}
      />
    </Screen>
  );
}
