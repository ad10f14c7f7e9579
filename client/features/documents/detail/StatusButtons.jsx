import { router } from "expo-router";
import { object, string } from "yup";

import { Button } from "@/components/Button";
import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { Columns } from "@/components/layout/Columns";
import { confirmAction } from "@/components/overlays/dialog";
import { runWithFeedback, showToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { isOpenQuote, isUnpaid } from "@/domain/documentStatus";
import { isClosed } from "@/domain/pdf/wording";
import { useToday } from "@/store/clock";

import { useDocumentWrites } from "../useDocumentWrites";

/**
 * The PDF of a document that has left draft, beside the step that follows its status.
 *
 * @param {{ document: import("@/domain/documentStatus").Document }} props
 */
export function StatusButtons({ document }) {
  const { changeStatus } = useDocumentWrites();
  const { openSheet: openPaymentSheet, sheetProps } = useSheet();
  const { id, jobId, number } = document;

  async function markAccepted() {
    const question = {
      title: `Mark ${number} as accepted?`,
      message: "You can then turn it into an invoice.",
      confirmLabel: "Mark as accepted",
    };
    if (await confirmAction(question)) {
      await runWithFeedback(() => changeStatus(document, "accepted"), "Marked as accepted");
    }
  }

  async function markPaid({ paidAt }) {
    await changeStatus(document, "paid", paidAt);
    showToast("Marked as paid");
  }

  function createInvoice() {
    router.push({ pathname: "/documents/new", params: { jobId, kind: "invoice", quoteId: id } });
  }

  return (
    <>
      <Columns>
        <Button
          label="View PDF"
          variant={isClosed(document) ? "primary" : "secondary"}
          onPress={() => router.navigate(`/documents/${id}/preview`)}
        />
        {isUnpaid(document) && <Button label="Mark as paid" onPress={openPaymentSheet} />}
        {isOpenQuote(document) && <Button label="Mark accepted" onPress={markAccepted} />}
        {document.status === "accepted" && <Button label="Create invoice" onPress={createInvoice} />}
      </Columns>
      <PaymentSheet {...sheetProps} onSubmit={markPaid} />
    </>
  );
}

function PaymentSheet(sheetProps) {
  const today = useToday();
  const schema = object({ paidAt: string().test("not-future", "Choose today or earlier.", (date) => date <= today) });

  return (
    <FormSheet
      {...sheetProps}
      title="Mark as paid"
      initialValues={{ paidAt: today }}
      schema={schema}
      submitLabel="Save payment"
    >
      <DateField name="paidAt" label="Paid on" dateStyle="date" />
    </FormSheet>
  );
}
