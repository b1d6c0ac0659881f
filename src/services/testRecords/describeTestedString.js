import { describeRoofFaces, getInputName, joinParts } from '../projects/text/describeParts';

/** Returns the title and subtitle of a string of listStrings. */
export function describeTestedString({ label, inverter, input }, i18n) {
  const modules = i18n.t('projects.parts.modules', { count: input.moduleCount });
  return {
    title: i18n.t('testRecord.stringName', { label }),
    subtitle: joinParts([
      getInputName(inverter, input, i18n),
      modules,
      describeRoofFaces(input, i18n),
    ]),
  };
}
