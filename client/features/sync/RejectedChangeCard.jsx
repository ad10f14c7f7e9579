import { router } from "expo-router";
import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { isPlanLimitError } from "@/api/errors";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { copyText } from "@/components/deviceActions";
import { IconButton } from "@/components/IconButton";
import { Columns } from "@/components/layout/Columns";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { describeError } from "@/domain/errorMessages";
import { openPaywall, usePlan } from "@/store/plan";
import { useRuntime } from "@/store/runtime";
import { useSyncStore } from "@/store/syncStore";
import { DEPENDENCY_REJECTED_CODE, listDependents, SUPERSEDED_CODE } from "@/sync/rejections";
import { formatCount, joinDetails } from "@/utils/text";

import { getMutationTitle, listTypedValues } from "./describeMutation";

/** @param {{ mutation: import("@/sync/mutationQueue").Mutation }} props */
export function RejectedChangeCard({ mutation }) {
  const { retryMutation, discardMutation } = useRuntime();
  const typedText = listTypedValues(mutation, useFormatter()).join("\n");
  const { code } = mutation.rejection;
  const needsUpgrade = usePlan() === "free" && isPlanLimitError(mutation.rejection);
  const isCustomerDeleted = code === "record_deleted" && mutation.collection === "customers";

  async function discardChange() {
    const dependentCount = listDependents(useSyncStore.getState().mutations, mutation).length;
    const dependentText = dependentCount > 0 ? `, along with ${formatCount(dependentCount, "related change")}` : "";
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: `What you entered will be lost${dependentText}.`,
      confirmLabel: "Discard change",
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWithFeedback(() => discardMutation(mutation.id), "Change discarded");
    }
  }

  return (
    <Card className="gap-3 p-3.5">
      <View className="gap-0.5">
        <Text variant="heading">{joinDetails(getMutationTitle(mutation), mutation.recordLabel)}</Text>
        <Text variant="caption" color="danger">
          {describeError(mutation.rejection)}
        </Text>
      </View>
      {typedText !== "" && (
        <View className="flex-row items-start rounded-input bg-background pl-3">
          <Text variant="caption" color="textSecondary" numberOfLines={12} className="flex-1 py-[13px]">
            {typedText}
          </Text>
          <IconButton
            variant="plain"
            icon="copy-outline"
            label="Copy what you entered"
            onPress={() => copyText(typedText)}
          />
        </View>
      )}
      {needsUpgrade && <Button label="Upgrade" onPress={() => openPaywall(mutation.collection)} />}
      {isCustomerDeleted && (
        <Button label="Open Recently deleted" variant="secondary" onPress={() => router.push("/customers/deleted")} />
      )}
      <Columns>
        <Button label="Discard" variant="danger" onPress={discardChange} />
        {code !== DEPENDENCY_REJECTED_CODE && (
          <Button
            label={code === SUPERSEDED_CODE ? "Use mine" : "Try again"}
            variant="secondary"
            onPress={() => runWithFeedback(() => retryMutation(mutation.id))}
          />
        )}
      </Columns>
    </Card>
  );
}
