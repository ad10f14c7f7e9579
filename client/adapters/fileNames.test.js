import { buildPdfFileName, sanitizeFileName } from "./fileNames";

test.each([
  ["customers-2027-03-15.csv", "customers-2027-03-15.csv"],
  ["Müller & Söhne.vcf", "Müller-Söhne.vcf"],
  ["../../a\\b.pdf", "a-b.pdf"],
  ['50% "off"?#\n\u202E.pdf', "50-off.pdf"],
  ["???.csv", "file.csv"],
  ["..", "file"],
])("sanitizes %j to %j", (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test("truncates a long name between code points and keeps the extension", () => {
  expect(sanitizeFileName(`a${"𠮷".repeat(200)}.pdf`)).toBe(`a${"𠮷".repeat(59)}.pdf`);
});

test.each(["INV-2027-001", "INV-2027-001.pdf"])("gives %j one PDF extension", (fileName) => {
  expect(buildPdfFileName(fileName)).toBe("INV-2027-001.pdf");
});
