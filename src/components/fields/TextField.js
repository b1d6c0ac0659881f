import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Input } from '../Input';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { FIELD_PADDING, FieldFrame, FieldMessage } from './FieldFrame';

function TextFrame({ label, error = null, hint, onBlur, ...inputProps }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current.focus()}>
      <FieldFrame field={{ error }} isFocused={isFocused} style={styles.frame}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Input
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          variant={inputProps.value && !inputProps.multiline ? 'bodyStrong' : 'body'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </FieldFrame>
    </Pressable>
  );
}

/** A labelled text input outside a form. Other props go to the TextInput. */
export function TextField({ error, hint, ...frameProps }) {
  return (
    <View>
      <TextFrame error={error} hint={hint} {...frameProps} />
      <FieldMessage field={{ error, hint }} />
    </View>
  );
}

export function FormTextField({ field, actions }) {
  return (
    <TextFrame
      label={field.label}
      error={field.error}
      hint={field.hint}
      placeholder={field.placeholder}
      maxLength={field.maxLength}
      multiline={field.isMultiline}
      autoCapitalize={field.autoCapitalize}
      autoCorrect={Boolean(field.isMultiline)}
      value={field.value ?? ''}
      onChangeText={(text) => actions.changeValue(field.id, text)}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: FIELD_PADDING,
    paddingTop: SPACING.sm + 1,
    paddingBottom: SPACING.xs,
  },
  input: { flexGrow: 0, flexBasis: 'auto', minHeight: 32 },
  multilineInput: { minHeight: 88, paddingTop: SPACING.xs, textAlignVertical: 'top' },
});
