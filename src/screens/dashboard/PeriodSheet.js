import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  DateField,
  FieldFrame,
  Sheet,
} from '../../components';
import {spacing} from '../../styles';
import {getToday} from '../../utils/dates';
import {
  countDays,
  formatPeriod,
  listRecentMonths,
  MAX_DAY_COUNT,
} from './periods';

const MONTH_COUNT = 12;

/** An open sheet that chooses a calendar month or a range of days. */
export default function PeriodSheet({period, onSelect, onClose}) {
  const {t} = useTranslation('dashboard');
  const today = getToday();
  const {control, handleSubmit} = useForm({
    defaultValues: {
      first_day: period.first_day ?? null,
      last_day: period.last_day ?? today,
    },
  });

  function selectPeriod(selectedPeriod) {
    onClose();
    onSelect(selectedPeriod);
  }

  function validateRange(_firstDay, range) {
    if (range.first_day > range.last_day) {
      return t('errors.period_reversed');
    }
    return countDays(range) <= MAX_DAY_COUNT || t('errors.period_too_long');
  }

  return (
    <Sheet
      isOpen
      title={t('periodSheet.title')}
      footer={
        <Button
          isExpanded
          label={t('periodSheet.apply')}
          onPress={handleSubmit(selectPeriod)}
        />
      }
      onClose={onClose}>
      <FieldFrame label={t('periodSheet.month')}>
        <ChipRow isWrapped>
          {listRecentMonths(MONTH_COUNT).map(month => (
            <Chip
              key={month}
              label={formatPeriod({month})}
              isSelected={month === period.month}
              onPress={() => selectPeriod({month})}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <View style={styles.range}>
        <DateField
          isRequired
          control={control}
          name="first_day"
          label={t('periodSheet.firstDay')}
          maximumDate={today}
          rules={{validate: validateRange}}
        />
        <DateField
          isRequired
          control={control}
          name="last_day"
          label={t('periodSheet.lastDay')}
          maximumDate={today}
          rules={{
            deps: 'first_day',
            validate: day => day <= today || t('errors.period_in_future'),
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({range: {gap: spacing.md}});
