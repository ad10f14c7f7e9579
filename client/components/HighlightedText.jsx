import { Text as NativeText } from "react-native";

const MAX_EXCERPT_PREFIX_LENGTH = 16;
const SHORTENED_PREFIX_LENGTH = 12;

/**
 * Renders inside a `Text`. `ranges` holds sorted, disjoint `[start, end)` index pairs.
 * `isExcerpt` shortens the text before the first range, which a single line would otherwise cut off.
 */
export function HighlightedText({ text, ranges, isExcerpt = false }) {
  const segments = ranges.flatMap(([start, end], index) => [
    text.slice(ranges[index - 1]?.[1] ?? 0, start),
    <NativeText key={start} className="bg-accent-container font-semibold text-accent-text">
      {text.slice(start, end)}
    </NativeText>,
  ]);
  if (isExcerpt && segments[0].length > MAX_EXCERPT_PREFIX_LENGTH) {
    segments[0] = `…${segments[0].slice(-SHORTENED_PREFIX_LENGTH)}`;
  }
  return [...segments, text.slice(ranges.at(-1)?.[1] ?? 0)];
}
