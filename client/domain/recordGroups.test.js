import * as fc from "fast-check";
import keyBy from "lodash/keyBy";

import { buildChangedGroups, diffRecords } from "./recordGroups";

const first = { id: "first", status: "sent" };
const second = { id: "second", status: "sent" };
const third = { id: "third", status: "draft" };

test("an edit is a removal and an addition", () => {
  const paid = { ...second, status: "paid" };

  const diff = diffRecords({ first, second, third }, { first, second: paid, third });

  expect(diff).toEqual({ addedRecords: [paid], removedRecords: new Set([second]) });
});

test("finds exactly the differing records, in any order of the collections", () => {
  const versions = [..."abcde"].flatMap((id) => [1, 2].map((version) => ({ id, version })));
  const collection = fc.shuffledSubarray(versions).map((records) => keyBy(records, "id"));
  const subtractRecords = (left, right) => Object.values(left).filter((record) => right[record.id] !== record);

  fc.assert(
    fc.property(collection, collection, (previous, next) => {
      expect(diffRecords(previous, next)).toEqual({
        addedRecords: subtractRecords(next, previous),
        removedRecords: new Set(subtractRecords(previous, next)),
      });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("rebuilds only the groups that a record leaves and joins", () => {
  const paid = { ...second, status: "paid" };
  const diff = { addedRecords: [paid], removedRecords: new Set([second]) };

  const changedGroups = buildChangedGroups({ sent: [first, second], draft: [third] }, diff, ({ status }) => [status]);

  expect(changedGroups).toEqual({ sent: [first], paid: [paid] });
});
