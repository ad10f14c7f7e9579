import { setStringAsync } from "expo-clipboard";
import { Linking, Platform } from "react-native";

import { buildCallUrl, buildDirectionsUrl, buildEmailUrl, buildTextMessageUrl } from "@/domain/contactLinks";

import { runWithFeedback, showErrorToast } from "./overlays/toast";

async function openExternalUrl(url, appKind) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(`Couldn't open your ${appKind} app.`);
  }
}

export async function openSystemSettings() {
  try {
    await Linking.openSettings();
  } catch {
    showErrorToast("Couldn't open your phone's settings.");
  }
}

export const startCall = (phone) => openExternalUrl(buildCallUrl(phone), "phone");
export const composeTextMessage = (phone) => openExternalUrl(buildTextMessageUrl(phone), "messages");
export const composeEmail = (email) => openExternalUrl(buildEmailUrl(email), "e-mail");
export const openDirections = (address) => openExternalUrl(buildDirectionsUrl(address, Platform.OS), "maps");
export const openStorePage = (url) => openExternalUrl(url, "store");
export const copyText = (text, successMessage = "Copied") =>
  runWithFeedback(() => setStringAsync(text), successMessage);
