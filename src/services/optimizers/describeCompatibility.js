/** The localized presentation of getCompatibility, shared by the screen and the report. */
import { describeConditions } from './describeConditions';
import { describeOptimizer, formatSource } from './describeOptimizer';

const SCOPE_LABEL_KEYS = {
  sameString: 'optimizer.status.sameString',
  wholeString: 'optimizer.status.wholeString',
};

const INCOMPATIBILITY_TITLE_KEYS = {
  string: 'optimizer.incompatible.string',
  mppt: 'optimizer.incompatible.mppt',
  system: 'optimizer.incompatible.system',
};

const CHECKED_QUANTITIES = {
  power: { labelKey: 'strings.fields.pmax.label', unit: 'W', decimals: 1 },
  coldVoc: { labelKey: 'strings.voltage.coldVoc', unit: 'V', decimals: 1 },
  isc: { labelKey: 'strings.fields.isc.label', unit: 'A', decimals: 2 },
};

const VERDICT_KEYS_BY_STATUS = { ok: 'optimizer.module.fits', fail: 'optimizer.module.exceeds' };

function describeIncompatibility({ model, models, scope, isStatedByManufacturer, sources }, i18n) {
  const { t } = i18n;
  const source = formatSource(sources[0], i18n);
  return {
    title: t(INCOMPATIBILITY_TITLE_KEYS[scope], { model, models: models.join(', ') }),
    source: isStatedByManufacturer
      ? t('optimizer.source', { source })
      : t('optimizer.derivedFrom', { source }),
  };
}

/** The verdict names the failed or unchecked quantities, so that color is not the only cue. */
function describeModuleCheck({ status, seriesModuleCount, checks }, { t, formatQuantityParts }) {
  const rows = checks.map((check) => {
    const { labelKey, unit, decimals } = CHECKED_QUANTITIES[check.quantity];
    return {
      label: t(labelKey),
      status: check.status,
      ...formatQuantityParts(check.value, unit, { decimals, upperLimit: check.limit }),
    };
  });
  const decisiveLabels = rows.filter((row) => row.status === status).map((row) => row.label);
  const verdictKey = VERDICT_KEYS_BY_STATUS[status] ?? 'optimizer.module.incomplete';
  return {
    status,
    verdict: t(verdictKey, { quantities: decisiveLabels.join(', ') }),
    detail: seriesModuleCount > 1 ? t('optimizer.module.inSeries', { seriesModuleCount }) : null,
    rows,
  };
}

function getBadge({ status, scope, needsConfirmation }, { t }) {
  if (status === 'fail') {
    return { status, label: t('optimizer.status.unsuitable') };
  }
  if (status === 'ok' || scope === 'wholeString') {
    return { status, label: t(SCOPE_LABEL_KEYS[scope]) };
  }
  const labelKey = needsConfirmation ? 'optimizer.status.confirm' : 'strings.status.partlyChecked';
  return { status, label: t(labelKey) };
}

function getEvidenceKey({ isStatedByManufacturer, needsConfirmation }) {
  if (!isStatedByManufacturer) {
    return 'optimizer.evidence.derived';
  }
  return needsConfirmation ? 'optimizer.evidence.superseded' : 'optimizer.evidence.stated';
}

function describeReplacement(replacement, i18n) {
  const { t } = i18n;
  const { optimizer, moduleCheck, sources } = replacement;
  return {
    ...describeOptimizer(optimizer, i18n),
    badge: getBadge(replacement, i18n),
    scopeLabel: t(SCOPE_LABEL_KEYS[replacement.scope]),
    moduleCheck: moduleCheck === null ? null : describeModuleCheck(moduleCheck, i18n),
    conditions: describeConditions(replacement.conditions, i18n),
    incompatibilities: replacement.incompatibilities.map((row) =>
      describeIncompatibility(row, i18n),
    ),
    needsConfirmation: replacement.needsConfirmation,
    evidence: t(getEvidenceKey(replacement), { manufacturer: optimizer.manufacturer }),
    // The first source is the one that states or implies the pair.
    source: t('optimizer.source', { source: formatSource(sources[0], i18n) }),
  };
}

function describeReplacedOptimizer({ optimizer, scope, needsConfirmation }, { t }) {
  const scopeLabel = t(SCOPE_LABEL_KEYS[scope]);
  return {
    model: optimizer.model,
    summary: needsConfirmation ? `${scopeLabel} · ${t('optimizer.status.confirm')}` : scopeLabel,
  };
}

function describeMissingReplacement({ isDiscontinued, manufacturer, model }, { t }) {
  return isDiscontinued === false
    ? { title: t('optimizer.current.title'), message: t('optimizer.current.message', { model }) }
    : { title: t('optimizer.none.title'), message: t('optimizer.none.listed', { manufacturer }) };
}

export function describeCompatibility(compatibility, i18n) {
  const { optimizer, replacements, incompatibilities, replacedOptimizers } = compatibility;
  return {
    optimizer: describeOptimizer(optimizer, i18n),
    replacements: replacements.map((replacement) => describeReplacement(replacement, i18n)),
    emptyNotice: replacements.length === 0 ? describeMissingReplacement(optimizer, i18n) : null,
    incompatibilities: incompatibilities.map((row) => describeIncompatibility(row, i18n)),
    replacedOptimizers: replacedOptimizers.map((row) => describeReplacedOptimizer(row, i18n)),
  };
}
