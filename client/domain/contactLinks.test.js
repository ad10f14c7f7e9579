import { buildCallUrl, buildDirectionsUrl, buildEmailUrl } from "./contactLinks";

test.each([
  ["030 / 231-25001", "tel:03023125001"],
  ["+49 (0)171 3920045", "tel:+491713920045"],
  ["(+49) 171 3920045", "tel:+491713920045"],
  ["Office: 030 23125001, ext. 12", "tel:03023125001"],
  ["030 23125001#*21*", "tel:03023125001"],
])("dials %s as %s", (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test("an e-mail address cannot add a parameter to its link", () => {
  expect(buildEmailUrl("a?subject=x@example.com")).toBe("mailto:a%3Fsubject%3Dx@example.com");
});

test.each([
  ["ios", "https://maps.apple.com/?daddr=Hof%201%262%2C%20Berlin"],
  ["android", "geo:0,0?q=Hof%201%262%2C%20Berlin"],
])("an address stays text in the %s maps link", (platform, expectedUrl) => {
  expect(buildDirectionsUrl("Hof 1&2\nBerlin", platform)).toBe(expectedUrl);
});
