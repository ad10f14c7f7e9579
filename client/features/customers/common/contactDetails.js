import { getDistinctCompany } from "@/domain/customers/customers";
import { joinLines } from "@/utils/text";

/**
 * The values that tell a customer from a namesake.
 *
 * @param {import("@/api/schema").components["schemas"]["CustomerResponse"]} customer
 */
export function listContactDetails({ name, company, phone, email, address }) {
  return [getDistinctCompany({ name, company }), phone, email, joinLines(address)].filter(Boolean);
}
