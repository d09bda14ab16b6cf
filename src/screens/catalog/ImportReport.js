import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, ListCard, ListRow, SectionTitle, Text} from '../../components';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import CatalogItemCard from './CatalogItemCard';

function ReportSection({title, omittedCount, children}) {
  const {t} = useTranslation('catalog');
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {omittedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('import.omitted', {total: formatCount(omittedCount)})}
        </Text>
      )}
    </View>
  );
}

function RowSection({title, rows, rowCount, describeRow, ...rowProps}) {
  const {t} = useTranslation('catalog');
  return rowCount > 0 ? (
    <ReportSection title={title} omittedCount={rowCount - rows.length}>
      <ListCard>
        {rows.map((row, index) => (
          <ListRow
            key={index}
            title={joinParts(
              t('import.row', {number: row.row_number}),
              row.sheet_name,
            )}
            subtitle={describeRow(row)}
            {...rowProps}
          />
        ))}
      </ListCard>
    </ReportSection>
  ) : null;
}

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
      <RowSection
        title={t('import.errorsTitle')}
        rows={report.first_errors}
        rowCount={report.error_count}
        icon="alert-circle-outline"
        tone="error"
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

const styles = StyleSheet.create({section: {gap: spacing.sm}});
