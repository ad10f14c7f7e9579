/** Creates staff and jobs through the API. */

import { randomUUID } from "node:crypto";

/** Resolves to the member with the `email` and `password` that `signInUser` takes. Logins are unique across businesses. */
export async function createStaffAccount(owner, fields) {
  const defaults = { name: "Anna Becker", hourlyCost: 2500, hourlyRate: 4000 };
  const member = await owner.post("/staff", { ...defaults, loginName: `staff.${randomUUID().slice(0, 8)}`, ...fields });
  return { ...member, email: member.loginEmail };
}

export async function createCustomerJob(owner, jobFields, customerFields) {
  const customer = await owner.post("/customers", {
    name: "Birgit Müller",
    address: "Lindenstraße 14",
    ...customerFields,
  });
  return owner.post("/jobs", {
    customerId: customer.id,
    title: "Door entry repair",
    projectType: "repair",
    ...jobFields,
  });
}

/** Creates a customer, a staff member and a job with 8 hours planned for them. `overrides` holds fields for each. */
export async function createAssignedJob(owner, overrides = {}) {
  const member = await createStaffAccount(owner, overrides.member);
  const jobFields = {
    title: "Stairwell lighting",
    projectType: "installation",
    site: { address: "Lindenstraße 14, Berlin", accessNote: "Key box by the gate, code 4711" },
    plannedHours: [{ staffId: member.id, hours: 8 }],
    ...overrides.job,
  };
  const job = await createCustomerJob(owner, jobFields, {
    phone: "030 23125001",
    address: null,
    ...overrides.customer,
  });
  return { job, member };
}
