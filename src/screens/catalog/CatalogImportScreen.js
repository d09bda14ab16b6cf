import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CardSkeleton,
  ErrorBanner,
  FormScreen,
  Header,
  PickedFileCard,
  QueryView,
} from '../../components';
import {
  useCatalogImportPreview,
  useImportCatalog,
} from '../../hooks/useCatalog';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useSpreadsheetPicker} from '../../hooks/useSpreadsheetPicker';
import {showErrorToast} from '../../stores/toastStore';
import {formatCount} from '../../utils/numbers';
import {isRefusal} from '../../utils/refusals';
import ImportInstructions from './ImportInstructions';
import ImportLayout from './ImportLayout';
import ImportReport from './ImportReport';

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
            label={t('spreadsheet:pickAnother')}
            onPress={onPickFile}
          />
        )
      }>
      <PickedFileCard
        file={file}
        canReplace={count > 0 && !importCatalog.isPending}
        onReplace={onPickFile}
      />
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
  const {file, pickFile} = useSpreadsheetPicker();
  const header = <Header hasBack title={t('import.title')} />;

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
