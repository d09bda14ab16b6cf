import {useTranslation} from 'react-i18next';
import {IconButton, OptionSheet} from '../../components';
import {useExportDashboard} from '../../hooks/useDashboard';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast} from '../../stores/toastStore';
import {formatFilePeriod, formatPeriod, listRecentMonths} from './periods';

/** Offers the files of `period`, and last month's report unless a month is chosen. */
export default function ExportButton({period, onOpenReport}) {
  const {t} = useTranslation('dashboard');
  const sheet = useDisclosure();
  const spreadsheetExport = useExportDashboard();
  const lastMonth = {month: listRecentMonths(2)[1]};
  const reportPeriods = period.month ? [period] : [lastMonth, period];

  function exportSpreadsheet() {
    const fileName = t('export.fileName', {period: formatFilePeriod(period)});
    spreadsheetExport.mutate(
      {period, fileName},
      {onError: error => showErrorToast(error, 'dashboard')},
    );
  }

  const reportOptions = reportPeriods.map(reportPeriod => ({
    value: reportPeriod.month ? 'monthlyReport' : 'periodReport',
    icon: 'document-text-outline',
    description: formatPeriod(reportPeriod),
    onSelect: () => onOpenReport(reportPeriod),
  }));
  const spreadsheetOption = {
    value: 'spreadsheet',
    icon: 'grid-outline',
    description: formatPeriod(period),
    onSelect: exportSpreadsheet,
  };
  const options = [...reportOptions, spreadsheetOption].map(option => ({
    ...option,
    label: t(`export.${option.value}`),
  }));

  return (
    <>
      <IconButton
        variant="header"
        icon="download-outline"
        label={t('export.action')}
        isBusy={spreadsheetExport.isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={t('export.action')}
        options={options}
        onSelect={value =>
          options.find(option => option.value === value).onSelect()
        }
        onClose={sheet.close}
      />
    </>
  );
}
