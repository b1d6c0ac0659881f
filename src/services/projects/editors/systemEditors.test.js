import {
  buildMicroBranch,
  buildOptimizerInverter,
  buildSystem,
  buildUsSystem,
} from '../../../../dev/sampleData/systemBuilders';
import { evaluateForm } from '../../forms/evaluateForm';
import { getI18n } from '../../i18n/getI18n';
import { createEditorContext, createEditorForm, SYSTEM_EDITORS } from './systemEditors';

const SYSTEMS = [
  ['plain strings', buildSystem()],
  ['the NEC', buildUsSystem()],
  ['optimizers', buildSystem({ inverters: [buildOptimizerInverter()] })],
  ['microinverters', buildSystem({ inverters: [buildMicroBranch()] })],
];

function getFirstInputPath({ inverters: [inverter] }) {
  return { inverterId: inverter.id, inputId: inverter.inputs[0].id };
}

describe.each(Object.entries(SYSTEM_EDITORS))('the %s editor', (_editorId, editor) => {
  it.each(SYSTEMS)('opens with a valid form for %s', (_, system) => {
    const context = createEditorContext({ system, location: null }, getFirstInputPath(system));

    const { fields } = evaluateForm(
      createEditorForm(editor, context),
      { inputs: editor.getInputs(context) },
      getI18n('en'),
    );

    expect(fields.filter(({ error }) => error)).toEqual([]);
  });

  it.each(SYSTEMS)('changes nothing with untouched inputs for %s', (_, system) => {
    const path = getFirstInputPath(system);
    const inputs = editor.getInputs(createEditorContext({ system, location: null }, path));

    expect(editor.applyInputs(system, path, inputs)).toEqual(system);
  });
});

describe('the inverter editor with two identical branches', () => {
  function editFirstBranch(changes) {
    const system = buildSystem({ inverters: [buildMicroBranch(), buildMicroBranch()] });
    const path = getFirstInputPath(system);
    const editor = SYSTEM_EDITORS.inverter;
    const inputs = editor.getInputs(createEditorContext({ system, location: null }, path));
    return editor.applyInputs(system, path, { ...inputs, ...changes }).inverters;
  }

  it('applies a typed rating to both', () => {
    const [, secondBranch] = editFirstBranch({ maxDcVoltageV: 48 });

    expect(secondBranch.equipment.specs.maxDcVoltageV).toBe(48);
  });

  it('applies another model to the edited branch only', () => {
    const branches = editFirstBranch({ inverter: { manufacturer: 'Volta', model: 'M400' } });

    expect(branches.map(({ equipment }) => equipment.model)).toEqual(['M400', 'M360']);
  });
});
