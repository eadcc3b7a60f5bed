import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null;

function toMarkup(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every string, so that no name or memo can become markup. Null and false are omitted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
