import { suggestLoginName } from "./staffSchema";

test.each([
  ["Jörg Otto Weiß", "jorg.weiss"],
  ["  Seán O'Brien ", "sean.obrien"],
  ["王伟", ""],
  ["Олена Koval", "koval"],
  [`${"a".repeat(29)} b`, "a".repeat(29)],
])("the name '%s' suggests the login name %s", (name, expectedLoginName) => {
  expect(suggestLoginName(name)).toBe(expectedLoginName);
});
