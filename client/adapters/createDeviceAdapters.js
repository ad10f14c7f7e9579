import AsyncStorage from "@react-native-async-storage/async-storage";
import { nativeApplicationVersion } from "expo-application";

import { billing } from "./billing";
import { cachedFiles } from "./cachedFiles";
import { createConnectivity } from "./connectivity";
import { contacts } from "./contacts";
import { DatePicker } from "./DatePicker";
import { deviceCalendar } from "./deviceCalendar";
import { filePicker } from "./filePicker";
import { imagePicker } from "./imagePicker";
import { readLocale } from "./locale";
import { PdfPreview } from "./PdfPreview";
import { printer } from "./printer";
import { createPush } from "./push";
import { sharing } from "./sharing";
import { storeReview } from "./storeReview";
import { tokenStorage } from "./tokenStorage";

export function createDeviceAdapters() {
  return {
    appVersion: nativeApplicationVersion,
    locale: readLocale(),
    storage: AsyncStorage,
    connectivity: createConnectivity(),
    tokenStorage,
    billing,
    push: createPush(),
    printer,
    sharing,
    cachedFiles,
    filePicker,
    imagePicker,
    contacts,
    deviceCalendar,
    storeReview,
    DatePicker,
    PdfPreview,
  };
}
