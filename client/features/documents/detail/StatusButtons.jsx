import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { isOpenQuote, isUnpaid } from "@/domain/documents/documentStatus";

import { useDocumentWrites } from "../useDocumentWrites";
import { PaymentDateSheet } from "./PaymentDateSheet";

/**
 * The PDF of a document that has left draft, beside the step that follows its status.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document }} props
 */
export function StatusButtons({ document }) {
  const { changeStatus } = useDocumentWrites();
  const { openSheet: openPaymentSheet, sheetProps } = useSheet();
  const { id, jobId, number } = document;

  async function markAccepted() {
    const options = {
      title: `Mark ${number} as accepted?`,
      message: "This can't be undone.",
      confirmLabel: "Mark as accepted",
    };
    if (await confirmAction(options)) {
      await runWithFeedback(() => changeStatus(document, "accepted"), "Marked as accepted");
    }
  }

  function markPaid(paidAt) {
    runWithFeedback(() => changeStatus(document, "paid", paidAt), "Marked as paid");
  }

  function createInvoice() {
    router.navigate({ pathname: "/documents/new", params: { jobId, kind: "invoice", quoteId: id } });
  }

  const nextStep = [
    isUnpaid(document) && { label: "Mark as paid", onPress: openPaymentSheet },
    isOpenQuote(document) && { label: "Mark accepted", onPress: markAccepted },
    document.status === "accepted" && { label: "Create invoice", onPress: createInvoice },
  ].find(Boolean);

  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="grow">
        <Button
          label="View PDF"
          variant={nextStep ? "secondary" : "primary"}
          onPress={() => router.navigate(`/documents/${id}/preview`)}
        />
      </View>
      {nextStep && (
        <View className="grow">
          <Button {...nextStep} />
        </View>
      )}
      <PaymentDateSheet {...sheetProps} onSelect={markPaid} />
    </View>
  );
}
