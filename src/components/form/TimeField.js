import {useTranslation} from 'react-i18next';
import {MaskedField} from './textFields';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isValidTime(text) {
  return TIME_PATTERN.test(text);
}

function maskTime(text) {
  const digits = text
    .replace(/\D/g, '')
    .replace(/^[3-9]/, '0$&')
    .slice(0, 4);
  return digits.replace(/^(\d\d)(\d)/, '$1:$2');
}

function completeHour(text) {
  return /^\d\d?$/.test(text) ? `${text.padStart(2, '0')}:00` : text;
}

/** The form value is `HH:mm`. `toInstant` joins it to the value of a `DateField`. */
export default function TimeField(fieldProps) {
  const {t} = useTranslation();
  return (
    <MaskedField
      icon="time-outline"
      inputMode="numeric"
      mask={maskTime}
      normalize={completeHour}
      rules={{pattern: {value: TIME_PATTERN, message: t('validation.time')}}}
      {...fieldProps}
    />
  );
}
