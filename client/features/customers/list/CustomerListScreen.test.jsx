import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildCustomer, buildDocument, buildFreeBusiness, buildJob } from "@/test/factories";
import { fillField, pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const amira = buildCustomer({ name: "Amira Albers", phone: "030-231 25001", tags: ["Dentist"] });
const birgit = buildCustomer({
  name: "Birgit Müller",
  sites: [{ label: null, address: "Ulmenweg 14", accessNote: null }],
});
const oezlem = buildCustomer({ name: "Özlem Aydın" });
const customers = [oezlem, birgit, amira];

function listVisibleNames() {
  return customers.filter(({ name }) => screen.queryByText(name)).map(({ name }) => name);
}

test("groups customers under their first letter, in order", async () => {
  await renderApp("/customers", { customers });

  const letters = screen.getAllByRole("heading", { name: /^[A-Z]$/ }).map((heading) => heading.props.children);

  expect(letters).toEqual(["A", "B", "O"]);
});

test("part of a phone number lists only its customer", async () => {
  await renderApp("/customers", { customers });

  await fillField("Search customers", "231-25");

  expect(listVisibleNames()).toEqual(["Amira Albers"]);
});

test("a result shows the site that matched", async () => {
  await renderApp("/customers", { customers });

  await fillField("Search customers", "ulmenweg");

  expect(screen.getByText("Ulmenweg 14")).toBeOnTheScreen();
});

test("a result can be called without opening it", async () => {
  await renderApp("/customers", { customers });
  await fillField("Search customers", "amira");

  await pressButton("Call Amira Albers");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:03023125001");
});

test("a search without matches starts a new customer with its text", async () => {
  await renderApp("/customers", { customers });
  await fillField("Search customers", "petra lind");

  await pressButton("Add “petra lind” as a customer");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Petra Lind");
});

test("cancelling the search shows all customers again", async () => {
  await renderApp("/customers", { customers });
  await fillField("Search customers", "amira");

  await pressButton("Cancel search");

  expect(listVisibleNames()).toHaveLength(3);
});

test.each([
  ["Open jobs · 1", "Birgit Müller"],
  ["Unpaid · 1", "Özlem Aydın"],
  ["Dentist · 1", "Amira Albers"],
])("the filter %s lists only %s", async (filterLabel, expectedName) => {
  const jobs = [buildJob({ customerId: birgit.id }), buildJob({ customerId: amira.id, status: "done" })];
  const documents = [buildDocument({ customerId: oezlem.id, status: "sent" })];
  await renderApp("/customers", { customers, jobs, documents });

  await pressControl("radio", filterLabel);

  expect(listVisibleNames()).toEqual([expectedName]);
});

test("an overdue invoice shows on its customer's row", async () => {
  const documents = [buildDocument({ customerId: birgit.id, status: "sent", dueAt: "2027-03-14" })];

  await renderApp("/customers", { customers, documents });

  expect(screen.getByText("€714 overdue")).toBeOnTheScreen();
});

test("a screen reader steps through the A–Z index", async () => {
  await renderApp("/customers", { customers: [..."ABCDEFGHIJKL"].map((name) => buildCustomer({ name })) });
  const index = screen.getByRole("adjustable", { name: "Jump to letter" });

  await settleApp(() => fireEvent(index, "accessibilityAction", { nativeEvent: { actionName: "increment" } }));

  expect(index).toHaveAccessibilityValue({ text: "B" });
});

test("the plus button opens the Paywall at the free limit", async () => {
  await renderApp("/customers", { business: buildFreeBusiness(), customers });

  await pressButton("New customer");

  expect(screen).toHavePathname("/paywall");
});

test("the empty list offers the import", async () => {
  await renderApp("/customers");

  await pressButton("Import customers");

  expect(screen).toHavePathname("/customers/import");
});

test.each([
  [/Export as CSV/, "customers-2027-03-15.csv", "text/csv"],
  [/Export as vCard/, "customers-2027-03-15.vcf", "text/vcard"],
])("%s shares the server's bytes on the free plan", async (label, name, type) => {
  const { server, adapters } = await renderApp("/customers", { business: buildFreeBusiness(), customers });
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x4e]);
  server.setHandler("GET /customers/export", () => ({ data: bytes.buffer, headers: { "content-type": type } }));
  await pressButton("Manage customers");

  await pressButton(label);

  expect(adapters.sharing.shareBytes).toHaveBeenCalledWith({ bytes, name, type });
});

test("an export offline says that it needs a connection", async () => {
  const { setOnline } = await renderApp("/customers", { customers });
  await setOnline(false);
  await pressButton("Manage customers");

  await pressButton(/Export as CSV/);

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
