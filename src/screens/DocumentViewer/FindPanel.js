import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { IconButton } from '../../components/IconButton';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';

function describeMatches(matches, t) {
  if (matches === null || (matches.total > 0 && matches.current === 0)) {
    return t('documents.searching');
  }
  return matches.total > 0
    ? t('documents.viewer.matchPosition', matches)
    : t('documents.viewer.noMatches');
}

function MatchNavigator({ matches, onShowMatch }) {
  const { t } = useI18n();
  const description = describeMatches(matches, t);
  const isDisabled = !matches?.total;
  useAnnouncement(description);

  function showMatch(direction) {
    Keyboard.dismiss();
    onShowMatch(direction);
  }

  return (
    <View style={styles.navigator}>
      <Text variant="label" color="textSecondary" style={styles.description}>
        {description}
      </Text>
      <IconButton
        icon="chevron-up"
        label={t('documents.viewer.previousMatch')}
        isDisabled={isDisabled}
        onPress={() => showMatch('previous')}
      />
      <IconButton
        icon="chevron-down"
        label={t('documents.viewer.nextMatch')}
        isDisabled={isDisabled}
        onPress={() => showMatch('next')}
      />
    </View>
  );
}

export function FindPanel({ query, matches, onQueryChange, onShowMatch }) {
  const { t } = useI18n();
  return (
    <View>
      <SearchField
        label={t('documents.viewer.find')}
        value={query}
        onChangeText={onQueryChange}
        autoFocus={query === ''}
      />
      {query.trim() ? <MatchNavigator matches={matches} onShowMatch={onShowMatch} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    marginBottom: -SPACING.md,
  },
  description: { flex: 1 },
});
