/** HTML or XML source. Only the `markup` tag creates one, so plain text is never taken for it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** `null` and `false` render as nothing, for conditional parts. */
export type MarkupValue = string | number | Markup | null | false | readonly MarkupValue[];

/** XML 1.0 has no way to write control characters, lone surrogates, U+FFFE or U+FFFF. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '\ufffd')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');
}

function renderValue(value: MarkupValue | undefined): string {
  if (value === undefined || value === null || value === false) {
    return '';
  }
  if (typeof value === 'string') {
    return escapeText(value);
  }
  return Array.isArray(value) ? value.map(renderValue).join('') : value.toString();
}

/** A template tag that escapes each string for element content and quoted attribute values. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  );
}
