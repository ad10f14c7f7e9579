import { IconButton } from "../IconButton";
import { TextInput } from "./TextInput";

export function SearchField({ label, placeholder = label, value, onChange, ...inputProps }) {
  const clearButton = (
    <IconButton variant="plain" icon="close-circle" label="Clear search" onPress={() => onChange("")} />
  );

  return (
    <TextInput
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      action={value !== "" && clearButton}
      {...inputProps}
    />
  );
}
