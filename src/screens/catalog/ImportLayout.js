import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  MultiOptionSheet,
  OptionSheet,
  SelectInput,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

const NO_COLUMN = '';

function ColumnInput({field, columns, noColumnLabel, disabled, onSelect}) {
  const {t} = useTranslation('catalog');
  const sheet = useDisclosure();
  const label = t(`import.layout.${field}`);
  // Each sheet can have its own label for the field.
  const labels = columns
    .filter(column => column.field === field)
    .map(column => column.label);
  const options = columns.map(column => ({
    value: column.label,
    label: column.label,
    description: joinParts(...column.sample_values),
  }));
  return (
    <>
      <SelectInput
        label={label}
        valueLabel={labels.join(', ')}
        placeholder={noColumnLabel}
        disabled={disabled}
        onPress={sheet.open}
        style={styles.column}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={label}
        options={
          noColumnLabel
            ? [{value: NO_COLUMN, label: noColumnLabel}, ...options]
            : options
        }
        value={labels[0] ?? NO_COLUMN}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </>
  );
}

function SheetsInput({sheets, disabled, onApply}) {
  const {t} = useTranslation('catalog');
  const picker = useDisclosure();
  const options = sheets.map(({name, item_count: count}, index) => ({
    value: index,
    label: name,
    description:
      count > 0
        ? t('itemCount', {count, total: formatCount(count)})
        : t('import.layout.noItems'),
  }));
  const includedOptions = options.filter(
    ({value}) => sheets[value].is_included,
  );
  return (
    <>
      <SelectInput
        label={t('import.layout.sheets')}
        valueLabel={t('import.layout.sheetCount', {
          count: includedOptions.length,
          total: sheets.length,
          names: includedOptions.map(option => option.label).join(', '),
        })}
        disabled={disabled}
        onPress={picker.open}
        style={styles.sheets}
      />
      <MultiOptionSheet
        isOpen={picker.isOpen}
        title={t('import.layout.sheets')}
        options={options}
        values={includedOptions.map(option => option.value)}
        onApply={onApply}
        onClose={picker.close}
      />
    </>
  );
}

/** The columns and sheets that a preview used. `onChange` receives fields of the import request. */
export default function ImportLayout({report, disabled, onChange}) {
  const {t} = useTranslation('catalog');
  const costColumns = report.columns.filter(
    column =>
      column.field === 'cost' ||
      (column.field !== 'name' &&
        column.sample_values.some(value => /\d/.test(value))),
  );
  return (
    <Card style={styles.card}>
      <ColumnInput
        field="name"
        columns={report.columns}
        disabled={disabled}
        onSelect={label => onChange({name_column: label})}
      />
      {costColumns.length > 0 && (
        <ColumnInput
          field="cost"
          columns={costColumns}
          noColumnLabel={t('import.layout.noCost')}
          disabled={disabled}
          onSelect={label =>
            onChange({
              cost_column: label || null,
              ignores_costs: label === NO_COLUMN,
            })
          }
        />
      )}
      {report.sheets.length > 1 && (
        <SheetsInput
          sheets={report.sheets}
          disabled={disabled}
          onApply={indexes => onChange({sheet_indexes: indexes.join(',')})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1, flexBasis: 140},
  sheets: {width: '100%'},
});
