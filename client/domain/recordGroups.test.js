import { buildChangedGroups } from "./recordGroups";

const first = { id: "first", status: "sent" };
const second = { id: "second", status: "sent" };
const third = { id: "third", status: "draft" };

test("rebuilds only the groups that a record leaves and joins", () => {
  const paid = { ...second, status: "paid" };
  const diff = { addedRecords: [paid], removedRecords: new Set([second]) };

  const changedGroups = buildChangedGroups({ sent: [first, second], draft: [third] }, diff, ({ status }) => [status]);

  expect(changedGroups).toEqual({ sent: [first], paid: [paid] });
});
