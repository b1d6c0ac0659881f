import { getEntryName } from '../catalog/entry';
import { formatSpec, getKindLabel, getSpecFields } from '../catalog/specFields';
import { joinParts } from '../i18n/joinParts';
import { getModuleCount, getUnitCount, listStrings } from '../projects/systemModel';
import { html } from '../reports/html';
import { renderSection, renderTable } from '../reports/reportParts';

/** Returns { kind, equipment, quantity } per distinct piece of equipment in system. */
export function listEquipment(system) {
  const { inverters } = system;
  const uses = [
    ...inverters
      .flatMap((inverter) => inverter.inputs)
      .map((input) => ({
        kind: 'module',
        equipment: input.module,
        quantity: getModuleCount([input]),
      })),
    ...listStrings(system)
      .filter((string) => string.optimizerCount !== null)
      .map((string) => ({
        kind: 'optimizer',
        equipment: string.inverter.optimizer,
        quantity: string.optimizerCount,
      })),
    ...inverters.map((inverter) => ({
      kind: 'inverter',
      equipment: inverter.equipment,
      quantity: getUnitCount(inverter),
    })),
  ];
  const itemsByKey = new Map();
  for (const use of uses) {
    const key = JSON.stringify(use.equipment);
    itemsByKey.set(key, { ...use, quantity: use.quantity + (itemsByKey.get(key)?.quantity ?? 0) });
  }
  return [...itemsByKey.values()];
}

function describeRatings(kind, specs, i18n) {
  return joinParts(
    getSpecFields(kind)
      .filter(({ key }) => specs[key] !== null)
      .map(({ key, labelKey }) => `${i18n.t(labelKey)}:\u00a0${formatSpec(key, specs[key], i18n)}`),
  );
}

export function renderEquipment(system, i18n) {
  const { t } = i18n;
  const headings = [
    t('projectReport.equipment.quantity'),
    t('projectReport.equipment.model'),
    t('projectReport.equipment.ratings'),
  ];
  const rows = listEquipment(system).map(({ kind, equipment, quantity }) => [
    html`<b>${i18n.formatNumber(quantity)}</b>`,
    html`<b>${getEntryName(equipment) || t('projectReport.equipment.unnamed')}</b><br />${getKindLabel(kind, i18n)}`,
    html`<small>${describeRatings(kind, equipment.specs, i18n)}</small>`,
  ]);
  return renderSection(
    t('projectReport.equipment.title'),
    html`<div class="equipment">${renderTable(headings, rows)}</div>`,
  );
}
