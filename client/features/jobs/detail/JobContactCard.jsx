import { View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { openDirections, startCall } from "@/components/deviceActions";
import { IconButton } from "@/components/IconButton";
import { DetailRow } from "@/components/lists/DetailRow";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { getDistinctCompany } from "@/domain/customers/customers";
import { useRecord } from "@/store/records";

/**
 * The customer and site of a job. The customer is a link only with `onOpenCustomer`.
 *
 * @param {{ job: import("@/domain/jobs/jobs").Job }} props
 */
export function JobContactCard({ job, onOpenCustomer }) {
  const customer = useRecord("customers", job.customerId);
  const { address, accessNote } = job.site;

  return (
    <RowGroup>
      {customer && <JobCustomerRow customer={customer} onPress={onOpenCustomer} />}
      {Boolean(address) && <SiteAddressRow address={address} />}
      {Boolean(accessNote) && <DetailRow icon="key-outline" label="Access note" value={accessNote} />}
    </RowGroup>
  );
}

/** @param {{ customer: import("@/api/schema").components["schemas"]["CustomerStaffView"] }} props */
function JobCustomerRow({ customer: { name, company, phone }, onPress }) {
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={getDistinctCompany({ name, company }) || phone}
      action={phone && <IconButton icon="call" color="accentText" label="Call" onPress={() => startCall(phone)} />}
      onPress={onPress}
    />
  );
}

function SiteAddressRow({ address }) {
  return (
    <View className="min-h-[60px] flex-row items-center pr-3.5">
      <View className="flex-1">
        <DetailRow icon="location-outline" label="Address" value={address} />
      </View>
      <IconButton icon="navigate" color="accentText" label="Directions" onPress={() => openDirections(address)} />
    </View>
  );
}
