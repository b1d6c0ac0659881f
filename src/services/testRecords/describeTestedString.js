import { joinParts } from '../i18n/joinParts';
import { describeDirections } from '../projects/text/describeParts';

/** Returns the title and subtitle of a string of listStrings. */
export function describeTestedString({ label, input }, i18n) {
  const modules = i18n.t('projects.parts.modules', { count: input.moduleCount });
  return {
    title: i18n.t('testRecord.stringName', { label }),
    subtitle: joinParts([modules, describeDirections([input], i18n)]),
  };
}
