import { View } from 'react-native';
import { FittedText } from '../../components/FittedText';
import { useLayout } from '../../components/hooks/useLayout';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '../../components/theme/typography';
import { createStylesHook } from '../../components/theme/useTheme';

function getNodeText(node) {
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;
}

function Heading({ node, variant, style }) {
  const { contentWidth } = useLayout();
  return (
    <FittedText role="heading" variant={variant} availableWidth={contentWidth} style={style}>
      {getNodeText(node)}
    </FittedText>
  );
}

export const MARKDOWN_RULES = {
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
  body: { ...TEXT_STYLES.body, lineHeight: 23, color: colors.text },
  pageTitle: { marginVertical: SPACING.sm },
  sectionTitle: { marginTop: SPACING.lg + 4, marginBottom: SPACING.xs },
  paragraph: { marginTop: SPACING.xs, marginBottom: SPACING.xs },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
  list_item: { marginVertical: 3 },
  bullet_list_icon: { marginLeft: SPACING.xs, fontFamily: FONT_FAMILIES.bold },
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
