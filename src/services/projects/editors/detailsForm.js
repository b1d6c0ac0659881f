import { getLocationField } from '../../calculators/roof/locationField';
import { MAX_TEXT_LENGTHS } from '../projectSchema';
import { changeLocation } from '../siteRules';

function getFields(inputs, i18n) {
  const { t } = i18n;
  const createTextField = (id, labelKey) => ({
    id,
    type: 'text',
    label: t(labelKey),
    maxLength: MAX_TEXT_LENGTHS[id],
    placeholder: t('common.values.optional'),
    isOptional: true,
  });
  return [
    {
      ...createTextField('name', 'projects.details.name'),
      placeholder: t('projects.details.namePlaceholder'),
      isOptional: false,
    },
    { ...createTextField('client', 'projects.details.client'), autoCapitalize: 'words' },
    { ...createTextField('address', 'projects.details.address'), autoCapitalize: 'words' },
    { ...getLocationField(inputs, i18n), isOptional: true },
    { ...createTextField('notes', 'projects.details.notes'), isMultiline: true },
  ];
}

/** Its inputs are those of getDetailsInputs. */
export const DETAILS_FORM = { getFields };

export function getDetailsInputs(
  { name, client = '', address = '', notes = '', location = null },
  standard,
) {
  return { name, client, address, notes, location, standard };
}

export function getDetailsFields({ name, client, address, notes, location }) {
  return {
    name: name.trim(),
    client: client.trim(),
    address: address.trim(),
    notes: notes.trim(),
    location,
  };
}

/** Returns the changes to a stored project. A new location also changes its system. */
export function getDetailsChanges({ system, location: storedLocation }, inputs) {
  const { location } = inputs;
  const isSameLocation =
    location?.latitude === storedLocation?.latitude &&
    location?.longitude === storedLocation?.longitude;
  return {
    ...getDetailsFields(inputs),
    system:
      system === null || isSameLocation ? system : changeLocation(system, storedLocation, location),
  };
}
