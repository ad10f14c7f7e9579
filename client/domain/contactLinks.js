/** URLs that open the phone's own apps. User text cannot add parameters or dial codes to them. */

import { joinLines } from "@/utils/text";

function getDialString(phone) {
  // "(0)" is the trunk prefix, which is not dialled after a country code. Text after the number is a remark.
  const [number] = phone.replace(/(\+\d+\s*)\(0\)/, "$1").match(/\+?[\s(]*\d[\d\s().\-–/]*/) ?? [""];
  return number.replace(/[^\d+]/g, "");
}

export function buildCallUrl(phone) {
  return `tel:${getDialString(phone)}`;
}

export function buildTextMessageUrl(phone) {
  return `sms:${getDialString(phone)}`;
}

export function buildEmailUrl(email) {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}

export function buildDirectionsUrl(address, platform) {
  const destination = encodeURIComponent(joinLines(address));
  return platform === "ios" ? `https://maps.apple.com/?daddr=${destination}` : `geo:0,0?q=${destination}`;
}
