import { useFormikContext } from "formik";

import { useAdapters } from "@/adapters/AdaptersContext";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { showToast } from "@/components/overlays/toast";
import { applyDeviceContact } from "@/domain/customers/deviceContacts";
import { useBusiness } from "@/store/records";

import { readWithPermission } from "../common/contactsAccess";

export function ContactFillRow() {
  const { contacts } = useAdapters();
  const { countryCode } = useBusiness();
  const { setValues } = useFormikContext();

  async function fillForm() {
    const contact = await readWithPermission(contacts, contacts.pickContact);
    if (contact) {
      setValues((values) => applyDeviceContact(values, contact, countryCode));
      showToast("Details filled in");
    }
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="person-circle-outline" tone="accent" />}
        title="Fill in from your contacts"
        onPress={fillForm}
      />
    </RowGroup>
  );
}
