import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Markup ? value.source : escapeHtml(value ?? '');
}

/** Template tag that escapes every interpolated value except nested markup. null renders nothing. */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}

/** Marks source as markup. Never pass it text that a user entered. */
export function createTrustedMarkup(source) {
  return new Markup(source);
}
