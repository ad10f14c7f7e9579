import { createBarScale, getRevenueChangePct, listRankedJobs } from "./dashboard";

test.each([
  [112_000, 100_000, 12],
  [0, 100_000, -100],
  [99_999, 100_000, 0],
  [50_000, 0, null],
  [0, 0, null],
])("revenue of %i after %i is a change of %s percent", (monthRevenue, previousMonthRevenue, expectedPct) => {
  expect(getRevenueChangePct({ monthRevenue, previousMonthRevenue })).toBe(expectedPct);
});

test.each([
  ["profits", [400, 100], [1, 0.25]],
  ["one value", [7], [1]],
  ["a tie", [50, 50], [1, 1]],
  ["an extreme loss", [40, 20, -900], [1, 0.5, 1]],
  ["only losses", [-10, -40], [0.25, 1]],
  ["only zeros", [0, 0], [0, 0]],
])("scales the bars of %s", (_, values, expectedShares) => {
  expect(values.map(createBarScale(values))).toEqual(expectedShares);
});

test.each([
  [4, "highest", [1, 2, 3, 4]],
  [4, "lowest", [4, 3, 2, 1]],
  [9, "highest", [1, 2]],
  [9, "lowest", [9, 8]],
])("of %i jobs, the order %s lists the ranks %j", (jobCount, order, expectedRanks) => {
  const jobRanking = [1, 2, jobCount - 1, jobCount].map((rank) => ({ rank }));

  expect(listRankedJobs({ jobRanking, jobCount }, order).map(({ rank }) => rank)).toEqual(expectedRanks);
});
