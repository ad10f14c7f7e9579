import { Icon } from "../Icon";
import { ListRow } from "./ListRow";

/** @param {{ role?: "checkbox" | "radio", isSelected: boolean }} props Further props go to `ListRow`. */
export function SelectableRow({ role = "checkbox", isSelected, ...rowProps }) {
  return (
    <ListRow {...rowProps} role={role} aria-checked={isSelected} trailing={<SelectionMark isSelected={isSelected} />} />
  );
}

export function SelectionMark({ isSelected }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="accentText" />
  ) : (
    <Icon name="ellipse-outline" size={26} />
  );
}
