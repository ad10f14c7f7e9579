import { sortByDay } from "./sortByDay";

const sortRecords = (records) =>
  sortByDay(
    records,
    ({ date }) => date,
    ({ createdAt }) => createdAt,
  );

test("orders records with equal timestamps the same way from any input order", () => {
  const records = ["a", "b"].map((id) => ({ id, date: "2027-03-01", createdAt: "2027-03-01T09:00:00Z" }));

  expect(sortRecords(records.toReversed())).toEqual(sortRecords(records));
});
