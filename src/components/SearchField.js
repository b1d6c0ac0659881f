import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useI18n } from './providers/ServicesProvider';
import { RADIUS, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

const MAX_QUERY_LENGTH = 120;

/** label is both placeholder and accessible name; action is an IconButton at the end. */
export function SearchField({ label, value, onChangeText, action, ...inputProps }) {
  const { t } = useI18n();
  const styles = useSearchFieldStyles();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" size={24} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        variant={value ? 'button' : 'body'}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('common.actions.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
      {action}
    </View>
  );
}

export const useSearchFieldStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg - 2,
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: { minHeight: 56, marginLeft: SPACING.sm },
}));
