import { View } from "react-native";

import { useIsUnsynced } from "@/store/syncStore";

import { Badge } from "../Badge";
import { Icon } from "../Icon";

const LABEL = "Not synced yet";
const ICON = "cloud-upload-outline";

/** For a row's `titleAccessory`. */
export function UnsyncedMark({ recordId }) {
  return (
    useIsUnsynced(recordId) && (
      <View accessible role="img" aria-label={LABEL}>
        <Icon name={ICON} size={15} />
      </View>
    )
  );
}

/** For a detail screen. */
export function UnsyncedBadge({ recordId }) {
  return useIsUnsynced(recordId) && <Badge label={LABEL} icon={ICON} />;
}
