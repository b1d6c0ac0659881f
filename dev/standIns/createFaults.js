export const FAULT_NAMES = [
  'cameraDenied',
  'cameraMountFails',
  'cameraCaptureFails',
  'ocrThrows',
  'ocrEmpty',
  'ocrHangs',
  'storageReadFails',
  'storageWriteFails',
  'fileReadFails',
  'fileWriteFails',
  'anyWriteFails',
  'diskFull',
  'pickerFails',
  'imageDecodeFails',
  'printFails',
  'shareFails',
  'webViewFails',
];

function assertFaultName(name) {
  if (!FAULT_NAMES.includes(name)) {
    throw new RangeError(`name must be one of ${FAULT_NAMES.join(', ')}, received ${name}`);
  }
}

/** Returns the fault switches that the stand-ins consult before each operation. */
export function createFaults(enabledNames = []) {
  const rulesByName = new Map();
  const operationCountsByName = new Map();

  const faults = {
    /** Lets the next skipCount operations succeed, then fails failureCount operations. */
    enable(name, { skipCount = 0, failureCount = Infinity } = {}) {
      const firstIndex = faults.getOperationCount(name) + skipCount;
      rulesByName.set(name, { firstIndex, endIndex: firstIndex + failureCount });
    },

    disable(name) {
      assertFaultName(name);
      rulesByName.delete(name);
    },

    isEnabled(name) {
      assertFaultName(name);
      return rulesByName.has(name);
    },

    /** Returns how many operations have consulted the fault, whether or not it was enabled. */
    getOperationCount(name) {
      assertFaultName(name);
      return operationCountsByName.get(name) ?? 0;
    },

    /** Counts one operation and returns whether it must fail. */
    shouldFail(name) {
      const operationIndex = faults.getOperationCount(name);
      operationCountsByName.set(name, operationIndex + 1);
      const rule = rulesByName.get(name);
      return Boolean(rule) && operationIndex >= rule.firstIndex && operationIndex < rule.endIndex;
    },

    /** Counts one operation against each of names and throws if any of them fails it. */
    throwIfFailing(...names) {
      const failingNames = names.filter(faults.shouldFail);
      if (failingNames.length > 0) {
        throw new Error(`Injected fault: ${failingNames.join(', ')}`);
      }
    },
  };

  enabledNames.forEach((name) => faults.enable(name));
  return faults;
}
