import { buildCustomer } from "@/test/factories";

import { getDefaultSite } from "./jobSites";

const sites = [
  { label: "Warehouse", address: "Hafenweg 2", accessNote: "Code 4711" },
  { label: null, address: "Lindenstraße 14", accessNote: "Ring twice" },
];

test.each([
  ["Ufer 1", { address: "Ufer 1", accessNote: null }],
  ["Lindenstraße 14", { address: "Lindenstraße 14", accessNote: "Ring twice" }],
  [null, { address: "Hafenweg 2", accessNote: "Code 4711" }],
])("a customer with address %s has the default site %j", (address, expectedSite) => {
  expect(getDefaultSite(buildCustomer({ address, sites }))).toEqual(expectedSite);
});
