const MESSAGE_KEYS_BY_CODE = {
  polarityReversed: 'testRecord.findings.polarityReversed',
  earthOpen: 'testRecord.findings.earthOpen',
  earthRequired: 'testRecord.findings.earthRequired',
  openCircuit: 'testRecord.findings.openCircuit',
  missingModules: 'testRecord.findings.missingModules',
  extraModules: 'testRecord.findings.extraModules',
  reversedModule: 'testRecord.findings.reversedModule',
  bypassDiodes: 'testRecord.findings.bypassDiodes',
  vocLow: 'testRecord.findings.vocLow',
  vocHigh: 'testRecord.findings.vocHigh',
  vocSlightlyOff: 'testRecord.findings.vocSlightlyOff',
  belowIdenticalString: 'testRecord.findings.belowIdenticalString',
  fullSunAssumed: 'testRecord.findings.fullSunAssumed',
  aboveInverterMax: 'testRecord.findings.aboveInverterMax',
  missingOptimizers: 'testRecord.findings.missingOptimizers',
  extraOptimizers: 'testRecord.findings.extraOptimizers',
  unsafeVoltage: 'testRecord.findings.unsafeVoltage',
  unknownIdleVoltage: 'testRecord.findings.unknownIdleVoltage',
  noCurrent: 'testRecord.findings.noCurrent',
  iscLow: 'testRecord.findings.iscLow',
  iscHigh: 'testRecord.findings.iscHigh',
  parallelStrings: 'testRecord.findings.parallelStrings',
  insulationLow: 'testRecord.findings.insulationLow',
  testVoltageLow: 'testRecord.findings.testVoltageLow',
  needsModuleVoc: 'testRecord.findings.needsModuleVoc',
  needsModuleIsc: 'testRecord.findings.needsModuleIsc',
  needsModuleTemp: 'testRecord.findings.needsModuleTemp',
  needsIrradiance: 'testRecord.findings.needsIrradiance',
  needsTestVoltage: 'testRecord.findings.needsTestVoltage',
};

export function describeTestFinding({ code, severity, values }, { t, formatQuantity }) {
  const { voltageV = null } = values;
  const voltage = voltageV === null ? null : formatQuantity(voltageV, 'V', { hasGrouping: false });
  return { code, severity, message: t(MESSAGE_KEYS_BY_CODE[code], { ...values, voltage }) };
}
