/**
 * isGeneral marks good practice for any exchange, as opposed to a requirement of one pair.
 * isCritical marks a requirement under which the new unit is not a like-for-like replacement.
 */
const CONDITIONS_BY_CODE = {
  wholeStringOnly: {
    icon: 'select-group',
    textKey: 'optimizer.conditions.wholeStringOnly',
    isCritical: true,
  },
  minFirmware: { icon: 'update', textKey: 'optimizer.conditions.minFirmware' },
  extensionCable: { icon: 'connection', textKey: 'optimizer.conditions.extensionCable' },
  stringDesignRules: { icon: 'ruler', textKey: 'optimizer.conditions.stringDesignRules' },
  inverterSupportsModel: {
    icon: 'sine-wave',
    textKey: 'optimizer.conditions.inverterSupportsModel',
  },
  singleInputVersionOnly: {
    icon: 'numeric-1-box-outline',
    textKey: 'optimizer.conditions.singleInputVersionOnly',
  },
  tighterInputLimit: {
    icon: 'alert-outline',
    textKey: 'optimizer.conditions.tighterInputLimit',
    isCritical: true,
  },
  modulesInSeries: {
    icon: 'link-variant',
    textKey: 'optimizer.conditions.modulesInSeries',
    isCritical: true,
  },
  requiresEquipment: { icon: 'access-point', textKey: 'optimizer.conditions.requiresEquipment' },
  unitCount: { icon: 'content-copy', textKey: 'optimizer.conditions.unitCount' },
  shortUnusedInput: { icon: 'link-variant', textKey: 'optimizer.conditions.shortUnusedInput' },
  junctionBoxCoverOnly: {
    icon: 'cube-outline',
    textKey: 'optimizer.conditions.junctionBoxCoverOnly',
  },
  connectModuleFirst: {
    icon: 'order-numeric-ascending',
    textKey: 'optimizer.conditions.connectModuleFirst',
  },
  seriesMixingDiscouraged: {
    icon: 'shuffle-variant',
    textKey: 'optimizer.conditions.seriesMixingDiscouraged',
    isGeneral: true,
  },
  moduleWithinRatings: {
    icon: 'solar-panel',
    textKey: 'optimizer.conditions.moduleWithinRatings',
    isGeneral: true,
  },
  matchingConnectors: {
    icon: 'power-plug-outline',
    textKey: 'optimizer.conditions.matchingConnectors',
    isGeneral: true,
  },
  compatibleWithAllInString: {
    icon: 'format-list-checks',
    textKey: 'optimizer.conditions.compatibleWithAllInString',
    isGeneral: true,
  },
};

const LIMITS_BY_FIELD = {
  maxInputVoltageV: { labelKey: 'catalog.specs.maxInputVoltageV', unit: 'V' },
  mpptMinV: { labelKey: 'catalog.specs.mpptMinV', unit: 'V' },
  ratedInputPowerW: { labelKey: 'catalog.specs.maxInputW', unit: 'W' },
  powerPerModuleW: { labelKey: 'optimizer.ratings.powerPerModule', unit: 'W' },
};

const INTERFACE_NAMES = { lcd: 'LCD', setApp: 'SetApp' };
/** The date of all minFirmware versions; the source that a pair shows can be newer. */
const FIRMWARE_DATE = '2021-12';

function formatLimitChange({ field, newValue, oldValue }, { t, formatQuantity }) {
  const { labelKey, unit } = LIMITS_BY_FIELD[field];
  return t('optimizer.conditions.limitChange', {
    limit: t(labelKey),
    newValue: formatQuantity(newValue, unit),
    oldValue: formatQuantity(oldValue, unit),
  });
}

/** Returns the line that gives the values of conditions with one code; null if they have none. */
function formatDetail(conditions, i18n) {
  const { t, formatQuantity, formatCalendarDate } = i18n;
  const [condition] = conditions;
  switch (condition.code) {
    case 'minFirmware': {
      const versions = conditions.map(
        ({ inverterInterface, version }) => `${INTERFACE_NAMES[inverterInterface]} ≥ ${version}`,
      );
      return `${versions.join(' · ')} (${formatCalendarDate(FIRMWARE_DATE)})`;
    }
    case 'tighterInputLimit':
      return conditions.map((limitChange) => formatLimitChange(limitChange, i18n)).join(' · ');
    case 'modulesInSeries':
      return t('optimizer.conditions.maxCombinedVoc', {
        voltage: formatQuantity(condition.maxCombinedVocV, 'V'),
      });
    case 'requiresEquipment':
      return condition.equipment.join(' + ');
    default:
      return null;
  }
}

/**
 * Returns { code, icon, text, detail, isGeneral, isCritical } for each distinct code of conditions.
 * confirmWithManufacturer is omitted, because the evidence text of a replacement includes it.
 */
export function describeConditions(conditions, i18n) {
  const codes = new Set(conditions.map((condition) => condition.code));
  codes.delete('confirmWithManufacturer');
  return [...codes].map((code) => {
    const { icon, textKey, isGeneral = false, isCritical = false } = CONDITIONS_BY_CODE[code];
    const conditionsWithCode = conditions.filter((condition) => condition.code === code);
    const [{ count: unitCount, inputNumber }] = conditionsWithCode;
    return {
      code,
      icon,
      isGeneral,
      isCritical,
      text: i18n.t(textKey, { unitCount, inputNumber }),
      detail: formatDetail(conditionsWithCode, i18n),
    };
  });
}
