import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import { View } from "react-native";
import { object } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { Chip } from "@/components/Chip";
import { BusinessAddressField, PaymentDetailsField } from "@/components/fields/BusinessFields";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useFormField } from "@/components/forms/useFormField";
import { Text } from "@/components/Text";
import { addressSchema, vatSchema } from "@/domain/validation";
import { useBusiness } from "@/store/records";
import { userValues, useUserValue } from "@/store/storedValues";
import { useBusinessUpdate } from "@/store/useBusinessUpdate";

const ANSWERED_VALUE_NAME = "hasAnsweredBusinessDetails";

const detailsSchema = object({
  address: addressSchema,
  defaultVatPct: vatSchema.required("Enter your VAT rate, or choose No VAT."),
  paymentDetails: addressSchema,
});

/** The unset business fields to ask for before a PDF. The optional ones are asked for once. */
export function useUnansweredFields() {
  const business = useBusiness();
  const fields = useUserValue(ANSWERED_VALUE_NAME) ? ["defaultVatPct"] : Object.keys(detailsSchema.fields);
  return fields.filter((field) => business[field] === null);
}

/**
 * Asks for `fields`, stores the answers on the business and passes them to `onSaved`. While `defaultMarginPct` is 0,
 * the margin of `draft` is stored as that default.
 *
 * @param {{ draft: import("@/domain/documents/documentStatus").Document }} props
 */
export function BusinessDetailsSheet({ fields, draft, onSaved, ...sheetProps }) {
  const { formatNumber, formatInputNumber } = useFormatter();
  const updateBusiness = useBusinessUpdate();
  const isFirstMargin = useBusiness().defaultMarginPct === 0 && draft.marginPct > 0;
  const vatText = draft.vatPct > 0 ? formatInputNumber(draft.vatPct) : "";

  async function saveDetails(values) {
    const answers = pickBy(values, (value) => value !== null);
    const changedFields = isFirstMargin ? { ...answers, defaultMarginPct: draft.marginPct } : answers;
    await updateBusiness(changedFields);
    await userValues.setValue(ANSWERED_VALUE_NAME, true);
    await onSaved(answers);
  }

  return (
    <FormSheet
      {...sheetProps}
      title="Your details on the PDF"
      initialValues={pick({ address: "", defaultVatPct: vatText, paymentDetails: "" }, fields)}
      schema={detailsSchema.pick(fields)}
      submitLabel="Save and continue"
      onSubmit={saveDetails}
    >
      <Text color="textSecondary">You only enter these once. Change them later in your business profile.</Text>
      {fields.includes("address") && <BusinessAddressField />}
      {fields.includes("defaultVatPct") && <VatField />}
      {fields.includes("paymentDetails") && <PaymentDetailsField />}
      {isFirstMargin && (
        <Text variant="caption" color="textMuted">
          Your {formatNumber(draft.marginPct)}% margin is kept for next time.
        </Text>
      )}
    </FormSheet>
  );
}

function VatField() {
  const { value, setValue } = useFormField("defaultVatPct");
  const hasNoVat = value === "0";
  const noVatChip = (
    <View className="pr-1">
      <Chip role="checkbox" label="No VAT" isSelected={hasNoVat} onPress={() => setValue(hasNoVat ? "" : "0")} />
    </View>
  );

  return (
    <TextField
      name="defaultVatPct"
      label="VAT rate"
      icon="calculator-outline"
      keyboard="decimal"
      suffix="%"
      action={noVatChip}
    />
  );
}
