import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildCustomer, buildFreeBusiness } from "@/test/factories";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const birgit = buildCustomer({ name: "Birgit Müller", phone: "+49 171 3920045", createdAt: "2026-01-05T09:00:00Z" });
const duplicate = buildCustomer({ name: "B. Mueller", phone: "0171 3920045" });

describe("merge", () => {
  const mergeUrl = `/customers/merge?customerId=${birgit.id}&otherId=${duplicate.id}`;

  function createMergeServer() {
    const server = createFakeServer({ customers: [birgit, duplicate] });
    const counts = { jobCount: 2, quoteCount: 0, invoiceCount: 0, noteCount: 1 };
    for (const customer of [birgit, duplicate]) {
      server.setHandler(`POST /customers/${customer.id}/merge/preview`, () => ({ data: { customer, counts } }));
      server.setHandler(`POST /customers/${customer.id}/merge`, ({ body }) => {
        server.removeRecord("customers", body.otherId);
        return { data: customer };
      });
    }
    return server;
  }

  async function confirmMerge() {
    await pressButton("Merge customers");
    await pressButton("Merge");
  }

  test("merging a listed pair keeps the older customer and returns to the list", async () => {
    const { server } = await renderApp("/customers/duplicates", { server: createMergeServer() });
    await pressButton("Merge");

    await confirmMerge();

    expect(server.listRecords("customers")).toEqual([birgit]);
    expect(screen.getByText("No duplicates")).toBeOnTheScreen();
  });

  test("a double tap on a menu item opens its screen once", async () => {
    await renderApp("/customers", { server: createMergeServer() });
    await pressButton("Manage customers");
    const menuItem = screen.getByRole("button", { name: /^Possible duplicates/ });
    await settleApp(() => {
      fireEvent.press(menuItem);
      fireEvent.press(menuItem);
    });

    await pressButton("Back");

    expect(screen).toHavePathname("/customers");
  });

  test("Not the same is remembered after a restart", async () => {
    const { server, adapters } = await renderApp("/customers/duplicates", { server: createMergeServer() });
    await pressButton("Not the same");
    screen.unmount();

    await renderApp("/customers/duplicates", { server, adapters });

    expect(await screen.findByText("No duplicates")).toBeOnTheScreen();
  });

  test("a hidden pair can be shown again", async () => {
    await renderApp("/customers/duplicates", { server: createMergeServer() });
    await pressButton("Not the same");

    await pressButton("Show 1 hidden pair again");

    expect(screen.getByRole("heading", { name: "Same number" })).toBeOnTheScreen();
  });

  async function mergeOpenCustomerIntoDuplicate() {
    await renderApp("/customers", { server: createMergeServer() });
    await pressButton(/Birgit Müller/);
    await pressButton("More actions");
    await pressButton("Merge with another customer");
    await pressButton(/B\. Mueller/);
    await pressControl("radio", /B\. Mueller/);
    await confirmMerge();
  }

  test("keeping the other customer opens it", async () => {
    await mergeOpenCustomerIntoDuplicate();

    expect(screen).toHavePathname(`/customers/${duplicate.id}`);
  });

  test("Back skips the removed customer", async () => {
    await mergeOpenCustomerIntoDuplicate();

    await pressButton("Back");

    expect(screen).toHavePathname("/customers");
  });

  test("the preview names the records that move", async () => {
    await renderApp(mergeUrl, { server: createMergeServer() });

    expect(screen.getByText(/Birgit Müller also gets 2 jobs and 1 note/)).toBeOnTheScreen();
  });

  test("a merge that would exceed a limit says what to do", async () => {
    const server = createMergeServer();
    server.setHandler(`POST /customers/${birgit.id}/merge/preview`, () => buildErrorResponse(409, "merge_too_large"));

    await renderApp(mergeUrl, { server });

    expect(screen.getByText(/Shorten one of them first/)).toBeOnTheScreen();
  });

  test("cannot merge offline", async () => {
    const { setOnline } = await renderApp(mergeUrl, { server: createMergeServer() });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Merge customers" })).toBeDisabled();
  });

  test("the preview loads again on reconnect", async () => {
    const { setOnline } = await renderApp(mergeUrl, { server: createMergeServer() });
    await setOnline(false);

    await setOnline(true);

    expect(screen.getByRole("button", { name: "Merge customers" })).toBeEnabled();
  });

  test("says so when another device removes one of the customers", async () => {
    const { server, syncApp } = await renderApp(mergeUrl, { server: createMergeServer() });
    server.removeRecord("customers", duplicate.id);

    await syncApp();

    expect(screen.getByText("Nothing to merge")).toBeOnTheScreen();
  });
});

