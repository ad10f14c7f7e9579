import vectors from "../../../test-vectors/document-totals.json";
import { calculateLineAmount, calculateTotals } from "./totals";

test.each(vectors)("$name", ({ input, expected }) => {
  expect(calculateTotals(input)).toEqual(expected);
});

test("rounds half a cent of a line amount up", () => {
  expect(calculateLineAmount(0.25, 4250)).toBe(1063);
});
