import { router } from "expo-router";
import { Fragment, useState } from "react";

import { Card } from "@/components/Card";
import { AddRow } from "@/components/lists/AddRow";
import { DetailRow } from "@/components/lists/DetailRow";
import { RowDivider } from "@/components/lists/RowGroup";
import { formatCount, formatList, joinDetails } from "@/utils/text";

/** @typedef {import("@/api/schema").components["schemas"]["CustomerResponse"]} Customer */

/**
 * The contact details. Further contacts and sites are collapsed, so that the history stays in view.
 *
 * @param {{ customer: Customer }} props
 */
export function CustomerDetails({ customer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { vatId, contacts, sites } = customer;
  const collapsedSummary = formatList(
    [
      contacts.length > 0 && formatCount(contacts.length, "contact"),
      sites.length > 0 && formatCount(sites.length, "site"),
      vatId && "VAT ID",
    ].filter(Boolean),
  );

  return (
    <Card>
      {!hasMainDetails(customer) && (
        <AddRow label="Add phone, e-mail or address" onPress={() => router.push(`/customers/${customer.id}/edit`)} />
      )}
      <MainDetails customer={customer} />
      {collapsedSummary !== "" && (
        <>
          <RowDivider />
          {isExpanded && <FurtherDetails customer={customer} />}
          <AddRow
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={isExpanded ? "Show less" : `Show ${collapsedSummary}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </Card>
  );
}

/** @param {Customer} customer */
export function hasMainDetails({ phone, email, address, notes }) {
  return Boolean(phone || email || address || notes);
}

/** @param {{ customer: Customer }} props */
export function MainDetails({ customer: { phone, email, address, notes } }) {
  return (
    <>
      <DetailRow icon="call-outline" label="Phone" value={phone} />
      <DetailRow icon="mail-outline" label="E-mail" value={email} />
      <DetailRow icon="location-outline" label="Address" value={address} />
      <DetailRow icon="reader-outline" label="Note" value={notes} />
    </>
  );
}

/** @param {{ customer: Customer }} props */
export function FurtherDetails({ customer: { contacts, sites, vatId } }) {
  return (
    <>
      {contacts.map(({ label, phone, email }, index) => (
        <Fragment key={index}>
          <DetailRow icon="call-outline" label="Phone" value={phone} caption={label ?? "Further contact"} />
          <DetailRow icon="mail-outline" label="E-mail" value={email} caption={label ?? "Further contact"} />
          {!phone && !email && <DetailRow icon="person-outline" label="Name" value={label} />}
        </Fragment>
      ))}
      {sites.map(({ label, address, accessNote }, index) => (
        <DetailRow
          key={index}
          icon="home-outline"
          label="Address"
          value={address}
          caption={joinDetails(label ?? "Site", accessNote)}
        />
      ))}
      <DetailRow icon="receipt-outline" label="VAT ID" value={vatId} caption="VAT ID" />
    </>
  );
}
