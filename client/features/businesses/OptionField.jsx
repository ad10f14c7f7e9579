import partition from "lodash/partition";
import { useCallback } from "react";

import { PickerField } from "@/components/forms/PickerField";
import { useFormField } from "@/components/forms/useFormField";
import { SelectableRow } from "@/components/lists/SelectableRow";
import { SearchSheet } from "@/components/overlays/SearchSheet";
import { useSheet } from "@/components/overlays/useSheet";
import { filterByQuery } from "@/domain/search";
import { joinDetails } from "@/utils/text";

const getSearchText = ({ id, label, subtitle }) => joinDetails(label, subtitle, id);

/**
 * A searchable choice for the form value `name`. Further props go to `PickerField`.
 *
 * @param {{ options: import("./profileOptions").ProfileOption[] }} props
 */
export function OptionField({ name, options, searchLabel, ...fieldProps }) {
  const { value, setValue } = useFormField(name);
  // The choice at opening stays on top, so that the rows do not move while the sheet closes.
  const { value: pinnedId, openSheet, closeSheet, sheetProps } = useSheet();
  const findSections = useCallback(
    (query) => partition(filterByQuery(options, query, getSearchText), { id: pinnedId }).map((items) => ({ items })),
    [options, pinnedId],
  );

  function selectOption(id) {
    closeSheet();
    setValue(id);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(({ id }) => id === value)?.label ?? value}
        onPress={() => openSheet(value)}
      />
      <SearchSheet
        {...sheetProps}
        title={fieldProps.label}
        searchLabel={searchLabel}
        findSections={findSections}
        renderRow={({ id, label, subtitle }) => (
          <SelectableRow
            role="radio"
            title={label}
            subtitle={subtitle}
            isSelected={id === value}
            onPress={() => selectOption(id)}
          />
        )}
      />
    </>
  );
}
