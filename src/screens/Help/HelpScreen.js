import Markdown, { createMarkdownIt } from '@ronradtke/react-native-markdown-display';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { getHelpMarkdown } from '../../services/help/getHelpMarkdown';
import { MARKDOWN_RULES, useMarkdownStyles } from './markdownTheme';

// The typographer would turn the clause 110.14(C) into 110.14©.
const MARKDOWN_PARSER = createMarkdownIt({ typographer: false });

export function HelpScreen({ route }) {
  const { t, language } = useI18n();
  const markdownStyles = useMarkdownStyles();
  return (
    <Screen title={t('common.actions.help')}>
      <Markdown markdownit={MARKDOWN_PARSER} style={markdownStyles} rules={MARKDOWN_RULES}>
        {getHelpMarkdown(route.params.topicId, language)}
      </Markdown>
    </Screen>
  );
}
