import { describeRoofFaces } from '../projects/text/describeParts';

/** Returns the title and subtitle of a string of listStrings. */
export function describeTestedString({ label, input, mpptNumber }, i18n) {
  const modules = i18n.t('testRecord.moduleCount', { count: input.moduleCount });
  return {
    title: i18n.t('testRecord.stringName', { label }),
    subtitle: [`MPPT\u00a0${mpptNumber}`, modules, describeRoofFaces(input, i18n)].join(' · '),
  };
}
