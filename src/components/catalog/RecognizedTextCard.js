import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../Card';
import { useLayout } from '../hooks/useLayout';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { useI18n } from '../providers/ServicesProvider';
import { LabelPhoto } from '../scan/LabelPhoto';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { Touchable } from '../Touchable';

/** Limits the text before the model to about one line, so that the model is never cut off. */
const WIDTH_PER_CHARACTER = 10;
const EXCERPT_LINE_COUNT = 3;
const MAX_FONT_SCALE_WITH_PHOTO = 1.3;

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

/** The part of text around modelRange, with that range highlighted. */
function Excerpt({ text, modelRange }) {
  const styles = useStyles();
  const { contentWidth, fontScale } = useLayout();
  const maxLengthBefore = Math.round(contentWidth / (WIDTH_PER_CHARACTER * fontScale));
  const { start, end } = modelRange ?? { start: 0, end: 0 };
  const textBefore = collapseWhitespace(text.slice(0, start));
  const isCut = textBefore.length > maxLengthBefore;
  return (
    <Text variant="note" numberOfLines={EXCERPT_LINE_COUNT}>
      {isCut ? textBefore.slice(-maxLengthBefore).replace(/^(\S* )?/, '…') : textBefore}
      <Text variant="label" color="solar" style={styles.highlight}>
        {collapseWhitespace(text.slice(start, end))}
      </Text>
      {collapseWhitespace(text.slice(end))}
    </Text>
  );
}

/** The photo and the editable text of a scan. search is the result of useCatalogSearch. */
export function RecognizedTextCard({ search }) {
  const { t } = useI18n();
  const { fontScale } = useLayout();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { request, result, textStore } = search;
  const { text: typedText } = useStore(textStore);
  const hasPhoto = !isEditing && fontScale <= MAX_FONT_SCALE_WITH_PHOTO;

  return (
    <Card style={[styles.card, isEditing && styles.editingCard]}>
      {hasPhoto ? <LabelPhoto imageUri={request.imageUri} style={styles.photo} /> : null}
      <View style={styles.content}>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {t('catalog.search.recognizedText')}
          </Text>
          <IconButton
            icon={isEditing ? 'check' : 'pencil-outline'}
            label={isEditing ? t('catalog.search.finishEditing') : t('catalog.search.editText')}
            size={20}
            color="textSecondary"
            onPress={() => setIsEditing(!isEditing)}
          />
          {isEditing ? null : (
            <IconButton
              icon="close"
              label={t('catalog.search.clearScan')}
              size={20}
              color="textSecondary"
              onPress={() => search.setQuery('')}
            />
          )}
        </View>
        {isEditing ? (
          <Input
            aria-label={t('catalog.search.recognizedText')}
            variant="body"
            multiline
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            value={typedText}
            onChangeText={search.setScanText}
            style={styles.input}
          />
        ) : (
          <Touchable
            accessibilityHint={t('catalog.search.editText')}
            onPress={() => setIsEditing(true)}
            style={styles.excerpt}
          >
            <Excerpt text={request.text} modelRange={result.modelRange} />
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', padding: SPACING.lg - 2 },
  editingCard: { borderColor: colors.text },
  photo: { width: 64, height: 84 },
  content: { flex: 1 },
  // The buttons' touch targets extend into the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 2 - SPACING.lg,
    marginRight: 2 - SPACING.lg,
    marginBottom: -SPACING.sm,
  },
  caption: { flex: 1, paddingVertical: SPACING.md },
  excerpt: { minHeight: MIN_TOUCH_SIZE },
  highlight: { backgroundColor: colors.solarContainer },
  input: { flexGrow: 0, flexBasis: 'auto', height: 132, textAlignVertical: 'top' },
}));
