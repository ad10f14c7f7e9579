import { getArrivalDelayMin, listScoreParts } from "./staffScore";

test.each([
  [50, [0.5, 0.5, 0.5], [25, 15, 10]],
  [100, [1, 1, 1], [50, 30, 20]],
  [0, [0, 0, 0], [0, 0, 0]],
  [63, [0.75, 0.75, 0.125], [38, 23, 2]],
])("the parts of the score %i add up to it", (score, [onTimeShare, marginPercentile, hoursShare], expectedPoints) => {
  const parts = listScoreParts({ score, onTimeShare, marginPercentile, hoursShare });

  expect(parts.map(({ points }) => points)).toEqual(expectedPoints);
});

test("an arrival delay is rounded up to the minute", () => {
  expect(getArrivalDelayMin({ start: "2027-03-16T07:30:00Z" }, "2027-03-16T07:45:01Z")).toBe(16);
});
