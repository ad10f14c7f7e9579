import { useFormatter } from "@/adapters/useFormatter";
import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StackHeader } from "@/components/layout/StackHeader";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { DocumentRow } from "@/components/records/DocumentRow";
import { needsHourlyRate } from "@/domain/documents/documentSources";
import { calculateTotals } from "@/domain/documents/totals";
import { sumHours } from "@/domain/jobs/hours";
import { formatCount, joinDetails } from "@/utils/text";

/** @typedef {import("@/domain/documents/documentSources").DraftSource} DraftSource */

const SOURCE_TYPES = {
  quote: { title: "Accepted quote", icon: "document-text-outline", tone: "tertiary" },
  loggedHours: { title: "Logged hours and materials", icon: "time-outline", tone: "accent" },
  plannedHours: { title: "Planned hours and materials", icon: "calendar-outline", tone: "accent" },
  materials: { title: "The job's materials", icon: "cube-outline", tone: "accent" },
  empty: { title: "An empty invoice", icon: "document-outline", tone: "neutral" },
};

/** @param {{ sources: DraftSource[], invoices: import("@/domain/documents/documentStatus").Document[] }} props */
export function InvoiceSourceChoice({ job, customer, sources, invoices, onSelect }) {
  const invoiceCountText = invoices.length === 1 ? "an invoice" : `${invoices.length} invoices`;

  return (
    <Screen header={<StackHeader title="New invoice" />}>
      <ScrollContent>
        <RowGroup>
          <ListRow leading={<Avatar name={customer.name} />} title={job.title} subtitle={customer.name} />
        </RowGroup>
        {invoices.length > 0 && (
          <>
            <Banner
              icon="alert-circle-outline"
              message={`This job already has ${invoiceCountText}. Check that you don't bill the same work twice.`}
            />
            <RowGroup>
              {invoices.map((invoice) => (
                <DocumentRow key={invoice.id} document={invoice} />
              ))}
            </RowGroup>
          </>
        )}
        <RowGroup title={invoices.length > 0 ? "Start another from" : "Start from"}>
          {sources.map((source) => (
            <SourceRow key={source.quote?.id ?? source.type} source={source} onPress={() => onSelect(source)} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

/** @param {{ source: DraftSource }} props */
function SourceRow({ source: { type, draft, quote }, onPress }) {
  const { formatMoney, formatHours } = useFormatter();
  const { title, icon, tone } = SOURCE_TYPES[type];
  const hours = sumHours(draft.labourLines);
  const contentText = joinDetails(
    hours > 0 && formatHours(hours),
    draft.materialLines.length > 0 && formatCount(draft.materialLines.length, "material"),
  );
  const totalText = !needsHourlyRate(draft) && formatMoney(calculateTotals(draft).grossTotal, draft.currency);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={type === "empty" ? "Add the lines yourself" : joinDetails(quote?.number ?? contentText, totalText)}
      subtitleLineCount={2}
      onPress={onPress}
    />
  );
}
