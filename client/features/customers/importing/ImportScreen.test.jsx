import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { router } from "expo-router";
import { Linking } from "react-native";

import { buildBusiness, buildCustomer, buildFreeBusiness } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { deferResponse, fillField, pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const PREVIEW_ROUTE = "POST /customers/import/preview";
const CONTACTS_PREVIEW_ROUTE = "POST /customers/import/contacts/preview";
const IMPORT_ROUTE = "POST /customers/import";
const FILE = { name: "customers.csv", size: 500, part: "file content" };

function buildRow(rowNumber, name, fields) {
  return { rowNumber, status: "new", customer: name && buildCustomer({ name }), reason: null, warnings: [], ...fields };
}

const PREVIEW = {
  format: "csv",
  columns: [
    { index: 0, header: "Kunde", sample: "Petra Lind", field: "name" },
    { index: 1, header: "Draht", sample: "030 23125001", field: "unused" },
  ],
  skippedRows: [],
  unusedSheets: [],
  unusedProperties: [],
  rows: [
    buildRow(2, "Petra Lind"),
    buildRow(3, "Dale Ortiz", { warnings: [{ code: "phone_in_scientific_notation", value: "4.9171E+11" }] }),
    buildRow(4, "Ben Okafor", { status: "duplicate", reason: { code: "same_email", matchedName: "B. Okafor" } }),
    buildRow(5, null, { status: "invalid", reason: { code: "missing_name", value: "0171 3920025" } }),
  ],
};
const FREE_PLAN_DATA = { business: buildFreeBusiness(), customers: [buildCustomer(), buildCustomer({ name: "Zoe" })] };

async function renderImport(serverData) {
  const app = await renderApp("/customers", serverData);
  const { server, adapters } = app;
  function storeCustomers({ body }) {
    body.customers.forEach((customer) => server.putRecord("customers", customer));
    return { data: { createdCount: body.customers.length, existingCount: 0 } };
  }
  adapters.filePicker.pickFile.mockResolvedValue(FILE);
  server.setHandler(PREVIEW_ROUTE, () => ({ data: PREVIEW }));
  server.setHandler(CONTACTS_PREVIEW_ROUTE, () => ({ data: { ...PREVIEW, format: "contacts", columns: [] } }));
  server.setHandler(IMPORT_ROUTE, storeCustomers);
  await settleApp(() => router.push("/customers/import"));
  return { ...app, storeCustomers };
}

async function renderReview(serverData) {
  const app = await renderImport(serverData);
  await pressButton("Choose a file");
  return app;
}

const listImportedNames = (server) => server.listRequestBodies(IMPORT_ROUTE)[0].customers.map(({ name }) => name);

describe("choosing a file", () => {
  test("a file over 20 MB is refused without an upload", async () => {
    const { server, adapters } = await renderImport();
    adapters.filePicker.pickFile.mockResolvedValue({ ...FILE, size: 30_000_000 });

    await pressButton("Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/over 20 MB/);
    expect(server.listRequestBodies(PREVIEW_ROUTE)).toEqual([]);
  });

  test("a file that the server refuses gets its cause", async () => {
    const { server } = await renderImport();
    server.setHandler(PREVIEW_ROUTE, () => buildErrorResponse(422, "too_many_rows"));

    await pressButton("Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/over 20,000 rows/);
  });

  test("a preview that arrives after Cancel is ignored", async () => {
    const { server } = await renderImport();
    const sendResponse = deferResponse(server, PREVIEW_ROUTE);
    await pressButton("Choose a file");
    await pressButton("Cancel");

    await sendResponse({ data: PREVIEW });

    expect(screen.getByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
  });

  test("offline, it says that a connection is needed", async () => {
    const { setOnline } = await renderImport();

    await setOnline(false);

    expect(screen.getByText(/Importing needs a connection/)).toBeOnTheScreen();
  });
});

describe("columns", () => {
  test("a file without a name column asks for it", async () => {
    const { server } = await renderImport();
    const columns = PREVIEW.columns.map((column) => ({ ...column, field: "unused" }));
    server.setHandler(PREVIEW_ROUTE, () => ({ data: { ...PREVIEW, columns } }));

    await pressButton("Choose a file");

    expect(screen.getByText(/Which column has the names/)).toBeOnTheScreen();
  });

  test("a changed column previews the file again with the whole mapping", async () => {
    const { server } = await renderReview();
    await pressButton("Change columns");
    await pressButton(/Draht/);
    await pressControl("radio", /^Phone/);

    await pressButton("Continue");

    expect(server.listRequestBodies(PREVIEW_ROUTE)[1].getAll("mapping")).toEqual(['["name","phone"]']);
  });
});

describe("review", () => {
  test.each([
    /turned the phone number into 4.9171E\+11/,
    /Same e-mail as your customer/,
    /no name or company/,
    /Draht/,
  ])("explains %s", async (expectedText) => {
    await renderReview();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("sends the new rows as the preview returned them", async () => {
    const { server } = await renderReview();

    await pressButton("Import 2 customers");

    expect(server.listRequestBodies(IMPORT_ROUTE)).toEqual([
      { customers: [PREVIEW.rows[0].customer, PREVIEW.rows[1].customer] },
    ]);
  });

  test("the owner can include a duplicate and leave out a new row", async () => {
    const { server } = await renderReview();
    await pressControl("checkbox", /Ben Okafor/);
    await pressControl("checkbox", /Dale Ortiz/);

    await pressButton("Import 2 customers");

    expect(listImportedNames(server)).toEqual(["Petra Lind", "Ben Okafor"]);
  });

  test("Select all leaves out the duplicates", async () => {
    const { server } = await renderReview();
    await pressButton("Deselect all");
    await pressButton("Select all");

    await pressButton("Import 2 customers");

    expect(listImportedNames(server)).toEqual(["Petra Lind", "Dale Ortiz"]);
  });

  test("the hardware back key asks before it discards choices", async () => {
    await renderReview();
    await pressControl("checkbox", /Ben Okafor/);

    await settleApp(() => router.back());

    expect(screen.getByText("Discard this import?")).toBeOnTheScreen();
  });

  test("the result names what was left out", async () => {
    await renderReview();

    await pressButton("Import 2 customers");

    expect(screen.getByText("Left out: 1 duplicate and 1 incomplete entry.")).toBeOnTheScreen();
  });

  test("a lost response can be retried even though the import filled the free plan", async () => {
    const { server, storeCustomers, syncApp } = await renderReview({ business: buildFreeBusiness() });
    server.setHandler(IMPORT_ROUTE, (request) => {
      server.setHandler(IMPORT_ROUTE, storeCustomers);
      storeCustomers(request);
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    });
    await pressButton("Import 2 customers");
    await syncApp();

    await pressButton("Import 2 customers");

    expect(screen.getByText("2 customers imported")).toBeOnTheScreen();
  });
});

describe("plan limit", () => {
  test("imports as many as fit", async () => {
    const { server } = await renderReview(FREE_PLAN_DATA);
    await pressButton(/Select only 1/);

    await pressButton("Import 1 customer");

    expect(listImportedNames(server)).toEqual(["Petra Lind"]);
  });

  test("the preview is intact after an upgrade", async () => {
    const { server, syncApp } = await renderReview(FREE_PLAN_DATA);
    await pressButton("Upgrade to import 2");
    server.business = buildBusiness();
    await settleApp(() => router.back());

    await syncApp();

    expect(screen.getByRole("button", { name: "Import 2 customers" })).toBeEnabled();
  });

  test("Upgrade to import starts the import after the upgrade", async () => {
    const { server, syncApp } = await renderReview(FREE_PLAN_DATA);
    await pressButton("Upgrade to import 2");
    server.business = buildBusiness();
    await syncApp();

    await settleApp(() => router.back());

    expect(listImportedNames(server)).toEqual(["Petra Lind", "Dale Ortiz"]);
  });

  test("a 402 opens the Paywall", async () => {
    const { server } = await renderReview({ business: buildFreeBusiness() });
    server.setHandler(IMPORT_ROUTE, () => buildErrorResponse(402, "plan_limit_reached"));

    await pressButton("Import 2 customers");

    expect(screen).toHavePathname("/paywall");
  });
});

describe("phone contacts", () => {
  const buildContact = (name, phone) => ({
    name,
    company: null,
    phones: [{ label: "Mobile", value: phone }],
    emails: [],
    addresses: [],
    note: null,
  });

  test("Select all sends only the contacts that match the search", async () => {
    const { server, adapters } = await renderImport();
    const helga = buildContact("Helga Brandt", "+49 171 3920011");
    adapters.contacts.setContacts([
      { id: "1", ...helga },
      { id: "2", ...buildContact("Dieter Voß", "030 23125015") },
    ]);
    await pressButton(/This phone's contacts/);
    await fillField("Search contacts", "0171");
    await pressButton("Select all");

    await pressButton("Continue with 1 contact");

    expect(server.listRequestBodies(CONTACTS_PREVIEW_ROUTE)).toEqual([{ contacts: [helga] }]);
  });

  test("a denied permission leads to Settings", async () => {
    const { adapters } = await renderImport();
    adapters.contacts.setPermission(false);
    await pressButton(/This phone's contacts/);

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
