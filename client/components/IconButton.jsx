import { Pressable } from "react-native";

import { Icon } from "./Icon";

const VARIANTS = {
  outline: { className: "border border-control-border bg-surface", color: "text" },
  primary: { className: "bg-accent", color: "onAccent" },
  plain: { className: "", color: "textMuted" },
};

export function IconButton({ icon, label, variant = "outline", color = VARIANTS[variant].color, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].className}`}
    >
      <Icon name={icon} size={variant === "plain" ? 20 : 22} color={color} />
    </Pressable>
  );
}
