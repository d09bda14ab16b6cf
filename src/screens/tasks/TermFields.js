import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Card,
  DateField,
  IconText,
  MaskedField,
  SelectField,
} from '../../components';
import TimeField from '../../components/form/TimeField';
import {spacing} from '../../styles';
import {formatDay} from '../../utils/dates';
import FieldRow from './FieldRow';
import {isValidTermLength, MAX_TERM_LENGTH} from './taskValues';

const UNITS = ['hours', 'business_days'];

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
        <IconText icon="information-circle-outline">
          {describeCount(unit, query.data, t)}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
});
