import { object } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { calculateLineAmount } from "@/domain/totals";
import { centsSchema, lineSchema, MAX_LINE_COUNT, quantitySchema } from "@/domain/validation";
import { isAmbiguousDecimal } from "@/utils/parseDecimal";

import { Columns } from "../layout/Columns";
import { FormSheet } from "../forms/FormSheet";
import { TextField } from "../forms/TextField";
import { AddRow } from "../lists/AddRow";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { runWithFeedback, showErrorToast } from "../overlays/toast";
import { useSheet } from "../overlays/useSheet";
import { Text } from "../Text";
import { TextButton } from "../TextButton";

/** @typedef {import("@/api/schema").components["schemas"]["MaterialLine"]} MaterialLine */

const materialLineSchema = object({
  name: lineSchema.required("Enter the material's name."),
  qty: quantitySchema.required("Enter a quantity."),
  unit: lineSchema,
  unitPrice: centsSchema.required("Enter a price."),
});

/**
 * The materials of a job or document. Read-only without `onChange`, which receives all lines and may be asynchronous.
 *
 * @param {{ lines: MaterialLine[], onChange?: (lines: MaterialLine[]) => unknown }} props
 */
export function MaterialLines({ lines, currency, maxLineCount = MAX_LINE_COUNT, onChange }) {
  const { formatMoney, formatNumber } = useFormatter();
  const { value: editedIndex, openSheet, sheetProps } = useSheet();

  function addLine() {
    if (lines.length < maxLineCount) {
      openSheet(lines.length);
    } else {
      showErrorToast(`There is room for ${MAX_LINE_COUNT} lines.`);
    }
  }

  return (
    <>
      <RowGroup title="Materials">
        {lines.map(({ name, qty, unit, unitPrice }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={[formatNumber(qty), unit, "×", formatMoney(unitPrice, currency)].filter(Boolean).join(" ")}
            summary={<Text weight="semibold">{formatMoney(calculateLineAmount(qty, unitPrice), currency)}</Text>}
            onPress={onChange && (() => openSheet(index))}
          />
        ))}
        {onChange && <AddRow label="Add material" onPress={addLine} />}
      </RowGroup>
      <MaterialLineSheet
        {...sheetProps}
        line={lines[editedIndex]}
        currency={currency}
        onSave={(line) => onChange(lines.toSpliced(editedIndex, 1, line))}
        onRemove={() => onChange(lines.toSpliced(editedIndex, 1))}
      />
    </>
  );
}

function MaterialLineSheet({ line, currency, onSave, onRemove, ...sheetProps }) {
  const { formatInputNumber, formatInputMoney } = useFormatter();
  const quantityText = formatInputNumber(line?.qty ?? 1);
  const initialValues = {
    name: line?.name ?? "",
    qty: isAmbiguousDecimal(quantityText) ? `${quantityText}0` : quantityText,
    unit: line?.unit ?? "",
    unitPrice: formatInputMoney(line?.unitPrice),
  };

  function removeLine() {
    sheetProps.onClose();
    runWithFeedback(onRemove, `${line.name} removed`);
  }

  return (
    <FormSheet
      {...sheetProps}
      title="Material"
      initialValues={initialValues}
      schema={materialLineSchema}
      submitLabel="Save material"
      onSubmit={onSave}
      secondaryAction={line && <TextButton label="Remove material" color="danger" onPress={removeLine} />}
    >
      <TextField name="name" label="Material name" icon="cube-outline" placeholder="Cable, paint, fittings…" />
      <Columns>
        <TextField name="qty" label="Quantity" keyboard="decimal" />
        <TextField name="unit" label="Unit" keyboard="login" placeholder="pcs, m, kg" />
      </Columns>
      <TextField
        name="unitPrice"
        label="Unit price"
        keyboard="decimal"
        suffix={currency}
        hint="What you pay, before your margin and VAT."
      />
    </FormSheet>
  );
}
