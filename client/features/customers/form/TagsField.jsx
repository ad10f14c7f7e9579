import { useFormikContext } from "formik";
import countBy from "lodash/countBy";
import orderBy from "lodash/orderBy";
import union from "lodash/union";
import xor from "lodash/xor";
import { useMemo } from "react";
import { View } from "react-native";

import { Chip } from "@/components/Chip";
import { TextField } from "@/components/forms/TextField";
import { useFormField } from "@/components/forms/useFormField";
import { useRecords } from "@/store/records";

const MAX_SUGGESTION_COUNT = 8;

/** A field for new tags, above chips for the customer's own tags and the business's most common ones. */
export function TagsField({ autoFocus }) {
  const { value: tags, setValue } = useFormField("tags");
  const { initialValues } = useFormikContext();
  const customers = useRecords("customers");
  const commonTags = useMemo(() => {
    const tagCounts = countBy(customers.flatMap((customer) => customer.tags));
    return orderBy(Object.keys(tagCounts).sort(), (tag) => tagCounts[tag], "desc").slice(0, MAX_SUGGESTION_COUNT);
  }, [customers]);

  return (
    <View className="gap-1">
      <TextField
        name="newTags"
        label="Tags"
        icon="pricetag-outline"
        keyboard="name"
        placeholder="Separate tags with commas"
        autoFocus={autoFocus}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {union(initialValues.tags, commonTags).map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            icon={tags.includes(tag) ? "checkmark" : "add"}
            isSelected={tags.includes(tag)}
            onPress={() => setValue(xor(tags, [tag]))}
          />
        ))}
      </View>
    </View>
  );
}
