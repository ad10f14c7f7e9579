import without from "lodash/without";
import { useMemo } from "react";

import { useRuntime } from "./runtime";
import { useViewerId } from "./sessionStore";

/** @typedef {import("@/api/schema").components["schemas"]["AppointmentResponse"]} Appointment */

/** The signed-in user's own markers on an appointment. Both are queued, so they work offline. */
export function useAppointmentActions() {
  const { runAction, runActions } = useRuntime();
  const viewerId = useViewerId();

  return useMemo(
    () => ({
      /** @param {Appointment[]} appointments */
      async markRead(appointments) {
        const actions = appointments
          .filter(({ unreadBy }) => unreadBy.includes(viewerId))
          .map(({ id, start, unreadBy }) => ({
            recordId: id,
            action: "read",
            payload: { start },
            optimisticFields: { unreadBy: without(unreadBy, viewerId) },
            isDiscardable: true,
          }));
        if (actions.length > 0) {
          await runActions("appointments", actions);
        }
      },

      /** @param {Appointment} appointment */
      async recordArrival({ id, arrivals }) {
        const arrivedAt = new Date().toISOString();
        await runAction("appointments", id, {
          action: "arrival",
          payload: { arrivedAt },
          // The first arrival counts.
          optimisticFields: { arrivals: { [viewerId]: arrivedAt, ...arrivals } },
          // No retry can succeed once the appointment has been deleted or reassigned.
          isDiscardable: true,
        });
      },
    }),
    [runAction, runActions, viewerId],
  );
}
