import { useFormatter } from "@/adapters/useFormatter";
import { calculateLineAmount } from "@/domain/totals";
import { MAX_LINE_COUNT } from "@/domain/validation";

import { FormSheet } from "../forms/FormSheet";
import { AddRow } from "../lists/AddRow";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { runWithFeedback, showErrorToast } from "../overlays/toast";
import { useSheet } from "../overlays/useSheet";
import { Text } from "../Text";
import { TextButton } from "../TextButton";

/**
 * Priced lines, each edited in a sheet whose fields are `children`. Read-only without `onChange`.
 *
 * @template Line
 * @param {object} props
 * @param {string} props.lineLabel The name of one line, such as "Material".
 * @param {Line[]} props.lines
 * @param {(line: Line) => { name: string, qty: number, unit: string | null, unitPrice: number }} props.describeLine
 * @param {(line: Line | undefined) => object} props.buildFormValues Receives undefined for a new line.
 * @param {(lines: Line[]) => unknown} [props.onChange] Receives all lines and may be asynchronous.
 */
export function LineGroup({
  title,
  lineLabel,
  lines,
  currency,
  maxLineCount = MAX_LINE_COUNT,
  describeLine,
  buildFormValues,
  schema,
  onChange,
  children,
}) {
  const { value: edited = {}, openSheet, closeSheet, sheetProps } = useSheet();
  const noun = lineLabel.toLowerCase();

  function addLine() {
    if (lines.length < maxLineCount) {
      openSheet({});
    } else {
      showErrorToast(`There is room for ${MAX_LINE_COUNT} lines.`);
    }
  }

  function saveLine(line) {
    return onChange(edited.line ? lines.toSpliced(edited.index, 1, line) : [...lines, line]);
  }

  function removeLine() {
    closeSheet();
    runWithFeedback(() => onChange(lines.toSpliced(edited.index, 1)), `${describeLine(edited.line).name} removed`);
  }

  return (
    <>
      <RowGroup title={title}>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            {...describeLine(line)}
            currency={currency}
            onPress={onChange && (() => openSheet({ line, index }))}
          />
        ))}
        {onChange && <AddRow label={`Add ${noun}`} onPress={addLine} />}
      </RowGroup>
      <FormSheet
        {...sheetProps}
        title={lineLabel}
        initialValues={buildFormValues(edited.line)}
        schema={schema}
        submitLabel={`Save ${noun}`}
        onSubmit={saveLine}
        secondaryAction={edited.line && <TextButton label={`Remove ${noun}`} color="danger" onPress={removeLine} />}
      >
        {children}
      </FormSheet>
    </>
  );
}

function LineRow({ name, qty, unit, unitPrice, currency, onPress }) {
  const { formatMoney, formatNumber } = useFormatter();

  return (
    <ListRow
      title={name}
      subtitle={[formatNumber(qty), unit, "×", formatMoney(unitPrice, currency)].filter(Boolean).join(" ")}
      summary={<Text weight="semibold">{formatMoney(calculateLineAmount(qty, unitPrice), currency)}</Text>}
      onPress={onPress}
    />
  );
}
