import zip from "lodash/zip";

const parseVersion = (version) => version.split(".").map((part) => parseInt(part, 10));

/** Compares dotted versions numerically, so "1.9.0" is older than "1.10.0". A missing part counts as 0. */
export function isVersionOlder(version, otherVersion) {
  const differences = zip(parseVersion(version), parseVersion(otherVersion)).map(
    ([left = 0, right = 0]) => left - right,
  );
  return differences.find((difference) => difference !== 0) < 0;
}
