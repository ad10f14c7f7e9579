import { create as createAxios } from "axios";
import kebabCase from "lodash/kebabCase";
import keyBy from "lodash/keyBy";
import without from "lodash/without";

import { logInUser, registerOwner } from "@/api/auth";
import { BUSINESS_RECORD_ID, COLLECTION_NAMES } from "@/sync/collections";

/** Registers a business on the free plan with one staff member, and reaches it over a connection without faults. */
export async function createTenant(baseUrl, seed) {
  const client = createAxios({ baseURL: baseUrl, proxy: false });
  const credentials = { email: `owner-${seed}@example.com`, password: "correct horse" };
  const profile = { businessName: `Seed ${seed}`, timeZone: "Europe/Berlin", countryCode: "DE" };
  const ownerSession = await registerOwner(client, { ...credentials, ...profile });
  client.defaults.headers.Authorization = `Bearer ${ownerSession.accessToken}`;
  const staffFields = { name: "Anna Becker", loginName: `staff.${seed}`, hourlyCost: 3000, hourlyRate: 6000 };
  const { data: staffMember } = await client.post("/staff", staffFields);

  /** Reads the list routes, so the result does not depend on the change feed. */
  async function fetchRecords() {
    const records = { businesses: { [BUSINESS_RECORD_ID]: (await client.get("/businesses/me")).data } };
    for (const collection of without(COLLECTION_NAMES, "businesses")) {
      const { data: page } = await client.get(`/${kebabCase(collection)}`, { params: { pageSize: 500 } });
      records[collection] = keyBy(page.items, "id");
    }
    return records;
  }

  return {
    staffId: staffMember.id,
    sessionsByDeviceName: {
      "owner-phone": ownerSession,
      "owner-tablet": await logInUser(client, credentials),
      "staff-phone": await logInUser(client, { email: staffMember.loginEmail, password: staffMember.password }),
    },
    fetchRecords,
  };
}
