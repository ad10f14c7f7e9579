import { screen } from "@testing-library/react-native";

import { buildBusiness, buildCustomer, buildDocument, buildJob, buildTimeEntry } from "@/test/factories";
import { createFakeServer } from "@/test/fakeServer";
import { fillField, pressButton, renderApp } from "@/test/renderApp";

const customer = buildCustomer();
const job = buildJob({ customerId: customer.id, plannedHours: [{ staffId: null, hours: 10 }] });

function renderWithJob(url, serverData) {
  const server = createFakeServer({ customers: [customer], jobs: [job], ...serverData });
  server.setHandler("POST /documents", ({ body }) => server.putRecord("documents", buildDocument(body)));
  return renderApp(url, { server });
}

const renderNewInvoice = (serverData) => renderWithJob(`/documents/new?jobId=${job.id}&kind=invoice`, serverData);

test("with nothing to decide, it opens the editor of one new draft", async () => {
  const { server } = await renderNewInvoice();

  expect(screen.getByRole("heading", { name: "Invoice INV-2027-001" })).toBeOnTheScreen();
  expect(server.listRequestBodies("POST /documents")).toHaveLength(1);
});

test("without a jobId, it asks for the job", async () => {
  const { server } = await renderWithJob("/documents/new?kind=invoice");

  await pressButton(/Stairwell lighting/);

  expect(server.listRequestBodies("POST /documents")).toMatchObject([{ kind: "invoice", jobId: job.id }]);
});

test("the rate parameter prices the labour lines", async () => {
  const { server } = await renderWithJob(`/documents/new?jobId=${job.id}&kind=quote&rate=6125`);

  expect(server.listRequestBodies("POST /documents")).toMatchObject([{ kind: "quote", labourLines: [{ rate: 6125 }] }]);
});

test("an unset hourly rate is asked for, stored and used", async () => {
  const { server } = await renderNewInvoice({ business: buildBusiness({ defaultHourlyRate: null }) });
  await fillField("Your hourly rate", "42,50");

  await pressButton("Create invoice");

  expect(server.business.defaultHourlyRate).toBe(4250);
  expect(server.listRequestBodies("POST /documents")).toMatchObject([{ labourLines: [{ rate: 4250 }] }]);
});

test.each([
  [/Accepted quote/, 10],
  [/Logged hours/, 2.5],
])("choosing %s invoices %d hours", async (name, hours) => {
  const { server } = await renderNewInvoice({
    documents: [buildDocument({ jobId: job.id, kind: "quote", status: "accepted" })],
    timeEntries: [buildTimeEntry({ jobId: job.id })],
  });

  await pressButton(name);

  expect(server.listRequestBodies("POST /documents")).toMatchObject([{ labourLines: [{ hours }] }]);
});

test("warns of an existing invoice before it creates another", async () => {
  const { server } = await renderNewInvoice({ documents: [buildDocument({ jobId: job.id })] });

  expect(screen.getByText(/This job already has an invoice/)).toBeOnTheScreen();
  expect(server.listRequestBodies("POST /documents")).toEqual([]);
});

test("lists the job's invoices newest first", async () => {
  const documents = [1, 2, 3].map((day) =>
    buildDocument({ id: `invoice-${day}`, jobId: job.id, number: `INV-2027-00${day}`, issuedAt: `2027-03-0${day}` }),
  );

  await renderNewInvoice({ documents });

  const numbers = screen.getAllByText(/INV-/).map((title) => title.props.children.match(/INV-\S+/)[0]);
  expect(numbers).toEqual(["INV-2027-003", "INV-2027-002", "INV-2027-001"]);
});

test("a job beyond the limits can still start a draft without lines", async () => {
  const materialLines = [{ name: "Turbine", qty: 1000, unit: null, unitPrice: 999_999_999 }];
  const { server } = await renderNewInvoice({ jobs: [{ ...job, materialLines }] });

  await pressButton("Start without lines");

  expect(server.listRequestBodies("POST /documents")).toMatchObject([{ labourLines: [], materialLines: [] }]);
});

test("a job that is added from the Documents tab leads on to its draft", async () => {
  const { server } = await renderWithJob("/documents", { jobs: [] });
  await pressButton("New document");
  await pressButton(/Offer a price/);
  await fillField("Search jobs", "Wallbox");
  await pressButton("New job");
  await pressButton(/^Customer:/);
  await pressButton(/Birgit Müller/);

  await pressButton("Save job");

  expect(server.listRequestBodies("POST /documents")).toMatchObject([
    { kind: "quote", jobId: server.listRecords("jobs")[0].id },
  ]);
});

describe("a draft that is created offline", () => {
  async function createOfflineInvoice() {
    const { setOnline } = await renderWithJob("/documents");
    await setOnline(false);
    await pressButton("New document");
    await pressButton(/Ask for payment/);
    await pressButton(/Stairwell lighting/);
  }

  test("shows that its number is pending", async () => {
    await createOfflineInvoice();

    expect(screen.getByRole("heading", { name: "Invoice · number pending" })).toBeOnTheScreen();
  });

  test("is in the list after going back", async () => {
    await createOfflineInvoice();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: /Invoice · number pending/ })).toBeOnTheScreen();
  });

  test("cannot be marked as sent", async () => {
    await createOfflineInvoice();
    await pressButton("More actions");

    await pressButton("Mark as sent");

    expect(screen.getByText(/This invoice needs its number first/)).toBeOnTheScreen();
  });

  test("is shared without the question about sending", async () => {
    await createOfflineInvoice();
    await pressButton("Generate PDF");

    await pressButton("Share PDF");

    expect(screen.queryByText("Mark as sent?")).not.toBeOnTheScreen();
  });
});
