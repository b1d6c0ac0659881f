/** Returns the element of getNextTools that continues in Payback with inputs. */
export function getPaybackLink(inputs, { t }) {
  return {
    toolId: 'payback',
    title: t('climate.payback.linkTitle'),
    description: t('climate.payback.linkDescription'),
    inputs,
  };
}
