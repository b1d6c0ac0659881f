import { View } from 'react-native';
import { SegmentedControl } from '../SegmentedControl';
import { FieldHeading } from './FieldFrame';

/** Two to four short options, all visible. */
export function ChoiceField({ field, actions }) {
  return (
    <View>
      {field.isLabelHidden ? null : <FieldHeading field={field} />}
      <SegmentedControl
        label={field.label}
        options={field.options}
        value={field.value}
        onChange={(value) => actions.changeValue(field.id, value)}
      />
    </View>
  );
}
