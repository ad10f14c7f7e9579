import { screen } from "@testing-library/react-native";

import { buildBusiness, buildStaffMember } from "@/test/factories";
import { fillField, pressButton, pressControl, selectDate } from "@/test/renderApp";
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

  test("keeps a typed line when another device sends it", async () => {
    const { server, syncApp } = await renderDocument();
    await pressButton("Add material");
    await fillField("Material name", "Bell");
    server.putRecord("documents", { ...server.listRecords("documents")[0], status: "sent" });

    await syncApp();

    expect(screen.getByLabelText("Material name")).toHaveDisplayValue("Bell");
  });

  test("becomes read-only when another device sends it", async () => {
    const { server, syncApp } = await renderDocument();
    server.putRecord("documents", { ...server.listRecords("documents")[0], status: "sent" });

    await syncApp();

    expect(screen.getByText(/This invoice is sent, so it can't be edited/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Door buzzer/ })).not.toBeOnTheScreen();
  });
});
