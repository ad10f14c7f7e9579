import * as fc from "fast-check";

import { buildCustomer } from "@/test/factories";

import { buildSearchIndex, searchCustomers } from ".";

function searchNames(customerFields, query, countryCode = "DE") {
  const searchIndex = buildSearchIndex(customerFields.map(buildCustomer), { countryCode });
  return searchCustomers(searchIndex, query).map((customer) => customer.name);
}

function listPrefixes(query) {
  return Array.from(query, (character, index) => query.slice(0, index + 1));
}

describe.each([
  [{ phone: "030-231 25001" }, ["03023125", "231-25", "5001", "+49 30 231", "+49 (0)30 231"], ["03024", "930"]],
  [{ phone: "+49 171 3920011" }, ["0171 392", "0049171392", "+49171", "0011", "49171"], ["0172 392", "+39"]],
  [{ phone: "+49 (0)171 3920011" }, ["0171392", "+49171392", "\u202a+49 171 392\u20110011\u202c"], ["00171"]],
  [{ phone: "+44 20 7946 0958" }, ["020 7946", "004420", "+44 20"], ["+49 20"]],
  [{ name: "Inès Köhler-Weiß" }, ["ines", "kohler", "koehler", "weiss", "KÖHLER", "köhler weiß"], ["kahler"]],
  [{ name: "Ines Koehler Weiss" }, ["Inès", "köhler-weiß", "weiss,ines"], ["ineskohler"]],
  [{ name: "Petra Lind", company: "Lindhof GmbH" }, ["petra l", "lind petra", "petra gmbh"], ["petra kg", "ali"]],
  [{ name: "Mueller-Boeck" }, ["müller", "muller", "mueller", "eller", "ellerböck"], ["miller"]],
  [{ name: "Samuel Muller" }, ["el", "uel", "samuel", "mueller", "müller"], ["samel"]],
  [{ name: "Mu\u0308ller" }, ["müller", "mueller"], ["moller"]],
  [{ name: "Sean O'Brien" }, ["obrien", "o’brien", "o brien"], ["obrian"]],
  [{ name: "İpek Yılmaz" }, ["ipek", "yilmaz", "YILMAZ"], ["yalmaz"]],
  [{ name: "Søren Wałęsa" }, ["soren", "soeren", "walesa"], ["saren"]],
  [{ name: "Пётр Иванов" }, ["петр", "ИВАНОВ"], ["павел"]],
  [{ name: "Κώστας" }, ["ΚΩΣΤΑΣ", "κωστας"], ["νικος"]],
  [{ name: "王小明" }, ["小明"], ["李"]],
  [{ name: "مُحَمَّد" }, ["محمد"], ["علي"]],
  [{ email: "t.rivera@mueller-bau.example" }, ["t.rivera@mueller-bau.example", "trivera"], ["rivero"]],
  [{ address: "Seeweg 21\n14467 Potsdam", phone: "0171 555" }, ["potsdam seeweg", "14467"], ["seeweg 49"]],
  [{ name: "Petra", phone: "0171 3920011" }, ["petra 0171", "petra +49171"], ["petra 0172"]],
  [{ sites: [{ label: "Depot", address: "Ulmenweg 14", accessNote: "Gate" }] }, ["ulmenweg", "depot"], ["gate"]],
  [{ contacts: [{ label: "Eva", phone: "040 555", email: "roth@x.example" }] }, ["eva", "+4940", "roth@"], ["null"]],
  [{ tags: ["Garden"], notes: "Pays late" }, ["garden"], ["late"]],
  [{ tags: undefined, contacts: undefined, sites: undefined }, ["birgit"], ["undefined"]],
])("a customer with %j", (fields, matchingQueries, otherQueries) => {
  test.each(matchingQueries)("is found at every keystroke of %j", (query) => {
    const searchIndex = buildSearchIndex([buildCustomer(fields)], { countryCode: "DE" });

    expect(listPrefixes(query).filter((prefix) => searchCustomers(searchIndex, prefix).length === 0)).toEqual([]);
  });

  test.each(otherQueries)("is not found by %j", (query) => {
    expect(searchNames([fields], query)).toEqual([]);
  });
});

test.each(["", "  ", "+", ".*"])("lists every customer for the query %j, which has no word", (query) => {
  expect(searchNames([{ name: "Ben" }, { name: "Amira" }], query)).toEqual(["Amira", "Ben"]);
});

test("lists name and company matches first, each group sorted by name", () => {
  const customers = [
    { name: "Zoe Müller" },
    { name: "Elif", address: "Müllerstraße 17" },
    { name: "Tom", company: "Müller Bau" },
    { name: "Amira", email: "amira@mueller.example" },
  ];

  expect(searchNames(customers, "muller")).toEqual(["Tom", "Zoe Müller", "Amira", "Elif"]);
});

test("lists only phone matches for a query of digits", () => {
  const customers = [
    { name: "Amira", address: "10969 Berlin" },
    { name: "Ben", phone: "030 109 69" },
  ];

  expect(searchNames(customers, "10969")).toEqual(["Ben"]);
});

test("reads a national number in the business's country", () => {
  expect(searchNames([{ name: "Dale", phone: "(212) 555-0100" }], "+1 212 555", "US")).toEqual(["Dale"]);
});

test("finds a name by any of its substrings", () => {
  const names = fc.string({ unit: fc.constantFrom(..."aoueeäöüßsæłΣ1 -'"), minLength: 1 });

  fc.assert(
    fc.property(names, fc.nat(9), fc.nat(9), (name, start, length) => {
      expect(searchNames([{ name }], name.slice(start, start + length))).toEqual([name]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("returns the same customers whichever queries came before", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."aueül 0149+-", "00", "+49", "(0)"), maxLength: 6 });
  const customerLists = fc.array(fc.record({ name: texts, address: texts, phone: texts }).map(buildCustomer));

  fc.assert(
    fc.property(customerLists, fc.array(texts), (customers, queries) => {
      const buildIndex = () => buildSearchIndex(customers, { countryCode: "DE" });
      const reusedIndex = buildIndex();
      const keystrokes = queries.map(listPrefixes).flatMap((prefixes) => [...prefixes, ...prefixes.toReversed()]);

      expect(keystrokes.map((query) => searchCustomers(reusedIndex, query))).toEqual(
        keystrokes.map((query) => searchCustomers(buildIndex(), query)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
