import { formatConductorSize } from '../../calculators/circuits/formatConductorSize';
import { formatOrientation } from '../../calculators/roof/orientationFields';
import { getCompassPoint } from '../../climate/compass';
import { joinParts } from '../../i18n/joinParts';
import { getLengthUnit } from '../../i18n/units';
import { getModuleCount, getRoofFaces, getStringCount } from '../systemModel';

export function getInverterName(system, inverter, { t }) {
  const number = system.inverters.findIndex(({ id }) => id === inverter.id) + 1;
  return t(inverter.topology === 'micro' ? 'projects.parts.branch' : 'projects.parts.inverter', {
    number,
  });
}

export function getInputName(inverter, input, { t }) {
  const number = inverter.inputs.findIndex(({ id }) => id === input.id) + 1;
  return t(
    inverter.topology === 'micro' ? 'climate.fields.roofFace.name' : 'projects.parts.input',
    {
      number,
    },
  );
}

/** Returns "2 strings × 7 modules". strings is an array of { moduleCount, stringCount }. */
export function describeStrings({ topology }, strings, { t }) {
  const countModules = (count) => t('projects.parts.modules', { count });
  if (topology === 'micro') {
    return countModules(getModuleCount(strings));
  }
  const stringsText = t('projects.parts.strings', { count: getStringCount(strings) });
  const { moduleCount } = strings[0];
  return strings.every((string) => string.moduleCount === moduleCount)
    ? `${stringsText} × ${countModules(moduleCount)}`
    : `${stringsText}, ${countModules(getModuleCount(strings))}`;
}

/** Returns the string lengths as a sum, with equal lengths gathered: "2 × 10 + 11". */
export function formatStringLengths(strings) {
  const lengths = [...new Set(strings.map(({ moduleCount }) => moduleCount))];
  return lengths
    .map((length) => {
      const count = getStringCount(strings.filter(({ moduleCount }) => moduleCount === length));
      return count === 1 && lengths.length > 1 ? length : `${count}\u00a0×\u00a0${length}`;
    })
    .join(' + ');
}

export function describeDirections(inputs, { t }) {
  const points = inputs.flatMap(getRoofFaces).map((face) => getCompassPoint(face.azimuthDeg));
  return [...new Set(points)].map((point) => t(point.nameKey)).join(' / ');
}

export function describeRoofFaces(input, i18n) {
  return getRoofFaces(input)
    .map((face) => formatOrientation(face, i18n))
    .join(' / ');
}

/** Returns the known ones of size and length. */
export function describeCable({ crossSectionMm2, lengthM }, standard, i18n) {
  return joinParts([
    crossSectionMm2 && formatConductorSize(crossSectionMm2, i18n),
    lengthM && i18n.formatQuantity(lengthM, getLengthUnit(standard), { decimals: 1 }),
  ]);
}

export function describePhaseCount(phaseCount, { t }) {
  return t(phaseCount === 3 ? 'projects.parts.threePhase' : 'projects.parts.singlePhase');
}

export function describeSupply({ phaseCount, voltageV }, i18n) {
  return joinParts([i18n.formatQuantity(voltageV, 'V'), describePhaseCount(phaseCount, i18n)]);
}

export function getMainFuseName(standard, { t }) {
  return t(standard === 'nec' ? 'projects.fields.mainBreaker' : 'projects.fields.mainFuse');
}
