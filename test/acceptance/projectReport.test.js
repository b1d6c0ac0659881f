import { addCalculation } from '../../dev/sampleData/calculations';
import { doubleTapButton, pressButton, renderApp } from '../renderApp';
import { buildTestedProject } from '../testRecordBuilders';

const COMPANY_LOGO = 'data:image/png;base64,AAAA';

async function renderProject() {
  const services = await renderApp({
    now: '2026-06-20T12:00:00',
    settings: { companyName: 'Noorderlicht Solar', companyLogo: COMPANY_LOGO },
    async seedStores(stores) {
      await stores.projects.getState().putRecords([buildTestedProject()]);
      await addCalculation(stores, {
        tool: 'inverterAdvice',
        name: 'Own',
        projectName: 'Garage roof',
      });
      await addCalculation(stores, {
        tool: 'inverterAdvice',
        name: 'Foreign',
        projectName: 'Barn',
      });
    },
  });
  await pressButton(/^Projects/);
  await pressButton(/^Garage roof/);
  return services;
}

async function shareReportText() {
  const { sharing } = await renderProject();
  await pressButton('Project report');
  return sharing.sharedFiles[0].getText();
}

describe('Project report', () => {
  it('shares one PDF under a readable name, also on a double tap', async () => {
    const { sharing } = await renderProject();

    await doubleTapButton('Project report');

    expect(sharing.sharedFiles).toMatchObject([
      { name: 'Project report - Garage roof - 2026-06-20.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('carries the company name and logo', async () => {
    const reportText = await shareReportText();

    expect(reportText).toContain('Noorderlicht Solar');
    expect(reportText).toContain(COMPANY_LOGO);
  });

  it("includes only the project's own calculations", async () => {
    const reportText = await shareReportText();

    expect(reportText).toContain('Inverter Advice · Own');
    expect(reportText).not.toContain('Foreign');
  });

  it('shares the report on Retry after printing failed', async () => {
    const { faults, sharing } = await renderProject();
    faults.enable('printFails', { failureCount: 1 });

    await pressButton('Project report');
    await pressButton('Retry');

    expect(sharing.sharedFiles).toHaveLength(1);
  });
});
