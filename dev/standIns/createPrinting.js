/** Returns a stand-in for PDF printing. The output file contains the HTML instead of a PDF. */
export function createPrinting({ faults, disk }) {
  const printJobs = [];
  return {
    printJobs,

    async printToFile({ html, widthPt, heightPt, marginPt }) {
      faults.throwIfFailing('printFails', 'diskFull');
      printJobs.push({ html, widthPt, heightPt, marginPt });
      return { uri: disk.writeCacheFile(html, 'pdf') };
    },
  };
}
