/** Returns a stand-in for PDF printing. The output file contains the HTML instead of a PDF. */
export function createPrinting({ faults, disk }) {
  const printJobs = [];
  const printJobsByOutput = new WeakMap();
  return {
    printJobs,

    /** Returns the job that printed a file's bytes, also after a move or copy, or else null. */
    findPrintJob: (bytes) => printJobsByOutput.get(bytes) ?? null,

    async printToFile({ html, widthPt, heightPt, marginPt }) {
      faults.throwIfFailing('printFails', 'diskFull');
      const printJob = { html, widthPt, heightPt, marginPt };
      const uri = disk.writeCacheFile(html, 'pdf');
      printJobs.push(printJob);
      printJobsByOutput.set(disk.readFile(uri), printJob);
      return { uri };
    },
  };
}
