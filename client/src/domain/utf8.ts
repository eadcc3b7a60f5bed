const MAX_BYTES_PER_CODE_UNIT = 3;

/** Whether `text` takes more than `maxBytes` in UTF-8. It is encoded only when its length does not decide that. */
export function exceedsUtf8Size(text: string, maxBytes: number): boolean {
  if (text.length > maxBytes) return true;
  return text.length * MAX_BYTES_PER_CODE_UNIT > maxBytes && new TextEncoder().encode(text).length > maxBytes;
}
