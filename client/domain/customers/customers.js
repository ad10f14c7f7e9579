/** @param {Pick<import("@/api/schema").components["schemas"]["CustomerResponse"], "name" | "company">} customer */
export function getDistinctCompany({ name, company }) {
  return company === name ? null : company;
}
