import { buildBusiness, buildCustomer, buildDocument, buildJob } from "@/test/factories";

import { RecordMap } from "../RecordMap";
import { applyCurrentCopies } from "./documentCopies";

const customer = buildCustomer({ name: "Birgit Lind", address: "Ulmenweg 3", phone: "030 23125001" });
const job = buildJob({ customerId: customer.id, title: "Cellar lighting" });
const draft = buildDocument({ jobId: job.id, customerId: customer.id });
const sources = {
  business: buildBusiness({ taxId: "DE999" }),
  jobsById: RecordMap.from([job]),
  customersById: RecordMap.from([customer]),
  pendingMutations: [],
};
const deletedSources = { ...sources, jobsById: new RecordMap(), customersById: new RecordMap() };

test("a draft follows its job and the business", () => {
  expect(applyCurrentCopies(draft, sources)).toMatchObject({ jobTitle: "Cellar lighting", issuer: { taxId: "DE999" } });
});

test("the recipient has exactly the fields that the server compares", () => {
  const { recipient } = applyCurrentCopies(draft, sources);

  expect(recipient).toEqual({ name: "Birgit Lind", company: null, address: "Ulmenweg 3", vatId: null });
});

test("a draft follows its job to another customer", () => {
  expect(applyCurrentCopies({ ...draft, customerId: "previous-id" }, sources).customerId).toBe(customer.id);
});

test.each(["sent", "accepted", "paid", "void"])("a %s document keeps its copies", (status) => {
  expect(applyCurrentCopies({ ...draft, status }, sources).recipient.name).toBe("Birgit Müller");
});

test("deleted sources leave their last copies", () => {
  expect(applyCurrentCopies(draft, deletedSources)).toMatchObject({
    jobTitle: "Stairwell lighting",
    recipient: { name: "Birgit Müller" },
  });
});

test("the last copy of a deleted customer includes an edit that is still queued", () => {
  const pendingMutations = [{ type: "update", recordId: customer.id, payload: { address: "Eichenweg 1" } }];

  expect(applyCurrentCopies(draft, { ...deletedSources, pendingMutations }).recipient.address).toBe("Eichenweg 1");
});
