import { getCalendars, getLocales, Weekday } from "expo-localization";

// A device may report no region. The default currency is EUR, and the owner can edit the country.
const DEFAULT_COUNTRY_CODE = "DE";

/** `firstWeekday` counts from 0 (Sunday), as date-fns does; expo-localization counts from 1. */
export function readLocale() {
  const [{ languageTag, regionCode, languageRegionCode }] = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();

  return {
    languageTag,
    countryCode: [regionCode, languageRegionCode].find(isCountryCode) ?? DEFAULT_COUNTRY_CODE,
    timeZone: timeZone ?? "UTC",
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24hourClock,
  };
}

/** A region can also be a numeric area, such as "419" for Latin America. */
function isCountryCode(regionCode) {
  return /^[A-Z]{2}$/.test(regionCode);
}
