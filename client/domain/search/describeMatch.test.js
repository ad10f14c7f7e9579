import { buildCustomer } from "@/test/factories";

import { describeMatch } from ".";

function describeCustomer(fields, query) {
  return describeMatch(buildCustomer(fields), query, { countryCode: "DE" });
}

function markRanges({ text, ranges }) {
  return ranges.reduceRight(
    (marked, [start, end]) => `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

test.each([
  ["Jonas Müller-Lang", "mueller", "Jonas [Müller]-Lang"],
  ["Jonas Mueller", "müller", "Jonas [Mueller]"],
  ["Samuel", "samu", "[Samu]el"],
  ["Samuel", "samue", "[Samue]l"],
  ["Samuel", "el", "Samu[el]"],
  ["Weiß Petra", "petra weis", "[Weiß] [Petra]"],
  ["Connor O'Brien", "obrien", "Connor [O'Brien]"],
  ["Ella Lind", "l", "Ella [L]ind"],
  ["Petra", "pet etra", "[Petra]"],
  ["🌳 Rene\u0301 Roth", "rene", "🌳 [Rene\u0301] Roth"],
  ["İpek Yılmaz", "yil", "İpek [Yıl]maz"],
  ["김민준", "민", "김[민]준"],
  ["Petra", "", "Petra"],
])("highlights the name %j for %j as %j", (name, query, expected) => {
  expect(markRanges({ text: name, ranges: describeCustomer({ name }, query).nameRanges })).toBe(expected);
});

test.each([
  [{ company: "Müller Hausverwaltung" }, "muller", "[Müller] Hausverwaltung"],
  [{ name: "Tomás", email: "t@mueller-bau.example" }, "muller", "t@[mueller]-bau.example"],
  [{ name: "Elif", address: "Müllerstraße 17\nBerlin" }, "muller", "[Müller]straße 17, Berlin"],
  [{ company: "Müller Bau", tags: ["Garden"] }, "muller gar", "[Gar]den"],
  [{ sites: [{ label: "Depot", address: "Ulmenweg 14" }] }, "ulmenweg", "Depot · [Ulmenweg] 14"],
  [{ phone: "030-231 25001" }, "23125", "030-[231 25]001"],
  [{ phone: "+49 171 3920011" }, "0171 392", "[+49 171 392]0011"],
  [{ phone: "+49 (0)171 3920011" }, "0011", "+49 (0)171 392[0011]"],
  [{ phone: "0171 3920011" }, "+49171", "[0171] 3920011"],
  [{ phone: "0171 3920011" }, "birgit 392", "0171 [392]0011"],
  [{ phone: "0171 555", address: "10969 Berlin" }, "10969", "[10969] Berlin"],
  [{ contacts: [{ label: "Eva", phone: "040 5551", email: null }] }, "555", "Eva · 040 [555]1"],
])("shows the matched field of %j for %j as %j", (fields, query, expected) => {
  expect(markRanges(describeCustomer(fields, query).detail)).toBe(expected);
});

test("has no detail when the name explains the match", () => {
  expect(describeCustomer({ email: "birgit@x.example" }, "birgit")).toEqual({ nameRanges: [[0, 6]], detail: null });
});
