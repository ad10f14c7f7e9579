import { RecordMap } from "@/domain/RecordMap";
import { buildRecords } from "@/test/factories";

import { createEmptyRecords } from "./collections";
import { applyMutations, listRemovals } from "./recordChanges";

afterEach(() => jest.restoreAllMocks());

test("removes a customer's jobs and their children, but not the invoices", () => {
  const records = buildRecords({
    jobs: [
      { id: "job", customerId: "customer" },
      { id: "otherJob", customerId: "otherCustomer" },
    ],
    appointments: [{ id: "appointment", jobId: "job" }],
    documents: [
      { id: "quote", jobId: "job", kind: "quote" },
      { id: "invoice", jobId: "job", kind: "invoice" },
    ],
  });

  const removedIds = listRemovals(records, "customers", ["customer"]).map(({ recordId }) => recordId);

  expect(removedIds).toEqual(["customer", "job", "appointment", "quote"]);
});

test.each(["update", "action"])("a pending %s does not bring back a record that the feed removed", (type) => {
  const mutation = { type, collection: "appointments", recordId: "a", payload: {}, optimisticFields: { unreadBy: [] } };

  expect(applyMutations(createEmptyRecords(), [mutation]).appointments.listRecords()).toEqual([]);
});

test("a pending create does not overwrite the server's version", () => {
  const records = buildRecords({ documents: [{ id: "a", number: "2027-001" }] });
  const mutation = { type: "create", collection: "documents", recordId: "a", payload: { id: "a" } };

  expect(applyMutations(records, [mutation]).documents.get("a").number).toBe("2027-001");
});

test("a pending update keeps a later updatedAt from another device", () => {
  const customer = { id: "customer-1", updatedAt: "2027-03-15T09:30:00Z" };
  const payload = { phone: "030 1234", updatedAt: "2027-03-15T09:00:00.000Z" };
  const mutation = { type: "update", collection: "customers", recordId: customer.id, payload };

  const { customers } = applyMutations(buildRecords({ customers: [customer] }), [mutation]);

  expect(customers.get(customer.id).updatedAt).toBe("2027-03-15T09:30:00Z");
});

test("pending edits of many records copy their collection once", () => {
  const records = buildRecords({ customers: [{ id: "a" }, { id: "b" }] });
  const mutations = ["a", "b"].map((recordId) => ({ type: "update", collection: "customers", recordId, payload: {} }));
  const applyChanges = jest.spyOn(RecordMap.prototype, "applyChanges");

  applyMutations(records, mutations);

  expect(applyChanges).toHaveBeenCalledTimes(1);
});

test("a pending deletion removes a child that an earlier mutation created", () => {
  const mutations = [
    { type: "create", collection: "jobs", recordId: "job", payload: { id: "job", customerId: "customer" } },
    { type: "delete", collection: "customers", recordId: "customer" },
  ];

  expect(applyMutations(createEmptyRecords(), mutations).jobs.listRecords()).toEqual([]);
});
