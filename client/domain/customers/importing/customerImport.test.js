import openApi from "../../../../server/openapi.json";
import { FIELD_LABELS, isNameColumnMissing, listUnusedContent } from "./columns";
import { getFileSizeErrorCode } from "./fileErrors";
import { describeRowIssue, selectNewRows } from "./rows";

const { ImportColumn, RowIssue } = openApi.components.schemas;

test("every column field of the API has a label", () => {
  expect(new Set(Object.keys(FIELD_LABELS))).toEqual(new Set(ImportColumn.properties.field.enum));
});

test.each(RowIssue.properties.code.enum)("the issue %s has its own message", (code) => {
  expect(describeRowIssue({ code }, "csv")).not.toBe("Check these details.");
});

test.each([
  ["csv", null, "Same e-mail as your customer Petra Lind."],
  ["xlsx", 4, "Same e-mail as row 4, Petra Lind."],
  ["vcard", 4, "Same e-mail as card 4, Petra Lind."],
])("a %s match with matchedRowNumber=%j says where the match is", (format, matchedRowNumber, expectedText) => {
  const issue = { code: "same_email", matchedName: "Petra Lind", matchedRowNumber };

  expect(describeRowIssue(issue, format)).toBe(expectedText);
});

test.each([
  [0, "file_empty"],
  [20 * 1024 * 1024, null],
  [20 * 1024 * 1024 + 1, "file_too_large"],
  [null, null],
])("a size of %j bytes gives the error code %j", (byteCount, expectedCode) => {
  expect(getFileSizeErrorCode(byteCount)).toBe(expectedCode);
});

test.each([
  [[], false],
  [[{ field: "company", sample: "Café Lumen" }], false],
  [[{ field: "name", sample: null }], true],
  [[{ field: "phone", sample: "030 23125001" }], true],
])("isNameColumnMissing(%j) is %j", (columns, expectedResult) => {
  expect(isNameColumnMissing(columns)).toBe(expectedResult);
});

test("the unused content omits empty columns", () => {
  const preview = {
    columns: [
      { index: 0, header: "Balance", sample: "12.00", field: "unused" },
      { index: 1, header: "Pager", sample: null, field: "unused" },
      { index: 2, header: null, sample: "x", field: "unused" },
    ],
    skippedRows: [{ rowNumber: 1, text: "Customer list" }],
    unusedSheets: ["Suppliers"],
    unusedProperties: ["BDAY"],
  };

  expect(listUnusedContent(preview).map(({ text }) => text)).toEqual([
    "Balance, Column 3",
    "Suppliers",
    "Birthday",
    "“Customer list” (row 1)",
  ]);
});

test("a row that was deselected stays so after a change of columns", () => {
  const buildRows = (statuses) => statuses.map((status, index) => ({ rowNumber: index + 1, status }));
  const previousReview = { rows: buildRows(["new", "new", "invalid", "new"]), selectedRowNumbers: new Set([1, 4]) };

  expect(selectNewRows(buildRows(["new", "new", "new", "duplicate"]), previousReview)).toEqual(new Set([1, 3]));
});
