/**
 * Errors in the datasheet value and in the module temperature cancel out between identical strings,
 * so their difference identifies a fault more reliably than the expected value does.
 */
import { isAtMost } from '../calculations/tolerance';
import { findVocCause } from './findVocCause';
import { createFinding } from './testResult';
import { VOC_TOLERANCE_PERCENT } from './vocTest';

const DIODE_FINDING_CODES = ['bypassDiodes', 'vocSlightlyOff'];

function hasFinding({ findings }, codes) {
  return findings.some((finding) => codes.includes(finding.code));
}

/** Returns whether voc is within the tolerance, but low by the voltage of one or two diodes. */
function isDiodeSuspected(voc) {
  const isInTolerance = isAtMost(Math.abs(voc.deviationPercent), VOC_TOLERANCE_PERCENT);
  return isInTolerance && hasFinding(voc, DIODE_FINDING_CODES);
}

function isComparable({ string, tests }) {
  return string.optimizerCount === null && tests.voc.deviationPercent !== null;
}

function getGroupKey({ string: { input } }) {
  return `${input.moduleCount}/${input.module.specs.vocV}/${input.module.model}`;
}

/** Returns the entries that can serve as a reference by group key, highest reading first. */
function groupReferences(entries) {
  const references = entries
    .filter(isComparable)
    .filter(({ tests: { voc } }) => voc.status === 'ok' || isDiodeSuspected(voc))
    .sort((first, second) => second.tests.voc.deviationPercent - first.tests.voc.deviationPercent);
  const referencesByKey = new Map(references.map((entry) => [getGroupKey(entry), []]));
  for (const entry of references) {
    referencesByKey.get(getGroupKey(entry)).push(entry);
  }
  return referencesByKey;
}

function compareVoc({ string, tests: { voc } }, reference) {
  const readingPercent = 100 + voc.deviationPercent;
  const referencePercent = 100 + reference.tests.voc.deviationPercent;
  const cause = findVocCause(
    Math.min(readingPercent, referencePercent),
    Math.max(readingPercent, referencePercent),
    string.input.moduleCount,
  );
  if (cause === null) {
    return isDiodeSuspected(voc) ? { ...voc, status: 'ok', findings: [] } : voc;
  }
  if (readingPercent > referencePercent || hasFinding(voc, [cause.code])) {
    return voc;
  }
  const status = voc.status === 'fail' ? 'fail' : 'warning';
  const findings = [
    createFinding(cause.code, status, cause.values),
    createFinding('belowIdenticalString', 'info', { label: reference.string.label }),
  ];
  return { ...voc, status, findings };
}

/** Returns entries with each Voc diagnosis corrected by the highest other identical string. */
export function compareIdenticalStrings(entries) {
  const referencesByKey = groupReferences(entries);
  return entries.map((entry) => {
    const reference = referencesByKey.get(getGroupKey(entry))?.find((other) => other !== entry);
    return reference && isComparable(entry)
      ? { ...entry, tests: { ...entry.tests, voc: compareVoc(entry, reference) } }
      : entry;
  });
}
