import identity from "lodash/identity";
import { object } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { centsSchema, lineSchema, quantitySchema } from "@/domain/validation";
import { isAmbiguousDecimal } from "@/utils/parseDecimal";

import { TextField } from "../forms/TextField";
import { Columns } from "../layout/Columns";
import { LineGroup } from "./LineGroup";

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
export function MaterialLines({ lines, currency, maxLineCount, onChange }) {
  const { formatInputNumber, formatInputMoney } = useFormatter();

  function buildFormValues(line) {
    const quantityText = formatInputNumber(line?.qty ?? 1);
    return {
      name: line?.name ?? "",
      qty: isAmbiguousDecimal(quantityText) ? `${quantityText}0` : quantityText,
      unit: line?.unit ?? "",
      unitPrice: formatInputMoney(line?.unitPrice),
    };
  }

  return (
    <LineGroup
      title="Materials"
      lineLabel="Material"
      lines={lines}
      currency={currency}
      maxLineCount={maxLineCount}
      describeLine={identity}
      buildFormValues={buildFormValues}
      schema={materialLineSchema}
      onChange={onChange}
    >
      <TextField name="name" label="Material name" icon="cube-outline" placeholder="Cable, paint, fittings…" />
      <Columns>
        <TextField name="qty" label="Quantity" keyboard="decimal" />
        <TextField name="unit" label="Unit" keyboard="verbatim" placeholder="pcs, m, kg" />
      </Columns>
      <TextField
        name="unitPrice"
        label="Unit price"
        keyboard="decimal"
        suffix={currency}
        hint="What you pay, before your margin and VAT."
      />
    </LineGroup>
  );
}
