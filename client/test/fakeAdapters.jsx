import mapValues from "lodash/mapValues";
import { View } from "react-native";

import { buildPdfFileName } from "@/adapters/fileNames";
import { createFakeBilling } from "@/dev/fakeBilling";
import { createFakeCalendar } from "@/dev/fakeCalendar";
import { createFakeContacts } from "@/dev/fakeContacts";
import { createFakePush } from "@/dev/fakePush";

import { createMemoryStorage } from "./memoryStorage";

/** Every method is a `jest.fn`. The pickers are cancelled until a test sets their result. */
export function createFakeAdapters() {
  return {
    appVersion: "1.0.0",
    locale: {
      languageTag: "en-GB",
      countryCode: "DE",
      timeZone: "Europe/Berlin",
      firstWeekday: 1,
      uses24hourClock: null,
    },
    storage: spyOnMethods(createMemoryStorage()),
    connectivity: spyOnMethods(createFakeConnectivity()),
    tokenStorage: spyOnMethods(createFakeTokenStorage()),
    billing: spyOnMethods(createFakeBilling()),
    push: spyOnMethods(createFakePush()),
    printer: {
      printPdf: jest.fn(async ({ fileName }) => {
        const name = buildPdfFileName(fileName);
        return { uri: `file:///cache/${name}`, name, type: "application/pdf" };
      }),
    },
    sharing: { shareFile: jest.fn(async () => {}), shareBytes: jest.fn(async () => {}) },
    cachedFiles: { eraseFiles: jest.fn(async () => {}) },
    filePicker: { pickFile: jest.fn(async () => null) },
    imagePicker: { pickLogo: jest.fn(async () => null) },
    contacts: spyOnMethods(createFakeContacts()),
    deviceCalendar: spyOnMethods(createFakeCalendar()),
    storeReview: { requestReview: jest.fn(async () => {}), getStoreUrl: jest.fn(() => null) },
    DatePicker: FakeDatePicker,
    PdfPreview: FakePdfPreview,
  };
}

function spyOnMethods(fake) {
  return mapValues(fake, (member) => (typeof member === "function" ? jest.fn(member) : member));
}

function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeTokenStorage() {
  let tokens = null;

  return {
    readTokens: async () => tokens,
    async writeTokens({ accessToken, refreshToken }) {
      tokens = { accessToken, refreshToken };
    },
    async clearTokens() {
      tokens = null;
    },
  };
}

/** A test selects a value with `fireEvent(screen.getByTestId("date-picker"), "change", date)`. */
function FakeDatePicker({ label, ...props }) {
  return <View testID="date-picker" aria-label={label} {...props} />;
}
FakeDatePicker.isDialog = false;

/** A test reads `screen.getByLabelText("PDF preview").props.html`. */
function FakePdfPreview({ html }) {
  return <View aria-label="PDF preview" html={html} />;
}
