import * as fc from "fast-check";

import { buildCustomer } from "@/test/factories";

import { buildSearchIndex, getSectionLetter, prepareSearchIndex, searchCustomers, updateSearchIndex } from ".";

const OPTIONS = { countryCode: "DE" };

/** A customer whose `readAddress` mock counts how often its search text is computed. */
function buildObservedCustomer() {
  const readAddress = jest.fn(() => "Seeweg 21");
  return { customer: Object.defineProperty(buildCustomer(), "address", { get: readAddress }), readAddress };
}

test("sorts by name without case or accents, and other initials last", () => {
  const customers = ["Иван", "Zoe", "24h Service", "Özil", "otto", "Ärzte"].map((name) => buildCustomer({ name }));

  const names = buildSearchIndex(customers, OPTIONS).customers.map((customer) => customer.name);

  expect(names).toEqual(["Ärzte", "otto", "Özil", "Zoe", "24h Service", "Иван"]);
});

test.each([
  ["Özil", "O"],
  ["łukasz", "L"],
  ['"Zur Post"', "Z"],
  ["24h Service", "#"],
  ["王小明", "#"],
  ["???", "#"],
])("puts %j in section %s", (name, expected) => {
  expect(getSectionLetter(buildCustomer({ name }))).toBe(expected);
});

test("lists the customers without computing search text", () => {
  const { customer, readAddress } = buildObservedCustomer();

  searchCustomers(buildSearchIndex([customer], OPTIONS), "");

  expect(readAddress).toHaveBeenCalledTimes(0);
});

test("prepares search text in batches", () => {
  const searchIndex = buildSearchIndex([buildCustomer(), buildCustomer(), buildCustomer()], OPTIONS);

  expect([prepareSearchIndex(searchIndex, 2), prepareSearchIndex(searchIndex, 2)]).toEqual([false, true]);
});

describe("updateSearchIndex", () => {
  const buildDiff = (addedRecords, removedRecords) => ({ addedRecords, removedRecords: new Set(removedRecords) });

  test("does not re-index an unchanged customer", () => {
    const { customer, readAddress } = buildObservedCustomer();
    const searchIndex = buildSearchIndex([customer], OPTIONS);
    prepareSearchIndex(searchIndex);

    prepareSearchIndex(updateSearchIndex(searchIndex, buildDiff([buildCustomer()], [])));

    expect(readAddress).toHaveBeenCalledTimes(1);
  });

  test("applies an edit to a repeated query", () => {
    const customer = buildCustomer({ name: "Amira" });
    const renamedCustomer = { ...customer, name: "Zoe" };
    const searchIndex = buildSearchIndex([customer], OPTIONS);
    searchCustomers(searchIndex, "zoe");

    const updatedIndex = updateSearchIndex(searchIndex, buildDiff([renamedCustomer], [customer]));

    expect(searchCustomers(updatedIndex, "zoe")).toEqual([renamedCustomer]);
  });

  test("orders customers as a new index does", () => {
    const names = fc.string({ unit: fc.constantFrom(..."abÄ1 "), maxLength: 3 });
    const lists = fc.array(fc.record({ id: fc.uuid(), name: names }).map(buildCustomer));

    fc.assert(
      fc.property(lists, lists, lists, (kept, removed, added) => {
        const searchIndex = buildSearchIndex([...kept, ...removed], OPTIONS);

        expect(updateSearchIndex(searchIndex, buildDiff(added, removed)).customers).toEqual(
          buildSearchIndex([...added, ...kept], OPTIONS).customers,
        );
      }),
      { seed: 1 },
    );
  });
});
