/** The documents that the PDF tests print. */

import { buildDocument } from "@/test/factories";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="12" fill="#0F172A"/><path d="M27 9 14 27h9l-2 12 13-18h-9z" fill="#FFF"/></svg>`;
export const LOGO_DATA_URI = `data:image/svg+xml;base64,${btoa(LOGO_SVG)}`;

const MATERIALS = [
  { name: "LED ceiling light with motion sensor", qty: 6, unit: "pcs", unitPrice: 4890 },
  { name: "Cable NYM-J 3 × 1.5 mm²", qty: 42.5, unit: "m", unitPrice: 120 },
  { name: "Cable clip", qty: 200, unit: null, unitPrice: 35 },
  { name: "Distribution board", qty: 1, unit: null, unitPrice: 18950 },
];
const SENTENCE = "All circuits were tested and labelled, and the caretaker has received the inspection report. ";

function repeatToLength(text, length) {
  return [...text.repeat(length)].slice(0, length).join("").trim();
}

function buildList(length, buildItem) {
  return Array.from({ length }, (_item, index) => buildItem(index));
}

/** Builds an invoice of one labour line and `lineCount` − 1 material lines. */
export function buildInvoice(lineCount, overrides) {
  return buildDocument({
    issuer: { ...buildDocument().issuer, address: "Werkstraße 9\n10999 Berlin", phone: "030 23125001" },
    recipient: {
      name: "Birgit Müller",
      company: "Müller Hausverwaltung",
      address: "Lindenstraße 14\n10969 Berlin",
      vatId: null,
    },
    serviceDate: "2027-03-12",
    marginPct: 15,
    labourLines: [{ description: "Labour, Anna Becker", hours: 10, rate: 4000 }],
    materialLines: buildList(lineCount - 1, (index) => MATERIALS[index % MATERIALS.length]),
    note: `${SENTENCE}Thank you for your order.`,
    ...overrides,
  });
}

function buildInvoiceWithLongName(lineCount, lineIndex) {
  const invoice = buildInvoice(lineCount);
  const name = repeatToLength(SENTENCE, 200);
  return {
    ...invoice,
    recipient: { ...invoice.recipient, name },
    materialLines: invoice.materialLines.with(lineIndex, { ...MATERIALS[0], name }),
  };
}

/** Repeats `text` in every text field, up to the length that the server accepts. */
function buildInvoiceWithFullFields(text) {
  const line = repeatToLength(text, 200);
  const address = repeatToLength(text, 500);
  return buildInvoice(1, {
    jobTitle: line,
    issuer: { name: line, address, email: line, phone: line, taxId: line, paymentDetails: address },
    recipient: { name: repeatToLength(text, 198), company: line, address, vatId: line },
    materialLines: buildList(2, () => ({ name: line, qty: 1, unit: line, unitPrice: 100 })),
    note: repeatToLength(text, 10_000),
  });
}

export const TYPICAL_DOCUMENTS = [
  { name: "1 line", document: buildInvoice(1), pageCount: 1 },
  { name: "28 lines", document: buildInvoice(28), pageCount: 2 },
  { name: "70 lines with a 200-character name", document: buildInvoiceWithLongName(70, 9), pageCount: 4 },
];

export const EXTREME_DOCUMENTS = [
  { name: "unbroken wide glyphs", document: buildInvoiceWithFullFields("W") },
  { name: "CJK text", document: buildInvoiceWithFullFields("電気工事一式") },
  { name: "Cyrillic text", document: buildInvoiceWithFullFields("Щит ЖКХ, монтаж ") },
  { name: "a newline after each character", document: buildInvoiceWithFullFields("x\n") },
  {
    name: "a 10,000-character note",
    document: buildInvoice(3, { note: repeatToLength(`${SENTENCE.repeat(5)}\n\n`, 10_000) }),
  },
  {
    name: "the largest amounts",
    document: buildInvoice(1, {
      currency: "NOK",
      showMargin: true,
      materialLines: [
        { name: repeatToLength(SENTENCE, 200), qty: 70, unit: null, unitPrice: 999_999_999 },
        { name: "Gravel", qty: 999_999.999, unit: "cubic metres", unitPrice: 1 },
      ],
    }),
  },
  {
    name: "500 + 500 lines",
    document: buildInvoice(501, {
      labourLines: buildList(500, (index) => ({ description: `Visit ${index + 1}`, hours: 1.25, rate: 4250 })),
    }),
  },
];
