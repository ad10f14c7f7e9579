import { screen } from "@testing-library/react-native";

import { buildBusiness, buildDocument, buildStaffMember } from "@/test/factories";
import { doubleTapButton, fillField, pressButton, pressControl, selectDate } from "@/test/renderApp";
import { DOCUMENT_PATH, renderDocument } from "@/test/renderDocument";

describe("a draft", () => {
  test("updates its total offline", async () => {
    const { setOnline } = await renderDocument();
    await setOnline(false);

    await pressButton("Increase margin");

    expect(screen.getByLabelText("Total: €625.00")).toBeOnTheScreen();
  });

  test("prices a new labour line at the chosen member's rate", async () => {
    const member = buildStaffMember();
    const { server } = await renderDocument({ labourLines: [] }, { staff: [member] });
    await pressButton("Add labour");
    await pressControl("radio", "Anna Becker");
    await fillField("Hours", "1,5");

    await pressButton("Save labour");

    expect(server.listRecords("documents")[0].labourLines).toEqual([
      { staffId: member.id, description: "Labour, Anna Becker", hours: 1.5, rate: 4000 },
    ]);
  });

  test("keeps the owner's first rate as the default", async () => {
    const { server } = await renderDocument({}, { business: buildBusiness({ defaultHourlyRate: null }) });
    await pressButton("Add labour");
    await fillField("Hours", "2");
    await fillField("Hourly rate", "55");

    await pressButton("Save labour");

    expect(server.business.defaultHourlyRate).toBe(5500);
  });

  test("removes a line", async () => {
    const { server } = await renderDocument();
    await pressButton(/Door buzzer/);

    await pressButton("Remove material");

    expect(server.listRecords("documents")[0].materialLines).toEqual([]);
  });

  test.each([
    ["Save material", ["Buzzer", "Cable"], ["Bell", "Cable"]],
    ["Save material", ["Adapter", "Cable"], ["Adapter", "Cable", "Bell"]],
    ["Save material", ["Adapter", "Buzzer XL", "Cable"], ["Adapter", "Bell", "Cable"]],
    ["Remove material", ["Buzzer", "Cable"], ["Cable"]],
    ["Remove material", ["Adapter", "Cable"], ["Adapter", "Cable"]],
  ])("keeps the other lines on %s after a sync has left %j", async (buttonName, syncedNames, expectedNames) => {
    const buildLines = (names) => names.map((name) => ({ name, qty: 1, unit: null, unitPrice: 500 }));
    const { server, syncApp } = await renderDocument({ materialLines: buildLines(["Adapter", "Buzzer", "Cable"]) });
    await pressButton(/^Buzzer/);
    await fillField("Material name", "Bell");
    server.putRecord("documents", { ...server.listRecords("documents")[0], materialLines: buildLines(syncedNames) });
    await syncApp();

    await pressButton(buttonName);

    expect(server.listRecords("documents")[0].materialLines.map(({ name }) => name)).toEqual(expectedNames);
  });

  test.each([
    ["Margin", "250", /Edit margin/, "Enter a margin from 0 to 200%."],
    ["Margin", "-1", /Edit margin/, "Enter a margin from 0 to 200%."],
    ["Quantity", "0", /Door buzzer/, "Enter a quantity above 0, up to 1 million."],
    ["Unit price", "abc", /Door buzzer/, "Enter an amount, like 12.50."],
    ["Hourly rate", "10000000", /10 h/, "Enter an amount under 10 million."],
  ])("refuses %s %s and stays unchanged", async (label, text, rowName, expectedMessage) => {
    const { server } = await renderDocument();
    await pressButton(rowName);
    await fillField(label, text);

    await pressButton(/^Save/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.listRequestBodies(`PATCH ${DOCUMENT_PATH}`)).toEqual([]);
  });

  test("refuses a line that makes the total too large, and keeps its text", async () => {
    await renderDocument();
    await pressButton(/Door buzzer/);
    await fillField("Quantity", "1000000");
    await fillField("Unit price", "9000");

    await pressButton("Save material");

    expect(screen.getByText(/The total is too large/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("9000")).toBeOnTheScreen();
  });

  test("refuses a due date before its issue date", async () => {
    await renderDocument();

    await selectDate(/^Due date/, new Date(2027, 2, 14));

    expect(screen.getByText("Choose the invoice date or a later day.")).toBeOnTheScreen();
  });

  test("becomes read-only when another device sends it", async () => {
    const { server, syncApp } = await renderDocument();
    server.putRecord("documents", { ...server.listRecords("documents")[0], status: "sent" });

    await syncApp();

    expect(screen.getByText(/This invoice is sent, so it can't be edited/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Door buzzer/ })).not.toBeOnTheScreen();
  });
});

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
