/**
 * Returns a stand-in for recognizeText.
 *
 * @param {string | ((imageUri: string) => string | Promise<string>)} options.recognizedText
 */
export function createTextRecognizer({ faults, recognizedText = '' }) {
  return async function recognizeText(imageUri) {
    faults.throwIfFailing('ocrThrows');
    if (faults.shouldFail('ocrHangs')) {
      return new Promise(() => {});
    }
    if (faults.shouldFail('ocrEmpty')) {
      return { text: '' };
    }
    const isFixedText = typeof recognizedText === 'string';
    return { text: isFixedText ? recognizedText : await recognizedText(imageUri) };
  };
}
