import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  Figure,
  FigureGrid,
  ListCard,
  ReportSection,
  RowErrorSection,
  SwitchRow,
  Text,
} from '../../../components';
import {formatMoney} from '../../../utils/money';
import {formatCount} from '../../../utils/numbers';
import ChangeRow from './ChangeRow';

export default function ImportReport({
  report,
  overwritesConflicts,
  disabled,
  onOverwriteChange,
}) {
  const {t} = useTranslation('priceSheetFile');
  const describeCount = (key, count) =>
    count > 0 ? t(`report.${key}`, {count, total: formatCount(count)}) : '';
  const hasChanges = report.changed_row_count > 0;
  const sentences = [
    describeCount('errorCount', report.error_count),
    describeCount('conflictCount', report.conflict_count),
    describeCount('warningCount', report.warning_row_count),
    describeCount('outdatedCount', report.outdated_row_count),
  ];

  return (
    <>
      <Banner
        tone={hasChanges && report.error_count === 0 ? 'success' : 'warning'}
        title={
          describeCount('changedCount', report.changed_row_count) ||
          t('report.noChanges')
        }
        message={sentences.filter(Boolean).join(' ')}
      />
      {report.new_total !== report.current_total && (
        <Card isPadded={false}>
          <FigureGrid>
            <Figure
              label={t('report.currentTotal')}
              value={formatMoney(report.current_total)}
            />
            <Figure
              label={t('report.newTotal')}
              value={formatMoney(report.new_total)}
            />
          </FigureGrid>
        </Card>
      )}
      <RowErrorSection
        report={report}
        describeRow={({code, field, value}) =>
          t(`rowErrors.${code}`, {
            value,
            column: field && t(`priceSheet:fields.${field}`),
          })
        }
      />
      {report.conflict_count > 0 && (
        <ReportSection
          title={t('report.conflictsTitle')}
          omittedCount={report.conflict_count - report.first_conflicts.length}>
          <ListCard>
            <SwitchRow
              title={t('report.overwrite')}
              subtitle={t(
                overwritesConflicts ? 'report.fileWins' : 'report.appWins',
              )}
              value={overwritesConflicts}
              disabled={disabled}
              onChange={onOverwriteChange}
            />
            {report.first_conflicts.map(conflict => (
              <ChangeRow
                key={conflict.item_number}
                change={conflict}
                isConflict
              />
            ))}
          </ListCard>
        </ReportSection>
      )}
      {hasChanges && (
        <ReportSection
          title={t('report.changesTitle')}
          omittedCount={report.changed_row_count - report.first_changes.length}>
          <ListCard>
            {report.first_changes.map(change => (
              <ChangeRow key={change.item_number} change={change} />
            ))}
          </ListCard>
        </ReportSection>
      )}
      {report.ignored_headings.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('report.ignoredHeadings', {
            headings: report.ignored_headings.join(', '),
          })}
        </Text>
      )}
    </>
  );
}
