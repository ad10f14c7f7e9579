import { buildDocument, buildJob, buildRecords } from "@/test/factories";

import { describeDeletedChildren } from "./deletionSummary";

test("names three jobs and counts the rest", () => {
  const jobs = [..."ABCDE"].map((title) => buildJob({ title, customerId: "customer-id" }));

  expect(describeDeletedChildren(buildRecords({ jobs }), "customers", "customer-id")).toBe(
    "5 jobs (A, B, C and 2 more)",
  );
});

test("counts a job's quotes and not its invoices", () => {
  const documents = ["quote", "invoice"].map((kind) => buildDocument({ kind, jobId: "job-id" }));

  expect(describeDeletedChildren(buildRecords({ documents }), "jobs", "job-id")).toBe("1 quote");
});
