import { isVersionOlder } from "./versions";

test.each([
  ["1.9.0", "1.10.0", true],
  ["1.10.0", "1.9.0", false],
  ["1.2.3", "1.2.3", false],
  ["2.0.0", "1.99.99", false],
  ["1.2", "1.2.0", false],
  ["1.2", "1.2.1", true],
])("isVersionOlder(%s, %s) is %s", (version, otherVersion, expected) => {
  expect(isVersionOlder(version, otherVersion)).toBe(expected);
});
