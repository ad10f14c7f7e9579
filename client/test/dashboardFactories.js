/** The response of `GET /dashboard` on 15 March 2027. */

import { createId } from "./ids";

/** `revenues` are those of the last months, ending with March. */
export function buildTrend(revenues) {
  return [...Array(12 - revenues.length).fill(0), ...revenues].map((revenue, index) => ({
    month: new Date(Date.UTC(2026, 3 + index)).toISOString().slice(0, 7),
    revenue,
    invoiceCount: revenue > 0 ? 2 : 0,
  }));
}

export function buildStaffRankingEntry(overrides) {
  return {
    staffId: createId(),
    name: "Anna Becker",
    jobCount: 2,
    hours: 24.5,
    revenue: 300_000,
    profit: 120_000,
    ...overrides,
  };
}

export function buildJobRankingEntry(overrides) {
  return {
    rank: 1,
    jobId: createId(),
    isJobDeleted: false,
    title: "Wallbox",
    customerName: "Café Lumen",
    revenue: 300_000,
    hours: 48,
    hoursSource: "logged",
    labourCost: 120_000,
    materialCost: 42_000,
    materialSource: "logged",
    profit: 138_000,
    marginPct: 46,
    ...overrides,
  };
}

export function buildDashboard({
  trend = buildTrend([100_000, 400_000, 224_000]),
  jobRanking = [buildJobRankingEntry()],
  ...overrides
} = {}) {
  return {
    currency: "EUR",
    generatedAt: "2027-03-15T09:00:00Z",
    today: "2027-03-15",
    monthRevenue: trend.at(-1).revenue,
    previousMonthRevenue: trend.at(-2).revenue / 2,
    trend,
    staffRanking: [buildStaffRankingEntry()],
    jobRanking,
    jobCount: jobRanking.length,
    otherCurrencyInvoiceCount: 0,
    ...overrides,
  };
}
