import { router } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { Text } from "@/components/Text";

import { MissingFigures, OtherCurrencyNote, StaleFiguresNotice } from "../figureStates";

/** Mounts `children` once `resource`, the result of `useDashboard`, has figures. */
export function ReportFrame({ title, resource, children }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      {resource.data ? (
        children
      ) : (
        <ScrollContent>
          <MissingFigures resource={resource} skeleton={<ListSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}

export function ReportIntro({ resource }) {
  return (
    <>
      <Text variant="caption" color="textSecondary" className="px-1">
        Invoiced in the last 12 months, before VAT.
      </Text>
      <OtherCurrencyNote dashboard={resource.data} />
      <StaleFiguresNotice resource={resource} />
    </>
  );
}

export function EmptyReport({ message }) {
  return (
    <EmptyState icon="podium-outline" title="Nothing to rank yet" message={message}>
      <Button label="See jobs" variant="secondary" onPress={() => router.push("/jobs")} />
    </EmptyState>
  );
}
