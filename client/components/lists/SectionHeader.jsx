import { Text } from "../Text";

export function SectionHeader({ title }) {
  return (
    <Text variant="overline" color="textMuted" role="heading" className="px-1 pb-2 pt-1 uppercase tracking-[0.6px]">
      {title}
    </Text>
  );
}
