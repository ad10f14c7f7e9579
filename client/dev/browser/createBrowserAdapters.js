import AsyncStorage from "@react-native-async-storage/async-storage";

import { readLocale } from "@/adapters/locale";

import { createFakeCalendar } from "../fakeCalendar";
import { createFakeContacts } from "../fakeContacts";
import { DatePicker } from "./DatePicker";
import { cachedFiles, filePicker, imagePicker, printer, sharing } from "./files";
import { PdfPreview } from "./PdfPreview";
import { SAMPLE_CONTACTS } from "./sampleContacts";

const TOKENS_KEY = "crewslate.tokens";

const tokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  writeTokens: async ({ accessToken, refreshToken }) =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken })),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

// In Chromium, NetInfo listens to `navigator.connection` instead of the online and offline events.
const connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener("online", notifyListener, { signal: controller.signal });
    window.addEventListener("offline", notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

const storeReview = { requestReview: async () => {}, getStoreUrl: () => null };

export function createBrowserAdapters() {
  return {
    locale: readLocale(),
    storage: AsyncStorage,
    connectivity,
    tokenStorage,
    printer,
    sharing,
    cachedFiles,
    filePicker,
    imagePicker,
    contacts: createFakeContacts(SAMPLE_CONTACTS),
    deviceCalendar: createFakeCalendar(),
    storeReview,
    DatePicker,
    PdfPreview,
  };
}
