import { screen } from "@testing-library/react-native";

import { deviceValues } from "@/store/storedValues";
import { buildBusiness } from "@/test/factories";
import { doubleTapButton, fillField, pressButton, pressControl, settleApp } from "@/test/renderApp";
import { renderDocument } from "@/test/renderDocument";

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

  test.each([
    [0, 20],
    [10, 10],
  ])("a draft's 20%% margin turns defaultMarginPct=%i into %i", async (defaultMarginPct, expectedPct) => {
    const { server } = await generatePdf({}, { business: { ...business, defaultMarginPct } });

    await pressButton("Save and continue");

    expect(server.business.defaultMarginPct).toBe(expectedPct);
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
  ["Use today's date", { issuedAt: "2027-03-15", dueAt: "2027-03-22" }],
  ["Keep 1 Mar", { issuedAt: "2027-03-01", dueAt: "2027-03-08" }],
])("%s gives a past draft the dates %j", async (answer, expectedDates) => {
  const { server } = await generatePdf({ issuedAt: "2027-03-01", dueAt: "2027-03-08" });

  await pressButton(answer);

  expect(server.listRecords("documents")).toMatchObject([expectedDates]);
});

test.each([
  ["Add 19% VAT", "€714.00"],
  ["Without VAT", "€600.00"],
])("%s makes %s due on a draft that lacks the default VAT rate", async (answer, expectedAmount) => {
  await generatePdf({ vatPct: 0 });

  await pressButton(answer);

  expect(getPreviewHtml().split('class="row gross-total"')[1]).toContain(expectedAmount);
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

describe("the rating prompt", () => {
  async function openPreviewWithHistory(documentIds) {
    const { adapters } = await generatePdf();
    await settleApp(() => deviceValues.setValue("ratingHistory", { documentIds, promptedAt: null }));
    return adapters;
  }

  test.each([
    [["1", "2", "3", "4"], 1],
    [["1", "2", "3"], 0],
    [["1", "2", "3", "document-id"], 0],
  ])("after the documents %j, sharing requests it %i times", async (documentIds, expectedCount) => {
    const { storeReview } = await openPreviewWithHistory(documentIds);
    await pressButton("Share PDF");

    await pressButton("Mark as sent");

    expect(storeReview.requestReview).toHaveBeenCalledTimes(expectedCount);
  });

  test("waits until the Mark as sent dialog is answered", async () => {
    const { storeReview } = await openPreviewWithHistory(["1", "2", "3", "4"]);

    await pressButton("Share PDF");

    expect(storeReview.requestReview).not.toHaveBeenCalled();
  });
});
