import { View } from "react-native";

import { ActionTile } from "@/components/ActionTile";
import { composeEmail, composeTextMessage, openDirections, startCall } from "@/components/deviceActions";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { joinLines } from "@/utils/text";

const ACTIONS = [
  { label: "Call", icon: "call", field: "phone", openTarget: startCall },
  { label: "Text", icon: "chatbubble", field: "phone", openTarget: composeTextMessage },
  { label: "E-mail", icon: "mail", field: "email", openTarget: composeEmail },
  { label: "Directions", icon: "navigate", field: "address", openTarget: openDirections },
];

/**
 * Each shortcut acts at once, or asks which number, address or site is meant if the customer has several.
 *
 * @param {{ customer: import("@/api/schema").components["schemas"]["CustomerResponse"] }} props
 */
export function ContactActions({ customer }) {
  const { value: menu, openSheet, sheetProps } = useSheet();
  const sources = [{ ...customer, label: customer.name }, ...customer.contacts, ...customer.sites];

  function runAction({ label, icon, field, openTarget }) {
    const items = sources
      .filter((source) => source[field])
      .map((source) => ({
        label: source.label ?? joinLines(source[field]),
        subtitle: source.label && joinLines(source[field]),
        icon: `${icon}-outline`,
        tone: "accent",
        onPress: () => openTarget(source[field]),
      }));
    if (items.length === 1) {
      items[0].onPress();
    } else {
      openSheet({ title: label, items });
    }
  }

  return (
    <View className="flex-row gap-2">
      {ACTIONS.map((action) => (
        <ActionTile
          key={action.label}
          label={action.label}
          icon={action.icon}
          isDisabled={!sources.some((source) => source[action.field])}
          onPress={() => runAction(action)}
        />
      ))}
      {menu && <MenuSheet {...sheetProps} {...menu} />}
    </View>
  );
}
