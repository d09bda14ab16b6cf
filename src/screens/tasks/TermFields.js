import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Card,
  DateField,
  IconText,
  MaskedField,
  SelectField,
  Text,
  TimeField,
} from '../../components';
import {spacing} from '../../styles';
import {formatDateTime, formatDay, toBrasiliaTime} from '../../utils/dates';
import FieldRow from './FieldRow';
import {isValidTermLength, MAX_TERM_LENGTH} from './taskValues';

const UNITS = ['hours', 'business_days'];

function describeEnd({data: termEnd, isFetching}, t) {
  if (!termEnd) {
    return t(isFetching ? 'term.counting' : 'term.incomplete');
  }
  const weekday = t(`agenda:weekdays.${toBrasiliaTime(termEnd.due_at).day()}`);
  return `${weekday}, ${formatDateTime(termEnd.due_at)}`;
}

function describeCount(unit, termEnd, t) {
  if (unit === 'hours') {
    return t('term.hoursHint');
  }
  const holidays = termEnd?.holidays ?? [];
  return t(holidays.length > 0 ? 'term.holidaysHint' : 'term.daysHint', {
    count: holidays.length,
    dates: holidays.map(formatDay).join(', '),
  });
}

/** The starting event and the length of a term. `query` counts it. */
export default function TermFields({control, unit, startLabel, query}) {
  const {t} = useTranslation('tasks');
  const validateLength = text =>
    isValidTermLength(text) || t('term.invalidLength', {max: MAX_TERM_LENGTH});
  return (
    <Card style={styles.card}>
      <FieldRow>
        <DateField
          isRequired
          control={control}
          name="term.day"
          label={startLabel}
        />
        {unit === 'hours' && (
          <TimeField
            isRequired
            control={control}
            name="term.time"
            label={t('term.time')}
            icon={null}
          />
        )}
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="term.unit"
          label={t('term.unit')}
          options={UNITS.map(value => ({value, label: t(`units.${value}`)}))}
        />
        <MaskedField
          control={control}
          name="term.length"
          label={t(`term.length.${unit}`)}
          inputMode="numeric"
          mask={text => text.replace(/\D/g, '').slice(0, 3)}
          rules={{validate: validateLength}}
        />
      </FieldRow>
      {query.isError ? (
        <Banner
          tone="error"
          message={t('term.failed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => query.refetch()}
        />
      ) : (
        <View style={styles.result}>
          <IconText
            icon="hourglass-outline"
            variant="bodyStrong"
            color="primary">
            {describeEnd(query, t)}
          </IconText>
          <Text variant="caption" color="textSecondary">
            {describeCount(unit, query.data, t)}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  result: {gap: spacing.xs},
});
