/** Creates staff and jobs through the API. */

import { randomUUID } from "node:crypto";

/** Resolves to the member with the `email` and `password` that `signInUser` takes. Logins are unique across businesses. */
export async function createStaffAccount(owner, fields) {
  const defaults = { name: "Anna Becker", hourlyCost: 2500, hourlyRate: 4000 };
  const member = await owner.post("/staff", { ...defaults, loginName: `staff.${randomUUID().slice(0, 8)}`, ...fields });
  return { ...member, email: member.loginEmail };
}

export async function createCustomerJob(owner, title, customerName = "Birgit Müller") {
  const customer = await owner.post("/customers", { name: customerName });
  return owner.post("/jobs", { customerId: customer.id, title, projectType: "installation" });
}
