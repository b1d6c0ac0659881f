import { formatConductorSize } from '../../calculators/circuits/formatConductorSize';
import { formatStringLengths } from './describeParts';

function describeCircuitFix({ crossSectionMm2, breakerA }, i18n) {
  const size = crossSectionMm2 ? formatConductorSize(crossSectionMm2, i18n) : null;
  const rating = breakerA ? i18n.formatQuantity(breakerA, 'A') : null;
  return size && rating
    ? i18n.t('projects.fixes.useBoth', { size, rating })
    : i18n.t('projects.fixes.use', { value: size ?? rating });
}

/** Returns the label of the button that applies fix. */
export function describeFix({ code, values }, i18n) {
  const { t, formatQuantity } = i18n;
  const describeUse = (value) => t('projects.fixes.use', { value });
  switch (code) {
    case 'setModuleCount':
      return describeUse(t('projects.parts.modules', { count: values.moduleCount }));
    case 'setStringCount':
      return describeUse(t('projects.parts.strings', { count: values.stringCount }));
    case 'splitStrings':
      return t('projects.fixes.splitStrings', {
        lengths: formatStringLengths(values.split),
        count: values.split.length,
      });
    case 'splitBranch':
      return t('projects.fixes.splitBranch', values);
    case 'setFuse':
      return values.fuseA === null
        ? t('projects.fixes.removeFuses')
        : t('projects.fixes.setFuse', { rating: formatQuantity(values.fuseA, 'A') });
    case 'setDcCable':
    case 'setAcCircuit':
      return describeCircuitFix(values, i18n);
    case 'setMainFuse':
      return t('projects.fixes.setMainBreaker', { rating: formatQuantity(values.mainFuseA, 'A') });
    default:
      throw new RangeError(`fix.code must be a known fix code, received ${code}`);
  }
}
