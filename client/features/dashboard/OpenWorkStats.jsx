import { useFormatter } from "@/adapters/useFormatter";
import { EmptyRow } from "@/components/lists/EmptyRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { useSheet } from "@/components/overlays/useSheet";
import { StatCard } from "@/components/StatCard";
import { useBusiness } from "@/store/records";

import { FigureSheet } from "./FigureSheet";
import { renderAppointmentRow, renderDocumentRow } from "./openWorkRows";
import { PREVIEW_ROW_COUNT } from "./SectionCard";

const FIGURES = {
  appointments: {
    label: "Booked today",
    explanation: "Every appointment in today's calendar, for you and your staff. Cancelled jobs don't count.",
    emptyMessage: "Nothing is booked for today.",
    linkLabel: "Open calendar",
    renderRow: renderAppointmentRow,
  },
  openQuotes: {
    label: "Open quotes",
    explanation: "Quotes that are sent but not yet accepted. The sum includes VAT and leaves out other currencies.",
    emptyMessage: "No quote is waiting for an answer.",
    linkLabel: "See quotes",
    renderRow: renderDocumentRow,
  },
  overdue: {
    label: "Overdue",
    explanation:
      "Sent invoices that are unpaid after their due date. The sum includes VAT and leaves out other currencies.",
    emptyMessage: "No invoice is overdue.",
    linkLabel: "See invoices",
    renderRow: renderDocumentRow,
  },
};

/** @param {{ openWork: ReturnType<typeof import("./useOpenWork").useOpenWork> }} props */
export function OpenWorkStats({ openWork }) {
  const { formatWholeMoney } = useFormatter();
  const { currency } = useBusiness();
  const { value: openedName, openSheet, sheetProps } = useSheet();
  const { appointments, openQuotes, overdue } = openWork;

  const buildStat = (name, value, color) => ({
    label: FIGURES[name].label,
    value,
    color,
    onPress: () => openSheet(name),
  });
  const stats = [
    buildStat("appointments", String(appointments.records.length)),
    buildStat("openQuotes", formatWholeMoney(openQuotes.sum, currency)),
    buildStat("overdue", formatWholeMoney(overdue.sum, currency), overdue.sum > 0 ? "danger" : "text"),
  ];

  return (
    <>
      <StatCard stats={stats} />
      {openedName && <RecordsSheet figure={FIGURES[openedName]} {...openWork[openedName]} sheetProps={sheetProps} />}
    </>
  );
}

function RecordsSheet({ figure, records, url, sheetProps }) {
  const label = records.length > PREVIEW_ROW_COUNT ? `See all ${records.length}` : figure.linkLabel;

  return (
    <FigureSheet {...sheetProps} title={figure.label} explanation={figure.explanation} link={{ label, url }}>
      <RowGroup>
        {records.slice(0, PREVIEW_ROW_COUNT).map(figure.renderRow)}
        {records.length === 0 && <EmptyRow message={figure.emptyMessage} />}
      </RowGroup>
    </FigureSheet>
  );
}
