import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { ListRow } from "@/components/lists/ListRow";
import { buildAppointment, buildCustomer, buildDocument, buildJob } from "@/test/factories";
import { renderApp, settleApp } from "@/test/renderApp";

jest.mock("@/components/lists/ListRow", () => {
  const actualModule = jest.requireActual("@/components/lists/ListRow");
  return { ...actualModule, ListRow: jest.fn(actualModule.ListRow) };
});

const TITLES = ["Albers", "Becker", "Conrad"];
const customers = TITLES.map((name) => buildCustomer({ name }));
const jobs = customers.map(({ id, name }) => buildJob({ customerId: id, title: name }));
const appointments = jobs.map(({ id }) => buildAppointment({ jobId: id, start: "2027-03-15T12:00:00Z" }));
const documents = jobs.map(({ id, customerId, title }) =>
  buildDocument({ jobId: id, customerId, status: "sent", recipient: { name: title } }),
);
const serverData = { customers, jobs, appointments, documents };

async function listRenderedTitles(action) {
  ListRow.mockClear();
  await action();
  return ListRow.mock.calls.map(([{ title }]) => title).filter((title) => TITLES.includes(title));
}

test.each([
  ["/customers", "customers", { address: "Ulmenweg 14" }],
  ["/jobs", "jobs", { projectType: "garden" }],
  ["/calendar", "appointments", { durationMin: 45 }],
  ["/documents", "documents", { status: "void" }],
])("an edit renders one row of %s", async (url, collection, changedFields) => {
  const { server, syncApp } = await renderApp(url, serverData);
  server.putRecord(collection, { ...serverData[collection][1], ...changedFields });

  expect(await listRenderedTitles(syncApp)).toEqual(["Becker"]);
});

test.each(["/customers", "/jobs", "/calendar", "/documents"])("a clock tick renders no row of %s", async (url) => {
  await renderApp(url, serverData);

  expect(await listRenderedTitles(() => act(() => jest.advanceTimersByTimeAsync(30_000)))).toEqual([]);
});

test("a list shows an edit that was made while it was covered", async () => {
  const { server, syncApp } = await renderApp("/jobs", serverData);
  await settleApp(() => router.push(`/jobs/${jobs[0].id}`));
  server.putRecord("jobs", { ...jobs[1], title: "Hedge removal" });
  await syncApp();

  await settleApp(router.back);

  expect(screen.getByText("Hedge removal")).toBeOnTheScreen();
});
