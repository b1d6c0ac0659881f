import { findSupply, SUPPLIES } from '../../calculations/supplies';
import { getLimitField, getStandardField } from '../../calculators/circuits/cableFields';
import { getBreakerRuleField } from '../../calculators/circuits/installationFields';
import { getSupplyLabel, listSupplies } from '../../calculators/circuits/supplyFields';
import {
  findSiteMinTempC,
  formatTemperature,
  getMaxTempField,
  getMinTempField,
} from '../../calculators/strings/temperatureFields';
import { joinParts } from '../../i18n/joinParts';
import { getCountryOptions } from '../../settings/settingsForm';
import { checkSupply } from '../checks/supplyChecks';
import { checkSystem } from '../checkSystem';
import { changeRules } from '../siteRules';
import { NEC_MAX_VOLTAGES_V } from '../stringVoltageWindow';
import { getAcSystem } from '../systemModel';
import { describePhaseCount, getMainFuseName } from '../text/describeParts';
import { addOtherViolations } from './addOtherViolations';
import { pickKeys } from './equipmentFields';
import { createOptionalField } from './inverterFields';

const RULE_KEYS = [
  'standard',
  'breakerRule',
  'countryCode',
  'siteType',
  'minTempC',
  'maxTempC',
  'dcDropLimitPercent',
  'acRiseLimitPercent',
];
const SITE_TYPE_LABEL_KEYS = {
  dwelling: 'projects.siteTypes.dwelling',
  otherBuilding: 'projects.siteTypes.otherBuilding',
  ground: 'projects.siteTypes.ground',
};
const RATING_LIMITS = { unit: 'A', min: 5, max: 6000, allowsGrouping: true };

function getSupplyPhaseCount({ system }) {
  return system === 'ac3' ? 3 : 1;
}

export function getSupplyInputs(system) {
  const { phaseCount, voltageV, mainFuseA, busbarA } = system.supply;
  const supplyId = findSupply({ system: getAcSystem(phaseCount), voltageV }).id;
  return { ...pickKeys(system, RULE_KEYS), supplyId, mainFuseA, busbarA };
}

/** Returns the fields of a system that the inputs describe: its rules and its supply. */
function readSupplyInputs(inputs) {
  const { supplyId, mainFuseA, busbarA } = inputs;
  const nominalSupply = SUPPLIES.find(({ id }) => id === supplyId);
  const supply = {
    phaseCount: getSupplyPhaseCount(nominalSupply),
    voltageV: nominalSupply.voltageV,
    mainFuseA,
    busbarA,
  };
  return { ...pickKeys(inputs, RULE_KEYS), supply };
}

export function applySupplyInputs(system, inputs) {
  return { ...system, ...readSupplyInputs(inputs) };
}

function getNecFields(i18n) {
  const { t, formatQuantity } = i18n;
  const options = Object.entries(SITE_TYPE_LABEL_KEYS).map(([value, labelKey]) => ({
    value,
    label: t(labelKey),
    description: t('projects.limits.max', { max: formatQuantity(NEC_MAX_VOLTAGES_V[value], 'V') }),
  }));
  return [
    createOptionalField(
      'busbarA',
      {
        labelKey: 'projects.fields.busbar',
        tooltipKey: 'projects.tooltips.busbar',
        ...RATING_LIMITS,
      },
      i18n,
    ),
    {
      id: 'siteType',
      type: 'select',
      label: t('projects.fields.siteType'),
      tooltip: t('projects.tooltips.siteType'),
      options,
    },
  ];
}

export function getConnectionFields(inputs, i18n) {
  const options = listSupplies(inputs).map((supply) => ({
    value: supply.id,
    label: joinParts([
      getSupplyLabel(supply, i18n),
      describePhaseCount(getSupplyPhaseCount(supply), i18n),
    ]),
  }));
  const mainFuseField = createOptionalField(
    'mainFuseA',
    {
      labelKey: 'projects.fields.mainFuse',
      tooltipKey: 'projects.tooltips.mainFuse',
      ...RATING_LIMITS,
    },
    i18n,
  );
  return [
    { id: 'supplyId', type: 'select', label: i18n.t('projects.fields.supply'), options },
    { ...mainFuseField, label: getMainFuseName(inputs.standard, i18n) },
    ...(inputs.standard === 'nec' ? getNecFields(i18n) : []),
  ];
}

/** Offers the design minimum of the project's town whenever another temperature is set. */
function getTemperatureFields({ standard, minTempC }, location, i18n) {
  const minTempField = getMinTempField({ standard, location, minTempC }, i18n);
  const maxTempField = getMaxTempField({ standard }, i18n);
  const siteMinTempC = findSiteMinTempC(location);
  if (siteMinTempC === null || siteMinTempC === minTempC) {
    return [minTempField, maxTempField];
  }
  const temperature = formatTemperature(siteMinTempC, standard, i18n);
  const siteHint = siteMinTempC < minTempC ? i18n.t('strings.voltage.findings.siteColder') : null;
  return [
    { ...minTempField, hint: minTempField.hint ?? siteHint },
    maxTempField,
    {
      id: 'useSiteMinTemp',
      type: 'button',
      icon: 'snowflake-thermometer',
      label: i18n.t('strings.site.useDesignMinimum', { temperature }),
      changes: { minTempC: siteMinTempC },
    },
  ];
}

/** Returns the fields for the temperatures, limits and rules that the whole system is held to. */
export function getRuleFields(inputs, location, i18n) {
  const { t } = i18n;
  const { standard } = inputs;
  const getRuleChanges = (ruleChanges) =>
    getSupplyInputs(changeRules(readSupplyInputs(inputs), ruleChanges, location));
  return [
    ...getTemperatureFields(inputs, location, i18n),
    { ...getLimitField(i18n), id: 'dcDropLimitPercent', label: t('projects.fields.dcDropLimit') },
    { ...getLimitField(i18n), id: 'acRiseLimitPercent', label: t('projects.fields.acRiseLimit') },
    // The NEC requires 125%, so it leaves no choice of rule.
    ...(standard === 'nec' ? [] : [getBreakerRuleField(i18n)]),
    {
      ...getStandardField(i18n),
      isAdvanced: false,
      getChanges: (value) => getRuleChanges({ standard: value }),
    },
    {
      id: 'countryCode',
      type: 'select',
      label: t('common.settings.country'),
      options: getCountryOptions(t),
      getChanges: (countryCode) => getRuleChanges({ countryCode }),
    },
  ];
}

export function validateRules({ minTempC, maxTempC }, { t }) {
  return minTempC < maxTempC ? {} : { minTempC: t('strings.validation.minNotBelowMax') };
}

export const supplyEditor = {
  headlineCodes: ['busbar', 'mainFuse'],
  getTitle: (_context, { t }) => t('projects.parts.supply'),
  getInputs: ({ system }) => getSupplyInputs(system),
  getFields: (inputs, { location }, i18n) => [
    ...getConnectionFields(inputs, i18n),
    { id: 'rulesHeading', type: 'heading', label: i18n.t('projects.fields.rules') },
    ...getRuleFields(inputs, location, i18n),
  ],
  validateInputs: validateRules,
  applyInputs: (system, _path, inputs) => applySupplyInputs(system, inputs),
  listChecks: ({ system }) => addOtherViolations(checkSupply(system), checkSystem(system).checks),
};
