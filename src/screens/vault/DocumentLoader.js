import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../components';
import {useDocument} from '../../hooks/useDocuments';
import {openTab} from '../../navigation/openRoute';
import {getErrorCode} from '../../utils/errors';

/** Renders `children(document, query)`, or a screen that explains its absence. */
export default function DocumentLoader({documentId, children}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const query = useDocument(documentId);
  const isDeleted = getErrorCode(query.error) === 'document_not_found';
  if (query.data && !isDeleted) {
    return children(query.data, query);
  }
  return (
    <Screen>
      <Header title={t('detail.title')} hasBack />
      {isDeleted ? (
        <EmptyState
          illustration="files"
          title={t('detail.notFound')}
          message={t('errors.document_not_found')}
          actionLabel={t('detail.openVault')}
          onAction={() => openTab(navigation, 'Vault')}
        />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton count={2} />} />
      )}
    </Screen>
  );
}
