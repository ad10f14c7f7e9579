import { getCalendars, getLocales } from "expo-localization";

import { readLocale } from "./locale";

jest.mock("expo-localization");

test("reads the device's region, time zone, first weekday and clock setting", () => {
  getLocales.mockReturnValue([{ languageTag: "en-GB", regionCode: "US", languageRegionCode: "GB" }]);
  getCalendars.mockReturnValue([{ timeZone: "America/Chicago", firstWeekday: 1, uses24hourClock: true }]);

  expect(readLocale()).toEqual({
    languageTag: "en-GB",
    countryCode: "US",
    timeZone: "America/Chicago",
    firstWeekday: 0,
    uses24hourClock: true,
  });
});

test.each([null, "", "419"])("uses defaults for regionCode=%j and an unknown calendar", (regionCode) => {
  getLocales.mockReturnValue([{ languageTag: "es", regionCode, languageRegionCode: null }]);
  getCalendars.mockReturnValue([{ timeZone: null, firstWeekday: null }]);

  expect(readLocale()).toEqual({ languageTag: "es", countryCode: "DE", timeZone: "UTC", firstWeekday: 1 });
});
