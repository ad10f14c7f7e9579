/** Explains a score. The server calculates it in `analytics/scores.py`, with the same weights and tolerance. */

import { differenceInMinutes } from "date-fns";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

export const ON_TIME_TOLERANCE_MIN = 15;

const SCORE_PARTS = [
  {
    field: "onTimeShare",
    maxPoints: 50,
    label: "On time",
    explanation: `Arriving no more than ${ON_TIME_TOLERANCE_MIN} minutes late. An appointment with no recorded arrival counts half.`,
  },
  {
    field: "marginPercentile",
    maxPoints: 30,
    label: "Job margin",
    explanation: "How the margin on their jobs ranks against the rest of the team.",
  },
  {
    field: "hoursShare",
    maxPoints: 20,
    label: "Hours logged",
    explanation: "Their share of all the hours your staff logged.",
  },
];

/**
 * Rounds by the largest remainder method, so that the parts' `points` add up to `member.score`.
 *
 * @param {import("@/api/schema").components["schemas"]["StaffResponse"]} member
 */
export function listScoreParts(member) {
  const getExactPoints = ({ field, maxPoints }) => member[field] * maxPoints;
  const missingPoints = member.score - sumBy(SCORE_PARTS, (part) => Math.floor(getExactPoints(part)));
  const roundedUpParts = orderBy(SCORE_PARTS, (part) => getExactPoints(part) % 1, "desc").slice(0, missingPoints);
  return SCORE_PARTS.map((part) => ({
    ...part,
    points: Math.floor(getExactPoints(part)) + (roundedUpParts.includes(part) ? 1 : 0),
  }));
}

/**
 * Negative for an early arrival. Rounded up, because one second past the tolerance is late on the server.
 *
 * @param {import("./appointments/appointmentInterval").Appointment} appointment
 */
export function getArrivalDelayMin(appointment, arrivedAt) {
  return differenceInMinutes(arrivedAt, appointment.start, { roundingMethod: "ceil" });
}
