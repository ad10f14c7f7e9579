import { screen } from "@testing-library/react-native";

import { buildDashboard, buildJobRankingEntry, buildStaffRankingEntry } from "@/test/dashboardFactories";
import { buildDocument, buildJob } from "@/test/factories";
import { createFakeServer } from "@/test/fakeServer";
import { pressButton, pressControl, renderApp } from "@/test/renderApp";

const job = buildJob();

function renderRankings(dashboardFields, url = "/dashboard") {
  const server = createFakeServer({ jobs: [job], documents: [buildDocument({ status: "paid" })] });
  const dashboard = buildDashboard(dashboardFields);
  server.setHandler("GET /dashboard", () => ({ data: dashboard }));
  return renderApp(url, { server });
}

test("a staff row leads to the member", async () => {
  await renderRankings({ staffRanking: [buildStaffRankingEntry({ staffId: "anna-id" })] });

  await pressButton("Anna Becker, €1,200");
  await pressButton("Open staff member");

  expect(screen).toHavePathname("/staff/anna-id");
});

test("the staff report shows the owner's calculation", async () => {
  await renderRankings({ staffRanking: [buildStaffRankingEntry({ staffId: null })] });

  await pressButton("See all: Most profitable staff");

  expect(screen.getByLabelText("You, €1,200, 24.5 h on 2 jobs, €3,000 revenue − €1,800 costs")).toBeOnTheScreen();
});

test("the rounded amounts of a calculation add up", async () => {
  const staffRanking = [buildStaffRankingEntry({ revenue: 10_040, profit: 4_080 })];

  await renderRankings({ staffRanking }, "/reports/staff");

  expect(screen.getByLabelText(/€41, .*€100 revenue − €59 costs/)).toBeOnTheScreen();
});

test("a job row shows its calculation", async () => {
  await renderRankings();

  await pressButton("Wallbox, 46% · €1,380");

  expect(screen.getAllByRole("group").map(({ props }) => props["aria-label"])).toEqual([
    "Revenue: €3,000.00",
    "Labour, 48 h: − €1,200.00",
    "Materials: − €420.00",
    "Profit: €1,380.00",
    "Profit margin: 46%",
  ]);
});

test.each([
  [false, "Open job", `/jobs/${job.id}`],
  [true, "See invoices", "/documents"],
])("with isJobDeleted=%s, a job row offers %s", async (isJobDeleted, linkName, expectedPathname) => {
  await renderRankings({ jobRanking: [buildJobRankingEntry({ jobId: job.id, isJobDeleted })] });
  await pressButton("See all: Best jobs by margin");

  await pressButton(/^Wallbox/);
  await pressButton(linkName);

  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  ["a loss", { profit: -30_000, marginPct: -10 }, "-10% · -€300"],
  ["no revenue", { revenue: 0, profit: -162_000, marginPct: null }, "-€1,620"],
])("a job with %s shows its negative profit", async (_, fields, expectedText) => {
  await renderRankings({ jobRanking: [buildJobRankingEntry(fields)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the job report lists the lowest margins of a shortened ranking", async () => {
  const jobRanking = [buildJobRankingEntry(), buildJobRankingEntry({ rank: 240, title: "Cellar rewiring" })];
  await renderRankings({ jobRanking, jobCount: 240 }, "/reports/jobs");

  await pressControl("tab", "Lowest margin");

  expect(screen.getByText(/^Rank /)).toHaveTextContent("Rank 240 · Café Lumen");
});
