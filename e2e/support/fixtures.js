import { test as baseTest, expect } from "@playwright/test";

import { registerAccount } from "./account";
import { API_URL } from "./endpoints";

export { expect };

async function prepareContext(context, pageErrors) {
  await context.addInitScript((apiUrl) => (globalThis.crewslateApiUrl = apiUrl), API_URL);
  context.on("weberror", (webError) => pageErrors.push(webError.error()));
}

export const test = baseTest.extend({
  /** Fails the test if the app throws. */
  async pageErrors({}, provide) {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  async context({ context, pageErrors }, provide) {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  /** Another phone, with its own storage. */
  async secondPage({ browser, pageErrors }, provide) {
    const context = await browser.newContext();
    await prepareContext(context, pageErrors);
    await provide(await context.newPage());
    await context.close();
  },

  /** The owner of a new, empty business on the free plan. */
  async owner({}, provide) {
    await provide(await registerAccount());
  },
});
