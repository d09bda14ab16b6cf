import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import Text from '../Text';

export function ReportSection({title, omittedCount, children}) {
  const {t} = useTranslation('spreadsheet');
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {omittedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('omitted', {total: formatCount(omittedCount)})}
        </Text>
      )}
    </View>
  );
}

/** Lists the first `rows` of `rowCount`, each under its number in the spreadsheet. */
export function RowSection({title, rows, rowCount, describeRow, ...rowProps}) {
  const {t} = useTranslation('spreadsheet');
  return rowCount > 0 ? (
    <ReportSection title={title} omittedCount={rowCount - rows.length}>
      <ListCard>
        {rows.map((row, index) => (
          <ListRow
            key={index}
            title={joinParts(
              t('row', {number: row.row_number}),
              row.sheet_name,
            )}
            {...rowProps}>
            <Text variant="caption" color="textSecondary">
              {describeRow(row)}
            </Text>
          </ListRow>
        ))}
      </ListCard>
    </ReportSection>
  ) : null;
}

/** The rows that an import's `report` rejects. */
export function RowErrorSection({report, describeRow}) {
  const {t} = useTranslation('spreadsheet');
  return (
    <RowSection
      title={t('errorsTitle')}
      rows={report.first_errors}
      rowCount={report.error_count}
      icon="alert-circle-outline"
      tone="error"
      describeRow={describeRow}
    />
  );
}

const styles = StyleSheet.create({section: {gap: spacing.sm}});
