import { screen } from "@testing-library/react-native";

import { buildBusiness } from "@/test/factories";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { fillField, pressButton, pressControl, renderApp } from "@/test/renderApp";

const LOGO_URL = "/businesses/me/logo?version=1";
const LOGO_RESPONSE = { data: Uint8Array.of(137, 80, 78, 71).buffer, headers: { "content-type": "image/png" } };

function renderProfile(businessFields, logoResponse = LOGO_RESPONSE) {
  const server = createFakeServer({ business: buildBusiness(businessFields) });
  server.setHandler("GET /documents/numbering", () => ({
    data: { year: 2027, nextQuoteNumber: 1, nextInvoiceNumber: 42 },
  }));
  server.setHandler("GET /businesses/me/logo", () => logoResponse);
  return renderApp("/business-profile", { server });
}

test("saves only the changed fields", async () => {
  const { server } = await renderProfile();
  await fillField("Default margin", "12,5");

  await pressButton("Save profile");

  expect(server.listRequestBodies("PATCH /businesses/me")).toEqual([
    { defaultMarginPct: 12.5, updatedAt: expect.any(String) },
  ]);
});

test.each([
  ["Business name", " ", "Enter your business name."],
  ["Default margin", "201", "Enter a margin from 0 to 200%."],
  ["Invoices are due after", "", "Enter whole days from 0 to 365."],
])("refuses %s %j", async (label, text, expectedMessage) => {
  await renderProfile();
  await fillField(label, text);

  await pressButton("Save profile");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a change of currency says that nothing is converted", async () => {
  await renderProfile();
  await pressButton("Currency: Euro (EUR)");

  await pressControl("radio", "Swiss franc (CHF)");

  expect(screen.getByText(/Nothing is converted/)).toBeOnTheScreen();
});

test("a time zone is found by its country", async () => {
  const { server } = await renderProfile();
  await pressButton("Time zone: Berlin");
  await fillField("Search by city or country", "austria");
  await pressControl("radio", /Vienna/);

  await pressButton("Save profile");

  expect(server.business.timeZone).toBe("Europe/Vienna");
});

test.each([
  ["41", "Numbers only go up. Enter 42 or more."],
  ["100.000", "Enter a whole number, like 120."],
])("refuses the next invoice number %s", async (text, expectedMessage) => {
  await renderProfile();
  await pressButton(/INV-2027-042/);
  await fillField("Next number", text);

  await pressButton("Save number");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a logo that the server refuses gets an error and keeps the typed text", async () => {
  const { adapters, server } = await renderProfile();
  adapters.imagePicker.pickLogo.mockResolvedValue({ part: "plain text" });
  server.setHandler("PUT /businesses/me/logo", () => buildErrorResponse(422, "logo_not_an_image"));
  await fillField("Tax ID", "DE42");

  await pressButton(/Add your logo/);

  expect(screen.getByText(/That file isn't a picture we can read/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("DE42")).toBeOnTheScreen();
});

test("a failed logo download is repeated after the next sync", async () => {
  const { server, syncApp } = await renderProfile(
    { logoUrl: LOGO_URL },
    buildErrorResponse(503, "database_unavailable"),
  );
  server.setHandler("GET /businesses/me/logo", () => LOGO_RESPONSE);

  await syncApp();

  expect(screen.getByLabelText("Your logo")).toHaveProp("source", [{ uri: "data:image/png;base64,iVBORw==" }]);
});

describe("removing the logo", () => {
  const DELETE_ROUTE = "DELETE /businesses/me/logo";

  async function openRemovalDialog() {
    const { server } = await renderProfile({ logoUrl: LOGO_URL });
    await pressButton("Remove logo");
    return server;
  }

  test("clears it after a confirmation", async () => {
    const server = await openRemovalDialog();
    server.setHandler(DELETE_ROUTE, () => {
      server.business = { ...server.business, logoUrl: null };
      return { data: server.business };
    });

    await pressButton("Remove");

    expect(screen.getByText("Add your logo")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Your logo")).not.toBeOnTheScreen();
  });

  test("sends no request when it is cancelled", async () => {
    const server = await openRemovalDialog();

    await pressButton("Cancel");

    expect(server.listRequestBodies(DELETE_ROUTE)).toHaveLength(0);
  });

  test("keeps it and shows an error when the request fails", async () => {
    const server = await openRemovalDialog();
    server.setHandler(DELETE_ROUTE, () => buildErrorResponse(500, "internal_error"));

    await pressButton("Remove");

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(screen.getByLabelText("Your logo")).toBeOnTheScreen();
  });
});

test("a logo that another device removes leaves the cache", async () => {
  const { server, syncApp } = await renderProfile({ logoUrl: LOGO_URL });
  server.business = { ...server.business, logoUrl: null };

  await syncApp();

  expect(screen.queryByLabelText("Your logo")).not.toBeOnTheScreen();
});

test.each(["Changing the logo needs a connection.", "You're offline. Changing numbers needs a connection."])(
  "says offline: %s",
  async (expectedMessage) => {
    const { setOnline } = await renderProfile();

    await setOnline(false);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);
