import { memo } from 'react';
import {
  describeDocument,
  describeFailure,
  getDocumentIcon,
} from '../../services/documents/describeDocument';
import { isPdfDocument } from '../../services/documents/documentSchema';
import { useOpenRoute } from '../hooks/useOpenRoute';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { useTheme } from '../theme/useTheme';

function Snippet({ result: { userDocument, pageNumber, snippet } }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <>
      {isPdfDocument(userDocument) ? `${t('documents.page', { pageNumber })} · ` : null}
      {snippet.before}
      <Text
        variant="captionStrong"
        color="solar"
        style={{ backgroundColor: colors.solarContainer }}
      >
        {snippet.match}
      </Text>
      {snippet.after}
    </>
  );
}

/** One result of useDocumentSearch. It opens the viewer at the match. */
export const DocumentResultRow = memo(function DocumentResultRow({ result, action }) {
  const i18n = useI18n();
  const openRoute = useOpenRoute();
  const { userDocument, pageNumber, snippet, matchedText } = result;
  const description =
    describeFailure(userDocument, i18n)?.message ?? describeDocument(userDocument, i18n);
  return (
    <ListRow
      icon={getDocumentIcon(userDocument)}
      title={userDocument.title}
      subtitle={snippet ? <Snippet result={result} /> : description}
      action={action}
      onPress={() =>
        openRoute('DocumentViewer', { documentId: userDocument.id, pageNumber, query: matchedText })
      }
    />
  );
});
