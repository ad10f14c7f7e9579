import { openSystemSettings } from "@/components/deviceActions";
import { confirmAction } from "@/components/overlays/dialog";
import { showErrorToast } from "@/components/overlays/toast";

const PERMISSION_DIALOG_OPTIONS = {
  title: "Allow access to contacts",
  message:
    "In Settings, turn on Contacts for Crewslate, then try again. Only the contacts you choose leave this phone.",
  confirmLabel: "Open Settings",
  cancelLabel: "Not now",
};

/** Resolves to the result of `readContacts`, or to null after telling the user why the address book is unavailable. */
export async function readWithPermission(contactsAdapter, readContacts) {
  try {
    if (await contactsAdapter.requestPermission()) {
      return await readContacts();
    }
  } catch {
    showErrorToast("Couldn't read your contacts. Check Crewslate's access in Settings.");
    return null;
  }
  if (await confirmAction(PERMISSION_DIALOG_OPTIONS)) {
    await openSystemSettings();
  }
  return null;
}
