import { randomUUID } from "node:crypto";

/** Creates a customer, a staff member and a job with 8 hours planned for them. `overrides` holds fields for each. */
export async function createAssignedJob(owner, overrides = {}) {
  const customer = await owner.post("/customers", {
    name: "Birgit Müller",
    phone: "030 23125001",
    ...overrides.customer,
  });
  const member = await owner.post("/staff", {
    name: "Anna Becker",
    loginName: `anna.${randomUUID().slice(0, 8)}`,
    hourlyCost: 2500,
    hourlyRate: 4000,
    ...overrides.member,
  });
  const job = await owner.post("/jobs", {
    customerId: customer.id,
    title: "Stairwell lighting",
    projectType: "installation",
    site: { address: "Lindenstraße 14, Berlin", accessNote: "Key box by the gate, code 4711" },
    plannedHours: [{ staffId: member.id, hours: 8 }],
    ...overrides.job,
  });
  return { job, member, staffLogin: { email: member.loginEmail, password: member.password } };
}
