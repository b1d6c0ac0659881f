import { getTemperatureUnit } from '../i18n/units';
import { MAX_TEXT_LENGTHS, READING_RANGES, TEST_VOLTAGES_V } from './testRecordSchema';

export const OBSERVATION_KEYS = {
  correct: 'testRecord.observations.correct',
  reversed: 'testRecord.observations.reversed',
  continuous: 'testRecord.observations.continuous',
  open: 'testRecord.observations.open',
  notFitted: 'testRecord.observations.notFitted',
};

function createReadingField(id, descriptor) {
  return { id, type: 'number', isOptional: true, ...READING_RANGES[id], ...descriptor };
}

function createObservationField(id, observations, label, t) {
  const options = observations.map((value) => ({ value, label: t(OBSERVATION_KEYS[value]) }));
  return { id, section: id, type: 'choice', isOptional: true, isLabelHidden: true, label, options };
}

function getConditionFields(standard, t) {
  return [
    createReadingField('irradianceWPerM2', {
      section: 'conditions',
      label: t('testRecord.fields.irradiance'),
      tooltip: t('testRecord.tooltips.irradiance'),
      unit: 'W/m²',
      allowsGrouping: true,
    }),
    createReadingField('moduleTempC', {
      section: 'conditions',
      label: t('testRecord.fields.moduleTemp'),
      tooltip: t('testRecord.tooltips.moduleTemp'),
      unit: getTemperatureUnit(standard),
      sign: 'toggle',
    }),
  ];
}

function getInsulationFields({ t, formatQuantity }) {
  const resistance = {
    section: 'insulation',
    unit: 'MΩ',
    tooltip: t('testRecord.tooltips.insulation'),
  };
  return [
    {
      id: 'testVoltageV',
      section: 'insulation',
      type: 'choice',
      isOptional: true,
      label: t('testRecord.fields.testVoltage'),
      tooltip: t('testRecord.tooltips.testVoltage'),
      options: TEST_VOLTAGES_V.map((value) => ({
        value,
        label: formatQuantity(value, 'V', { hasGrouping: false }),
      })),
    },
    createReadingField('insulationPositiveMegohm', {
      ...resistance,
      label: t('testRecord.fields.positiveToEarth'),
    }),
    createReadingField('insulationNegativeMegohm', {
      ...resistance,
      label: t('testRecord.fields.negativeToEarth'),
    }),
  ];
}

/** Returns the form of one string's measurement. A field's section is a test name, if it has one. */
export function createMeasurementForm(standard) {
  return {
    getFields(_inputs, i18n) {
      const { t } = i18n;
      return [
        ...getConditionFields(standard, t),
        createObservationField(
          'earthContinuity',
          ['continuous', 'open', 'notFitted'],
          t('testRecord.tests.earthContinuity'),
          t,
        ),
        createObservationField(
          'polarity',
          ['correct', 'reversed'],
          t('testRecord.tests.polarity'),
          t,
        ),
        createReadingField('vocV', {
          section: 'voc',
          label: t('testRecord.fields.voc'),
          tooltip: t('testRecord.tooltips.voc'),
          unit: 'V',
          allowsGrouping: true,
        }),
        createReadingField('iscA', {
          section: 'isc',
          label: t('testRecord.fields.isc'),
          tooltip: t('testRecord.tooltips.isc'),
          unit: 'A',
        }),
        ...getInsulationFields(i18n),
        {
          id: 'note',
          section: 'note',
          type: 'text',
          isOptional: true,
          isMultiline: true,
          label: t('testRecord.fields.note'),
          placeholder: t('common.values.optional'),
          maxLength: MAX_TEXT_LENGTHS.note,
        },
      ];
    },
  };
}
