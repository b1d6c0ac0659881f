import { sizeStringFuse } from '../../calculations/stringFuse';
import { drawParallelStrings } from '../../drawings/drawParallelStrings';
import { describeFuseFinding } from './describeFuseFinding';
import { formatFuseCurrents } from './formatFuseCurrents';
import { getFuseFormulaSteps } from './getFuseFormulaSteps';
import { getDefaultValues, getFields, validateInputs } from './stringFuseForm';

function getPrimaryRow({ standard }, { isFuseRequired, fuseA }, { t, formatQuantityParts }) {
  const row = { role: 'primary', label: t('strings.fuse.fusePerString') };
  if (!isFuseRequired) {
    return { ...row, value: t('strings.fuse.notRequired'), note: t('strings.fuse.noBackfeed') };
  }
  if (fuseA === null) {
    return { ...row, value: t('strings.fuse.noneFits') };
  }
  const note = standard === 'nec' ? t('strings.fuse.necType') : t('strings.fuse.iecType');
  return { ...row, ...formatQuantityParts(fuseA, 'A'), note };
}

function getSelectedFuseRows({ coldVocV }, { permittedFusesA }, i18n) {
  const { t, formatQuantityParts } = i18n;
  const voltageParts =
    coldVocV === null
      ? { value: t('common.status.notChecked'), isMuted: true }
      : formatQuantityParts(coldVocV, 'V', { decimals: 0, rounding: 'up' });
  return [
    { label: t('strings.fuse.permittedRatings'), value: permittedFusesA.join(' / '), unit: 'A' },
    { label: t('strings.fuse.minVoltageRating'), ...voltageParts },
  ];
}

function getResultRows(inputs, result, i18n) {
  const { t, formatQuantityParts } = i18n;
  const currents = formatFuseCurrents(inputs, result, i18n);
  const minFuseLabel =
    inputs.standard === 'nec' ? t('strings.fuse.ratingAtLeast') : t('strings.fuse.ratingAbove');
  const windowRows = [
    { role: 'stat', label: minFuseLabel, ...currents.minFuse },
    { role: 'stat', label: t('strings.fuse.ratingAtMost'), ...currents.maxFuse },
  ];
  return [
    getPrimaryRow(inputs, result, i18n),
    ...(result.isFuseRequired ? windowRows : []),
    { role: 'stat', label: t('strings.fuse.minCableAmpacity'), ...currents.minCableAmpacity },
    ...(result.fuseA === null ? [] : getSelectedFuseRows(inputs, result, i18n)),
    {
      role: result.isFuseRequired ? undefined : 'stat',
      label: t('strings.fuse.maxUnfusedStrings'),
      ...formatQuantityParts(result.maxUnfusedStringCount),
    },
    { label: t('strings.fuse.reverseCurrent'), ...currents.reverseCurrent },
    {
      label: t('strings.fuse.maxStringCurrent'),
      ...formatQuantityParts(result.maxCircuitCurrentA, 'A'),
    },
    {
      label: t('strings.fuse.arrayIsc'),
      ...formatQuantityParts(result.arrayIscA, 'A', { upperLimit: inputs.maxInverterIscA }),
    },
  ];
}

/** Returns null for the default label of status. */
function getStatusLabel(inputs, { status, isFuseRequired }, { t }) {
  if (status !== 'ok') {
    return null;
  }
  return isFuseRequired ? t('strings.status.fusesRequired') : t('strings.status.withinLimit');
}

function getPicture(inputs, result, i18n) {
  const { t, formatQuantity, joinQuantityParts } = i18n;
  const { stringCount, maxSeriesFuseA } = inputs;
  const current = joinQuantityParts(formatFuseCurrents(inputs, result, i18n).reverseCurrent);
  const limit = formatQuantity(maxSeriesFuseA, 'A');
  const array = {
    stringCount,
    isFused: result.fuseA !== null,
    isUnprotected: result.isFuseRequired && result.fuseA === null,
    labels: {
      caption: t('strings.fuse.reverseCurrent'),
      current,
      limit: t('strings.fuse.moduleLimit', { limit }),
    },
  };
  return {
    description: t('strings.fuse.picture', { count: stringCount, current, limit }),
    draw: (frame) => drawParallelStrings(array, frame),
  };
}

export const stringFuseCalculator = {
  id: 'stringFuse',
  getDefaultValues,
  getFields,
  validateInputs,
  calculateResult: sizeStringFuse,
  getResultRows,
  getStatusLabel,
  getPicture,
  describeFinding: describeFuseFinding,
  getFormulaSteps: getFuseFormulaSteps,
};
