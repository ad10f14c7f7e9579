import { FieldArray } from "formik";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { useFormField } from "@/components/forms/useFormField";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";

/** One card for each entry of the form's array `name`. `renderFields` gets the entry's path. */
export function EntryListFields({ name, entryNoun, renderFields }) {
  const { value: entries } = useFormField(name);

  function renderEntry(index, removeEntry) {
    const title = `${entryNoun} ${index + 1}`;
    return (
      <Card key={index} role="group" aria-label={title} className="gap-3 px-3.5 pb-3.5 pt-1">
        <View className="-mb-2 -mr-2.5 flex-row items-center justify-between">
          <Text variant="heading">{title}</Text>
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Remove ${title.toLowerCase()}`}
            onPress={() => removeEntry(index)}
          />
        </View>
        {renderFields(`${name}.${index}`)}
      </Card>
    );
  }

  return <FieldArray name={name}>{({ remove }) => entries.map((_, index) => renderEntry(index, remove))}</FieldArray>;
}
