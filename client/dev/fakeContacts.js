import { createFakePermission } from "./fakePermission";

/** The contacts adapter, in memory. Its picker returns the first contact, and is cancelled if there is none. */
export function createFakeContacts(initialContacts = []) {
  const { requestPermission, setPermission, assertGranted } = createFakePermission("contacts");
  let storedContacts = initialContacts;

  return {
    requestPermission,

    async pickContact() {
      assertGranted();
      return storedContacts[0] ?? null;
    },

    async listContacts() {
      assertGranted();
      return storedContacts;
    },

    // The members below are not part of the adapter interface.
    setPermission,

    setContacts(contacts) {
      storedContacts = contacts;
    },
  };
}
