import sumBy from "lodash/sumBy";

import { calculateLineAmount, sumMaterialAmounts } from "../documents/totals";

/**
 * Each time entry counts at the hourly cost that was stored with it.
 *
 * @param {import("./jobs").Job} job
 * @param {import("./hours").TimeEntry[]} timeEntries
 * @returns {{ labourCost: number, materialCost: number, totalCost: number }} Cents.
 */
export function calculateJobCosts(job, timeEntries) {
  const labourCost = sumBy(timeEntries, ({ hours, hourlyCost }) => calculateLineAmount(hours, hourlyCost));
  const materialCost = sumMaterialAmounts(job.materialLines);
  return { labourCost, materialCost, totalCost: labourCost + materialCost };
}
