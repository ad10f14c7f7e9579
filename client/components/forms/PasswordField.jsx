import { useState } from "react";

import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

/** `isNew` makes the phone's password manager offer a new password. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      variant="plain"
      icon={isRevealed ? "eye-off-outline" : "eye-outline"}
      label={`${isRevealed ? "Hide" : "Show"} ${fieldProps.label.toLowerCase()}`}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <TextField
      icon="lock-closed-outline"
      keyboard="verbatim"
      autoComplete={isNew ? "new-password" : "current-password"}
      secureTextEntry={!isRevealed}
      action={revealButton}
      {...fieldProps}
    />
  );
}
