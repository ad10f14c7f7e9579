import countBy from "lodash/countBy";
import orderBy from "lodash/orderBy";
import xor from "lodash/xor";
import { useMemo } from "react";
import { View } from "react-native";

import { Chip } from "@/components/Chip";
import { TextField } from "@/components/forms/TextField";
import { useFormField } from "@/components/forms/useFormField";
import { useRecords } from "@/store/records";

import { splitTags } from "./customerSchema";

const MAX_SUGGESTION_COUNT = 8;

/** Comma-separated tags, with the business's most common ones as chips. */
export function TagsField({ autoFocus }) {
  const { value, setValue } = useFormField("tags");
  const customers = useRecords("customers");
  const commonTags = useMemo(() => {
    const tagCounts = countBy(customers.flatMap((customer) => customer.tags));
    return orderBy(Object.keys(tagCounts), (tag) => tagCounts[tag], "desc").slice(0, MAX_SUGGESTION_COUNT);
  }, [customers]);
  const tags = splitTags(value);

  return (
    <View className="gap-1">
      <TextField
        name="tags"
        label="Tags"
        icon="pricetag-outline"
        keyboard="name"
        placeholder="Separate tags with commas"
        autoFocus={autoFocus}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {commonTags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => setValue(xor(tags, [tag]).join(", "))}
          />
        ))}
      </View>
    </View>
  );
}
