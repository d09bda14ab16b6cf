import {useTranslation} from 'react-i18next';
import {useUpdateDocument} from '../../hooks/useDocuments';
import DocumentFields from './DocumentFields';
import DocumentFormLayout from './DocumentFormLayout';
import {getKind} from './documentKinds';
import DocumentLoader from './DocumentLoader';
import {buildDocumentFields, useDocumentForm} from './useDocumentForm';

function EditForm({document}) {
  const {t} = useTranslation('vault');
  const form = useDocumentForm({...document, kind: getKind(document)});
  const mutation = useUpdateDocument(document.id);
  return (
    <DocumentFormLayout
      title={t('form.edit.title')}
      form={form}
      mutation={mutation}
      successMessage={t('form.edit.success')}
      onSubmit={values => mutation.mutate(buildDocumentFields(values))}>
      <DocumentFields form={form} />
    </DocumentFormLayout>
  );
}

export default function DocumentEditScreen({route}) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {document => <EditForm document={document} />}
    </DocumentLoader>
  );
}
