import { buildDashboard, buildJobRankingEntry, buildStaffRankingEntry, buildTrend } from "@/test/dashboardFactories";

import { logInDemoOwner } from "../support/account";
import { getButton, getText, signInUser } from "../support/app";
import { captureScreen, captureSheet } from "../support/captureScreen";
import { API_URL } from "../support/endpoints";
import { expect, test } from "../support/fixtures";

const DASHBOARD_URL = `${API_URL}/dashboard`;
const LONG_NAME = "Maximiliane Alexandra von Hohenzollern-Sigmaringen-Oberndorf";

test("figures of the demo business", async ({ page, context }) => {
  await signInUser(page, await logInDemoOwner());
  await expect(page.getByRole("slider")).toBeVisible();
  await captureScreen(page, "dashboard");
  await captureSheet(page, /^Revenue in/, "dashboard-revenue");
  await captureSheet(page, /^Overdue:/, "dashboard-overdue");

  await context.setOffline(true);
  await page.getByRole("slider").click();
  await captureScreen(page, "dashboard-offline");

  await getButton(page, /^Jobs/).scrollIntoViewIfNeeded();
  await captureScreen(page, "dashboard-end");
});

test("reports of the demo business", async ({ page }) => {
  await signInUser(page, await logInDemoOwner());
  await getButton(page, "See all: Most profitable staff").click();
  await captureScreen(page, "dashboard-staff-report");
  await captureSheet(page, / costs$/, "dashboard-staff-profit");

  await getButton(page, "Back").click();
  await getButton(page, "See all: Best jobs by margin").click();
  await captureScreen(page, "dashboard-job-report");
  await captureSheet(page, / costs$/, "dashboard-job-profit");
});

test("first use", async ({ page, owner }) => {
  await signInUser(page, owner);
  await expect(getButton(page, "Add customer")).toBeVisible();
  await captureScreen(page, "dashboard-first-use");

  await owner.post("/customers", { name: "Birgit Müller" });
  await expect(getButton(page, "New job")).toBeVisible();
  await captureScreen(page, "dashboard-no-invoices");
});

test("long names, large amounts and losses", async ({ page }) => {
  const json = buildDashboard({
    trend: buildTrend([4_000_000, 0, 30_000_000, 123_456_789]),
    staffRanking: [
      buildStaffRankingEntry({ name: LONG_NAME, revenue: 157_456_789, profit: 123_456_789 }),
      buildStaffRankingEntry({ staffId: null, profit: -12_000_000 }),
    ],
    jobRanking: [
      buildJobRankingEntry({
        title: LONG_NAME,
        customerName: LONG_NAME,
        revenue: 123_618_789,
        profit: 123_456_789,
        marginPct: 99.87,
      }),
      buildJobRankingEntry({ rank: 2, revenue: 120_000, profit: -42_000, marginPct: -35, isJobDeleted: true }),
      buildJobRankingEntry({ rank: 3, title: "Warranty repair", revenue: 0, profit: -162_000, marginPct: null }),
    ],
    otherCurrencyInvoiceCount: 2,
  });
  await page.route(DASHBOARD_URL, (route) => route.fulfill({ json }));
  await signInUser(page, await logInDemoOwner());
  await expect(page.getByRole("slider")).toBeVisible();
  await captureScreen(page, "dashboard-extremes");

  await getButton(page, "See all: Best jobs by margin").click();
  await captureScreen(page, "dashboard-extremes-report");
  await captureSheet(page, / costs$/, "dashboard-extremes-profit");
});

test("loading, failure and a year without revenue", async ({ page }) => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  await page.route(DASHBOARD_URL, async (route) => route.fulfill(await response));
  await signInUser(page, await logInDemoOwner());
  await expect(page.getByRole("progressbar", { name: "Loading revenue" })).toBeVisible();
  await captureScreen(page, "dashboard-loading");

  sendResponse({ status: 503, json: { code: "database_unavailable", message: "database is unavailable" } });
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "dashboard-load-failed");

  const json = buildDashboard({ trend: buildTrend([]), staffRanking: [], jobRanking: [] });
  await page.route(DASHBOARD_URL, (route) => route.fulfill({ json }));
  await getButton(page, "Try again").click();
  await expect(getText(page, /^No revenue/)).toBeVisible();
  await captureScreen(page, "dashboard-no-revenue");

  await page.goto("/reports/staff");
  await expect(getText(page, "Nothing to rank yet")).toBeVisible();
  await captureScreen(page, "dashboard-empty-report");
});
