/** Maps `text` to a stable integer from 0 to `bucketCount - 1`. */
export function getHashBucket(text, bucketCount) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  }
  return hash % bucketCount;
}
