import { getStatusName } from '../../calculators/getStatusName';
import { joinParts } from '../../i18n/joinParts';
import { getOverallStatus } from '../checkSystem';
import { getAcOutput, getUnitCount } from '../systemModel';
import { formatCheckValueParts } from './describeCheck';
import {
  describeCable,
  describeDirections,
  describePhaseCount,
  describeStrings,
  describeSupply,
  getInverterName,
  getMainFuseName,
} from './describeParts';

function describeArray(inverter, checks, i18n) {
  const { t, formatQuantity } = i18n;
  const { inputs, optimizer } = inverter;
  const coldVocsV = checks
    .filter(({ code, value }) => code === 'coldVoc' && value !== null)
    .map(({ value }) => value);
  const coldVocText =
    coldVocsV.length > 0 &&
    t('projects.chain.coldVoc', {
      voltage: formatQuantity(Math.max(...coldVocsV), 'V', { decimals: 0, rounding: 'up' }),
    });
  const hasUnknownModule = inputs.some(
    ({ module }) => module.model === '' && module.specs.pmaxW === null,
  );
  return {
    title: describeStrings(inverter, inputs, i18n),
    subtitle: hasUnknownModule
      ? t('projects.chain.noModule')
      : joinParts([describeDirections(inputs, i18n), optimizer?.model, coldVocText]),
  };
}

function getInverterTitle(inverter, { t, formatQuantity }) {
  const { acPowerW } = inverter.equipment.specs;
  if (inverter.topology === 'micro') {
    return t('projects.chain.microinverters', { count: getUnitCount(inverter) });
  }
  return acPowerW === null
    ? t('catalog.kinds.inverter')
    : t('projects.chain.inverter', { power: formatQuantity(acPowerW / 1000, 'kW') });
}

function describeInverter(inverter, i18n) {
  const { model, specs } = inverter.equipment;
  const { phaseCount, mpptCount, maxDcVoltageV } = specs;
  const ratings = joinParts([
    phaseCount && describePhaseCount(phaseCount, i18n),
    mpptCount && i18n.formatQuantity(mpptCount, 'MPPT'),
    maxDcVoltageV &&
      i18n.t('projects.limits.max', { max: i18n.formatQuantity(maxDcVoltageV, 'V') }),
  ]);
  return {
    title: getInverterTitle(inverter, i18n),
    subtitle: ratings || model || i18n.t('projects.chain.noRatings'),
  };
}

function describeBreaker(inverter, supply, { t, formatQuantity }) {
  const { currentA, voltageV, phaseNumbers } = getAcOutput(inverter, supply);
  const isOnSomePhases = phaseNumbers.length < supply.phaseCount;
  return {
    title:
      inverter.breakerA === null
        ? t('projects.fields.breaker')
        : t('projects.chain.breaker', { rating: formatQuantity(inverter.breakerA, 'A') }),
    subtitle: joinParts([
      currentA &&
        t('projects.chain.continuous', { current: formatQuantity(currentA, 'A', { decimals: 1 }) }),
      formatQuantity(voltageV, 'V', { decimals: 0 }),
      isOnSomePhases && phaseNumbers.map((number) => `L${number}`).join('–'),
    ]),
  };
}

function describeGrid({ standard, supply }, i18n) {
  const mainFuseText =
    supply.mainFuseA &&
    `${getMainFuseName(standard, i18n)} ${i18n.formatQuantity(supply.mainFuseA, 'A')}`;
  return {
    title: i18n.t('projects.parts.supply'),
    subtitle: joinParts([describeSupply(supply, i18n), mainFuseText]),
  };
}

/** A cable's badge shows its drop or rise, unless another of its checks is worse. */
function getBadgeLabel(checks, status, i18n) {
  const percentCheck = checks.find((check) => check.unit === '%');
  return status !== null && percentCheck?.status === status
    ? i18n.joinQuantityParts(formatCheckValueParts(percentCheck, i18n))
    : getStatusName(status, i18n);
}

function createNode(stage, texts, scopeChecks, i18n) {
  const checks = scopeChecks.filter((check) => check.stage === stage);
  const status = getOverallStatus(checks);
  return {
    stage,
    subtitle: null,
    ...texts,
    status,
    badgeLabel: getBadgeLabel(checks, status, i18n),
    checks,
  };
}

function describeBranch(system, inverter, checks, i18n) {
  const describeRun = (cable, prefixKey, nameKey) => {
    const cableText = describeCable(cable, system.standard, i18n);
    return { title: cableText ? joinParts([i18n.t(prefixKey), cableText]) : i18n.t(nameKey) };
  };
  const textsByStage = {
    array: describeArray(inverter, checks, i18n),
    ...(inverter.topology === 'micro'
      ? {}
      : { dcCable: describeRun(inverter.dcCable, 'projects.chain.dc', 'projects.parts.dcCable') }),
    inverter: describeInverter(inverter, i18n),
    acCable: describeRun(inverter.acCable, 'projects.chain.ac', 'projects.parts.acCable'),
    breaker: describeBreaker(inverter, system.supply, i18n),
  };
  return {
    inverterId: inverter.id,
    title: getInverterName(system, inverter, i18n),
    nodes: Object.entries(textsByStage).map(([stage, texts]) =>
      createNode(stage, texts, checks, i18n),
    ),
  };
}

/** Returns the chain from modules to breaker for each inverter, and the supply that they share. */
export function describeChain(system, checks, i18n) {
  return {
    branches: system.inverters.map((inverter) => {
      const inverterChecks = checks.filter((check) => check.inverterId === inverter.id);
      return describeBranch(system, inverter, inverterChecks, i18n);
    }),
    supplyNode: createNode('supply', describeGrid(system, i18n), checks, i18n),
  };
}
