const CONTACT_FIELDS = [
  {
    name: "Helga Brandt",
    company: "Brandt Immobilien",
    phones: { Mobile: "+49 171 3920011", Work: "+49 30 23125011" },
    emails: { Work: "helga@brandt-immobilien.example" },
    addresses: { Work: "Kastanienallee 14\n10435 Berlin" },
    note: "Prefers calls before 10:00.",
  },
  { name: "Ahmet Çelik", phones: { Mobile: "0171 3920012" }, emails: { Home: "ahmet.celik@example.com" } },
  {
    name: "Bäckerei Sonnenkorn",
    company: "Bäckerei Sonnenkorn",
    phones: { Work: "030 23125013" },
    addresses: { Work: "Hauptstraße 88\n10827 Berlin", Other: "Akazienstraße 3\n10823 Berlin" },
  },
  { name: "Chloé Dubois", phones: { Mobile: "+33 6 39 98 00 14" }, emails: { Home: "chloe.dubois@example.com" } },
  { name: "Dieter Voß", phones: { Home: "030 23125015" }, addresses: { Home: "Am Fenn 7\n12167 Berlin" } },
  { name: "Elif Aydın", company: "Praxis am Park", emails: { Work: "aydin@praxis-am-park.example" } },
  { name: "Finn O'Connor", phones: { Mobile: "+44 7700 900017" } },
  { name: "Greta Lindqvist", phones: { Mobile: "0171 3920018" }, note: "Second floor, no lift." },
  { name: "Hoang Nguyen", company: "Lotus Bistro", phones: { Mobile: "0171 3920019", Work: "030 23125019" } },
  { name: "Ingrid Sommer", emails: { Home: "ingrid.sommer@example.com", Work: "sommer@kanzlei-sommer.example" } },
  { name: "Jörg" },
  { name: "Katarzyna Wiśniewska", phones: { Mobile: "0171 3920022" }, addresses: { Home: "Seeweg 2\n14467 Potsdam" } },
  { name: "Luca Moretti", company: "Moretti Fliesen", phones: { Work: "030 23125023" } },
  {
    name: "Dr. Marie-Luise von Hohenberg-Falkenstein",
    company: "Wohnungseigentümergemeinschaft Schlossgartenallee 12–18",
    phones: { Work: "030 23125024" },
    emails: { Work: "beirat@weg-schlossgartenallee.example" },
  },
  { name: "", phones: { Mobile: "0171 3920025" } },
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
