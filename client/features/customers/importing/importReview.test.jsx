import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { router } from "expo-router";

import { buildBusiness, buildCustomer, buildFreeBusiness } from "@/test/factories";
import { buildErrorResponse } from "@/test/fakeServer";
import { pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const PREVIEW_ROUTE = "POST /customers/import/preview";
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

async function renderReview(serverData) {
  const app = await renderApp("/customers", serverData);
  const { server, adapters } = app;
  function storeCustomers({ body }) {
    body.customers.forEach((customer) => server.putRecord("customers", customer));
    return { data: { createdCount: body.customers.length, existingCount: 0 } };
  }
  adapters.filePicker.pickFile.mockResolvedValue(FILE);
  server.setHandler(PREVIEW_ROUTE, () => ({ data: PREVIEW }));
  server.setHandler(IMPORT_ROUTE, storeCustomers);
  await settleApp(() => router.push("/customers/import"));
  await pressButton("Choose a file");
  return { ...app, storeCustomers };
}

const listImportedNames = (server) => server.listRequestBodies(IMPORT_ROUTE)[0].customers.map(({ name }) => name);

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
