import { View } from "react-native";

import { Button } from "@/components/Button";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { ListSkeleton } from "@/components/lists/ListSkeleton";
import { RowGroup } from "@/components/lists/RowGroup";
import { Text } from "@/components/Text";
import { useIsOffline } from "@/store/syncStore";

import { BusyIndicator } from "../common/BusyIndicator";
import { CapacityBanner } from "./CapacityBanner";
import { StepScreen } from "./StepScreen";

const SOURCES = [
  {
    icon: "person-circle-outline",
    tone: "tertiary",
    title: "This phone's contacts",
    subtitle: "Only the ones you choose",
    isFile: false,
  },
  {
    icon: "grid-outline",
    tone: "success",
    title: "A spreadsheet",
    subtitle: "Excel or CSV, with any columns",
    isFile: true,
  },
  {
    icon: "swap-horizontal-outline",
    tone: "info",
    title: "Another app's export",
    subtitle: "CSV or vCard from Google, Outlook, Jobber, QuickBooks and more",
    isFile: true,
  },
];

/** @param {{ flow: import("./useImportFlow").ImportFlow }} props */
export function SourceStep({ flow }) {
  const isOffline = useIsOffline();

  if (flow.isReading) {
    return <ReadingFile flow={flow} />;
  }
  const actions = (
    <Button label="Choose a file" icon="document-outline" isDisabled={isOffline} onPress={flow.chooseFile} />
  );

  return (
    <StepScreen flow={flow} actions={actions}>
      <ScrollContent>
        <View className="gap-1 pb-1 pt-2">
          <Text variant="title" role="heading">
            No need to retype
          </Text>
          <Text color="textSecondary">You check the list before anyone is added. Duplicates are spotted for you.</Text>
        </View>
        <CapacityBanner />
        <RowGroup title="Import from">
          {SOURCES.map(({ icon, tone, isFile, ...texts }) => (
            <ListRow
              key={icon}
              {...texts}
              leading={<IconTile icon={icon} tone={tone} />}
              subtitleLineCount={4}
              onPress={!isOffline && (isFile ? flow.chooseFile : flow.openContacts)}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="textMuted" className="px-1">
          Up to 20,000 customers or 20 MB at a time.
        </Text>
      </ScrollContent>
    </StepScreen>
  );
}

function ReadingFile({ flow }) {
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={() => flow.openStep("source")} />;

  return (
    <StepScreen flow={flow} actions={cancelButton}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="document-text-outline" tone="accent" />}
            title={flow.file.name}
            subtitle="Reading your file…"
            trailing={<BusyIndicator label="Reading" />}
          />
        </RowGroup>
        <ListSkeleton />
      </ScrollContent>
    </StepScreen>
  );
}
