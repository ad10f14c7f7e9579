import { useAdapters } from "@/adapters/AdaptersContext";
import { NoWritableCalendarError } from "@/adapters/errors";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { showErrorToast, showToast } from "@/components/overlays/toast";
import { saveDeviceEvent, useDeviceEventStatus } from "@/store/deviceEvents";

const ROWS_BY_STATUS = {
  missing: {
    icon: "calendar-outline",
    tone: "accent",
    title: "Add to device calendar",
    subtitle: "See it next to your other plans",
  },
  outdated: {
    icon: "refresh",
    tone: "accent",
    title: "Update device calendar",
    subtitle: "This appointment has changed",
  },
  current: {
    icon: "checkmark",
    tone: "success",
    title: "In your device calendar",
    subtitle: "Kept up to date when you open the app",
  },
};

export function DeviceCalendarRow({ appointmentId }) {
  const { deviceCalendar } = useAdapters();
  const status = useDeviceEventStatus(appointmentId);
  const { icon, tone, title, subtitle } = ROWS_BY_STATUS[status];

  async function saveEvent() {
    try {
      if (await deviceCalendar.requestPermission()) {
        await saveDeviceEvent(deviceCalendar, appointmentId);
        showToast(status === "missing" ? "Added to your calendar" : "Calendar event updated");
      } else {
        showErrorToast("Calendar access is off. Open your phone's Settings, choose Crewslate and allow Calendar.");
      }
    } catch (error) {
      showErrorToast(
        error instanceof NoWritableCalendarError
          ? "This phone has no calendar to add to. Set one up in your calendar app first."
          : "Couldn't save it to your calendar. Try again.",
      );
    }
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        subtitleLineCount={2}
        trailing={null}
        onPress={saveEvent}
      />
    </RowGroup>
  );
}
