import { joinCalendarDate, splitCalendarDate } from './calendarDate';
import { MAX_TEXT_LENGTHS } from './testRecordSchema';

function createTextField(id, descriptor) {
  return { id, type: 'text', isOptional: true, maxLength: MAX_TEXT_LENGTHS[id], ...descriptor };
}

function createDateField(id, label, min, max) {
  return { id, type: 'number', isInteger: true, label, min, max };
}

export const testDetailsForm = {
  getFields(_inputs, { t }) {
    return [
      createTextField('testerName', {
        label: t('testRecord.details.tester'),
        autoCapitalize: 'words',
      }),
      createTextField('instrument', {
        label: t('testRecord.details.instrument'),
        placeholder: t('testRecord.details.instrumentPlaceholder'),
      }),
      createDateField('day', t('testRecord.details.day'), 1, 31),
      createDateField('month', t('testRecord.details.month'), 1, 12),
      createDateField('year', t('testRecord.details.year'), 1, 9999),
    ];
  },

  validateInputs(inputs, { t }) {
    if (inputs.year < 1000) {
      return { year: t('testRecord.details.yearDigits') };
    }
    return joinCalendarDate(inputs) === null ? { day: t('testRecord.details.invalidDay') } : {};
  },
};

export function getTestDetailsInputs({ testerName, instrument, testDate }) {
  return { testerName, instrument, ...splitCalendarDate(testDate) };
}

export function applyTestDetails(testRecord, inputs) {
  return {
    ...testRecord,
    testerName: inputs.testerName.trim(),
    instrument: inputs.instrument.trim(),
    testDate: joinCalendarDate(inputs),
  };
}
