import {useTranslation} from 'react-i18next';
import {
  Banner,
  ReportSection,
  RowErrorSection,
  RowSection,
} from '../../components';
import {formatCount} from '../../utils/numbers';
import CatalogItemCard from './CatalogItemCard';

/** Shows `children` between the summary and the rows. */
export default function ImportReport({report, children}) {
  const {t} = useTranslation('catalog');
  const describeCount = (key, count) =>
    count > 0 ? t(`import.${key}`, {count, total: formatCount(count)}) : '';
  const [title, ...updates] = [
    describeCount('newCount', report.new_item_count),
    describeCount('updatedCount', report.updated_item_count),
  ].filter(Boolean);
  const sentences = [
    ...updates.map(update => `${update}.`),
    describeCount('duplicateCount', report.duplicate_count),
    describeCount('errorCount', report.error_count),
  ];

  return (
    <>
      <Banner
        tone={title ? 'success' : 'warning'}
        title={title ?? t('import.nothingNew')}
        message={sentences.filter(Boolean).join(' ')}
      />
      {children}
      <RowErrorSection
        report={report}
        describeRow={({code, value}) => t(`import.rowErrors.${code}`, {value})}
      />
      {report.first_items.length > 0 && (
        <ReportSection
          title={t('import.itemsTitle')}
          omittedCount={report.new_item_count - report.first_items.length}>
          {report.first_items.map((item, index) => (
            <CatalogItemCard key={index} item={item} />
          ))}
        </ReportSection>
      )}
      <RowSection
        title={t('import.skippedTitle')}
        rows={report.first_skipped_rows}
        rowCount={report.skipped_row_count}
        icon="remove-circle-outline"
        tone="neutral"
        describeRow={row => row.value}
      />
    </>
  );
}
