import { paginateSections } from "./pagination";

const buildBlock = (html, overrides) => ({ html, height: 30, ...overrides });
const buildSection = (...blocks) => ({ blocks, frameHeight: 10, renderFrame: (html) => `[${html}]` });

test("fills a page to its exact height", () => {
  expect(paginateSections([buildSection(buildBlock("a"), buildBlock("b"))], 70)).toEqual(["[ab]"]);
});

test("repeats the frame of a section on each of its pages", () => {
  expect(paginateSections([buildSection(buildBlock("a"), buildBlock("b"))], 69)).toEqual(["[a]", "[b]"]);
});

test("counts the frame of each section on a page", () => {
  expect(paginateSections([buildSection(buildBlock("a")), buildSection(buildBlock("b"))], 79)).toEqual(["[a]", "[b]"]);
});

test("moves a block to the next page when its reserved height does not fit", () => {
  const table = buildSection(buildBlock("a"), buildBlock("b", { reservedHeight: 40 }));

  expect(paginateSections([table, buildSection(buildBlock("c"))], 100)).toEqual(["[a]", "[b][c]"]);
});
