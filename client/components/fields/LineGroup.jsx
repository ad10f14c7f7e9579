import isEqual from "lodash/isEqual";

import { useFormatter } from "@/adapters/useFormatter";
import { calculateLineAmount } from "@/domain/documents/totals";
import { MAX_LINE_COUNT } from "@/domain/validation";

import { FormSheet } from "../forms/FormSheet";
import { AddRow } from "../lists/AddRow";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { runWithFeedback, showErrorToast } from "../overlays/toast";
import { useSheet } from "../overlays/useSheet";
import { Text } from "../Text";
import { TextButton } from "../TextButton";

// A longer amount would squeeze the name, so a narrow screen shows it below the subtitle.
const MAX_INLINE_AMOUNT_LENGTH = 10;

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
    const editedIndex = edited.line ? findLineIndex(lines, edited) : -1;
    return onChange(editedIndex === -1 ? [...lines, line] : lines.toSpliced(editedIndex, 1, line));
  }

  function removeLine() {
    const editedIndex = findLineIndex(lines, edited);
    const remainingLines = lines.filter((_, index) => index !== editedIndex);
    closeSheet();
    runWithFeedback(() => onChange(remainingLines), `${describeLine(edited.line).name} removed`);
  }

  return (
    <>
      <RowGroup title={title}>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            {...describeLine(line)}
            currency={currency}
            onPress={onChange && (() => openSheet({ line, index, previousLines: lines }))}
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

/** A sync can change `lines` while the sheet is open, and lines have no id. Returns -1 if `line` has been removed. */
function findLineIndex(lines, { line, index, previousLines }) {
  const equalIndex = isEqual(lines[index], line) ? index : lines.findIndex((otherLine) => isEqual(otherLine, line));
  // An unknown line at the same index is another device's edit of `line`. Keeping both would bill it twice.
  const isReplaced = index < lines.length && !previousLines.some((otherLine) => isEqual(otherLine, lines[index]));
  return equalIndex === -1 && isReplaced ? index : equalIndex;
}

function LineRow({ name, qty, unit, unitPrice, currency, onPress }) {
  const { formatMoney, formatNumber } = useFormatter();
  const amountText = formatMoney(calculateLineAmount(qty, unitPrice), currency);
  const amount = <Text weight="semibold">{amountText}</Text>;

  return (
    <ListRow
      title={name}
      subtitle={[formatNumber(qty), unit, "×", formatMoney(unitPrice, currency)].filter(Boolean).join(" ")}
      {...(amountText.length <= MAX_INLINE_AMOUNT_LENGTH ? { trailing: amount } : { summary: amount })}
      onPress={onPress}
    />
  );
}
