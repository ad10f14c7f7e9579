import orderBy from "lodash/orderBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { foldText } from "../search/normalization";

/** @typedef {import("@/api/schema").components["schemas"]["StaffResponse"]} StaffMember */
/** @typedef {import("./appointmentInterval").Appointment} Appointment */
/** @typedef {{ member: StaffMember, hasSkill: boolean, conflicts: Appointment[] }} Candidate */

/**
 * Ignores case and accents.
 *
 * @param {StaffMember[]} staff
 */
export function sortStaffByName(staff) {
  return sortBy(staff, ({ name }) => foldText(name), "id");
}

/**
 * Ranks the active staff: those with the skill for `projectType` first, then by score, then by name.
 *
 * @param {{ staff: StaffMember[], projectType?: string, overlappingAppointments: Appointment[] }} options
 * @returns {{ freeCandidates: Candidate[], busyCandidates: Candidate[], bestCandidate?: Candidate }}
 */
export function rankTeam({ staff, projectType, overlappingAppointments }) {
  const candidates = sortStaffByName(staff)
    .filter((member) => member.active)
    .map((member) => ({
      member,
      hasSkill: member.skills.includes(projectType),
      conflicts: overlappingAppointments.filter(({ staffIds }) => staffIds.includes(member.id)),
    }));
  const rankedCandidates = orderBy(candidates, ["hasSkill", "member.score"], ["desc", "desc"]);
  const [freeCandidates, busyCandidates] = partition(rankedCandidates, ({ conflicts }) => conflicts.length === 0);
  return { freeCandidates, busyCandidates, bestCandidate: projectType && findBestCandidate(freeCandidates) };
}

/** A sole candidate, or one who ties with the next, is not a recommendation. */
function findBestCandidate([first, second]) {
  const isAhead = second && (first.hasSkill !== second.hasSkill || first.member.score !== second.member.score);
  return isAhead ? first : undefined;
}
