import { findMarketRate, suggestPrice } from "./pricing";

const team = [
  { hourlyRate: 4000, score: 86 },
  { hourlyRate: 5000, score: 71 },
];

test("uses the market rate when it is above the team's average", () => {
  expect(suggestPrice({ hours: 24, team, marketRate: 4800, marginPct: 20 })).toEqual({
    price: 146_120,
    blendedRate: 5074,
    averageRate: 4500,
    isMarketRateUsed: true,
    averageScore: 78.5,
    scoreFactor: 1.057,
  });
});

test.each([2800, 4500, undefined])(
  "uses the team's average with its score factor at a market rate of %s",
  (marketRate) => {
    expect(suggestPrice({ hours: 24, team, marketRate, marginPct: 20 })).toMatchObject({
      price: 136_987,
      isMarketRateUsed: false,
    });
  },
);

test.each([
  [0, 9000],
  [50, 10_000],
  [100, 11_000],
])("a score of %i turns a rate of 10000 into %i", (score, expectedRate) => {
  expect(suggestPrice({ hours: 1, team: [{ hourlyRate: 10_000, score }], marginPct: 0 }).blendedRate).toBe(
    expectedRate,
  );
});

test("rounds half a cent up where floating point would round down", () => {
  expect(suggestPrice({ hours: 1, team: [{ hourlyRate: 50, score: 50 }], marginPct: 15 }).price).toBe(58);
});

test("does not round the average rate before multiplying", () => {
  const unevenTeam = [3333, 3333, 3334].map((hourlyRate) => ({ hourlyRate, score: 50 }));

  expect(suggestPrice({ hours: 300, team: unevenTeam, marginPct: 0 }).price).toBe(1_000_000);
});

test("a market rate does not apply in another currency", () => {
  const marketRates = [{ projectType: "repair", currency: "EUR", medianHourly: 5200 }];

  expect(findMarketRate(marketRates, { projectType: "repair", currency: "GBP" })).toBeUndefined();
});
