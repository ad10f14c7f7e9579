import clamp from "lodash/clamp";
import { object } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { FormSheet } from "@/components/forms/FormSheet";
import { Stepper } from "@/components/forms/Stepper";
import { TextField } from "@/components/forms/TextField";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { runWithFeedback } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { marginSchema, MAX_MARGIN_PCT, vatSchema } from "@/domain/validation";
import { useBusiness } from "@/store/records";

const MARGIN_STEP = 5;

const marginFormSchema = object({ marginPct: marginSchema });
const vatFormSchema = object({ vatPct: vatSchema.required("Enter a VAT rate, or 0 for no VAT.") });

/**
 * The margin and the VAT rate of a draft.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document, onChange: (fields: object) => Promise<void> }} props
 */
export function PriceRows({ document: { marginPct, showMargin, vatPct }, onChange }) {
  const { formatNumber, formatInputNumber } = useFormatter();
  const { defaultVatPct } = useBusiness();
  const marginSheet = useSheet();
  const vatSheet = useSheet();
  const isUnusualVat = defaultVatPct !== null && defaultVatPct !== vatPct;
  const saveChangedValues = (_, changedValues) => onChange(changedValues);

  function selectMarginStep(stepIndex) {
    const nextMarginPct = clamp(stepIndex * MARGIN_STEP, 0, MAX_MARGIN_PCT);
    if (nextMarginPct !== marginPct) {
      runWithFeedback(() => onChange({ marginPct: nextMarginPct }));
    }
  }

  const marginStepper = (
    <Stepper
      label="margin"
      text={`${formatNumber(marginPct)}%`}
      onDecrease={() => selectMarginStep(Math.ceil(marginPct / MARGIN_STEP) - 1)}
      onIncrease={() => selectMarginStep(Math.floor(marginPct / MARGIN_STEP) + 1)}
      onPressText={marginSheet.openSheet}
    />
  );

  return (
    <>
      <RowGroup>
        <ListRow
          title="Margin"
          subtitle={showMargin ? "Its own row on the PDF" : "Included in the PDF's prices"}
          subtitleLineCount={2}
          action={marginStepper}
        />
        <SwitchRow
          title="Show margin on the PDF"
          isOn={showMargin}
          onChange={(isOn) => runWithFeedback(() => onChange({ showMargin: isOn }))}
        />
        <ListRow
          title="VAT"
          subtitle={isUnusualVat && `Your usual rate is ${formatNumber(defaultVatPct)}%`}
          value={vatPct > 0 ? `${formatNumber(vatPct)}%` : "No VAT"}
          onPress={vatSheet.openSheet}
        />
      </RowGroup>
      <FormSheet
        {...marginSheet.sheetProps}
        title="Edit margin"
        initialValues={{ marginPct: formatInputNumber(marginPct) }}
        schema={marginFormSchema}
        submitLabel="Save margin"
        onSubmit={saveChangedValues}
      >
        <TextField
          name="marginPct"
          label="Margin"
          keyboard="decimal"
          suffix="%"
          hint="Added on top of labour and materials."
          autoFocus
        />
      </FormSheet>
      <FormSheet
        {...vatSheet.sheetProps}
        title="Edit VAT"
        initialValues={{ vatPct: formatInputNumber(vatPct) }}
        schema={vatFormSchema}
        submitLabel="Save VAT"
        onSubmit={saveChangedValues}
      >
        <TextField name="vatPct" label="VAT rate" keyboard="decimal" suffix="%" hint="Enter 0 for no VAT." autoFocus />
      </FormSheet>
    </>
  );
}
