import { Text } from "../Text";

/** The quiet empty state of one part of a screen. */
export function EmptyRow({ message }) {
  return (
    <Text color="textMuted" className="px-6 py-5 text-center">
      {message}
    </Text>
  );
}
