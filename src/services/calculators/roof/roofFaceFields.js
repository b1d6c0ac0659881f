import { normalizeAngleDeg } from '../../climate/angles';
import { getArrayKwpField } from '../systemFields';
import { formatOrientation, getAzimuthField, getTiltField } from './orientationFields';

const MAX_ROOF_FACE_COUNT = 4;

function getFaceFields(roofFaces, faceIndex, i18n) {
  const { t, formatQuantity } = i18n;
  const roofFace = roofFaces[faceIndex];
  const faceName = t('climate.fields.roofFace.name', { number: faceIndex + 1 });
  // Removing a face changes every id, so no other face inherits its typed text.
  const idPrefix = `roofFace${faceIndex + 1}of${roofFaces.length}`;

  function bindToFace(field) {
    return {
      ...field,
      id: `${idPrefix}.${field.id}`,
      value: roofFace[field.id],
      valueText: null,
      getChanges: (value) => ({
        roofFaces: roofFaces.map((face, index) =>
          index === faceIndex ? { ...face, [field.id]: value } : face,
        ),
      }),
    };
  }

  const kwpField = {
    ...getArrayKwpField(i18n),
    id: 'kwp',
    tooltip: t('climate.fields.roofFace.powerTooltip'),
  };
  const valueFields = [
    {
      ...bindToFace(kwpField),
      reportLabel: faceName,
      valueText: `${formatQuantity(roofFace.kwp, 'kWp')} · ${formatOrientation(roofFace, i18n)}`,
    },
    bindToFace(getTiltField(i18n)),
    bindToFace(getAzimuthField(i18n)),
  ];
  if (roofFaces.length === 1) {
    return valueFields;
  }
  const removeAction = {
    icon: 'trash-can-outline',
    label: t('common.form.remove', { label: faceName }),
    changes: { roofFaces: roofFaces.filter((_, index) => index !== faceIndex) },
  };
  return [{ id: idPrefix, type: 'heading', label: faceName, action: removeAction }, ...valueFields];
}

/** The added face lies opposite the last one and takes half of its power, as on a gable roof. */
function getAddFaceField(roofFaces, { t }) {
  const lastFace = roofFaces[roofFaces.length - 1];
  const halvedFace = { ...lastFace, kwp: lastFace.kwp / 2 };
  const addedFace = { ...halvedFace, azimuthDeg: normalizeAngleDeg(lastFace.azimuthDeg + 180) };
  return {
    id: 'addRoofFace',
    type: 'button',
    icon: 'plus',
    label: t('climate.fields.roofFace.add'),
    changes: { roofFaces: [...roofFaces.slice(0, -1), halvedFace, addedFace] },
  };
}

/** Returns the fields that edit, remove and add the elements of inputs.roofFaces. */
export function getRoofFaceFields({ roofFaces }, i18n) {
  const faceFields = roofFaces.flatMap((_, faceIndex) => getFaceFields(roofFaces, faceIndex, i18n));
  return roofFaces.length < MAX_ROOF_FACE_COUNT
    ? [...faceFields, getAddFaceField(roofFaces, i18n)]
    : faceFields;
}
