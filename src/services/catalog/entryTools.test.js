import { getBundledEntry } from '../../../test/catalog/entries';
import { getDefaultsKey } from '../calculators/getInitialInputs';
import { getI18n } from '../i18n/getI18n';
import { getDefaultSettings } from '../settings/settingsSchema';
import { getToolParams, TOOL_IDS_BY_KIND } from './entryTools';

const settings = getDefaultSettings({ languageCode: 'en', regionCode: 'GB' });
const context = { settings, drafts: {}, i18n: getI18n('en') };
const moduleEntry = getBundledEntry('CS6K-300MS');
const inverterEntry = getBundledEntry('SB3.6-1AV-41');

describe('getToolParams', () => {
  it.each(TOOL_IDS_BY_KIND.module)('chooses a module in %s', (toolId) => {
    expect(getToolParams(toolId, moduleEntry, context).inputs.module).toEqual(moduleEntry);
  });

  it.each(TOOL_IDS_BY_KIND.inverter)('chooses an inverter in %s', (toolId) => {
    expect(getToolParams(toolId, inverterEntry, context).inputs.inverter).toEqual(inverterEntry);
  });

  it('keeps the module of the last visit when an inverter is chosen', () => {
    const { inputs } = getToolParams('stringVoltage', moduleEntry, context);
    const drafts = { stringVoltage: { defaultsKey: getDefaultsKey(settings), inputs } };

    const params = getToolParams('stringVoltage', inverterEntry, { ...context, drafts });

    expect(params.inputs).toMatchObject({ vocV: 39.7, maxDcVoltageV: 600 });
  });
});
