import { screen } from "@testing-library/react-native";

import { buildBusiness } from "@/test/factories";
import { fillField, pressButton, pressControl } from "@/test/renderApp";
import { doubleTapButton, renderDocument } from "@/test/renderDocument";

const getPreviewHtml = () => screen.getByLabelText("PDF preview").props.html;

async function generatePdf(documentFields, serverData) {
  const app = await renderDocument(documentFields, serverData);
  await pressButton("Generate PDF");
  return app;
}

test("a draft without lines gets no PDF", async () => {
  await generatePdf({ labourLines: [], materialLines: [] });

  expect(screen.getByText("Add labour or a material first.")).toBeOnTheScreen();
});

describe("before the first PDF", () => {
  const business = buildBusiness({ address: null, defaultVatPct: null, paymentDetails: null });

  test("the VAT question needs an answer", async () => {
    await generatePdf({ vatPct: 0 }, { business });

    await pressButton("Save and continue");

    expect(screen.getByText("Enter your VAT rate, or choose No VAT.")).toBeOnTheScreen();
  });

  test.each(["VAT 7%", "Hafenweg 2"])("the answers put %s on this draft", async (expectedText) => {
    await generatePdf({ vatPct: 0 }, { business });
    await fillField("Business address", "Hafenweg 2");
    await fillField("VAT rate", "7");

    await pressButton("Save and continue");

    expect(getPreviewHtml()).toContain(expectedText);
  });

  test("No VAT and blank fields are not asked for again", async () => {
    await generatePdf({ vatPct: 0 }, { business });
    await pressControl("checkbox", "No VAT");
    await pressButton("Save and continue");
    await pressButton("Close");

    await pressButton("Generate PDF");

    expect(screen.getByLabelText("PDF preview")).toBeOnTheScreen();
  });
});

test.each([
  ["Date it today", { issuedAt: "2027-03-15", dueAt: "2027-03-22" }],
  ["Keep 1 Mar", { issuedAt: "2027-03-01", dueAt: "2027-03-08" }],
])("%s gives a past draft the dates %j", async (answer, expectedDates) => {
  const { server } = await generatePdf({ issuedAt: "2027-03-01", dueAt: "2027-03-08" });

  await pressButton(answer);

  expect(server.listRecords("documents")).toMatchObject([expectedDates]);
});

test("a double tap shares one file, named after the number", async () => {
  const { adapters } = await generatePdf();

  await doubleTapButton("Share PDF");

  expect(adapters.sharing.shareFile.mock.calls).toMatchObject([[{ name: "INV-2027-001.pdf" }]]);
});

test("a plan that ends offline, with the preview open, watermarks the file", async () => {
  const business = buildBusiness({ planRenewsAt: "2027-03-15T10:00:00Z" });
  const { adapters, setOnline } = await generatePdf({}, { business });
  await setOnline(false);
  jest.setSystemTime(new Date("2027-03-15T10:00:01Z"));

  await pressButton("Share PDF");

  expect(adapters.printer.printPdf.mock.lastCall[0].html).toContain("FREE VERSION");
});

test("Mark as sent carries the content that was shared, not a later change", async () => {
  const { server, syncApp, listStatusChanges } = await generatePdf();
  await pressButton("Share PDF");
  server.putRecord("documents", { ...server.listRecords("documents")[0], marginPct: 50 });
  await syncApp();

  await pressButton("Mark as sent");

  expect(listStatusChanges()).toMatchObject([{ status: "sent", shownContent: { marginPct: 20 } }]);
});

test("Not yet leaves the draft as it is", async () => {
  const { listStatusChanges } = await generatePdf();
  await pressButton("Share PDF");

  await pressButton("Not yet");

  expect(listStatusChanges()).toEqual([]);
});

test("a failed print shows an error instead of the question", async () => {
  const { adapters } = await generatePdf();
  adapters.printer.printPdf.mockRejectedValue(new Error("ENOSPC"));

  await pressButton("Share PDF");

  expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
  expect(screen.queryByText("Mark as sent?")).not.toBeOnTheScreen();
});
