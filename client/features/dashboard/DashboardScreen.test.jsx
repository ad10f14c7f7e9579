import { fireEvent, screen } from "@testing-library/react-native";

import { buildDashboard, buildTrend } from "@/test/dashboardFactories";
import { buildAppointment, buildBusiness, buildCustomer, buildDocument, buildJob } from "@/test/factories";
import { buildErrorResponse, createFakeServer } from "@/test/fakeServer";
import { pressButton, pressControl, renderApp, settleApp } from "@/test/renderApp";

const customer = buildCustomer();
const job = buildJob({ customerId: customer.id });
const paidInvoice = buildDocument({ status: "paid" });

function renderFigures(dashboardFields, records) {
  const server = createFakeServer({ customers: [customer], jobs: [job], documents: [paidInvoice], ...records });
  const dashboard = buildDashboard(dashboardFields);
  server.setHandler("GET /dashboard", () => ({ data: dashboard }));
  return renderApp("/dashboard", { server });
}

function selectPreviousMonth() {
  const chart = screen.getByRole("adjustable", { name: "Revenue by month" });
  return settleApp(() => fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } }));
}

describe("first use", () => {
  const draft = buildDocument({ jobId: job.id, customerId: customer.id });

  test.each([
    ["nothing", {}, "Add customer", "/customers/new"],
    ["a customer", { customers: [customer] }, "New job", "/jobs/new"],
    ["a job", { customers: [customer], jobs: [job] }, "Create invoice", "/documents/new"],
    ["a draft", { customers: [customer], documents: [draft] }, "Open draft invoice", `/documents/${draft.id}`],
    [
      "no address",
      { business: buildBusiness({ address: null }) },
      /Complete your business profile/,
      "/business-profile",
    ],
  ])("a business with %s is offered its next step", async (_, records, buttonName, expectedPathname) => {
    await renderApp("/dashboard", records);

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("the latest of several draft invoices is offered", async () => {
    const documents = [1, 3, 2].map((day) => ({
      ...draft,
      id: `draft-${day}`,
      createdAt: `2027-03-0${day}T09:00:00Z`,
    }));
    await renderApp("/dashboard", { customers: [customer], documents });

    await pressButton("Open draft invoice");

    expect(screen).toHavePathname("/documents/draft-3");
  });

  test("a completed step is no longer offered", async () => {
    await renderApp("/dashboard");

    expect(screen.queryByText("Complete your business profile")).toBeNull();
  });
});

describe("revenue", () => {
  test.each([
    [200_000, "+12% on February"],
    [448_000, "-50% on February"],
    [224_000, "Level with February"],
    [0, "2 invoices"],
  ])("after %i cents in the same days of last month, the badge says %s", async (previousMonthRevenue, expectedText) => {
    await renderFigures({ previousMonthRevenue });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("the chart has a text summary", async () => {
    await renderFigures();

    expect(screen.getByText("€7,240 in 12 months, most in February")).toBeOnTheScreen();
  });

  test("a screen reader steps through the months", async () => {
    await renderFigures();

    await selectPreviousMonth();

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "Revenue in February: €4,000" });
  });

  test("the selected month leads to its invoices", async () => {
    await renderFigures();
    await selectPreviousMonth();

    await pressButton(/Revenue in February/);
    await pressButton("See invoices");

    expect(screen).toHavePathnameWithParams("/documents?filter=revenue&month=2027-02");
  });

  test("the explanation names the days that are compared", async () => {
    await renderFigures();

    await pressButton(/Revenue in March/);

    expect(screen.getByLabelText("Last month, to 15 Feb: €2,000.00")).toBeOnTheScreen();
  });

  test("a year without revenue has a message in place of the chart", async () => {
    await renderFigures({ trend: buildTrend([]), staffRanking: [], jobRanking: [] });

    expect(screen.getByText(/No revenue in the last 12 months/)).toBeOnTheScreen();
    expect(screen.queryByRole("adjustable")).toBeNull();
  });

  test("invoices in another currency are mentioned", async () => {
    await renderFigures({ otherCurrencyInvoiceCount: 2 });

    expect(screen.getByText("Figures in EUR leave out 2 invoices in another currency.")).toBeOnTheScreen();
  });
});

describe("figures from the device", () => {
  const documents = [
    buildDocument({ kind: "quote", status: "sent", grossTotal: 731_000 }),
    buildDocument({ status: "sent", dueAt: "2027-03-14", grossTotal: 48_000 }),
    buildDocument({ status: "sent", dueAt: "2027-03-14", currency: "CHF" }),
    buildDocument({ status: "sent", dueAt: "2027-03-15" }),
    buildDocument({ status: "void", dueAt: "2027-03-01" }),
  ];
  const appointments = ["2027-03-14T23:30:00Z", "2027-03-15T23:30:00Z"].map((start) =>
    buildAppointment({ jobId: job.id, start }),
  );

  test.each([
    ["Booked today: 1", "Open calendar", "/calendar"],
    ["Open quotes: €7,310", "See quotes", "/documents"],
    ["Overdue: €480", "See invoices", "/documents"],
  ])("%s leads to its records", async (figureName, linkName, expectedPathname) => {
    await renderFigures({}, { documents, appointments });

    await pressButton(figureName);
    await pressButton(linkName);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("an appointment of a cancelled job is not counted", async () => {
    await renderFigures({}, { appointments, jobs: [{ ...job, status: "cancelled" }] });

    expect(screen.getByRole("button", { name: "Booked today: 0" })).toBeOnTheScreen();
  });

  test("today's appointment opens from its row", async () => {
    await renderFigures({}, { appointments });

    await pressButton(/Stairwell lighting/);

    expect(screen).toHavePathname(`/appointments/${appointments[0].id}`);
  });

  test("invoices that were due on the same day are listed oldest first", async () => {
    const overdueInvoices = ["c", "a", "b"].map((id, index) =>
      buildDocument({
        id,
        status: "sent",
        dueAt: "2027-03-14",
        number: `INV-${index}`,
        createdAt: `2027-02-28T09:0${index}:00Z`,
      }),
    );

    await renderFigures({}, { documents: overdueInvoices });

    expect(screen.getAllByText(/^INV-/).map(({ props }) => props.children)).toEqual(["INV-0", "INV-1", "INV-2"]);
  });

  test("the overdue invoices lead to the filtered list", async () => {
    await renderFigures({}, { documents });

    await pressButton("See all: Overdue invoices");

    expect(screen).toHavePathnameWithParams("/documents?filter=overdue");
  });
});

describe("refreshing", () => {
  test("the figures follow a change of the records", async () => {
    const { server, syncApp } = await renderFigures();
    server.setHandler("GET /dashboard", () => ({ data: buildDashboard({ trend: buildTrend([5000, 284_000]) }) }));
    server.putRecord("documents", buildDocument({ status: "sent" }));

    await syncApp();

    expect(screen.getByText("€2,840")).toBeOnTheScreen();
  });

  test("nothing is requested while another tab shows", async () => {
    const { server, syncApp } = await renderFigures();
    await pressControl("tab", "More");
    server.putRecord("documents", buildDocument({ status: "sent" }));

    await syncApp();

    expect(server.listRequestBodies("GET /dashboard")).toHaveLength(1);
  });

  test("offline, the cached figures show with their age", async () => {
    const { server, adapters, setOnline } = await renderFigures();
    await setOnline(false);
    screen.unmount();

    await renderApp("/dashboard", { server, adapters, now: new Date("2027-03-17T09:00:00Z") });

    expect(screen.getByText("€2,240")).toBeOnTheScreen();
    expect(screen.getByText("Figures updated 2 days ago")).toBeOnTheScreen();
  });

  test("a failed update says that the figures are old", async () => {
    const { server, syncApp } = await renderFigures();
    server.setHandler("GET /dashboard", () => buildErrorResponse(500, "internal_error"));
    server.putRecord("customers", buildCustomer());

    await syncApp();

    expect(screen.getByText("Couldn't update. These figures are from less than a minute ago.")).toBeOnTheScreen();
  });

  test("a failed first load can be retried", async () => {
    const { server } = await renderApp("/dashboard", { documents: [paidInvoice] });
    server.setHandler("GET /dashboard", () => ({ data: buildDashboard() }));

    await pressButton("Try again");

    expect(screen.getByText("€2,240")).toBeOnTheScreen();
  });
});
