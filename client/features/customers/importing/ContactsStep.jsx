import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { openSystemSettings } from "@/components/deviceActions";
import { EmptyState } from "@/components/EmptyState";
import { SearchField } from "@/components/forms/SearchField";
import { GroupedList } from "@/components/lists/GroupedList";
import { SelectableRow } from "@/components/lists/SelectableRow";
import { getDistinctCompany } from "@/domain/customers/customers";
import { getContactSearchText } from "@/domain/customers/deviceContacts";
import { toggleSelection } from "@/domain/customers/importing/rows";
import { filterByQuery } from "@/domain/search";
import { useBusiness } from "@/store/records";
import { useIsOffline } from "@/store/syncStore";
import { formatCount, joinDetails } from "@/utils/text";

import { SelectionBar } from "./SelectionBar";
import { StepScreen } from "./StepScreen";

/** @param {{ flow: import("./useImportFlow").ImportFlow }} props */
export function ContactsStep({ flow }) {
  const { contacts, selectedContactIds, selectContacts } = flow;
  const { countryCode } = useBusiness();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState("");
  const getText = useCallback((contact) => getContactSearchText(contact, countryCode), [countryCode]);
  const sections = useMemo(() => [{ items: filterByQuery(contacts, query, getText) }], [contacts, query, getText]);
  const matchingIds = sections[0].items.map(({ id }) => id);
  const selectedCount = selectedContactIds.size;

  const renderRow = ({ id, name, company, phones, emails }) => (
    <SelectableRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(getDistinctCompany({ name, company }), (phones[0] ?? emails[0])?.value)}
      isSelected={selectedContactIds.has(id)}
      onPress={() => selectContacts(toggleSelection(selectedContactIds, [id]))}
    />
  );
  const continueButton = (
    <Button
      label={selectedCount > 0 ? `Continue with ${formatCount(selectedCount, "contact")}` : "Continue"}
      isLoading={flow.isReading}
      isDisabled={selectedCount === 0 || isOffline}
      onPress={flow.previewContacts}
    />
  );
  const noMatches = <EmptyState icon="search-outline" tone="neutral" title="No matches" />;

  return (
    <StepScreen flow={flow} title="Choose contacts" actions={contacts.length > 0 && continueButton}>
      {contacts.length > 0 && (
        <View className="gap-3 px-4 pb-3">
          <SearchField label="Search contacts" value={query} onChange={setQuery} />
          {matchingIds.length > 0 && (
            <SelectionBar noun="contact" keys={matchingIds} selection={selectedContactIds} onChange={selectContacts} />
          )}
        </View>
      )}
      <GroupedList
        sections={sections}
        renderRow={renderRow}
        emptyState={contacts.length > 0 ? noMatches : <NoContacts onRetry={flow.openContacts} />}
      />
    </StepScreen>
  );
}

function NoContacts({ onRetry }) {
  return (
    <EmptyState
      icon="person-circle-outline"
      tone="neutral"
      title="No contacts to show"
      message="If you share only some contacts with Crewslate, choose more in Settings."
    >
      <Button label="Open Settings" onPress={openSystemSettings} />
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
