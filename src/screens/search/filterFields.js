import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Chip,
  ChipRow,
  DateField,
  MoneyField,
  SelectInput,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {spacing} from '../../styles';
import {getToday, ISO_DATE_FORMAT, toBrasiliaTime} from '../../utils/dates';
import {parseMoney} from '../../utils/money';
import ListFilterSheet from './ListFilterSheet';
import {useListFilterOptions} from './useFilterLabels';

const PRESET_DAY_COUNTS = [7, 15, 30];

export function ListFilterField({control, name}) {
  const {t} = useTranslation('search');
  const {field} = useController({control, name});
  const sheet = useDisclosure();
  const selectedOptions = useListFilterOptions()[name].filter(({value}) =>
    field.value.includes(value),
  );
  return (
    <>
      <SelectInput
        label={t(`filters.${name}`)}
        placeholder={t(`filters.any.${name}`)}
        valueLabel={selectedOptions.map(({label}) => label).join(', ')}
        onPress={sheet.open}
        onClear={() => field.onChange([])}
      />
      {sheet.isOpen && (
        <ListFilterSheet
          name={name}
          values={field.value}
          onApply={field.onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ValueRangeFields({control}) {
  const {t} = useTranslation('search');

  function validateMaximum(text, formValues) {
    const maximum = parseMoney(text).value;
    const minimum = parseMoney(formValues.min_value).value;
    return maximum && Number(minimum) > Number(maximum)
      ? t('value.reversed')
      : undefined;
  }

  return (
    <View style={styles.pair}>
      <MoneyField
        control={control}
        name="min_value"
        label={t('value.minimum')}
        style={styles.field}
      />
      <MoneyField
        control={control}
        name="max_value"
        label={t('value.maximum')}
        placeholder={t('value.unlimited')}
        rules={{validate: validateMaximum}}
        style={styles.field}
      />
    </View>
  );
}

export function DeadlineRangeFields({control, setValue}) {
  const {t} = useTranslation('search');
  const [start, end] = useWatch({
    control,
    name: ['deadline_from', 'deadline_to'],
  });
  const validateEnd = (value, formValues) =>
    !value || !(formValues.deadline_from > value) || t('deadline.reversed');

  function renderPreset(dayCount) {
    const presetEnd = toBrasiliaTime()
      .add(dayCount, 'days')
      .format(ISO_DATE_FORMAT);
    return (
      <Chip
        key={dayCount}
        label={t('deadline.preset', {count: dayCount})}
        isSelected={start === getToday() && end === presetEnd}
        onPress={() => {
          setValue('deadline_from', getToday());
          setValue('deadline_to', presetEnd, {shouldValidate: true});
        }}
      />
    );
  }

  return (
    <>
      <View style={styles.pair}>
        <DateField
          control={control}
          name="deadline_from"
          label={t('deadline.from')}
          placeholder={t('deadline.placeholder')}
          style={styles.field}
        />
        <DateField
          control={control}
          name="deadline_to"
          label={t('deadline.to')}
          placeholder={t('deadline.placeholder')}
          rules={{validate: validateEnd}}
          style={styles.field}
        />
      </View>
      <ChipRow isWrapped>{PRESET_DAY_COUNTS.map(renderPreset)}</ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  field: {flexGrow: 1, flexBasis: 160},
});
