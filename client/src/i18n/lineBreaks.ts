/** Keeps a line from breaking between a number and its unit. */
export function keepUnitsWithNumbers(text: string): string {
  return text.replace(/(\d) (?=(g|kg|lb|kcal)\b|%)/g, '$1\u00a0');
}
