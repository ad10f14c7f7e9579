import { buildCustomer } from "@/test/factories";

import { buildSearchIndex, updateSearchIndex } from "../search";
import { findDuplicates, listDuplicatePairs, prepareDuplicateIndex } from "./duplicates";

function buildIndex(customerFields) {
  return buildSearchIndex(customerFields.map(buildCustomer), { countryCode: "DE" });
}

function listPairSummaries(customerFields) {
  const pairs = listDuplicatePairs(buildIndex(customerFields));
  return pairs.map(({ customers, reasons }) => [customers[0].name, customers[1].name, reasons]);
}

describe("findDuplicates", () => {
  const customer = buildCustomer({
    name: "Birgit Müller-Lang",
    phone: "+49 171 3920045",
    email: "birgit@mueller.example",
    contacts: [{ label: "Office", phone: "030 23125001", email: "office@mueller.example" }],
  });

  test.each([
    ["name", "mueller lang, BIRGIT"],
    ["phone", "0171/392 00 45"],
    ["phone", "+49 (0)30 23125001"],
    ["email", " Birgit@Mueller.example "],
    ["email", "office@mueller.example"],
  ])("finds the customer with the %s %j", (field, value) => {
    expect(findDuplicates(buildIndex([customer]), { [field]: value })).toEqual({ [field]: customer });
  });

  test.each([
    ["name", "Birgit"],
    ["phone", "0171 392004"],
    ["phone", "+43 171 3920045"],
    ["email", "birgit@muller.example"],
  ])("finds nobody for the different %s %j", (field, value) => {
    expect(findDuplicates(buildIndex([customer]), { [field]: value })).toEqual({});
  });

  test("ignores the customer that is being edited", () => {
    expect(findDuplicates(buildIndex([customer]), customer)).toEqual({});
  });

  test("ignores a value that an update removed", () => {
    const searchIndex = buildIndex([customer]);
    findDuplicates(searchIndex, { phone: customer.phone });
    const diff = { addedRecords: [{ ...customer, phone: null }], removedRecords: new Set(searchIndex.customers) };

    const updatedIndex = updateSearchIndex(searchIndex, diff);

    expect(findDuplicates(updatedIndex, { phone: customer.phone })).toEqual({});
  });
});

describe("prepareDuplicateIndex", () => {
  const customers = ["Amira", "Ben", "Chloé"].map((name) => ({ name, phone: "030 23125001" }));

  test("reports completion with the last batch", () => {
    const searchIndex = buildIndex(customers);

    expect([prepareDuplicateIndex(searchIndex, 2), prepareDuplicateIndex(searchIndex, 2)]).toEqual([false, true]);
  });

  test("a lookup indexes the remaining customers", () => {
    const searchIndex = buildIndex(customers);
    prepareDuplicateIndex(searchIndex, 1);

    expect(listDuplicatePairs(searchIndex)).toHaveLength(2);
  });
});

describe("listDuplicatePairs", () => {
  test("lists each pair once, strongest first", () => {
    const customers = [
      { name: "Amira" },
      { name: "Amira" },
      { name: "Ben", email: "ben@x.example" },
      { name: "Benjamin", email: "ben@x.example" },
      { name: "Zoe", phone: "0171 3920045" },
      { name: "Zoe", phone: "+491713920045" },
    ];

    expect(listPairSummaries(customers)).toEqual([
      ["Zoe", "Zoe", ["phone", "name"]],
      ["Ben", "Benjamin", ["email"]],
      ["Amira", "Amira", ["name"]],
    ]);
  });

  test.each([null, "", "n/a", "0"])("does not pair customers by the placeholder phone %j", (phone) => {
    expect(listPairSummaries(["Amira", "Ben"].map((name) => ({ name, phone })))).toEqual([]);
  });

  test("does not pair a customer with its own contact", () => {
    expect(listPairSummaries([{ phone: "030 23125001", contacts: [{ phone: "030 23125001" }] }])).toEqual([]);
  });

  test("lists 499 pairs for 500 customers with one phone number", () => {
    const customers = Array.from({ length: 500 }, (_, index) => ({ name: `Flat ${index}`, phone: "030 23125001" }));

    expect(listPairSummaries(customers)).toHaveLength(499);
  });
});
