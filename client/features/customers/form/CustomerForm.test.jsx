import { screen } from "@testing-library/react-native";

import { buildCustomer } from "@/test/factories";
import { doubleTapButton, fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

const birgit = buildCustomer({ phone: "+49 171 3920045" });
const editUrl = `/customers/${birgit.id}/edit`;

test("saving opens the new customer", async () => {
  const { server } = await renderApp("/customers/new");
  await fillField("Name", "Ben Okafor");

  await pressButton("Save customer");

  expect(screen).toHavePathname(`/customers/${server.listRecords("customers")[0].id}`);
});

test("a double tap creates one customer", async () => {
  const { server } = await renderApp("/customers/new");
  await fillField("Name", "Ben Okafor");

  await doubleTapButton("Save customer");

  expect(server.listRecords("customers")).toHaveLength(1);
});

test.each([
  ["Name", "   ", "Enter the customer's name."],
  ["Name", "x".repeat(201), "Use up to 200 characters. This has 201."],
  ["E-mail", "birgit@mueller", "Enter a full address, like name@example.com."],
])("an invalid %s gets a message and stays in its field", async (label, text, expectedMessage) => {
  await renderApp("/customers/new");
  await fillField(label, text);

  await pressButton("Save customer");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test("warns about a phone number that another customer has", async () => {
  await renderApp("/customers/new", { customers: [birgit] });

  await fillField("Phone", "0171 3920045");

  expect(screen.getByText("Birgit Müller already has this number.")).toBeOnTheScreen();
});

test("a contact that was left empty is not saved", async () => {
  const { server } = await renderApp("/customers/new");
  await fillField("Name", "Ben Okafor");
  await pressButton("Add contact");

  await pressButton("Save customer");

  expect(server.listRecords("customers")[0].contacts).toEqual([]);
});

test("a site with an access note needs an address", async () => {
  await renderApp(editUrl, { customers: [birgit] });
  await pressButton("Add site");
  await fillField("Access note", "Code 4711");

  await pressButton("Save customer");

  expect(screen.getByText("Enter the site's address.")).toBeOnTheScreen();
});

test("an edit keeps what another device changed while the form was open", async () => {
  const { server, syncApp } = await renderApp(editUrl, { customers: [birgit] });
  await fillField("Company", "Müller Hausverwaltung");
  server.putRecord("customers", { ...birgit, phone: "030 23125001" });
  await syncApp();

  await pressButton("Save customer");

  expect(server.listRecords("customers")).toMatchObject([{ company: "Müller Hausverwaltung", phone: "030 23125001" }]);
});

test("a deletion on another device keeps the typed text", async () => {
  const { server, syncApp } = await renderApp(editUrl, { customers: [birgit] });
  await fillField("Notes", "Call first");
  server.removeRecord("customers", birgit.id);

  await syncApp();

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Call first");
});

test("a deletion on another device is reported in the form", async () => {
  const { server, syncApp } = await renderApp(editUrl, { customers: [birgit] });
  server.removeRecord("customers", birgit.id);

  await syncApp();

  expect(screen.getByText(/just deleted on another device/)).toBeOnTheScreen();
});

test("a failed storage write is reported in the form", async () => {
  const { adapters } = await renderApp("/customers/new");
  await fillField("Name", "Ben Okafor");
  adapters.storage.setItem.mockRejectedValue(new Error("database or disk is full"));

  await pressButton("Save customer");

  expect(screen.getByRole("alert")).toHaveTextContent(/free storage/);
});

test.each([
  ["Keep editing", "/customers/new"],
  ["Discard", "/customers"],
])("closing a changed form asks first, and %s leads to %s", async (answer, expectedPathname) => {
  await renderApp("/customers");
  await pressButton("New customer");
  await fillField("Name", "Ben");
  await pressButton("Close");

  await pressButton(answer);

  expect(screen).toHavePathname(expectedPathname);
});

test("a tag with a comma stays whole when other tags are edited", async () => {
  const { server } = await renderApp(editUrl, { customers: [{ ...birgit, tags: ["Roth, Weber", "Garden"] }] });
  await pressControl("checkbox", "Garden");
  await fillField("Tags", "Annual, Key holder");

  await pressButton("Save customer");

  expect(server.listRecords("customers")[0].tags).toEqual(["Roth, Weber", "Annual", "Key holder"]);
});

test("suggests the most common tags first, and equally common ones by name", async () => {
  const customers = [buildCustomer({ tags: ["Roof", "Garden", "Annual"] }), buildCustomer({ tags: ["Garden"] })];
  await renderApp("/customers/new", { customers });

  await pressButton("Add tags");

  const tags = screen.getAllByText(/^(Annual|Garden|Roof)$/).map((label) => label.props.children);
  expect(tags).toEqual(["Garden", "Annual", "Roof"]);
});

test("filling in from a contact keeps the typed name and saves further numbers as contacts", async () => {
  const { server, adapters } = await renderApp("/customers/new");
  const phones = [
    { label: "Mobile", value: "0171 3920011" },
    { label: "Work", value: "030 23125011" },
  ];
  adapters.contacts.setContacts([{ name: "Helga", company: null, phones, emails: [], addresses: [], note: null }]);
  await fillField("Name", "Mrs Brandt");
  await pressButton("Fill in from your contacts");

  await pressButton("Save customer");

  expect(server.listRecords("customers")).toMatchObject([
    { name: "Mrs Brandt", phone: "0171 3920011", contacts: [{ label: "Work", phone: "030 23125011", email: null }] },
  ]);
});

test("a contact that cannot be read is reported", async () => {
  const { adapters } = await renderApp("/customers/new");
  adapters.contacts.pickContact.mockRejectedValue(new Error("Contact not found"));

  await pressButton("Fill in from your contacts");

  expect(screen.getByText(/Couldn't read your contacts/)).toBeOnTheScreen();
});
