import {useTranslation} from 'react-i18next';
import {EditConflictSheet} from '../../components';
import {useUpdateDocument} from '../../hooks/useDocuments';
import {useEditForm} from '../../hooks/useEditForm';
import {formatDate} from '../../utils/dates';
import DocumentFields from './DocumentFields';
import DocumentFormLayout from './DocumentFormLayout';
import {getKind} from './documentKinds';
import DocumentLoader from './DocumentLoader';
import {buildDocumentFields, useDocumentForm} from './useDocumentForm';

function convertToFormValues(document) {
  const {title, issued_at, expires_at} = document;
  return {kind: getKind(document), title, issued_at, expires_at};
}

function EditForm({document}) {
  const {t} = useTranslation('vault');
  const form = useDocumentForm(convertToFormValues(document));
  const mutation = useUpdateDocument(document.id);
  const {submit, conflict} = useEditForm({
    form,
    mutation,
    record: document,
    toValues: convertToFormValues,
    toRequest: buildDocumentFields,
  });
  const conflictFields = {
    kind: {label: t('fields.kind'), format: kind => t(`kinds.${kind}`)},
    title: {label: t('fields.title')},
    issued_at: {label: t('fields.issuedAt'), format: formatDate},
    expires_at: {label: t('fields.expiresAt'), format: formatDate},
  };

  return (
    <DocumentFormLayout
      title={t('form.edit.title')}
      form={form}
      mutation={mutation}
      successMessage={t('form.edit.success')}
      onSubmit={submit}>
      <DocumentFields form={form} />
      <EditConflictSheet conflict={conflict} fields={conflictFields} />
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
