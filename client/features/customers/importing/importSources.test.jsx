import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildErrorResponse } from "@/test/fakeServer";
import { deferResponse, fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

const PREVIEW_ROUTE = "POST /customers/import/preview";
const CONTACTS_PREVIEW_ROUTE = "POST /customers/import/contacts/preview";
const FILE = { name: "customers.csv", size: 500, part: "file content" };
const PREVIEW = {
  format: "csv",
  columns: [
    { index: 0, header: "Kunde", sample: "Petra Lind", field: "name" },
    { index: 1, header: "Draht", sample: "030 23125001", field: "unused" },
  ],
  skippedRows: [],
  unusedSheets: [],
  unusedProperties: [],
  rows: [],
};

async function renderImport() {
  const app = await renderApp("/customers/import");
  app.adapters.filePicker.pickFile.mockResolvedValue(FILE);
  app.server.setHandler(PREVIEW_ROUTE, () => ({ data: PREVIEW }));
  app.server.setHandler(CONTACTS_PREVIEW_ROUTE, () => ({ data: { ...PREVIEW, format: "contacts", columns: [] } }));
  return app;
}

describe("choosing a file", () => {
  test("a file over 20 MB is refused without an upload", async () => {
    const { server, adapters } = await renderImport();
    adapters.filePicker.pickFile.mockResolvedValue({ ...FILE, size: 30_000_000 });

    await pressButton("Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/too large to import/);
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
    const { server } = await renderImport();
    await pressButton("Choose a file");
    await pressButton("Change columns");
    await pressButton(/Draht/);
    await pressControl("radio", /^Phone/);

    await pressButton("Continue");

    expect(server.listRequestBodies(PREVIEW_ROUTE)[1].getAll("mapping")).toEqual(['["name","phone"]']);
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
