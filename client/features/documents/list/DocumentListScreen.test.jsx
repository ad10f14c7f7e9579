import { screen } from "@testing-library/react-native";

import { buildDocument } from "@/test/factories";
import { fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

const documents = [
  buildDocument({ number: "Q-2027-001", kind: "quote", status: "sent", issuedAt: "2027-03-04", jobTitle: "Wallbox" }),
  buildDocument({ number: "INV-2027-001", status: "sent", issuedAt: "2027-02-01", dueAt: "2027-02-15" }),
  buildDocument({ number: "INV-2027-002", status: "paid", issuedAt: "2027-03-02" }),
  buildDocument({ number: "INV-2027-003", status: "sent", issuedAt: "2027-03-03", currency: "CHF" }),
];

function listShownNumbers() {
  return screen.queryAllByText(/^(Q|INV)-/).map((subtitle) => subtitle.props.children.split(" ")[0]);
}

test("the unpaid sum leaves out another currency", async () => {
  await renderApp("/documents", { documents });

  expect(screen.getByRole("button", { name: "Unpaid: €714" })).toBeOnTheScreen();
});

test("a status chip narrows the list", async () => {
  await renderApp("/documents", { documents });

  await pressControl("radio", "Paid");

  expect(listShownNumbers()).toEqual(["INV-2027-002"]);
});

test("a sum lists the documents behind it", async () => {
  await renderApp("/documents", { documents });

  await pressButton("Overdue: €714");

  expect(listShownNumbers()).toEqual(["INV-2027-001"]);
});

test("the revenue of a month is summed before VAT", async () => {
  await renderApp("/documents?filter=revenue&month=2027-03", { documents });

  expect(screen.getByText("€600.00")).toBeOnTheScreen();
});

test("clearing the filter also clears the month", async () => {
  await renderApp("/documents?filter=revenue&month=2027-03", { documents });

  await pressButton("Clear filter");

  expect(listShownNumbers()).toHaveLength(4);
});

test.each([
  ["wallbox mueller", ["Q-2027-001"]],
  ["INV-2027-003", ["INV-2027-003"]],
])("the search for %s finds %j", async (query, expectedNumbers) => {
  await renderApp("/documents", { documents });
  await pressButton("Search");

  await fillField("Search documents", query);

  expect(listShownNumbers()).toEqual(expectedNumbers);
});
