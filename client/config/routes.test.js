import { readdirSync } from "node:fs";
import path from "node:path";

import { redirectSystemPath } from "@/app/+native-intent";

import { SIGNED_IN_ROUTES, OWNER_ROUTES } from "./routes";

const UNGUARDED_PATTERN = /^(\(auth\)|\(tabs\)|_layout|\+|index)/;

test("every route file outside the two groups has a role", () => {
  const routeNames = readdirSync(path.join(__dirname, "../app"), { recursive: true })
    .filter((filePath) => filePath.endsWith(".jsx") && !UNGUARDED_PATTERN.test(filePath))
    .map((filePath) => filePath.replace(".jsx", ""));

  expect(routeNames.sort()).toEqual([...SIGNED_IN_ROUTES, ...OWNER_ROUTES].map(({ name }) => name).sort());
});

test("a link from outside the app loses its parameters", () => {
  const path = "crewslate://documents/new?jobId=1&kind=invoice";

  expect(redirectSystemPath({ path })).toBe("crewslate://documents/new");
});
