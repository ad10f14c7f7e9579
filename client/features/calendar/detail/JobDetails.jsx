import { router } from "expo-router";
import { View } from "react-native";

import { ActionTile } from "@/components/ActionTile";
import { Card } from "@/components/Card";
import { openDirections, startCall } from "@/components/deviceActions";
import { DetailRow } from "@/components/lists/DetailRow";
import { useIsOwner } from "@/store/sessionStore";

/** @param {{ job: import("@/domain/jobs/jobs").Job }} props */
export function JobDetails({ job, customer }) {
  const isOwner = useIsOwner();
  const { address, accessNote } = job.site;
  const phone = customer?.phone;

  return (
    <>
      <View className="flex-row gap-2">
        <ActionTile label="Call" icon="call" isDisabled={!phone} onPress={() => startCall(phone)} />
        <ActionTile label="Directions" icon="navigate" isDisabled={!address} onPress={() => openDirections(address)} />
        <ActionTile label="Job" icon="construct" onPress={() => router.push(`/jobs/${job.id}`)} />
        {isOwner && (
          <ActionTile label="Customer" icon="person" onPress={() => router.push(`/customers/${job.customerId}`)} />
        )}
      </View>
      {Boolean(address || accessNote || phone || job.description) && (
        <Card>
          <DetailRow icon="location-outline" label="Address" value={address} />
          <DetailRow icon="key-outline" label="Access note" value={accessNote} />
          <DetailRow icon="call-outline" label="Phone" value={phone} />
          <DetailRow icon="reader-outline" label="Description" value={job.description} />
        </Card>
      )}
    </>
  );
}
