import mapValues from "lodash/mapValues";

import { buildDocument } from "@/test/factories";
import { createFormatter } from "@/utils/format";

import { buildDocumentHtml, getPdfFileName } from ".";

function buildHtml(overrides, options) {
  const formatter = createFormatter("en-GB");
  return buildDocumentHtml({ document: buildDocument(overrides), isWatermarked: false, formatter, ...options });
}

function buildText(overrides, options) {
  const [, bodyHtml] = buildHtml(overrides, options).split("</head>");
  return bodyHtml.replace(/(<[^>]*>|\s)+/g, " ");
}

describe("buildDocumentHtml", () => {
  const quote = { kind: "quote", number: "Q-2027-004" };
  const paidInvoice = { status: "paid", paidAt: "2027-03-20" };

  test.each([
    ["the issuer", {}, "Lindner Elektro Werkstraße 9, 10999 Berlin office@lindner.example Tax ID DE123456789"],
    ["the title and the job", {}, "Invoice INV-2027-001 Stairwell lighting"],
    ["an invoice's dates", {}, "Invoice date 15 Mar 2027 Due date 29 Mar 2027"],
    ["a quote's dates", quote, "Quote date 15 Mar 2027 Valid until 29 Mar 2027"],
    ["the service date", { serviceDate: "2027-03-12" }, "Date of work 12 Mar 2027"],
    ["the payment date", paidInvoice, "Paid on 20 Mar 2027"],
    ["a line with its margin", {}, "Labour 10 h €48.00 €480.00"],
    ["an invoice's totals", {}, "Total before VAT €600.00 VAT 19% €114.00 Amount due €714.00"],
    ["a quote's total", quote, "Quote total €714.00"],
    ["the margin row on request", { showMargin: true }, "Subtotal €500.00 Margin 20% €100.00 Total before VAT"],
    ["recalculated totals when the stored ones are stale", { materialLines: [] }, "Amount due €571.20"],
    ["the totals of a document without lines", { labourLines: [], materialLines: [] }, "Amount due €0.00"],
    ["the footer", {}, "Lindner Elektro · Invoice INV-2027-001 Page 1 of 1"],
    ["a continuation notice before a page break", { note: "x\n".repeat(40) }, "x Continued on page 2"],
    ["the note", { note: "Thank you!" }, "Note Thank you!"],
    ["the number as the payment reference", {}, "0000 00 Payment reference: INV-2027-001"],
    ["DRAFT without a number", { number: null }, "Invoice DRAFT Stairwell lighting"],
    ["VOID on a void document", { status: "void" }, "Invoice INV-2027-001 VOID"],
    ["PAID on a paid invoice", paidInvoice, "Invoice INV-2027-001 PAID"],
    ["the company first", { recipient: { name: "Eva Roth", company: "Roth KG" } }, "Bill to Roth KG Eva Roth"],
    ["the recipient's VAT ID", { recipient: { name: "Eva Roth", vatId: "DE987" } }, "Eva Roth VAT ID DE987"],
  ])("prints %s", (_name, overrides, expected) => {
    expect(buildText(overrides)).toContain(expected);
  });

  test.each([
    ["the margin by default", {}, /Margin|Subtotal/],
    ["the margin row at 0%", { showMargin: true, marginPct: 0 }, /Margin/],
    ["the continuation notice on the last page", {}, /Continued/],
    ["the VAT row at 0%", { vatPct: 0 }, /VAT/],
    ["DRAFT on a numbered draft", {}, /DRAFT/],
    ["the payment reference without a number", { number: null }, /reference/],
    ["absent values", { number: null, dueAt: null, issuer: { name: "Lindner" } }, /null|undefined|Tax ID|How to pay/],
    ["the request for payment on a paid invoice", paidInvoice, /Amount due|How to pay/],
    ["the request for payment on a void invoice", { status: "void" }, /Amount due|How to pay/],
    ["a name that repeats the company", { recipient: { name: "Lumen", company: "Lumen" } }, /Lumen Lumen/],
    ["the watermark of an earlier PDF", { watermarked: true }, /FREE VERSION/],
  ])("omits %s", (_name, overrides, pattern) => {
    expect(buildText(overrides)).not.toMatch(pattern);
  });

  test("formats amounts in the formatter's locale and the document's currency", () => {
    expect(buildText({ currency: "CHF" }, { formatter: createFormatter("de-DE") })).toContain("Amount due 714,00 CHF");
  });

  test("escapes every text field", () => {
    const markup = "<xmp>";
    const { issuer, recipient } = buildDocument();

    const html = buildHtml({
      number: markup,
      jobTitle: markup,
      note: markup,
      issuer: mapValues(issuer, () => markup),
      recipient: mapValues(recipient, (_value, field) => markup + field),
      labourLines: [{ description: markup, hours: 1, rate: 100 }],
      materialLines: [{ name: markup, qty: 1, unit: markup, unitPrice: 100 }],
    });

    expect(html).not.toContain(markup);
  });

  test("escapes the logo URI", () => {
    expect(buildHtml({}, { logoDataUri: 'data:," hidden="' })).toContain('src="data:,&quot; hidden=&quot;"');
  });
});

test.each([
  [{ number: "INV-2027-001" }, "INV-2027-001.pdf"],
  [{ number: null, kind: "quote" }, "Quote-draft.pdf"],
  [{ number: "../2027/1" }, "___2027_1.pdf"],
])("getPdfFileName names %j %s", (overrides, expected) => {
  expect(getPdfFileName(buildDocument(overrides))).toBe(expected);
});
