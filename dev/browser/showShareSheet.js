import { useRef } from 'react';
import { createRoot } from 'react-dom/client';

const PX_PER_PT = 96 / 72;
const SHEET_PADDING_PX = 16;

function ReportPreview({ printJob }) {
  const iframeRef = useRef(null);
  const pageWidthPx = printJob.widthPt * PX_PER_PT;
  const pageStyle = {
    width: pageWidthPx,
    height: printJob.heightPt * PX_PER_PT,
    padding: printJob.marginPt * PX_PER_PT,
    zoom: Math.min(1, (window.innerWidth - 2 * SHEET_PADDING_PX) / pageWidthPx),
  };
  return (
    <>
      <iframe ref={iframeRef} title="Report" srcDoc={printJob.html} style={pageStyle} />
      <button onClick={() => iframeRef.current.contentWindow.print()}>Print or save as PDF</button>
    </>
  );
}

function ShareSheet({ sharedFile, printJob, onClose }) {
  function downloadFile() {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([sharedFile.bytes], { type: sharedFile.mimeType }));
    link.download = sharedFile.name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label="Share sheet"
      className="share-sheet"
      style={{ padding: SHEET_PADDING_PX }}
      onClose={onClose}
    >
      <h2>{sharedFile.name}</h2>
      {printJob ? (
        <ReportPreview printJob={printJob} />
      ) : (
        <button onClick={downloadFile}>Download</button>
      )}
      <button onClick={onClose}>Close</button>
    </dialog>
  );
}

/** Shows the report of printJob, or offers sharedFile as a download. Resolves when closed. */
export async function showShareSheet(sharedFile, printJob) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  await new Promise((resolve) => {
    root.render(<ShareSheet sharedFile={sharedFile} printJob={printJob} onClose={resolve} />);
  });
  root.unmount();
  container.remove();
}
