import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { printer } from "./printer";

jest.mock("expo-print");

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "generated.pdf");
    file.write(html);
    return { uri: file.uri };
  });
});

test("prints A4 pages at the default text size", async () => {
  await printer.printPdf({ html: "<p>Invoice</p>", fileName: "INV-2027-001.pdf" });

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "<p>Invoice</p>", width: 595, height: 842, textZoom: 100 });
});

test("stores the PDF in the cache directory under a sanitized name", async () => {
  expect(await printer.printPdf({ html: "<p>Quote</p>", fileName: "../Q-2027-001 A/B" })).toEqual({
    uri: `${Paths.cache.uri}Output/Q-2027-001-A-B.pdf`,
    name: "Q-2027-001-A-B.pdf",
    type: "application/pdf",
  });
});

test("replaces an earlier PDF of the same name", async () => {
  await printer.printPdf({ html: "first", fileName: "INV-2027-002.pdf" });

  const { uri } = await printer.printPdf({ html: "second", fileName: "INV-2027-002.pdf" });

  expect(await new File(uri).text()).toBe("second");
});
