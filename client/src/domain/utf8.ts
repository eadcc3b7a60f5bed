const MAX_BYTES_PER_CODE_UNIT = 3;

/** Whether `text` takes more than `maxBytes` in UTF-8. Text that is too short to do so is not encoded. */
export function exceedsUtf8Size(text: string, maxBytes: number): boolean {
  return text.length * MAX_BYTES_PER_CODE_UNIT > maxBytes && new TextEncoder().encode(text).length > maxBytes;
}
