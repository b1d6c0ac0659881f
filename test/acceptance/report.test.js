import { screen } from '@testing-library/react-native';
import { doubleTapButton, pressButton, renderApp } from '../renderApp';
import { saveResult } from '../saveSteps';

async function openResult(options) {
  const services = await renderApp({ now: '2027-01-09T12:00:00.000Z', ...options });
  await pressButton('Inverter Advice');
  return services;
}

describe('acceptance check 8: PDF export', () => {
  it('opens the share sheet with a PDF under a readable name', async () => {
    const { sharing } = await openResult();
    await saveResult('Roof A');

    await pressButton('PDF');

    expect(sharing.sharedFiles).toMatchObject([
      { name: 'Inverter Advice - Roof A - 2027-01-09.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('prints the tool, date, company, inputs, outputs, status, picture, formula and disclaimer', async () => {
    const { printing } = await openResult({ settings: { companyName: 'Zonnewerk' } });

    await pressButton('PDF');

    const expectedParts = [
      '<h1>Inverter Advice</h1>',
      '9 Jan 2027',
      'Zonnewerk',
      '<th>Number of panels</th><td>12</td>',
      '<th>Recommended inverter</th><td>4\u00a0kW</td>',
      'Standard size',
      'Standard inverter sizes around',
      'Pac = Pdc / (DC/AC)',
      'qualified electrician',
    ];
    expect(expectedParts.filter((part) => !printing.printJobs[0].html.includes(part))).toEqual([]);
  });
});

describe('PDF report', () => {
  it('prints markup characters in a name and a project as text', async () => {
    const { printing } = await openResult();
    await saveResult('<b>Roof & "A"/1', '<i>Garage');

    await pressButton('PDF');

    expect(printing.printJobs[0].html).toContain('&lt;b&gt;Roof &amp; &quot;A&quot;/1');
    expect(printing.printJobs[0].html).toContain('&lt;i&gt;Garage');
  });

  it.each([
    ['EU', { widthPt: 595, heightPt: 842 }],
    ['US', { widthPt: 612, heightPt: 792 }],
  ])('uses the paper size of region %s', async (region, expectedSize) => {
    const { printing } = await openResult({ settings: { region } });

    await pressButton('PDF');

    expect(printing.printJobs).toMatchObject([expectedSize]);
  });

  it('shares once on a double tap', async () => {
    const { sharing } = await openResult();

    await doubleTapButton('PDF');

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  it.each(['printFails', 'fileReadFails', 'fileWriteFails', 'shareFails'])(
    'shares on Retry after fault %s',
    async (faultName) => {
      const { faults, sharing } = await openResult();
      faults.enable(faultName);
      await pressButton('PDF');
      expect(screen.getByText('Could not create the PDF.')).toBeOnTheScreen();
      faults.disable(faultName);

      await pressButton('Retry');

      expect(sharing.sharedFiles).toHaveLength(1);
    },
  );
});
