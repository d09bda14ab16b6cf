import {useTranslation} from 'react-i18next';
import {useReadCertificate} from '../../hooks/useDocuments';
import {useUploadDocument} from '../../hooks/useUploadDocument';
import DocumentFields from './DocumentFields';
import DocumentFormLayout from './DocumentFormLayout';
import {getKind} from './documentKinds';
import FileField from './FileField';
import ReadingBanners from './ReadingBanners';
import {buildDocumentFields, useDocumentForm} from './useDocumentForm';

// Reading a file doubles its upload. A larger PDF is a contract, not a certificate.
const MAX_READABLE_PDF_BYTES = 2 * 1024 * 1024;
const MAX_READABLE_IMAGE_BYTES = 8 * 1024 * 1024;

function isReadable({mimeType, sizeBytes}) {
  const isImage = mimeType?.startsWith('image/');
  return (
    sizeBytes <= (isImage ? MAX_READABLE_IMAGE_BYTES : MAX_READABLE_PDF_BYTES)
  );
}

/** Uploads a new document of `kind`, or renews `document`. */
export default function UploadForm({kind, title, document}) {
  const {t} = useTranslation('vault');
  const form = useDocumentForm({kind, title: document?.title ?? title});
  const reading = useReadCertificate();
  const upload = useUploadDocument();
  const mode = document ? 'renew' : 'create';

  function applyReading(values) {
    // A renewal keeps its kind, so that a wrong file cannot change it unnoticed.
    if (!document) {
      form.proposeValue('kind', getKind(values) ?? kind);
      form.proposeTitle();
    }
    form.proposeValue('issued_at', values.issued_at ?? null);
    form.proposeValue('expires_at', values.expires_at ?? null);
  }

  function readFile(file) {
    reading.reset();
    applyReading({});
    if (file && isReadable(file)) {
      reading.mutate(file, {onSuccess: applyReading});
    }
  }

  function submitValues(values) {
    upload.mutate({
      documentId: document?.id,
      file: values.file,
      fields: buildDocumentFields(values),
    });
  }

  return (
    <DocumentFormLayout
      title={t(`form.${mode}.title`)}
      form={form}
      mutation={upload}
      successMessage={t(
        upload.data?.isSent ? `form.${mode}.success` : 'uploads.deferred',
      )}
      onSubmit={submitValues}>
      <FileField
        control={form.control}
        isLocked={upload.isPending}
        onChange={readFile}
      />
      {form.watch('file') && (
        <ReadingBanners mutation={reading} expectedKind={kind} />
      )}
      <DocumentFields form={form} />
    </DocumentFormLayout>
  );
}
