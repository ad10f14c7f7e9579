import { router } from "expo-router";
import countBy from "lodash/countBy";
import partition from "lodash/partition";
import { useMemo } from "react";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { GroupedList } from "@/components/lists/GroupedList";
import { ListRow } from "@/components/lists/ListRow";
import { RowGroup } from "@/components/lists/RowGroup";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { describeRowIssue } from "@/domain/customers/importing/rows";
import { formatCount, formatList } from "@/utils/text";

import { useDuplicatePairs } from "../merging/useDuplicatePairs";
import { StepScreen } from "./StepScreen";

/** @param {{ flow: import("./useImportFlow").ImportFlow }} props */
export function ResultStep({ flow }) {
  const { preview, selectedRowNumbers } = flow;
  const { sections, omissionText } = useMemo(
    () => summarizeImport(preview.rows, selectedRowNumbers),
    [preview, selectedRowNumbers],
  );
  const { pairs } = useDuplicatePairs();

  const header = (
    <>
      <SyncNotice />
      <EmptyState
        icon="checkmark"
        tone="success"
        title={`${formatCount(selectedRowNumbers.size, "customer")} imported`}
        message={omissionText ? `Left out: ${omissionText}.` : "Ready to search and call, even without signal."}
      />
      <RowGroup>
        {pairs.length > 0 && (
          <ListRow
            leading={<IconTile icon="git-merge-outline" tone="accent" />}
            title={`Review ${formatCount(pairs.length, "possible duplicate")}`}
            onPress={() => router.push("/customers/duplicates")}
          />
        )}
        <ListRow
          leading={<IconTile icon="download-outline" />}
          title="Import more"
          onPress={() => flow.openStep("source")}
        />
      </RowGroup>
    </>
  );
  const renderRow = ({ id, name, warnings }) => (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeRowIssue(warnings[0], preview.format)}
      subtitleLineCount={5}
      onPress={() => router.push(`/customers/${id}`)}
    />
  );

  return (
    <StepScreen flow={flow} actions={<Button label="Show customers" onPress={() => router.dismissTo("/customers")} />}>
      <GroupedList header={header} sections={sections} renderRow={renderRow} />
    </StepScreen>
  );
}

function summarizeImport(rows, selectedRowNumbers) {
  const [importedRows, omittedRows] = partition(rows, (row) => selectedRowNumbers.has(row.rowNumber));
  const counts = countBy(omittedRows, "status");
  const omissions = [
    counts.duplicate && formatCount(counts.duplicate, "duplicate"),
    counts.invalid && formatCount(counts.invalid, "incomplete entry", "incomplete entries"),
    counts.new && `${counts.new} that you deselected`,
  ];
  const items = importedRows
    .filter((row) => row.warnings.length > 0)
    .map(({ customer, warnings }) => ({ id: customer.id, name: customer.name, warnings }));
  return { sections: [{ title: "To check", items }], omissionText: formatList(omissions.filter(Boolean)) };
}
