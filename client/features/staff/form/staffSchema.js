import { array, object, string } from "yup";

import { splitWords } from "@/domain/search/normalization";
import { centsSchema, emailSchema, lineSchema } from "@/domain/validation";

const MAX_LOGIN_NAME_LENGTH = 30;
const LOGIN_NAME_MESSAGE = "Use 3 to 30 lowercase letters, digits or dots.";

export const staffSchema = object({
  name: lineSchema.required("Enter their name."),
  email: emailSchema,
  hourlyCost: centsSchema.required("Enter the cost."),
  hourlyRate: centsSchema.required("Enter the rate."),
  skills: array(string()),
});

export const newStaffSchema = staffSchema.shape({
  loginName: string()
    .trim()
    .required(LOGIN_NAME_MESSAGE)
    .matches(/^[a-z0-9.]{3,30}$/, LOGIN_NAME_MESSAGE),
});

/** "Jörg Otto Weiß" becomes "jorg.weiss". Letters without a Latin base letter are left out. */
export function suggestLoginName(name) {
  const words = splitWords(name).map((word) => word.replace(/[^a-z0-9]/g, ""));
  const [firstWord, ...otherWords] = words.filter(Boolean);
  return [firstWord, ...otherWords.slice(-1)].join(".").slice(0, MAX_LOGIN_NAME_LENGTH).replace(/\.$/, "");
}
