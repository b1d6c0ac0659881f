export function describeFuseFinding({ code, values, fix }, inputs, result, i18n) {
  const { t, formatQuantity } = i18n;
  if (code === 'fuseRequired') {
    return { message: t('strings.fuse.findings.fuseType') };
  }
  const fixLabel = fix ? t('strings.fuse.useStrings', { count: fix.stringCount }) : null;
  if (code === 'noFuseRatingFits') {
    return {
      title: t('strings.fuse.findings.noRatingFits.title'),
      message: t('strings.fuse.findings.noRatingFits.message'),
      fixLabel,
    };
  }
  const currents = {
    current: formatQuantity(values.currentA, 'A', { upperLimit: values.limitA }),
    limit: formatQuantity(values.limitA, 'A', { rounding: 'down' }),
  };
  if (code === 'arrayIscAboveInverterMax') {
    return {
      title: t('strings.fuse.findings.aboveInverterIsc.title', currents),
      message: t('strings.fuse.findings.aboveInverterIsc.message'),
      fixLabel,
    };
  }
  return {
    title: t('strings.fuse.findings.designIsc.title', currents),
    message: t('strings.fuse.findings.designIsc.message'),
    fixLabel,
  };
}
