const CONTACT_FIELDS = [
  {
    name: "Helga Brandt",
    company: "Brandt Immobilien",
    phones: { mobile: "+49 171 3920011", work: "+49 30 23125011" },
    emails: { work: "helga@brandt-immobilien.example" },
    addresses: { work: "Kastanienallee 14\n10435 Berlin" },
    note: "Prefers calls before 10:00.",
  },
  { name: "Ahmet Çelik", phones: { mobile: "0171 3920012" }, emails: { home: "ahmet.celik@example.com" } },
  {
    name: "Bäckerei Sonnenkorn",
    company: "Bäckerei Sonnenkorn",
    phones: { work: "030 23125013" },
    addresses: { work: "Hauptstraße 88\n10827 Berlin", other: "Akazienstraße 3\n10823 Berlin" },
  },
  { name: "Chloé Dubois", phones: { mobile: "+33 6 39 98 00 14" }, emails: { home: "chloe.dubois@example.com" } },
  { name: "Dieter Voß", phones: { home: "030 23125015" }, addresses: { home: "Am Fenn 7\n12167 Berlin" } },
  { name: "Elif Aydın", company: "Praxis am Park", emails: { work: "aydin@praxis-am-park.example" } },
  { name: "Finn O'Connor", phones: { mobile: "+44 7700 900017" } },
  { name: "Greta Lindqvist", phones: { mobile: "0171 3920018" }, note: "Second floor, no lift." },
  { name: "Hoang Nguyen", company: "Lotus Bistro", phones: { mobile: "0171 3920019", work: "030 23125019" } },
  { name: "Ingrid Sommer", emails: { home: "ingrid.sommer@example.com", work: "sommer@kanzlei-sommer.example" } },
  { name: "Jörg" },
  { name: "Katarzyna Wiśniewska", phones: { mobile: "0171 3920022" }, addresses: { home: "Seeweg 2\n14467 Potsdam" } },
  { name: "Luca Moretti", company: "Moretti Fliesen", phones: { work: "030 23125023" } },
  {
    name: "Dr. Marie-Luise von Hohenberg-Falkenstein",
    company: "Wohnungseigentümergemeinschaft Schlossgartenallee 12–18",
    phones: { work: "030 23125024" },
    emails: { work: "beirat@weg-schlossgartenallee.example" },
  },
  { name: "", phones: { mobile: "0171 3920025" } },
];

function listLabeledValues(valuesByLabel = {}) {
  return Object.entries(valuesByLabel).map(([label, value]) => ({ label, value }));
}

export const SAMPLE_CONTACTS = CONTACT_FIELDS.map((fields, index) => ({
  id: `contact-${index + 1}`,
  name: fields.name,
  company: fields.company ?? null,
  phones: listLabeledValues(fields.phones),
  emails: listLabeledValues(fields.emails),
  addresses: listLabeledValues(fields.addresses),
  note: fields.note ?? null,
}));
