import { getNecSize } from '../../calculations/conductorSizes';

/** Returns `{ value, unit }` as text: the AWG or kcmil name if the area has one, otherwise mm². */
export function formatConductorSizeParts(crossSectionMm2, i18n) {
  const necSize = getNecSize(crossSectionMm2);
  return necSize
    ? { value: necSize.name, unit: necSize.unit }
    : i18n.formatQuantityParts(crossSectionMm2, 'mm²');
}

export function formatConductorSize(crossSectionMm2, i18n) {
  return i18n.joinQuantityParts(formatConductorSizeParts(crossSectionMm2, i18n));
}
