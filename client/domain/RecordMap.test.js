import * as fc from "fast-check";
import difference from "lodash/difference";
import times from "lodash/times";

import { diffRecords, RecordMap } from "./RecordMap";

const quote = { id: "quote", status: "draft" };
const invoice = { id: "invoice", status: "sent" };
const paidInvoice = { ...invoice, status: "paid" };
const documents = RecordMap.from([quote, invoice]);
const payInvoice = () => documents.applyChanges([{ recordId: "invoice", record: paidInvoice }]);

test("returns the latest version of a record", () => {
  expect(payInvoice().get("invoice")).toBe(paidInvoice);
});

test.each(["unknown", "constructor", null, undefined])("has no record with the id %s", (recordId) => {
  expect(documents.has(recordId)).toBe(false);
});

test("a null record removes its id", () => {
  expect(documents.applyChanges([{ recordId: "quote", record: null }]).listRecords()).toEqual([invoice]);
});

test("a change leaves the previous version as it was", () => {
  payInvoice();

  expect(documents.get("invoice")).toBe(invoice);
});

test("an edit copies one shard", () => {
  expect(difference(payInvoice().shards, documents.shards)).toHaveLength(1);
});

describe("diffRecords", () => {
  test("reports an edit as a removal and an addition", () => {
    expect(diffRecords(documents, payInvoice())).toEqual({
      addedRecords: [paidInvoice],
      removedRecords: new Set([invoice]),
    });
  });

  test("finds exactly the differing records of any two collections", () => {
    const versions = times(200, (index) => ({ id: `record-${index % 100}`, version: index }));
    const collection = fc.shuffledSubarray(versions).map(RecordMap.from);

    fc.assert(
      fc.property(collection, collection, (previous, next) => {
        expect(diffRecords(previous, next)).toEqual({
          addedRecords: difference(next.listRecords(), previous.listRecords()),
          removedRecords: new Set(difference(previous.listRecords(), next.listRecords())),
        });
      }),
      { seed: 1 },
    );
  });
});
