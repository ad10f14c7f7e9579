import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { openPaywall, usePlanLimit } from "@/store/plan";
import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";
import { formatCount, getFirstName } from "@/utils/text";

/**
 * Both actions are queued updates of `active`, so they work offline.
 *
 * @param {import("@/api/schema").components["schemas"]["StaffResponse"]} member
 */
export function useStaffActivation(member, upcomingCount) {
  const { updateRecord } = useRuntime();
  const { remainingCapacity } = usePlanLimit("staff");
  const isOffline = useIsOffline();
  const firstName = getFirstName(member.name);

  const setActive = (active, successMessage) =>
    runWithFeedback(() => updateRecord("staff", member.id, { active }), successMessage);

  async function deactivateMember() {
    const sentences = [
      isOffline ? "Their login stops working once you're back online." : "Their login stops working at once.",
      "Their hours and history stay.",
      upcomingCount > 0 && `They're still on ${formatCount(upcomingCount, "upcoming appointment")}.`,
    ];
    const isConfirmed = await confirmAction({
      title: `Deactivate ${firstName}?`,
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: "Deactivate",
      isDestructive: true,
    });
    if (isConfirmed) {
      await setActive(false, `${firstName} deactivated`);
    }
  }

  async function reactivateMember() {
    if (remainingCapacity > 0) {
      await setActive(true, `${firstName} reactivated`);
    } else {
      openPaywall("staff");
    }
  }

  return { deactivateMember, reactivateMember };
}
