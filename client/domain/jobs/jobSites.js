import { joinLines } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */
/** @typedef {import("@/api/schema").components["schemas"]["JobSite"]} JobSite */

const BLANK_SITE = { address: null, accessNote: null };

/**
 * Lists the customer's own address, then their sites. A site at that same address replaces it, for its access note.
 *
 * @param {Customer | undefined} customer
 * @returns {{ label: string, site: JobSite }[]}
 */
export function listSiteOptions({ address: mainAddress, sites = [] } = {}) {
  const mainSite = sites.find(({ address }) => address === mainAddress);
  return [mainSite ?? { label: "Main address", address: mainAddress }, ...sites.filter((site) => site !== mainSite)]
    .filter(({ address }) => address)
    .map(({ label, address, accessNote = null }) => ({
      label: label ?? joinLines(address),
      site: { address, accessNote },
    }));
}

/** @param {Customer | undefined} customer */
export function getDefaultSite(customer) {
  return listSiteOptions(customer)[0]?.site ?? BLANK_SITE;
}

/** Blank text equals null. */
export function isSameSite(site, otherSite) {
  return Object.keys(BLANK_SITE).every((field) => (site[field] || null) === (otherSite[field] || null));
}

/** True for a site that was typed instead of copied from `customer`. It outlasts a change of customer. */
export function isCustomSite(site, customer) {
  return !isSameSite(site, BLANK_SITE) && !listSiteOptions(customer).some((option) => isSameSite(option.site, site));
}
