import { applyDeviceContact, listImportableContacts } from "./deviceContacts";

const BLANK_VALUES = { name: "", company: "", phone: "", email: "", address: "", notes: "", contacts: [], sites: [] };
const CONTACT = {
  name: "Helga Brandt",
  company: "Brandt Immobilien",
  phones: [{ label: "Mobile", value: "+49 171 3920011" }],
  emails: [{ label: "Work", value: "helga@brandt.example" }],
  addresses: [{ label: "Work", value: "Kastanienallee 14\n10435 Berlin" }],
  note: "Calls before 10:00",
};

function fillForm(values, contactFields) {
  return applyDeviceContact({ ...BLANK_VALUES, ...values }, { ...CONTACT, ...contactFields }, "DE");
}

test("fills the blank fields", () => {
  expect(fillForm()).toEqual({
    name: "Helga Brandt",
    company: "Brandt Immobilien",
    phone: "+49 171 3920011",
    email: "helga@brandt.example",
    address: "Kastanienallee 14\n10435 Berlin",
    notes: "Calls before 10:00",
    contacts: [],
    sites: [],
  });
});

test.each(["name", "company", "phone", "email", "address"])("keeps a typed %s", (field) => {
  expect(fillForm({ [field]: "typed" })[field]).toBe("typed");
});

test("appends the note to typed notes", () => {
  expect(fillForm({ notes: "Has a dog" }).notes).toBe("Has a dog\nCalls before 10:00");
});

test("adds a number beside a typed one as a contact", () => {
  expect(fillForm({ phone: "030 23125001" }).contacts).toEqual([
    { label: "Mobile", phone: "+49 171 3920011", email: null },
  ]);
});

test("adds an address beside a typed one as a site", () => {
  expect(fillForm({ address: "Seeweg 2" }).sites).toEqual([
    { label: "Work", address: "Kastanienallee 14\n10435 Berlin", accessNote: null },
  ]);
});

test("skips a number that was typed in national form", () => {
  expect(fillForm({ phone: "0171/392 00 11" }).contacts).toEqual([]);
});

test("prefers another number to a fax number", () => {
  const phones = [{ label: "Work fax", value: "030 23125009" }, ...CONTACT.phones];

  expect(fillForm({}, { phones }).phone).toBe("+49 171 3920011");
});

test("applying a contact twice adds nothing", () => {
  const values = fillForm({ phone: "030 23125001", email: "office@brandt.example", address: "Seeweg 2" });

  expect(fillForm(values)).toEqual(values);
});

test("lists the named contacts alphabetically", () => {
  const contacts = ["Zoe", "", "Özlem", "anna"].map((name) => ({ name }));

  expect(listImportableContacts(contacts).map(({ name }) => name)).toEqual(["anna", "Özlem", "Zoe"]);
});
