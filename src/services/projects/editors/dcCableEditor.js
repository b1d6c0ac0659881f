import {
  getDefaultStringCableAmbientTemp,
  getStringCableSizes,
} from '../../calculations/stringCable';
import { getLengthField, getSizeField } from '../../calculators/circuits/cableFields';
import {
  getAmbientTempField,
  getCircuitCountField,
  getRooftopField,
} from '../../calculators/circuits/installationFields';
import {
  checkDcCable,
  checkDcCableSize,
  getDcCircuit,
  getDefaultDcCircuitCount,
} from '../checks/dcCableChecks';
import { updateInverter } from '../systemEdits';
import { describeSizeCaption } from '../text/describeCaptions';

function getFields(inputs, context, i18n) {
  const { t } = i18n;
  const { system } = context;
  const inverter = { ...context.inverter, dcCable: inputs };
  const circuit = getDcCircuit({ ...context, inverter });
  const sharedField = {
    id: 'isShared',
    type: 'switch',
    label: t('projects.fields.sharedCable'),
    tooltip: t('projects.tooltips.sharedCable'),
  };
  return [
    { ...getLengthField(system, i18n), isOptional: true, hint: t('projects.fields.dcLengthHint') },
    {
      ...getSizeField(
        { ...inputs, standard: system.standard },
        getStringCableSizes(system.standard),
        i18n,
      ),
      getCaption: (sizeMm2) => describeSizeCaption(checkDcCableSize(circuit, sizeMm2), i18n),
    },
    ...(inverter.inputs.some((input) => input.stringCount > 1) ? [sharedField] : []),
    {
      ...getCircuitCountField(i18n),
      type: 'number',
      min: 1,
      isInteger: true,
      isOptional: true,
      placeholder: i18n.formatNumber(getDefaultDcCircuitCount(inverter)),
    },
    getAmbientTempField(system, i18n),
    ...(system.standard === 'nec' ? [getRooftopField(i18n)] : []),
  ];
}

export const dcCableEditor = {
  headlineCodes: ['dcDrop'],
  getTitle: (_context, { t }) => t('projects.parts.dcCable'),
  getInputs: ({ system, inverter: { dcCable } }) => ({
    ...dcCable,
    ambientTempC: dcCable.ambientTempC ?? getDefaultStringCableAmbientTemp(system.standard),
  }),
  getFields,
  applyInputs(system, { inverterId }, inputs) {
    // The default is stored as null, so that it follows a change of standard.
    const isDefaultTemp = inputs.ambientTempC === getDefaultStringCableAmbientTemp(system.standard);
    const dcCable = { ...inputs, ambientTempC: isDefaultTemp ? null : inputs.ambientTempC };
    return updateInverter(system, inverterId, () => ({ dcCable }));
  },
  listChecks: checkDcCable,
};
