import { AccountButton } from "@/components/account/AccountButton";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TabHeader } from "@/components/layout/TabHeader";
import { RowGroup } from "@/components/lists/RowGroup";
import { AllJobsRow } from "@/components/records/AllJobsRow";
import { ReminderPrompt } from "@/components/records/ReminderPrompt";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { isInvoiced } from "@/domain/documents/documentStatus";
import { useRecords } from "@/store/records";

import { MissingFigures, OtherCurrencyNote, StaleFiguresNotice, useIsFirstLoad } from "./figureStates";
import { NoCustomersState, NoInvoicesState, SetupSteps } from "./firstUse";
import { renderAppointmentRow, renderDocumentRow } from "./openWorkRows";
import { OpenWorkStats } from "./OpenWorkStats";
import { RankingCards, RankingSkeleton } from "./rankings/RankingCards";
import { RevenueCard, RevenueSkeleton } from "./revenue/RevenueCard";
import { PREVIEW_ROW_COUNT, SectionCard } from "./SectionCard";
import { useDashboard } from "./useDashboard";
import { useOpenWork } from "./useOpenWork";

const MAX_APPOINTMENT_ROW_COUNT = 6;

export function DashboardScreen() {
  const hasInvoices = useRecords("documents").some(isInvoiced);
  const header = (
    <TabHeader title="Dashboard">
      <AccountButton />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ScrollContent isRefreshable>
        <SyncNotice />
        {hasInvoices ? <Overview /> : <FirstUse />}
      </ScrollContent>
    </Screen>
  );
}

function Overview() {
  const resource = useDashboard();
  const openWork = useOpenWork();
  const isFirstLoad = useIsFirstLoad(resource);
  const dashboard = resource.data;

  return (
    <>
      {dashboard ? (
        <>
          <StaleFiguresNotice resource={resource} />
          <RevenueCard dashboard={dashboard} />
          <OtherCurrencyNote dashboard={dashboard} />
        </>
      ) : (
        <MissingFigures resource={resource} skeleton={<RevenueSkeleton />} />
      )}
      <OpenWorkStats openWork={openWork} />
      {dashboard && <RankingCards dashboard={dashboard} />}
      {isFirstLoad && <RankingSkeleton />}
      <OpenWorkLists openWork={openWork} />
    </>
  );
}

function FirstUse() {
  const hasCustomers = useRecords("customers").length > 0;
  const hasJobs = useRecords("jobs").length > 0;
  const openWork = useOpenWork();

  return (
    <>
      {hasCustomers ? <NoInvoicesState /> : <NoCustomersState />}
      {hasJobs && (
        <>
          <OpenWorkStats openWork={openWork} />
          <OpenWorkLists openWork={openWork} />
        </>
      )}
      <SetupSteps />
    </>
  );
}

function OpenWorkLists({ openWork: { appointments, overdue } }) {
  return (
    <>
      {appointments.records.length > 0 && (
        <SectionCard title="Today's appointments" url={appointments.url}>
          {appointments.records.slice(0, MAX_APPOINTMENT_ROW_COUNT).map(renderAppointmentRow)}
        </SectionCard>
      )}
      <ReminderPrompt />
      {overdue.records.length > 0 && (
        <SectionCard title="Overdue invoices" url={overdue.url}>
          {overdue.records.slice(0, PREVIEW_ROW_COUNT).map(renderDocumentRow)}
        </SectionCard>
      )}
      <RowGroup>
        <AllJobsRow />
      </RowGroup>
    </>
  );
}
