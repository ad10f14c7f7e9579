import { parseISO } from "date-fns";
import { View } from "react-native";
import { object } from "yup";

import { useFormatter } from "@/adapters/useFormatter";
import { DatePickerSheet } from "@/components/forms/DatePickerSheet";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { runWithFeedback, showErrorToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { shiftDates } from "@/domain/documents/documentDrafts";
import { LABELS_BY_KIND } from "@/domain/pdf/wording";
import { noteSchema } from "@/domain/validation";
import { toCalendarDate } from "@/utils/dates";

const DATE_FIELDS = ["issuedAt", "dueAt", "serviceDate"];
const noteFormSchema = object({ note: noteSchema });

/**
 * The dates and the note. Without `onChange` they are read-only, and the empty ones are left out.
 *
 * @param {{ document: import("@/domain/documents/documentStatus").Document, onChange?: (fields: object) => Promise<void> }} props
 */
export function DetailRows({ document, onChange }) {
  const labels = LABELS_BY_KIND[document.kind];
  const dateSheet = useSheet();
  const noteSheet = useSheet();

  function saveDate(field, date) {
    if (field === "dueAt" && date !== null && date < document.issuedAt) {
      showErrorToast(`Choose the ${labels.issuedAt.toLowerCase()} or a later day.`);
    } else {
      runWithFeedback(() => onChange(field === "issuedAt" ? shiftDates(document, date) : { [field]: date }));
    }
  }

  return (
    <>
      <RowGroup title="Details">
        {DATE_FIELDS.filter((field) => onChange || document[field]).map((field) => (
          <DateRow
            key={field}
            label={labels[field]}
            date={document[field]}
            onPress={onChange && (() => dateSheet.openSheet(field))}
            onClear={onChange && field !== "issuedAt" && (() => saveDate(field, null))}
          />
        ))}
        {Boolean(onChange || document.note) && (
          <ListRow
            title="Note"
            subtitle={document.note ?? "Add terms or a thank-you"}
            subtitleLineCount={3}
            onPress={onChange && noteSheet.openSheet}
          />
        )}
      </RowGroup>
      <DatePickerSheet
        {...dateSheet.sheetProps}
        title={labels[dateSheet.value]}
        mode="date"
        value={parseISO(document[dateSheet.value] ?? document.issuedAt)}
        onChange={(date) => saveDate(dateSheet.value, toCalendarDate(date))}
      />
      <FormSheet
        {...noteSheet.sheetProps}
        title="Note on the PDF"
        initialValues={{ note: document.note ?? "" }}
        schema={noteFormSchema}
        submitLabel="Save note"
        onSubmit={(_, changedValues) => onChange(changedValues)}
      >
        <TextField name="note" label="Note" lineCount={4} hint="Your customer sees this." autoFocus />
      </FormSheet>
    </>
  );
}

function DateRow({ label, date, onPress, onClear }) {
  const { formatDate } = useFormatter();
  // The negative margins put the cross where the other rows have their chevron.
  const clearButton = date && onClear && (
    <View className="-ml-3.5 -mr-3.5">
      <IconButton variant="plain" icon="close-circle" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
    </View>
  );

  return <ListRow title={label} value={date ? formatDate(date) : "Not set"} action={clearButton} onPress={onPress} />;
}
