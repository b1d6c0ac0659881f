import Markdown from '@ronradtke/react-native-markdown-display';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { getHelpMarkdown } from '../../services/help/getHelpMarkdown';
import { MARKDOWN_RULES, useMarkdownStyles } from './markdownTheme';

export function HelpScreen({ route }) {
  const { t, language } = useI18n();
  const markdownStyles = useMarkdownStyles();
  return (
    <Screen title={t('common.actions.help')}>
      <Markdown style={markdownStyles} rules={MARKDOWN_RULES}>
        {getHelpMarkdown(route.params.topicId, language)}
      </Markdown>
    </Screen>
  );
}