describe("restore", () => {
  const restoreRoute = `POST /customers/${birgit.id}/restore`;
  const buildDeletedCustomer = ({ id, name }, jobCount = 2) => ({
    id,
    name,
    company: null,
    deletedAt: "2027-03-13T09:00:00Z",
    erasesAt: "2027-04-12T09:00:00Z",
    counts: { jobCount, appointmentCount: 0, timeEntryCount: 0, quoteCount: 0, noteCount: 1 },
  });

  function createRestoreServer({ jobCount, ...serverData } = {}) {
    const server = createFakeServer(serverData);
    server.setHandler("GET /customers/deleted", () => {
      const items = server.listRecords("customers").includes(birgit) ? [] : [buildDeletedCustomer(birgit, jobCount)];
      return { data: { items, nextPageToken: null } };
    });
    server.setHandler(restoreRoute, () => server.putRecord("customers", birgit));
    return server;
  }

  async function openRestoreSheet(serverData) {
    const app = await renderApp("/customers/deleted", { server: createRestoreServer(serverData) });
    await pressButton(/Birgit Müller/);
    return app;
  }

  test("a row has the days left and what comes back", async () => {
    await renderApp("/customers/deleted", { server: createRestoreServer() });

    expect(screen.getByRole("button", { name: /Birgit/ })).toHaveTextContent(
      /Deleted \d+ Mar · 2 jobs and 1 note.*28 days left/,
    );
  });

  test("lists every page", async () => {
    const server = createFakeServer();
    server.setHandler("GET /customers/deleted", ({ params }) => ({
      data: params.pageToken
        ? { items: [buildDeletedCustomer(duplicate)], nextPageToken: null }
        : { items: [buildDeletedCustomer(birgit)], nextPageToken: duplicate.id },
    }));

    await renderApp("/customers/deleted", { server });

    expect(screen.getAllByText("28 days left")).toHaveLength(2);
  });

  test("a customer that was deleted offline is listed on reconnect", async () => {
    const server = createRestoreServer({ customers: [birgit] });
    const { setOnline } = await renderApp("/customers", { server });
    await pressButton(/Birgit Müller/);
    await setOnline(false);
    await pressButton("More actions");
    await pressButton("Delete customer");
    await pressButton("Delete");
    await settleApp(() => router.push("/customers/deleted"));

    await setOnline(true);

    expect(screen.getByText("28 days left")).toBeOnTheScreen();
  });

  test("a restored customer leaves the list", async () => {
    await openRestoreSheet();

    await pressButton("Restore customer");

    expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
  });

  test("more jobs than the free plan allows lead to the Paywall for jobs", async () => {
    await openRestoreSheet({ business: buildFreeBusiness(), jobCount: 4 });

    await pressButton("Upgrade to restore");

    expect(screen).toHavePathnameWithParams("/paywall?limit=jobs");
  });

  test("a 402 opens the Paywall", async () => {
    const { server } = await openRestoreSheet({ business: buildFreeBusiness() });
    server.setHandler(restoreRoute, () => buildErrorResponse(402, "plan_limit_reached"));

    await pressButton("Restore customer");

    expect(screen).toHavePathname("/paywall");
  });

  test("an expired restore is explained", async () => {
    const { server } = await openRestoreSheet();
    server.setHandler(restoreRoute, () => buildErrorResponse(410, "restore_expired"));

    await pressButton("Restore customer");

    expect(screen.getByRole("alert")).toHaveTextContent(/over 30 days ago/);
  });
});
