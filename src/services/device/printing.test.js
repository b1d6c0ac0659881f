import { Platform } from 'react-native';
import { installNativeModule } from '../../../test/installNativeModule';

const nativePrint = installNativeModule('ExpoPrint', {
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
});
const { printing } = require('./printing');

const A4_JOB = { html: '<p>Report</p>', widthPt: 595, heightPt: 842, marginPt: 36 };

describe('printing.printToFile', () => {
  it('sets the page size, the margins and a fixed text zoom', async () => {
    await printing.printToFile(A4_JOB);

    expect(nativePrint.printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('sets the root width to the printable width on iOS only', async () => {
    await printing.printToFile({ ...A4_JOB, html: '<head></head>' });

    const [{ html }] = nativePrint.printToFileAsync.mock.lastCall;
    expect(html).toBe(
      Platform.select({
        ios: '<head><style>@page { margin: auto; } html { width: 523pt; }</style></head>',
        android: '<head></head>',
      }),
    );
  });

  it('returns the URI of the PDF', async () => {
    expect(await printing.printToFile(A4_JOB)).toEqual({ uri: 'file:///cache/Print/1.pdf' });
  });
});
