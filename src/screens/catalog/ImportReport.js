import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, ListCard, ListRow, SectionTitle, Text} from '../../components';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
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

export default function ImportReport({report}) {
  const {t} = useTranslation('catalog');
  const describeCount = (key, count) =>
    count > 0 ? t(`import.${key}`, {count, total: formatCount(count)}) : '';
  const hasNewItems = report.new_item_count > 0;
  const skippedRows = [
    describeCount('duplicateCount', report.duplicate_count),
    describeCount('errorCount', report.error_count),
  ];

  return (
    <>
      <Banner
        tone={hasNewItems ? 'success' : 'warning'}
        title={
          describeCount('newCount', report.new_item_count) ||
          t('import.nothingNew')
        }
        message={skippedRows.join(' ').trim()}
      />
      {report.error_count > 0 && (
        <ReportSection
          title={t('import.errorsTitle')}
          omittedCount={report.error_count - report.first_errors.length}>
          <ListCard>
            {report.first_errors.map(({row_number, code, value}) => (
              <ListRow
                key={row_number}
                icon="alert-circle-outline"
                tone="error"
                title={t('import.row', {number: row_number})}
                subtitle={t(`import.rowErrors.${code}`, {value})}
              />
            ))}
          </ListCard>
        </ReportSection>
      )}
      {hasNewItems && (
        <ReportSection
          title={t('import.itemsTitle')}
          omittedCount={report.new_item_count - report.first_items.length}>
          {report.first_items.map((item, index) => (
            <CatalogItemCard key={index} item={item} />
          ))}
        </ReportSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.sm}});
