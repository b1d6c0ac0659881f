import { memo } from 'react';
import { CardsField } from './CardsField';
import { ChoiceField } from './ChoiceField';
import { CompassField } from './CompassField';
import { ButtonField, HeadingField } from './layoutFields';
import { NumberField } from './NumberField';
import { PickerField } from './PickerField';
import { PresetsField } from './PresetsField';
import { SelectField } from './SelectField';
import { StepperField } from './StepperField';
import { SwitchField } from './SwitchField';
import { FormTextField } from './TextField';

const COMPONENTS_BY_FIELD_TYPE = {
  number: NumberField,
  stepper: StepperField,
  text: FormTextField,
  choice: ChoiceField,
  select: SelectField,
  switch: SwitchField,
  cards: CardsField,
  presets: PresetsField,
  picker: PickerField,
  compass: CompassField,
  heading: HeadingField,
  button: ButtonField,
};

/**
 * Field descriptors are rebuilt on each keystroke, so they are compared by content. A field
 * component therefore reads only the descriptor's data and never calls its functions.
 */
function arePropsEqual(previous, next) {
  return (
    previous.actions === next.actions &&
    JSON.stringify(previous.field) === JSON.stringify(next.field)
  );
}

export const FormField = memo(function FormField({ field, actions }) {
  const Component = COMPONENTS_BY_FIELD_TYPE[field.type];
  return <Component field={field} actions={actions} />;
}, arePropsEqual);
