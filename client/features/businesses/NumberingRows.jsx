import { number, object } from "yup";

import { fetchNumbering, raiseNextNumber } from "@/api/documents";
import { Banner, ErrorBanner } from "@/components/Banner";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useFormField } from "@/components/forms/useFormField";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { RowGroup } from "@/components/lists/RowGroup";
import { showToast } from "@/components/overlays/toast";
import { useSheet } from "@/components/overlays/useSheet";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { DOCUMENT_KINDS } from "@/domain/documents/documentStatus";
import { useRuntime } from "@/store/runtime";
import { useIsOffline, useSyncStore } from "@/store/syncStore";
import { useServerResource } from "@/store/useServerResource";

const MAX_NEXT_NUMBER = 999_999_999;
const INTEGER_MESSAGE = "Enter a whole number, like 120.";

/** @param {import("@/api/schema").components["schemas"]["DocumentNumbering"]} numbering */
function listSeries({ year, nextQuoteNumber, nextInvoiceNumber }) {
  return [
    { kind: "quote", prefix: `Q-${year}-`, nextNumber: nextQuoteNumber },
    { kind: "invoice", prefix: `INV-${year}-`, nextNumber: nextInvoiceNumber },
  ];
}

function formatDocumentNumber(prefix, sequenceNumber) {
  return prefix + String(sequenceNumber).padStart(3, "0");
}

/** The next quote and invoice number. A change takes effect at once, independently of the form around it. */
export function NumberingRows() {
  const refreshKey = useSyncStore((state) => state.cursor);
  const { data: numbering, error, refreshResource } = useServerResource("numbering", fetchNumbering, { refreshKey });
  const isOffline = useIsOffline();
  const { value: editedSeries, openSheet, sheetProps } = useSheet();

  return (
    <>
      {numbering && (
        <RowGroup>
          {listSeries(numbering).map((series) => (
            <ListRow
              key={series.kind}
              leading={<IconTile icon={DOCUMENT_KINDS[series.kind].icon} tone={DOCUMENT_KINDS[series.kind].tone} />}
              title={`Next ${series.kind}`}
              subtitle={formatDocumentNumber(series.prefix, series.nextNumber)}
              onPress={isOffline ? undefined : () => openSheet(series)}
            />
          ))}
        </RowGroup>
      )}
      <OfflineBanner activity="Changing numbers" />
      {!isOffline && error && <ErrorBanner message="Couldn't load the next numbers." onRetry={refreshResource} />}
      {!isOffline && !error && !numbering && <ListSkeleton rowCount={2} />}
      {editedSeries && <NextNumberSheet {...sheetProps} series={editedSeries} onSaved={refreshResource} />}
    </>
  );
}

function NextNumberSheet({ series: { kind, prefix, nextNumber: minNumber }, onSaved, ...sheetProps }) {
  const { apiClient } = useRuntime();
  const schema = object({
    nextNumber: number()
      // yup would read "1.200" as 1.2 and "2.000" as 2.
      .transform((value, text) => (/^\s*\d+\s*$/.test(text) ? value : NaN))
      .typeError(INTEGER_MESSAGE)
      .required(INTEGER_MESSAGE)
      .min(minNumber, `Numbers only go up. Enter ${minNumber} or more.`)
      .max(MAX_NEXT_NUMBER, "Use up to 9 digits."),
  });

  async function saveNextNumber({ nextNumber }) {
    await raiseNextNumber(apiClient, { kind, nextNumber });
    await onSaved();
    showToast(`Your next ${kind} is ${formatDocumentNumber(prefix, nextNumber)}`);
  }

  return (
    <FormSheet
      {...sheetProps}
      title={`Next ${kind} number`}
      initialValues={{ nextNumber: String(minNumber) }}
      schema={schema}
      submitLabel="Save number"
      onSubmit={saveNextNumber}
      errorMessages={{ number_too_low: "That number has just been used. Enter a higher one." }}
      errorFields={{ number_too_low: "nextNumber" }}
    >
      <NextNumberField prefix={prefix} />
      <Banner message="Carry on from your old numbering. You can't lower the number later." />
    </FormSheet>
  );
}

function NextNumberField({ prefix }) {
  const { value } = useFormField("nextNumber");
  const hint = /^\d+$/.test(value) && `Prints as ${formatDocumentNumber(prefix, Number(value))}`;

  return <TextField name="nextNumber" label="Next number" keyboard="integer" hint={hint} autoFocus />;
}
