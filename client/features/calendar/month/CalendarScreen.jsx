import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useMemo } from "react";

import { useFormatter } from "@/adapters/useFormatter";
import { AccountButton } from "@/components/account/AccountButton";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { GroupedList } from "@/components/lists/GroupedList";
import { SyncNotice } from "@/components/sync/SyncNotice";
import {
  EMPTY_APPOINTMENT_INDEX,
  getDayAppointments,
  sortByStart,
  updateAppointmentIndex,
} from "@/domain/appointments/appointmentIndex";
import { RecordMap } from "@/domain/RecordMap";
import { useAppointmentIndex } from "@/store/appointmentIndex";
import { listRecordsWhere } from "@/store/recordIndexes";
import { getRecords, useRecord, useRecordsWhere } from "@/store/records";
import { useIsOwner } from "@/store/sessionStore";
import { formatCount, joinDetails } from "@/utils/text";

import { useDateParameter } from "../useDateParameter";
import { AgendaRow } from "./AgendaRow";
import { chooseNearestDate } from "./dateSelection";
import { EmptyDay } from "./EmptyDay";
import { JobFilter } from "./JobFilter";
import { MonthCard } from "./MonthCard";
import { UnreadNotice } from "./UnreadNotice";

export function CalendarScreen() {
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const selectedDate = useDateParameter();
  const filterJob = useRecord("jobs", useLocalSearchParams().jobId);
  const index = useFilteredIndex(filterJob);

  const dayTitle = formatDate(selectedDate, "longWeekday");
  const appointments = sortByStart(getDayAppointments(index, selectedDate));
  const sections = useMemo(
    () => [{ title: joinDetails(dayTitle, formatCount(appointments.length, "appointment")), items: appointments }],
    [dayTitle, appointments],
  );

  const selectDate = useCallback((date) => navigation.setParams({ date }), [navigation]);

  function applyFilter(job) {
    navigation.setParams({ jobId: job?.id });
    if (job) {
      selectDate(chooseNearestDate(listRecordsWhere(getRecords(), "appointments", "jobId", job.id), selectedDate));
    }
  }

  function addAppointment() {
    const params = { date: selectedDate, returnTo: "/calendar", ...(filterJob && { jobId: filterJob.id }) };
    router.push({ pathname: "/appointments/new", params });
  }

  const header = (
    <TabHeader title="Calendar">
      <JobFilter job={filterJob} onChange={applyFilter} />
      {isOwner ? (
        <IconButton variant="primary" icon="add" label="New appointment" onPress={addAppointment} />
      ) : (
        <AccountButton />
      )}
    </TabHeader>
  );
  const listHeader = (
    <>
      <SyncNotice />
      {filterJob ? (
        <Banner
          tone="neutral"
          icon="funnel-outline"
          message={`Only ${filterJob.title}`}
          actionLabel="Show all"
          onPress={() => applyFilter(null)}
        />
      ) : (
        <UnreadNotice />
      )}
      <MonthCard index={index} selectedDate={selectedDate} onSelectDate={selectDate} />
    </>
  );

  return (
    <Screen header={header}>
      <GroupedList
        header={listHeader}
        sections={sections}
        renderRow={(appointment) => <AgendaRow appointment={appointment} date={selectedDate} />}
        emptyState={<EmptyDay title={dayTitle} isFiltered={Boolean(filterJob)} onAddAppointment={addAppointment} />}
      />
    </Screen>
  );
}

/** The index of all appointments, or of those of `job`. */
function useFilteredIndex(job) {
  const fullIndex = useAppointmentIndex();
  const jobAppointments = useRecordsWhere("appointments", "jobId", job?.id);
  const jobIndex = useMemo(
    () => updateAppointmentIndex(EMPTY_APPOINTMENT_INDEX, RecordMap.from(jobAppointments)),
    [jobAppointments],
  );
  return job ? jobIndex : fullIndex;
}
