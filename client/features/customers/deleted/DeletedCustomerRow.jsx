import { differenceInCalendarDays } from "date-fns";

import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/lists/ListRow";
import { describeRecordCounts } from "@/domain/customers/customerRecordCounts";
import { useNow } from "@/store/clock";
import { formatCount, joinDetails } from "@/utils/text";

const URGENT_DAY_COUNT = 3;

/** @param {{ customer: import("@/api/schema").components["schemas"]["DeletedCustomer"] }} props */
export function DeletedCustomerRow({ customer: { name, deletedAt, erasesAt, counts }, onPress }) {
  const { formatDate } = useFormatter();
  const remainingDayCount = differenceInCalendarDays(erasesAt, useNow());
  const childrenText = describeRecordCounts(counts);
  const badge = (
    <Badge
      label={remainingDayCount > 0 ? `${formatCount(remainingDayCount, "day")} left` : "Last day"}
      tone={remainingDayCount <= URGENT_DAY_COUNT ? "danger" : "neutral"}
    />
  );

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(`Deleted ${formatDate(deletedAt, "day")}`, childrenText)}
      subtitleLineCount={2}
      summary={badge}
      onPress={onPress}
    />
  );
}
