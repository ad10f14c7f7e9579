import { createEmptyRecords } from "./collections";
import { applyMutations, listRemovals } from "./recordChanges";

test("removes a customer's jobs and their children, but not the invoices", () => {
  const records = {
    ...createEmptyRecords(),
    jobs: { job: { id: "job", customerId: "customer" }, otherJob: { id: "otherJob", customerId: "otherCustomer" } },
    appointments: { appointment: { id: "appointment", jobId: "job" } },
    documents: {
      quote: { id: "quote", jobId: "job", kind: "quote" },
      invoice: { id: "invoice", jobId: "job", kind: "invoice" },
    },
  };

  const removedIds = listRemovals(records, "customers", ["customer"]).map(({ recordId }) => recordId);

  expect(removedIds).toEqual(["customer", "job", "appointment", "quote"]);
});

test.each(["update", "action"])("a pending %s does not bring back a record that the feed removed", (type) => {
  const mutation = { type, collection: "appointments", recordId: "a", payload: {}, optimisticFields: { unreadBy: [] } };

  expect(applyMutations(createEmptyRecords(), [mutation]).appointments).toEqual({});
});

test("a pending create does not overwrite the server's version", () => {
  const records = { ...createEmptyRecords(), documents: { a: { id: "a", number: "2027-001" } } };
  const mutation = { type: "create", collection: "documents", recordId: "a", payload: { id: "a" } };

  expect(applyMutations(records, [mutation]).documents.a.number).toBe("2027-001");
});

test("a pending update keeps a later updatedAt from another device", () => {
  const customer = { id: "customer-1", updatedAt: "2027-03-15T09:30:00Z" };
  const payload = { phone: "030 1234", updatedAt: "2027-03-15T09:00:00.000Z" };
  const mutation = { type: "update", collection: "customers", recordId: customer.id, payload };

  const { customers } = applyMutations({ customers: { [customer.id]: customer } }, [mutation]);

  expect(customers[customer.id].updatedAt).toBe("2027-03-15T09:30:00Z");
});
