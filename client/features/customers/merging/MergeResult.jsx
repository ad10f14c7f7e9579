import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { DetailRow } from "@/components/lists/DetailRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { describeRecordCounts } from "@/domain/customers/customerRecordCounts";
import { getDistinctCompany } from "@/domain/customers/customers";
import { joinDetails } from "@/utils/text";

import { FurtherDetails, hasMainDetails, MainDetails } from "../detail/CustomerDetails";

/** @param {{ preview: import("@/api/schema").components["schemas"]["MergePreview"] }} props */
export function MergeResult({ preview: { customer, counts } }) {
  const { name, company, tags, contacts, sites, vatId } = customer;
  const movedText = describeRecordCounts(counts);
  const hasDetails = hasMainDetails(customer) || vatId !== null || [...contacts, ...sites, ...tags].length > 0;

  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        message={
          movedText
            ? `Nothing is lost. ${name} also gets ${movedText}.`
            : "Nothing is lost. Details from both are kept."
        }
      />
      <RowGroup title="After the merge">
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={getDistinctCompany({ name, company })} />
        {hasDetails && (
          <>
            <MainDetails customer={customer} />
            <FurtherDetails customer={customer} />
            <DetailRow icon="pricetag-outline" label="Tags" value={joinDetails(...tags)} />
          </>
        )}
      </RowGroup>
    </>
  );
}
