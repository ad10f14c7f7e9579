import { number, object, string } from "yup";

import { addressSchema, centsSchema, emailSchema, lineSchema, marginSchema, vatSchema } from "@/domain/validation";

const PAYMENT_TERM_MESSAGE = "Enter whole days from 0 to 365.";

export const businessSchema = object({
  name: lineSchema.required("Enter your business name."),
  address: addressSchema,
  email: emailSchema,
  phone: lineSchema,
  taxId: lineSchema,
  currency: string().required(),
  defaultHourlyRate: centsSchema,
  defaultMarginPct: marginSchema,
  defaultVatPct: vatSchema,
  paymentTermDays: number()
    .typeError(PAYMENT_TERM_MESSAGE)
    .required(PAYMENT_TERM_MESSAGE)
    .integer(PAYMENT_TERM_MESSAGE)
    .min(0, PAYMENT_TERM_MESSAGE)
    .max(365, PAYMENT_TERM_MESSAGE),
  paymentDetails: addressSchema,
  countryCode: string().required(),
  timeZone: string().required(),
});

/**
 * @param {import("@/api/schema").components["schemas"]["BusinessResponse"]} business
 * @param {import("@/utils/format").Formatter} formatter
 */
export function buildFormValues(business, { formatInputMoney, formatInputNumber }) {
  return {
    name: business.name,
    address: business.address ?? "",
    email: business.email ?? "",
    phone: business.phone ?? "",
    taxId: business.taxId ?? "",
    currency: business.currency,
    defaultHourlyRate: formatInputMoney(business.defaultHourlyRate),
    defaultMarginPct: formatInputNumber(business.defaultMarginPct),
    defaultVatPct: formatInputNumber(business.defaultVatPct),
    paymentTermDays: String(business.paymentTermDays),
    paymentDetails: business.paymentDetails ?? "",
    countryCode: business.countryCode,
    timeZone: business.timeZone,
  };
}
