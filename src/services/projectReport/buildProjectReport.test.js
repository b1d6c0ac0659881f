import fc from 'fast-check';
import { systemArbitrary } from '../../../test/systemArbitraries';
import {
  buildInput,
  buildInverterEquipment,
  buildMicroBranch,
  buildModule,
  buildSystem,
  buildSystemWithInverter,
  buildUsSystem,
} from '../../../dev/sampleData/systemBuilders';
import { buildTestedProject, buildTestRecord } from '../../../test/testRecordBuilders';
import { getI18n } from '../i18n/getI18n';
import { LANGUAGES } from '../i18n/languages';
import { checkSystem } from '../projects/checkSystem';
import { html } from '../reports/html';
import { buildProjectReport } from './buildProjectReport';

function renderMarkup(projectFields, language = 'en') {
  const { body } = buildProjectReport(buildTestedProject(projectFields), [], getI18n(language));
  return html`${body}`.toString();
}

function renderText(projectFields) {
  return renderMarkup(projectFields)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

describe('buildProjectReport', () => {
  it('has every section of a handover', () => {
    const headings = [...renderMarkup().matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1]);

    expect(headings).toEqual([
      'Single-line diagram',
      'Equipment',
      'Estimated yield',
      'Design checks',
      'Basis of the checks',
      'Test record',
    ]);
  });

  it('has one row for each check', () => {
    const system = buildSystem();

    const passedRows = renderMarkup({ system }).match(/<tr class="ok">/g);

    expect(passedRows).toHaveLength(checkSystem(system).checks.length);
  });

  it('shows a failed check with its value, limit and remedy', () => {
    const system = buildSystemWithInverter({ acCable: { crossSectionMm2: 2.5 } });

    expect(renderText({ system })).toMatch(/Remedy: Use 10 mm² 2\.96% max\. 1% × Fails/);
  });

  it('counts unchecked items in the summary', () => {
    const system = buildSystemWithInverter({
      equipment: buildInverterEquipment({ mpptMaxV: null }),
    });

    expect(renderText({ system })).toContain('Design checks ? Not checked: 2');
  });

  it('lists the tests of unmeasured strings as not tested', () => {
    expect(renderText().match(/Not tested/g)).toHaveLength(2 * 5);
  });

  it('shows a deviating reading with its cause and expected value', () => {
    const system = buildSystem();
    const testRecord = buildTestRecord(system, [{ vocV: 232.2 }]);

    expect(renderText({ system, testRecord })).toContain(
      'missing from the string or bypassed. 232.2 V (−14.3%) 270.9 V ±5% × Fails',
    );
  });

  it('has signature lines for the tester and the client', () => {
    const system = buildSystem();

    expect(renderText({ system, testRecord: buildTestRecord(system) })).toContain(
      'signature of the tester Sam Jansen Date and signature of the client De Vries family',
    );
  });

  it('has signature lines for microinverters, which have no strings to test', () => {
    const system = buildSystem({ inverters: [buildMicroBranch()] });

    expect(renderText({ system })).toContain('Date and signature of the client');
  });

  it('draws all inputs of an inverter that exceeds one drawing', () => {
    const inputs = Array.from({ length: 25 }, () => buildInput());

    const markup = renderMarkup({ system: buildSystemWithInverter({ inputs }) });

    expect(markup.match(/>MPPT \d+<\/text>/g)).toHaveLength(25);
  });

  it('says why the yield is missing without a location', () => {
    expect(renderText({ location: null })).toContain('Not estimated.');
  });

  it('says that nothing was checked without a system', () => {
    expect(renderText({ system: null })).toContain('none has been checked');
  });

  it('prints the condition that a passed busbar check depends on', () => {
    expect(renderText({ system: buildUsSystem() })).toMatch(/opposite/);
  });

  it("escapes the user's texts", () => {
    const text = '<script>';
    const module = { ...buildModule(), manufacturer: text, model: text };
    const system = buildSystemWithInverter({ inputs: [buildInput({ module })] });
    const testRecord = {
      ...buildTestRecord(system, [{ note: text }]),
      testerName: text,
      instrument: text,
    };

    const markup = renderMarkup({ name: text, client: text, notes: text, system, testRecord });

    expect(markup).toContain('&lt;script&gt;');
    expect(markup).not.toContain(text);
  });

  it('prints no NaN, undefined or translation key for any system in any language', () => {
    const property = fc.property(
      systemArbitrary,
      fc.constantFrom(...LANGUAGES),
      (system, language) => {
        expect(renderMarkup({ system, location: null }, language)).not.toMatch(
          /NaN|undefined|Infinity|%\{|(projects|projectReport|testRecord)\.\w/,
        );
      },
    );

    fc.assert(property, { seed: 6, numRuns: 60 });
  });
});
