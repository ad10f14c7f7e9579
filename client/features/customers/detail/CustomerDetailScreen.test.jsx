import { screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { buildAppointment, buildCustomer, buildCustomerNote, buildDocument, buildJob } from "@/test/factories";
import { fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

const customer = buildCustomer({ phone: "+49 171 3920045", email: "birgit@mueller-hv.example" });
const job = buildJob({ customerId: customer.id, createdAt: "2027-02-10T09:00:00Z" });

function renderDetail(serverData) {
  return renderApp(`/customers/${customer.id}`, { customers: [customer], jobs: [job], ...serverData });
}

test.each([
  ["Call", "tel:+491713920045"],
  ["Text", "sms:+491713920045"],
  ["E-mail", "mailto:birgit@mueller-hv.example"],
])("%s opens %s", async (label, expectedUrl) => {
  await renderDetail();

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("Call offers each number of a customer with further contacts", async () => {
  await renderDetail({
    customers: [{ ...customer, contacts: [{ label: "Caretaker", phone: "030 23125001", email: null }] }],
  });
  await pressButton("Call");

  await pressButton(/Caretaker/);

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:03023125001");
});

test("tapping a value copies it", async () => {
  await renderDetail();

  await pressButton("Copy phone: +49 171 3920045");

  expect(setStringAsync).toHaveBeenLastCalledWith("+49 171 3920045");
});

test("the history has upcoming appointments first, then the months, newest first", async () => {
  await renderDetail({
    appointments: [buildAppointment({ jobId: job.id, start: "2027-03-16T07:30:00Z" })],
    documents: [buildDocument({ customerId: customer.id, issuedAt: "2027-03-01" })],
    customerNotes: [buildCustomerNote({ customerId: customer.id, createdAt: "2026-12-24T09:00:00Z" })],
  });

  const titles = screen.getAllByRole("heading", { name: /Coming up|20\d\d/ }).map((heading) => heading.props.children);

  expect(titles).toEqual(["Coming up", "March 2027", "February 2027", "December 2026"]);
});

test("the Documents view leaves out jobs", async () => {
  await renderDetail();

  await pressControl("tab", "Documents");

  expect(screen.queryByText("Stairwell lighting")).not.toBeOnTheScreen();
});

test.each(["Invoiced: €1,428", "Unpaid: €714"])("shows %s, without drafts and void invoices", async (name) => {
  const documents = ["draft", "sent", "paid", "void"].map((status) =>
    buildDocument({ customerId: customer.id, status }),
  );

  await renderDetail({ documents });

  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("a new note appears in the history", async () => {
  await renderDetail();
  await pressButton("Add note");
  await fillField("Note", "Wants a wallbox in spring");

  await pressButton("Save note");

  expect(screen.getByText("Wants a wallbox in spring")).toBeOnTheScreen();
});

test("the sheet of a note says so when another device deletes the note", async () => {
  const note = buildCustomerNote({ customerId: customer.id });
  const { server, syncApp } = await renderDetail({ customerNotes: [note] });
  await pressButton(/Called about the stairwell/);
  server.removeRecord("customerNotes", note.id);

  await syncApp();

  expect(screen.getByText(/just deleted on another device/)).toBeOnTheScreen();
});

test("a typed note stays when another device deletes the customer", async () => {
  const { server, syncApp } = await renderDetail();
  await pressButton("Add note");
  await fillField("Note", "Call back on Friday");
  server.removeRecord("customers", customer.id);

  await syncApp();

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Call back on Friday");
});

test("the delete confirmation names the jobs that go too", async () => {
  await renderDetail({ appointments: [buildAppointment({ jobId: job.id })] });
  await pressButton("More actions");

  await pressButton("Delete customer");

  expect(screen.getByText(/This also deletes 1 job \(Stairwell lighting\) and 1 appointment\./)).toBeOnTheScreen();
});

test("confirming deletes the customer", async () => {
  const { server } = await renderDetail();
  await pressButton("More actions");
  await pressButton("Delete customer");

  await pressButton("Delete");

  expect(server.listRecords("customers")).toEqual([]);
});

test("says so when another device deletes the customer", async () => {
  const { server, syncApp } = await renderDetail();
  server.removeRecord("customers", customer.id);

  await syncApp();

  expect(screen.getByText("Customer not found")).toBeOnTheScreen();
});

test.each([
  ["cancelled", 1],
  ["active", 0],
])("an appointment of a job with status %s has %d Cancelled badges", async (status, expectedCount) => {
  const appointment = buildAppointment({ jobId: job.id, start: "2027-03-16T07:30:00Z" });

  await renderDetail({ jobs: [{ ...job, status }], appointments: [appointment] });

  const row = screen.getByRole("button", { name: /08:30/ });
  expect(within(row).queryAllByText("Cancelled")).toHaveLength(expectedCount);
});
