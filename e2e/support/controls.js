/** Returns the button whose accessible name starts with label. */
export function getButton(page, label) {
  const pattern = label.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s');
  return page.getByRole('button', { name: new RegExp(`^${pattern}`) }).first();
}

export function pressButton(page, label) {
  return getButton(page, label).click();
}

export function selectOption(page, label) {
  return page.getByRole('radio', { name: label }).first().click();
}

export function getTextbox(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function enterText(page, label, text) {
  return getTextbox(page, label).fill(text);
}
