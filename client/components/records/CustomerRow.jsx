import { getDistinctCompany } from "@/domain/customers/customers";
import { describeMatch } from "@/domain/search";
import { useBusiness } from "@/store/records";
import { joinLines } from "@/utils/text";

import { Avatar } from "../Avatar";
import { HighlightedText } from "../HighlightedText";
import { ListRow } from "../lists/ListRow";
import { UnsyncedMark } from "../sync/UnsyncedMark";

/**
 * With a `query`, shows and highlights the field that matched. Further props go to `ListRow`.
 *
 * @param {{ customer: import("@/api/schema").components["schemas"]["CustomerResponse"], query?: string }} props
 */
export function CustomerRow({ customer, query, ...rowProps }) {
  const { countryCode } = useBusiness();
  const match = query ? describeMatch(customer, query, { countryCode }) : null;
  const summaryText = getDistinctCompany(customer) || joinLines(customer.address);

  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={match ? <HighlightedText text={customer.name} ranges={match.nameRanges} /> : customer.name}
      titleAccessory={<UnsyncedMark recordId={customer.id} />}
      subtitle={
        match?.detail ? (
          <HighlightedText {...match.detail} isExcerpt />
        ) : (
          summaryText || customer.phone || customer.email
        )
      }
      {...rowProps}
    />
  );
}
