import { evaluateForm } from '../forms/evaluateForm';
import { formatFieldValue } from '../forms/fieldValues';
import { joinParts } from '../i18n/joinParts';
import {
  createEditorContext,
  createEditorForm,
  SYSTEM_EDITORS,
} from '../projects/editors/systemEditors';
import { getInverterName } from '../projects/text/describeParts';
import { html } from '../reports/html';
import { renderSection } from '../reports/reportParts';

function renderPart(editor, context, i18n) {
  const { system, inverter } = context;
  const form = createEditorForm(editor, context);
  const texts = evaluateForm(form, { inputs: editor.getInputs(context) }, i18n).fields.map(
    (field) => {
      const valueText = formatFieldValue(field, i18n);
      return valueText && `${field.reportLabel ?? field.label}:\u00a0${valueText}`;
    },
  );
  const title = joinParts([
    inverter && getInverterName(system, inverter, i18n),
    editor.getTitle(context, i18n),
  ]);
  return html`<tr><th>${title}</th><td><small>${joinParts(texts)}</small></td></tr>`;
}

/** The rules and installation conditions behind the checks, as their editors show them. */
export function renderAssumptions(project, i18n) {
  const { supply, dcCable, acCircuit } = SYSTEM_EDITORS;
  const cableRows = project.system.inverters.flatMap(({ id, topology }) => {
    const context = createEditorContext(project, { inverterId: id });
    const editors = topology === 'micro' ? [acCircuit] : [dcCable, acCircuit];
    return editors.map((editor) => renderPart(editor, context, i18n));
  });
  const supplyRow = renderPart(supply, createEditorContext(project, {}), i18n);
  return renderSection(
    i18n.t('projectReport.assumptions'),
    html`<table class="assumptions">${supplyRow}${cableRows}</table>
      <p class="note">${i18n.t('projectReport.checks.scope')}</p>`,
  );
}
