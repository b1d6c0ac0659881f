/** Fields for the inputs tiltDeg, azimuthDeg and otherFaces; see getRoofFaces. */
import { getAzimuthField, getTiltField } from '../../calculators/roof/orientationFields';
import { normalizeAngleDeg } from '../../climate/angles';
import { sumModuleCounts } from '../systemModel';
import { MAX_ARRAY_MODULE_COUNT } from '../systemSchema';

const MAX_OTHER_FACE_COUNT = 3;

function getOtherFaceFields({ otherFaces }, index, i18n) {
  const { t } = i18n;
  const face = otherFaces[index];
  const label = t('climate.fields.roofFace.name', { number: index + 2 });
  const bindToFace = (field) => ({
    ...field,
    id: `otherFaces.${index}.${field.id}`,
    value: face[field.id],
    getChanges: (value) => ({
      otherFaces: otherFaces.map((other) =>
        other === face ? { ...face, [field.id]: value } : other,
      ),
    }),
  });
  const removal = {
    icon: 'trash-can-outline',
    label: t('common.form.remove', { label }),
    changes: { otherFaces: otherFaces.filter((other) => other !== face) },
  };
  const countField = {
    id: 'moduleCount',
    type: 'stepper',
    label: t('projects.fields.faceModuleCount'),
    max: MAX_ARRAY_MODULE_COUNT,
  };
  return [
    { id: `otherFaces.${index}`, type: 'heading', label, action: removal },
    ...[countField, getAzimuthField(i18n), getTiltField(i18n)].map(bindToFace),
  ];
}

/** The new face lies opposite the first and takes half of its modules, as on a gable roof. */
function getAddFaceField({ tiltDeg, azimuthDeg, otherFaces }, firstFaceCount, { t }) {
  const face = {
    moduleCount: Math.floor(firstFaceCount / 2),
    tiltDeg,
    azimuthDeg: normalizeAngleDeg(azimuthDeg + 180),
  };
  return {
    id: 'addFace',
    type: 'button',
    icon: 'plus',
    label: t('climate.fields.roofFace.add'),
    changes: { otherFaces: [...otherFaces, face] },
  };
}

export function getRoofFaceFields(inputs, { totalCount, allowsOtherFaces }, i18n) {
  const { t } = i18n;
  const { otherFaces } = inputs;
  const count = Math.max(totalCount - sumModuleCounts(otherFaces), 0);
  const label =
    otherFaces.length === 0
      ? t('projects.fields.roof')
      : `${t('climate.fields.roofFace.name', { number: 1 })} · ${t('projects.parts.modules', { count })}`;
  const canAddFace = allowsOtherFaces && count > 1 && otherFaces.length < MAX_OTHER_FACE_COUNT;
  return [
    { id: 'roofHeading', type: 'heading', label },
    getAzimuthField(i18n),
    getTiltField(i18n),
    ...otherFaces.flatMap((_, index) => getOtherFaceFields(inputs, index, i18n)),
    ...(canAddFace ? [getAddFaceField(inputs, count, i18n)] : []),
  ];
}

export function validateRoofFaces({ otherFaces }, totalCount, { t }) {
  return sumModuleCounts(otherFaces) < totalCount
    ? {}
    : { [`otherFaces.${otherFaces.length - 1}.moduleCount`]: t('projects.fields.noModulesLeft') };
}
