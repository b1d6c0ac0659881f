function isSameInputChanged(firstFix, secondFix) {
  return Object.keys(firstFix ?? {}).some((inputId) => inputId in (secondFix ?? {}));
}

/**
 * Returns result without the findings whose fix changes the same input as that of an earlier
 * failure, so that one problem shows one banner. A finding that outlasts that fix appears next.
 */
export function omitRepeatedFixes(result) {
  const findings = [];
  for (const finding of result.findings) {
    const isRepeated = findings.some(
      ({ severity, fix }) => severity === 'fail' && isSameInputChanged(fix, finding.fix),
    );
    if (!isRepeated) {
      findings.push(finding);
    }
  }
  return { ...result, findings };
}
