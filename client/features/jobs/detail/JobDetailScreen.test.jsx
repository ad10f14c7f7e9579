import { screen } from "@testing-library/react-native";

import {
  buildAppointment,
  buildBusiness,
  buildCustomer,
  buildDocument,
  buildJob,
  buildStaffMember,
  buildTimeEntry,
} from "@/test/factories";
import { createFakeServer } from "@/test/fakeServer";
import { fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

const MARKET_RATES = [{ projectType: "installation", currency: "EUR", medianHourly: 4800, updatedAt: "2027-01-09" }];
const customer = buildCustomer();
const anna = buildStaffMember({ hourlyCost: 3000, hourlyRate: 4000, score: 86 });
const marek = buildStaffMember({ name: "Marek Nowak", hourlyRate: 5000, score: 71 });
const job = buildJob({
  customerId: customer.id,
  status: "active",
  plannedHours: [anna, marek].map(({ id }) => ({ staffId: id, hours: 12 })),
  materialLines: [{ name: "LED light", qty: 10, unit: null, unitPrice: 5200 }],
});
const entry = buildTimeEntry({ jobId: job.id, staffId: anna.id, hours: 6, hourlyCost: 2500, note: "First floor" });

function renderDetail({ jobFields, ...serverData } = {}) {
  const server = createFakeServer({
    business: buildBusiness({ defaultMarginPct: 20 }),
    customers: [customer],
    staff: [anna, marek],
    jobs: [{ ...job, ...jobFields }],
    ...serverData,
  });
  server.setHandler("GET /market-rates", () => ({ data: MARKET_RATES }));
  return renderApp(`/jobs/${job.id}`, { server });
}

test("the cost so far counts hours at the cost stored with them, plus materials", async () => {
  await renderDetail({ timeEntries: [entry] });

  expect(screen.getByRole("button", { name: "Cost so far: €670" })).toBeOnTheScreen();
});

test("the status menu changes the status", async () => {
  const { server } = await renderDetail();
  await pressButton("Status: Active");

  await pressControl("radio", /Done/);

  expect(server.listRecords("jobs")[0].status).toBe("done");
});

test("a planned job with logged hours is marked as active with one tap", async () => {
  const { server } = await renderDetail({ jobFields: { status: "planned" }, timeEntries: [entry] });

  await pressButton(/Mark as active/);

  expect(server.listRecords("jobs")[0].status).toBe("active");
});

test("a done job is invoiced with one tap", async () => {
  const { server } = await renderDetail({ jobFields: { status: "done" }, timeEntries: [entry] });

  await pressButton("Create invoice");

  expect(server.listRecords("documents")).toMatchObject([{ jobId: job.id, kind: "invoice" }]);
});

test("a duplicate of a done job is planned, with the same hours and materials", async () => {
  const { server } = await renderDetail({ jobFields: { status: "done" } });
  await pressButton("More actions");
  await pressButton(/Duplicate job/);

  await pressButton("Save job");

  expect(server.listRequestBodies("POST /jobs")).toMatchObject([
    { status: "planned", plannedHours: job.plannedHours, materialLines: job.materialLines },
  ]);
});

test("the delete confirmation names what goes and what stays", async () => {
  const documents = ["quote", "invoice"].map((kind) => buildDocument({ jobId: job.id, kind }));
  await renderDetail({ timeEntries: [entry], documents });
  await pressButton("More actions");

  await pressButton("Delete job");

  expect(screen.getByText(/deletes 1 time entry and 1 quote\. Invoices stay under Documents\./)).toBeOnTheScreen();
});

test("confirming deletes the job", async () => {
  const { server } = await renderDetail();
  await pressButton("More actions");
  await pressButton("Delete job");

  await pressButton("Delete");

  expect(server.listRecords("jobs")).toEqual([]);
});

test("says so when another device deletes the job", async () => {
  const { server, syncApp } = await renderDetail();
  server.removeRecord("jobs", job.id);

  await syncApp();

  expect(screen.getByText("This job was deleted")).toBeOnTheScreen();
});

describe("logged hours", () => {
  test("hours logged offline for a staff member count at their cost at once", async () => {
    const { setOnline } = await renderDetail();
    await setOnline(false);
    await pressButton("Log hours");
    await pressControl("radio", "Anna Becker");
    await pressControl("radio", "2 h");

    await pressButton("Save hours");

    expect(screen.getByRole("button", { name: "Cost so far: €580" })).toBeOnTheScreen();
  });

  describe("choosing a worker with an appointment today", () => {
    beforeEach(async () => {
      await renderDetail({
        appointments: [buildAppointment({ jobId: job.id, staffIds: [anna.id], start: "2027-03-15T07:30:00Z" })],
      });
      await pressButton("Log hours");
    });

    test("sets the hours to its duration", async () => {
      await pressControl("radio", "Anna Becker");

      expect(screen.getByLabelText("Hours")).toHaveDisplayValue("4");
    });

    test("keeps typed hours while their input has the focus", async () => {
      await fillField("Hours", "7.5");

      await pressControl("radio", "Anna Becker");

      expect(screen.getByLabelText("Hours")).toHaveDisplayValue("7.5");
    });

    test("keeps hours that the user has set", async () => {
      await pressButton("Increase hours");

      await pressControl("radio", "Anna Becker");

      expect(screen.getByLabelText("Hours")).toHaveDisplayValue("1.25");
    });
  });

  test("the owner deletes a staff member's entry", async () => {
    const { server } = await renderDetail({ timeEntries: [entry] });
    await pressButton(/First floor/);
    await pressButton("Delete hours");

    await pressButton("Delete");

    expect(server.listRecords("timeEntries")).toEqual([]);
  });

  test("Show all reveals the older entries", async () => {
    await renderDetail({
      timeEntries: [1, 2, 3, 4, 5].map((day) => buildTimeEntry({ jobId: job.id, date: `2027-03-0${day}` })),
    });

    await pressButton("Show all 5");

    expect(screen.getByText(/1 Mar/)).toBeOnTheScreen();
  });
});

describe("price suggestion", () => {
  test("uses the cached market rate offline", async () => {
    const { setOnline } = await renderDetail();
    await setOnline(false);

    await pressButton("Suggest price");

    expect(screen.getByRole("heading", { name: "€1,461.20" })).toBeOnTheScreen();
  });

  test("is stored once as the job's recommendedPrice", async () => {
    const { server } = await renderDetail();
    await pressButton("Suggest price");
    await pressButton("Not now");

    await pressButton("Suggest price");

    expect(server.listRequestBodies(`PATCH /jobs/${job.id}`)).toMatchObject([{ recommendedPrice: 146_120 }]);
  });

  test("starts a quote at the blended rate", async () => {
    const { server } = await renderDetail();
    await pressButton("Suggest price");

    await pressButton("Create quote at this rate (€50.74/h)");

    expect(server.listRecords("documents")).toMatchObject([
      { kind: "quote", labourLines: [{ rate: 5074 }, { rate: 5074 }] },
    ]);
  });

  test("counts staff who are named only by an appointment", async () => {
    await renderDetail({
      jobFields: { plannedHours: [{ staffId: anna.id, hours: 24 }] },
      appointments: [buildAppointment({ jobId: job.id, staffIds: [anna.id, marek.id] })],
    });

    await pressButton("Suggest price");

    expect(screen.getByText("Team score 78.5")).toBeOnTheScreen();
  });

  test.each([
    [/No market data for this project type/, { jobFields: { projectType: "other" } }],
    [/No market data in GBP/, { business: buildBusiness({ currency: "GBP" }) }],
  ])("says %s", async (expectedText, options) => {
    await renderDetail(options);

    await pressButton("Suggest price");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("asks for missing hours and the owner's rate, then uses them", async () => {
    await renderDetail({ jobFields: { plannedHours: [] }, business: buildBusiness({ defaultHourlyRate: null }) });
    await pressButton("Suggest price");
    await fillField("Planned hours", "10");
    await pressButton("Continue");
    await fillField("Your hourly rate", "60");

    await pressButton("Show price");

    expect(screen.getByRole("heading", { name: "€600.00" })).toBeOnTheScreen();
  });

  test("does not send a price above the server's limit", async () => {
    const { server } = await renderDetail({ staff: [{ ...anna, hourlyRate: 999_999_999 }] });

    await pressButton("Suggest price");

    expect(server.listRequestBodies(`PATCH /jobs/${job.id}`)).toEqual([]);
  });
});
