import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, ListSkeleton, PremiumGate, Screen} from '../../components';
import {useVaultSummary} from '../../hooks/useDocuments';
import {getKind} from './documentKinds';
import DocumentLoader from './DocumentLoader';
import UploadForm from './UploadForm';

function NewDocumentForm({kind, title}) {
  const {t} = useTranslation('vault');
  const summary = useVaultSummary();
  // Once shown, the form stays: the gate must not replace what the user entered.
  const [isAllowed, setIsAllowed] = useState(false);
  const isLoading = summary.isPending && !summary.isPaused;
  if (!isAllowed && !isLoading && !summary.isFull) {
    setIsAllowed(true);
  }

  return isAllowed ? (
    <UploadForm kind={kind} title={title} />
  ) : (
    <Screen>
      <Header title={t('form.create.title')} hasBack />
      {summary.isFull ? (
        <PremiumGate feature="vault" />
      ) : (
        <ListSkeleton count={2} />
      )}
    </Screen>
  );
}

/** Renews the document with `documentId`, or adds one of `type`, `subtype` and `title`. */
export default function DocumentFormScreen({route: {params = {}}}) {
  if (!params.documentId) {
    return <NewDocumentForm kind={getKind(params)} title={params.title} />;
  }
  return (
    <DocumentLoader documentId={params.documentId}>
      {document => <UploadForm kind={getKind(document)} document={document} />}
    </DocumentLoader>
  );
}
