import { View } from 'react-native';
import { useLayout } from '../../components/hooks/useLayout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '../../components/theme/typography';
import { createStylesHook } from '../../components/theme/useTheme';

const MAX_INDENT = 2 * SPACING.lg;

function getNodeText(node) {
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;
}

function Heading({ node, variant, style }) {
  const { contentWidth } = useLayout();
  return (
    <Text role="heading" variant={variant} availableWidth={contentWidth} style={style}>
      {getNodeText(node)}
    </Text>
  );
}

/** The text of a paragraph or list item. Its parts inherit the size at which no word breaks. */
function TextGroup({ node, style, children }) {
  const { contentWidth } = useLayout();
  return (
    <Text plainText={getNodeText(node)} availableWidth={contentWidth - MAX_INDENT} style={style}>
      {children}
    </Text>
  );
}

export const MARKDOWN_RULES = {
  textgroup: (node, children, parents, styles) => (
    <TextGroup key={node.key} node={node} style={styles.textgroup}>
      {children}
    </TextGroup>
  ),
  heading1: (node, children, parents, styles) => (
    <Heading key={node.key} node={node} variant="question" style={styles.pageTitle} />
  ),
  heading2: (node, children, parents, styles) => (
    <Heading key={node.key} node={node} variant="title" style={styles.sectionTitle} />
  ),
  fence: (node, children, parents, styles) => (
    <View key={node.key} style={styles.formulas}>
      {node.content
        .trim()
        .split(/\n+/)
        .map((line, index) => (
          <Text key={index} variant="label">
            {line}
          </Text>
        ))}
    </View>
  ),
};

export const useMarkdownStyles = createStylesHook((colors) => ({
  body: { color: colors.text },
  pageTitle: { marginVertical: SPACING.sm },
  sectionTitle: { marginTop: SPACING.lg + 4, marginBottom: SPACING.xs },
  paragraph: { marginTop: SPACING.xs, marginBottom: SPACING.xs },
  textgroup: { maxWidth: '100%' },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
  list_item: { marginVertical: 3 },
  bullet_list_icon: { ...TEXT_STYLES.bodyStrong, marginLeft: SPACING.xs },
  ordered_list_icon: { ...TEXT_STYLES.body, marginLeft: SPACING.xs },
  formulas: {
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  blockquote: {
    marginLeft: 0,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.solarContainer,
    borderLeftWidth: 0,
    borderRadius: RADIUS.card,
    color: colors.solar,
  },
}));
