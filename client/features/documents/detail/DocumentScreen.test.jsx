import { screen } from "@testing-library/react-native";

import { buildBusiness, buildDocument } from "@/test/factories";
import { doubleTapButton, fillField, pressButton, selectDate } from "@/test/renderApp";
import { renderDocument } from "@/test/renderDocument";

describe("a document that has left draft", () => {
  test.each([
    ["Total with VAT: €714.00", {}],
    ["Total: €600.00", { vatPct: 0, vatAmount: 0, grossTotal: 60000 }],
  ])("ends its calculation with %s", async (expectedLabel, fields) => {
    await renderDocument({ status: "sent", ...fields });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("leads from an accepted quote to the job's first appointment", async () => {
    await renderDocument({ kind: "quote", status: "accepted" });

    await pressButton(/This job has no appointment yet/);

    expect(screen).toHavePathname("/appointments/new");
  });

  test("completes the open job of a sent invoice", async () => {
    const { server } = await renderDocument({ status: "sent" });

    await pressButton(/Mark as done/);

    expect(server.listRecords("jobs")).toMatchObject([{ status: "done" }]);
  });
});

describe("status actions", () => {
  test("the first Mark as sent asks for the business details and sends them in shownContent", async () => {
    const business = buildBusiness({ address: null, defaultVatPct: null });
    const { listStatusChanges } = await renderDocument({ vatPct: 0 }, { business });
    await pressButton("More actions");
    await pressButton("Mark as sent");
    await fillField("Business address", "Hafenweg 2");
    await fillField("VAT rate", "7");
    await pressButton("Save and continue");

    await pressButton("Mark as sent");

    expect(listStatusChanges()).toMatchObject([{ shownContent: { vatPct: 7, issuer: { address: "Hafenweg 2" } } }]);
  });

  test("a payment carries the chosen date", async () => {
    const { listStatusChanges } = await renderDocument({ status: "sent" });
    await pressButton("Mark as paid");

    await selectDate("Another day", new Date(2027, 2, 12));

    expect(listStatusChanges()).toEqual([{ status: "paid", paidAt: "2027-03-12" }]);
  });

  test("undoing a payment sends no shownContent", async () => {
    const { listStatusChanges } = await renderDocument({ status: "paid", paidAt: "2027-03-15" });
    await pressButton("More actions");

    await pressButton("Mark as unpaid");

    expect(listStatusChanges()).toEqual([{ status: "sent", paidAt: null }]);
  });

  test("an invoice is voided after a confirmation", async () => {
    const { listStatusChanges } = await renderDocument({ status: "sent" });
    await pressButton("More actions");
    await pressButton("Mark as void");

    await pressButton("Mark as void");

    expect(listStatusChanges()).toEqual([{ status: "void", paidAt: null }]);
  });

  test("an invoice cannot be deleted", async () => {
    await renderDocument();

    await pressButton("More actions");

    expect(screen.queryByText(/Delete/)).not.toBeOnTheScreen();
  });

  test("a quote is deleted after a confirmation", async () => {
    const { server } = await renderDocument({ kind: "quote" });
    await pressButton("More actions");
    await pressButton("Delete quote");

    await pressButton("Delete");

    expect(server.listRecords("documents")).toEqual([]);
  });

  test("a sent quote is accepted after a confirmation", async () => {
    const { listStatusChanges } = await renderDocument({ kind: "quote", status: "sent" });
    await pressButton("Mark accepted");
    await pressButton("Mark as accepted");

    expect(listStatusChanges()).toMatchObject([{ status: "accepted" }]);
  });

  test("an accepted quote becomes an invoice", async () => {
    const { server } = await renderDocument({ kind: "quote", status: "accepted" });

    await pressButton("Create invoice");

    expect(server.listRequestBodies("POST /documents")).toMatchObject([{ kind: "invoice", marginPct: 20 }]);
  });

  test("a double tap on Create invoice creates one invoice", async () => {
    const { server } = await renderDocument({ kind: "quote", status: "accepted" });

    await doubleTapButton("Create invoice");

    expect(server.listRequestBodies("POST /documents")).toHaveLength(1);
  });

  test("a double tap on Duplicate creates one draft", async () => {
    const { server } = await renderDocument({ status: "sent" });
    await pressButton("More actions");

    await doubleTapButton(/^Duplicate/);

    expect(server.listRequestBodies("POST /documents")).toHaveLength(1);
  });

  test("Duplicate makes a draft dated today", async () => {
    const { server } = await renderDocument({ status: "sent", issuedAt: "2027-02-01", dueAt: "2027-02-08" });
    await pressButton("More actions");

    await pressButton(/^Duplicate/);

    expect(server.listRequestBodies("POST /documents")).toMatchObject([
      { issuedAt: "2027-03-15", dueAt: "2027-03-22", labourLines: buildDocument().labourLines },
    ]);
  });
});
