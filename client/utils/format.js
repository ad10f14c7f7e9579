/** Locale-dependent text for numbers and dates. The interface is English, so month and weekday names are too. */

import { parseISO } from "date-fns";
import isNil from "lodash/isNil";
import memoize from "lodash/memoize";

const DATE_STYLES = {
  time: { timeStyle: "short" },
  day: { day: "numeric", month: "short" },
  date: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  longDay: { day: "numeric", month: "long" },
  longWeekday: { weekday: "long", day: "numeric", month: "long" },
  month: { month: "long" },
  monthYear: { month: "long", year: "numeric" },
};

/**
 * @param {string} languageTag The device's locale, such as "de-DE".
 * @param {boolean | null} [uses24hourClock] The device's clock setting. Without it, the locale decides.
 */
export function createFormatter(languageTag, uses24hourClock) {
  // en-GB has English names with the day-first order and 24-hour clock of most other locales.
  const dateLocale = languageTag.startsWith("en") ? languageTag : "en-GB";
  // Hermes on iOS may ignore `hourCycle` beside `timeStyle`, so the clock setting selects a locale.
  const clockLocale = uses24hourClock ? "en-GB" : "en-US";
  const timeLocale = isNil(uses24hourClock) ? dateLocale : clockLocale;
  // The English interface uses ASCII digits throughout.
  const numberLocale = new Intl.NumberFormat(languageTag).format(1) === "1" ? languageTag : "en-GB";
  // Constructing an Intl formatter costs far more than using one.
  const getDateFormat = memoize(
    (style) => new Intl.DateTimeFormat(style === "time" ? timeLocale : dateLocale, DATE_STYLES[style]),
  );
  const getNumberFormat = memoize((options) => new Intl.NumberFormat(numberLocale, options), JSON.stringify);

  function formatCurrency(cents, currency, minimumFractionDigits, maximumFractionDigits) {
    const options = { style: "currency", currency, minimumFractionDigits, maximumFractionDigits };
    return getNumberFormat(options).format(cents / 100);
  }

  function formatInput(value, minimumFractionDigits) {
    return getNumberFormat({ useGrouping: false, minimumFractionDigits, maximumFractionDigits: 3 }).format(value);
  }

  const formatNumber = (value) => getNumberFormat({ maximumFractionDigits: 3 }).format(value);

  return {
    decimalSeparator: formatInput(1.5, 0).replace(/\d/g, ""),
    /** "€1,249.50" */
    formatMoney: (cents, currency) => formatCurrency(cents, currency, 2, 2),
    /** "€1,250", for summaries. Rounded here, because iOS and Android round halves differently. Adding 0 turns -0 into 0. */
    formatWholeMoney: (cents, currency) => formatCurrency(Math.round(cents / 100) * 100 + 0, currency, 0, 0),
    /** "€0.4025": `cents` may have two decimals. */
    formatUnitPrice: (cents, currency) => formatCurrency(cents, currency, Number.isInteger(cents) ? 2 : 4, 4),
    /** "1,200.5" */
    formatNumber,
    /** "7.5 h" */
    formatHours: (hours) => `${formatNumber(hours)} h`,
    /** "€50.74/h" */
    formatHourlyRate: (cents, currency) => `${formatCurrency(cents, currency, 2, 2)}/h`,
    /** "1200.5", as a field's initial text. Blank for a missing value. */
    formatInputNumber: (value) => (isNil(value) ? "" : formatInput(value, 0)),
    /** "1200.50", as a field's initial text. Blank for a missing value. */
    formatInputMoney: (cents) => (isNil(cents) ? "" : formatInput(cents / 100, 2)),
    /**
     * @param {Date | string} date A Date, an ISO timestamp or a YYYY-MM-DD calendar date.
     * @param {keyof typeof DATE_STYLES} style
     */
    formatDate: (date, style = "date") => getDateFormat(style).format(typeof date === "string" ? parseISO(date) : date),
  };
}

/** @typedef {ReturnType<typeof createFormatter>} Formatter */
