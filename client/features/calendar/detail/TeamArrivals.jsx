import { router } from "expo-router";

import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { formatDuration } from "@/domain/appointments/appointmentInterval";
import { getArrivalDelayMin, ON_TIME_TOLERANCE_MIN } from "@/domain/staffScore";
import { useNow } from "@/store/clock";
import { useRecord } from "@/store/records";
import { useIsOwner, useViewerId } from "@/store/sessionStore";

/** @param {{ appointment: import("@/domain/appointments/appointmentInterval").Appointment }} props */
export function TeamArrivals({ appointment }) {
  return (
    <RowGroup title="Team">
      {appointment.staffIds.length === 0 && (
        <ListRow
          leading={<IconTile icon="person-outline" tone="accent" isRound />}
          title="Just you"
          subtitle="No staff assigned"
        />
      )}
      {appointment.staffIds.map((staffId) => (
        <ArrivalRow key={staffId} appointment={appointment} staffId={staffId} />
      ))}
    </RowGroup>
  );
}

function ArrivalRow({ appointment, staffId }) {
  const { formatDate } = useFormatter();
  const member = useRecord("staff", staffId);
  const isOwner = useIsOwner();
  const isViewer = useViewerId() === staffId;
  // Staff receive only their own entry of `arrivals` and `unreadBy`.
  const isStatusKnown = isOwner || isViewer;
  const hasStarted = useNow() >= new Date(appointment.start);
  const arrivedAt = appointment.arrivals[staffId];
  const name = member?.name ?? "Team member";

  function describeStatus() {
    if (arrivedAt) {
      return `Arrived at ${formatDate(arrivedAt, "time")}`;
    }
    if (hasStarted) {
      return "No arrival recorded";
    }
    if (member?.active === false) {
      return "Deactivated";
    }
    return appointment.unreadBy.includes(staffId) ? "Not seen yet" : "Seen";
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isViewer ? `${name} (you)` : name}
      subtitle={isStatusKnown && describeStatus()}
      summary={arrivedAt && <PunctualityBadge delayMin={getArrivalDelayMin(appointment, arrivedAt)} />}
      onPress={isOwner && member ? () => router.push(`/staff/${staffId}`) : undefined}
    />
  );
}

function PunctualityBadge({ delayMin }) {
  return delayMin <= ON_TIME_TOLERANCE_MIN ? (
    <Badge tone="success" label="On time" />
  ) : (
    <Badge tone="accent" label={`${formatDuration(delayMin)} late`} />
  );
}
