import { screen } from "@testing-library/react-native";

import { buildCustomer } from "@/test/factories";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { fillField, pressButton, renderApp } from "@/test/renderApp";

const customer = buildCustomer();
const UPDATE_ROUTE = `PATCH /customers/${customer.id}`;

async function editCustomerOffline() {
  const app = await renderApp("/customers", { customers: [customer] });
  await app.setOnline(false);
  await pressButton(/Birgit Müller/);
  await pressButton("Edit customer");
  await fillField("Phone", "030 23125001");
  await pressButton("Save customer");
  await pressButton("Back");
  return app;
}

async function openRejectedChange() {
  const { server, setOnline } = await editCustomerOffline();
  server.setHandler(UPDATE_ROUTE, () => buildErrorResponse(410, "record_deleted"));
  await setOnline(true);
  await pressButton(/1 change couldn't be saved/);
  return server;
}

test("the offline notice counts pending changes", async () => {
  await editCustomerOffline();

  expect(screen.getByText("You're offline. 1 change will sync later.")).toBeOnTheScreen();
});

test("a record with a pending change is marked", async () => {
  await editCustomerOffline();

  expect(screen.getByLabelText("Not synced yet")).toBeOnTheScreen();
});

test("reconnecting sends the pending change", async () => {
  const { server, setOnline } = await editCustomerOffline();

  await setOnline(true);

  expect(server.listRecords("customers")).toMatchObject([{ phone: "030 23125001" }]);
});

test.each(["This was deleted on another device.", "Phone: 030 23125001"])(
  "a rejected change shows %j",
  async (text) => {
    await openRejectedChange();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test("Try again sends a rejected change again", async () => {
  const server = await openRejectedChange();
  server.removeHandler(UPDATE_ROUTE);

  await pressButton("Try again");

  expect(server.listRecords("customers")).toMatchObject([{ phone: "030 23125001" }]);
});

test("a rejected edit of a deleted customer links to Recently deleted", async () => {
  const server = await openRejectedChange();
  server.setHandler("GET /customers/deleted", () => ({ data: { items: [], nextPageToken: null } }));

  await pressButton("Open Recently deleted");

  expect(screen).toHavePathname("/customers/deleted");
});

test("Discard removes a rejected change after a confirmation", async () => {
  await openRejectedChange();
  await pressButton("Discard");

  await pressButton("Discard change");

  expect(screen.getByText("Up to date")).toBeOnTheScreen();
});

test("a failed first download can be tried again", async () => {
  const server = createFakeServer({ customers: [customer] });
  server.isReachable = false;
  await renderApp("/customers", { server });
  server.isReachable = true;

  await pressButton("Try again");

  expect(screen.getByText("Birgit Müller")).toBeOnTheScreen();
});
