import { Contact, requestPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";

import { contacts } from "./contacts";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn(), presentPicker: jest.fn() },
  ContactField: {
    FULL_NAME: "fullName",
    COMPANY: "company",
    PHONES: "phones",
    EMAILS: "emails",
    ADDRESSES: "addresses",
    NOTE: "note",
  },
  requestPermissionsAsync: jest.fn(),
}));

function pickContactWithDetails(details) {
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => ({ id: "1", ...details }) });
  return contacts.pickContact();
}

test("converts a picked contact", async () => {
  const contact = await pickContactWithDetails({
    fullName: "Helga Brandt",
    company: "Brandt Immobilien",
    phones: [
      { label: "mobile", number: "0171 3920011" },
      { label: "home", number: "" },
    ],
    emails: [{ label: "work", address: "helga@example.com" }],
    addresses: [
      { label: "home", street: "Seeweg 2", postcode: "14467", city: "Potsdam", region: "", country: "Germany" },
    ],
    note: "No lift",
  });

  expect(contact).toEqual({
    id: "1",
    name: "Helga Brandt",
    company: "Brandt Immobilien",
    phones: [{ label: "Mobile", value: "0171 3920011" }],
    emails: [{ label: "Work", value: "helga@example.com" }],
    addresses: [{ label: "Home", value: "Seeweg 2\n14467 Potsdam\nGermany" }],
    note: "No lift",
  });
});

test("uses the company as the name of a contact that names no person", async () => {
  expect(await pickContactWithDetails({ fullName: "", company: "Lotus Bistro" })).toMatchObject({
    name: "Lotus Bistro",
  });
});

test.each([
  ["faxWork", "Work fax"],
  ["iPhone", "iPhone"],
  ["Büro Süd", "Büro Süd"],
  [null, null],
])("converts the label %j to %j", async (label, expected) => {
  const { phones } = await pickContactWithDetails({ phones: [{ label, number: "030 23125011" }] });

  expect(phones[0].label).toBe(expected);
});

test("returns null when the picker is cancelled", async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await contacts.pickContact()).toBeNull();
});

test("lists an empty contact with every field present", async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: "1", fullName: null, company: "", phones: null }]);

  expect(await contacts.listContacts()).toEqual([
    { id: "1", name: "", company: null, phones: [], emails: [], addresses: [], note: null },
  ]);
});

test("requests notes on Android only", async () => {
  Contact.getAllDetails.mockResolvedValue([]);

  await contacts.listContacts();

  const [fields] = Contact.getAllDetails.mock.lastCall;
  expect(fields.includes("note")).toBe(Platform.select({ android: true, ios: false }));
});

test("reports a refused permission as false", async () => {
  requestPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });

  expect(await contacts.requestPermission()).toBe(false);
});
