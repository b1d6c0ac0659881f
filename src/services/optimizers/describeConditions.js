/** isGeneral marks good practice for any exchange, as opposed to a requirement of one pair. */
const CONDITIONS_BY_CODE = {
  wholeStringOnly: { icon: 'select-group', textKey: 'optimizer.conditions.wholeStringOnly' },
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
  tighterInputLimit: { icon: 'alert-outline', textKey: 'optimizer.conditions.tighterInputLimit' },
  modulesInSeries: { icon: 'link-variant', textKey: 'optimizer.conditions.modulesInSeries' },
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

/** Returns the line that gives the values of condition, or null if it has none. */
function formatDetail(condition, { t, formatQuantity }) {
  switch (condition.code) {
    case 'minFirmware':
      return `${INTERFACE_NAMES[condition.inverterInterface]} ≥ ${condition.version}`;
    case 'tighterInputLimit': {
      const { labelKey, unit } = LIMITS_BY_FIELD[condition.field];
      return t('optimizer.conditions.limitChange', {
        limit: t(labelKey),
        newValue: formatQuantity(condition.newValue, unit),
        oldValue: formatQuantity(condition.oldValue, unit),
      });
    }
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
 * Returns { code, icon, text, detail, isGeneral } for each distinct code of conditions.
 * confirmWithManufacturer is omitted, because the evidence text of a replacement includes it.
 */
export function describeConditions(conditions, i18n) {
  const codes = new Set(conditions.map((condition) => condition.code));
  codes.delete('confirmWithManufacturer');
  return [...codes].map((code) => {
    const { icon, textKey, isGeneral = false } = CONDITIONS_BY_CODE[code];
    const conditionsWithCode = conditions.filter((condition) => condition.code === code);
    const details = conditionsWithCode.map((condition) => formatDetail(condition, i18n));
    const [{ count: unitCount, inputNumber }] = conditionsWithCode;
    return {
      code,
      icon,
      isGeneral,
      text: i18n.t(textKey, { unitCount, inputNumber }),
      detail: details.filter(Boolean).join(' · ') || null,
    };
  });
}
