import { format, parseISO, setHours } from "date-fns";
import clamp from "lodash/clamp";
import max from "lodash/max";
import uniq from "lodash/uniq";
import { array, mixed, object, string } from "yup";

import { MAX_DURATION_MIN } from "@/domain/appointments/appointmentInterval";
import { buildRecordIdSchema } from "@/store/recordIdSchema";
import { toCalendarDate } from "@/utils/dates";

export const DURATION_PRESETS_MIN = [30, 60, 120, 240, 480];
export const CUSTOM_DURATION = "custom";
const DEFAULT_DURATION_MIN = 60;
const DEFAULT_START_HOUR = 8;
const LAST_HOUR = 23;

const integerTextSchema = string().trim().matches(/^\d*$/, "Enter a whole number.");

export const appointmentSchema = object({
  jobId: buildRecordIdSchema("jobs", "An appointment needs a job."),
  // The range of the server's `Timestamp`.
  date: string().test("range", "Choose a date from 1971 to 2199.", (date) => date >= "1971" && date < "2199-12-31"),
  time: string().test(
    "exists",
    "The clocks go forward that night. Choose another time.",
    (time, { parent }) => format(getStart(parent), "HH:mm") === time,
  ),
  durationPreset: mixed(),
  hours: buildCustomDurationSchema(
    integerTextSchema.test("range", "Enter 1 minute to 24 hours.", (_, { parent }) => {
      const durationMin = getDurationMin(parent);
      return !Number.isInteger(durationMin) || isValidDuration(durationMin);
    }),
  ),
  minutes: buildCustomDurationSchema(integerTextSchema),
  staffIds: array(string()),
});

function buildCustomDurationSchema(schema) {
  return string().when("durationPreset", { is: CUSTOM_DURATION, then: () => schema });
}

/** @param {Pick<import("@/domain/appointments/appointmentInterval").Appointment, "jobId" | "start" | "durationMin" | "staffIds">} appointment */
export function buildFormValues({ jobId, start, durationMin, staffIds }) {
  return {
    jobId,
    date: toCalendarDate(start),
    time: format(start, "HH:mm"),
    ...buildDurationValues(durationMin),
    staffIds,
  };
}

export function buildDurationValues(durationMin) {
  return {
    durationPreset: DURATION_PRESETS_MIN.includes(durationMin) ? durationMin : CUSTOM_DURATION,
    hours: String(Math.floor(durationMin / 60)),
    minutes: String(durationMin % 60),
  };
}

export function buildAppointmentFields(values) {
  const { jobId, staffIds } = values;
  return { jobId, start: getStart(values).toISOString(), durationMin: getDurationMin(values), staffIds };
}

/** Uses the UTC offset that applies on `date`, which differs from today's across a clock change. */
export function getStart({ date, time }) {
  return parseISO(`${date}T${time}`);
}

export function getDurationMin({ durationPreset, hours = "", minutes = "" }) {
  return durationPreset === CUSTOM_DURATION ? Number(hours) * 60 + Number(minutes) : durationPreset;
}

export function isValidDuration(durationMin) {
  return durationMin > 0 && durationMin <= MAX_DURATION_MIN;
}

/** The start of the working day, or the next full hour if `date` is today and work has begun. */
export function getDefaultStart(date, now) {
  const hour =
    date === toCalendarDate(now) ? clamp(now.getHours() + 1, DEFAULT_START_HOUR, LAST_HOUR) : DEFAULT_START_HOUR;
  return setHours(parseISO(date), hour).toISOString();
}

/** @param {import("@/domain/jobs/jobs").Job | undefined} job */
export function listPlannedStaffIds(job, staffById) {
  return uniq(job?.plannedHours.map(({ staffId }) => staffId)).filter((staffId) => staffById.get(staffId)?.active);
}

/**
 * The longest line of the job's planned hours, up to one working day.
 *
 * @param {import("@/domain/jobs/jobs").Job | undefined} job
 */
export function getDefaultDurationMin(job) {
  const plannedHours = max(job?.plannedHours.map(({ hours }) => hours));
  return plannedHours ? Math.min(Math.round(plannedHours * 60), DURATION_PRESETS_MIN.at(-1)) : DEFAULT_DURATION_MIN;
}
