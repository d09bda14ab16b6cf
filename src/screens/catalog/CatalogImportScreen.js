import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  CardSkeleton,
  ErrorBanner,
  FormScreen,
  Header,
  ListRow,
  QueryView,
  TextLink,
} from '../../components';
import {
  useCatalogImportPreview,
  useImportCatalog,
} from '../../hooks/useCatalog';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useServices} from '../../services/ServicesContext';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {formatCount, formatFileSize} from '../../utils/numbers';
import {isRefusal} from '../../utils/refusals';
import ImportInstructions from './ImportInstructions';
import ImportLayout from './ImportLayout';
import ImportReport from './ImportReport';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
// Android's file providers disagree on the type of a CSV file.
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/comma-separated-values',
  'text/csv',
  'text/plain',
];

function ImportPreview({header, file, onPickFile}) {
  const {t} = useTranslation('catalog');
  const [options, setOptions] = useState({});
  const preview = useCatalogImportPreview(file, options);
  const importCatalog = useImportCatalog(file, options);
  const report = preview.data;
  const count = report ? report.new_item_count + report.updated_item_count : 0;
  const hasOptions = Object.keys(options).length > 0;
  const countValues = {count, total: formatCount(count)};
  useLeaveOnSuccess(importCatalog, t('import.done', countValues));
  const submitForm = () =>
    importCatalog.mutate(undefined, {
      onError: error => showErrorToast(error, 'catalog'),
    });

  return (
    <FormScreen
      header={header}
      footer={
        count > 0 ? (
          <Button
            isExpanded
            label={t('import.submit', countValues)}
            isBusy={importCatalog.isPending || preview.isPlaceholderData}
            onPress={submitForm}
          />
        ) : (
          <Button
            isExpanded
            variant="secondary"
            label={t('import.pickAnother')}
            onPress={onPickFile}
          />
        )
      }>
      <Card isPadded={false}>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          trailing={
            count > 0 &&
            !importCatalog.isPending && (
              <TextLink label={t('import.replace')} onPress={onPickFile} />
            )
          }
        />
      </Card>
      {preview.isError && isRefusal(preview.error) ? (
        <>
          <ErrorBanner error={preview.error} namespace="catalog" />
          {hasOptions && (
            <Button
              variant="text"
              icon="arrow-undo-outline"
              label={t('import.layout.reset')}
              onPress={() => setOptions({})}
            />
          )}
        </>
      ) : (
        <QueryView query={preview} skeleton={<CardSkeleton />}>
          {() => (
            <ImportReport report={report}>
              <ImportLayout
                report={report}
                disabled={preview.isPlaceholderData || importCatalog.isPending}
                onChange={changes => setOptions({...options, ...changes})}
              />
            </ImportReport>
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}

export default function CatalogImportScreen() {
  const {t} = useTranslation('catalog');
  const {files} = useServices();
  const [file, setFile] = useState(null);
  const header = <Header hasBack title={t('import.title')} />;

  // The picker returns a copy, which stays on the device until it is deleted.
  useEffect(() => (file ? () => files.delete(file) : undefined), [file, files]);

  async function pickFile() {
    try {
      const pickedFile = await files.pick({mimeTypes: MIME_TYPES});
      if (pickedFile?.sizeBytes > MAX_FILE_BYTES) {
        showToast({message: t('errors.catalog_file_too_large')});
        await files.delete(pickedFile);
      } else if (pickedFile) {
        setFile(pickedFile);
      }
    } catch {
      showToast({message: t('import.pickFailed')});
    }
  }

  if (file) {
    return (
      <ImportPreview
        key={file.uri}
        header={header}
        file={file}
        onPickFile={pickFile}
      />
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <Button
          isExpanded
          icon="folder-open-outline"
          label={t('import.pick')}
          onPress={pickFile}
        />
      }>
      <ImportInstructions />
    </FormScreen>
  );
}
