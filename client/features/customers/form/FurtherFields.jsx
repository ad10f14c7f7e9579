import { useFormikContext } from "formik";
import { useState } from "react";

import { TextField } from "@/components/forms/TextField";
import { AddRow } from "@/components/lists/AddRow";
import { RowGroup } from "@/components/lists/RowGroup";

import { MAX_LIST_LENGTH } from "./customerSchema";
import { EntryListFields } from "./EntryListFields";
import { TagsField } from "./TagsField";

/** The fields that stay hidden until they have a value or the user asks for them. */
export function FurtherFields() {
  const { values, initialValues, setFieldValue } = useFormikContext();
  // The fields that the user has asked for. Each takes the focus as it appears.
  const [addedNames, setAddedNames] = useState([]);
  const isAdded = (name) => addedNames.includes(name);
  const addField = (name) => setAddedNames([...addedNames, name]);
  const hasTags = isAdded("tags") || initialValues.tags.length > 0;
  const hasVatId = isAdded("vatId") || initialValues.vatId !== "";

  function addEntry(name, entry) {
    addField(`${name}.${values[name].length}`);
    setFieldValue(name, [...values[name], entry]);
  }

  const renderContactFields = (path) => (
    <>
      <TextField
        name={`${path}.label`}
        label="Name or role"
        keyboard="name"
        placeholder="Caretaker, office…"
        autoFocus={isAdded(path)}
      />
      <TextField name={`${path}.phone`} label="Contact's phone" keyboard="phone" />
      <TextField name={`${path}.email`} label="Contact's e-mail" keyboard="email" />
    </>
  );
  const renderSiteFields = (path) => (
    <>
      <TextField
        name={`${path}.address`}
        label="Site address"
        icon="location-outline"
        placeholder="Street, postcode, town"
        keyboard="name"
        lineCount={2}
        autoFocus={isAdded(path)}
      />
      <TextField name={`${path}.label`} label="Site name" placeholder="Warehouse, holiday home…" />
      <TextField
        name={`${path}.accessNote`}
        label="Access note"
        lineCount={2}
        placeholder="Gate code, parking, keys"
        hint="Staff on a job at this site see this."
      />
    </>
  );

  return (
    <>
      {hasTags && <TagsField autoFocus={isAdded("tags")} />}
      {hasVatId && (
        <TextField name="vatId" label="VAT ID" icon="receipt-outline" keyboard="code" autoFocus={isAdded("vatId")} />
      )}
      <EntryListFields name="contacts" entryNoun="Contact" renderFields={renderContactFields} />
      <EntryListFields name="sites" entryNoun="Site" renderFields={renderSiteFields} />
      <RowGroup title="More details">
        {values.contacts.length < MAX_LIST_LENGTH && (
          <AddRow label="Add contact" onPress={() => addEntry("contacts", { label: "", phone: "", email: "" })} />
        )}
        {values.sites.length < MAX_LIST_LENGTH && (
          <AddRow label="Add site" onPress={() => addEntry("sites", { label: "", address: "", accessNote: "" })} />
        )}
        {!hasTags && <AddRow label="Add tags" onPress={() => addField("tags")} />}
        {!hasVatId && <AddRow label="Add VAT ID" onPress={() => addField("vatId")} />}
      </RowGroup>
    </>
  );
}
