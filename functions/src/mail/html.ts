import escapeHtml from 'escape-html';

/** Markup that `html` has already escaped. */
export class Html {
  constructor(readonly source: string) {}
}

function toSource(value: string | Html | Html[]): string {
  if (Array.isArray(value)) return value.map(toSource).join('');
  return value instanceof Html ? value.source : escapeHtml(value);
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(toSource)));
}
