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
} from '../../../components';
import {useLeaveOnSuccess} from '../../../hooks/useLeaveOnSuccess';
import {
  useImportPriceSheet,
  usePriceSheetImportPreview,
} from '../../../hooks/usePriceSheetFile';
import {showErrorToast} from '../../../stores/toastStore';
import {getErrorCode} from '../../../utils/errors';
import {formatCount} from '../../../utils/numbers';
import {isRefusal} from '../../../utils/refusals';
import ImportReport from './ImportReport';

function getCountValues(report) {
  const count = report?.changed_row_count ?? 0;
  return {count, total: formatCount(count)};
}

export default function ImportPreview({opportunityId, file, onPickFile}) {
  const {t} = useTranslation('priceSheetFile');
  // The revision whose conflicts the user chose to replace with the file's values.
  const [overwrittenRevision, setOverwrittenRevision] = useState(null);
  const request = {opportunityId, file, overwrittenRevision};
  const preview = usePriceSheetImportPreview(request);
  const sheetImport = useImportPriceSheet(request);
  const report = preview.data;
  const hasChanges = report?.changed_row_count > 0;
  const isBusy = sheetImport.isPending || preview.isPlaceholderData;
  const refusal = [preview.error, sheetImport.error].find(
    error => error && isRefusal(error),
  );
  useLeaveOnSuccess(sheetImport, t('done', getCountValues(sheetImport.data)));

  function submitFile() {
    sheetImport.mutate(undefined, {
      onError(error) {
        if (!isRefusal(error)) {
          showErrorToast(error, 'priceSheetFile');
        }
      },
    });
  }

  function reloadPreview() {
    sheetImport.reset();
    setOverwrittenRevision(null);
  }

  return (
    <FormScreen
      header={<Header hasBack title={t('import.title')} />}
      footer={
        hasChanges && !refusal ? (
          <Button
            isExpanded
            label={t('submit', getCountValues(report))}
            isBusy={isBusy}
            onPress={submitFile}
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
        canReplace={hasChanges && !refusal && !sheetImport.isPending}
        onReplace={onPickFile}
      />
      {refusal ? (
        <ErrorBanner
          error={refusal}
          namespace="priceSheetFile"
          actionLabel={getErrorCode(refusal) === 'sheet_changed' && t('reload')}
          onAction={reloadPreview}
        />
      ) : (
        <QueryView query={preview} skeleton={<CardSkeleton />}>
          {() => (
            <ImportReport
              report={report}
              overwritesConflicts={overwrittenRevision !== null}
              disabled={isBusy}
              onOverwriteChange={isOn =>
                setOverwrittenRevision(isOn ? report.revision : null)
              }
            />
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}
